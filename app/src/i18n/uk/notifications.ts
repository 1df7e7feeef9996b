import type { Translation } from '../catalog';
import type { notifications as source } from '../en/notifications';

export const notifications: Translation<typeof source> = {
  title: 'Сповіщення',
  today: 'Сьогодні',
  earlier: 'Раніше',
  unread: 'Непрочитане',
  markAllRead: 'Позначити всі як прочитані',
  empty: {
    title: 'Сповіщень поки немає',
    message: 'Тут з’являтимуться новини про ваші замовлення, бронювання та події.',
    action: 'Налаштувати сповіщення',
  },
  permission: {
    denied: 'Сповіщення від Sprava вимкнено.',
    openSettings: 'Дозволити',
    undetermined: 'Дізнавайтеся про пропозиції та повідомлення одразу.',
    allow: 'Увімкнути',
  },
};
