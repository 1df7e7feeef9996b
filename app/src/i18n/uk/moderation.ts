import type { Translation } from '../catalog';
import type { moderation as source } from '../en/moderation';

export const moderation: Translation<typeof source> = {
  title: 'Модерація',
  reporter: 'Автор скарги: %{name}',
  moderator: 'Модератор: %{name}',
  authorSuspended: 'Акаунт призупинено',
  dismiss: 'Відхилити',
  forbidden: {
    title: 'Лише для модераторів',
    message: 'Щоб повідомити про порушення, оберіть «Поскаржитися» в меню оголошення чи профілю.',
  },
  open: {
    segment: 'Нові',
    emptyTitle: 'Черга порожня',
    emptyMessage: 'Нові скарги з’являтимуться тут у порядку надходження.',
  },
  decided: {
    segment: 'Розглянуті',
    emptyTitle: 'Рішень поки немає',
    emptyMessage: 'Тут зберігається кожне рішення з іменем модератора.',
  },
  suspended: {
    segment: 'Призупинені',
    emptyTitle: 'Призупинених акаунтів немає',
    emptyMessage: 'Тут з’являтимуться призупинені акаунти, які можна відновити.',
    since: 'Призупинено %{date}',
  },
  targets: {
    user: 'Профіль',
    service: 'Послуга',
    order: 'Замовлення',
    event: 'Подія',
    equipment: 'Обладнання',
    offer: 'Пропозиція',
    application: 'Заявка',
    message: 'Повідомлення',
    review: 'Відгук',
  },
  decisions: {
    dismissed: 'Скаргу відхилено',
    content_removed: 'Вміст видалено',
    user_suspended: 'Акаунт призупинено',
  },
  remove: {
    action: 'Видалити',
    title: 'Видалити цей вміст?',
    message: 'Він зникне для всіх, а автор отримає сповіщення. Скасувати це неможливо.',
    profileMessage:
      'Опис, навички та фото профілю буде стерто, а власник отримає сповіщення. Скасувати це неможливо.',
  },
  suspend: {
    action: 'Призупинити акаунт',
    title: 'Призупинити акаунт «%{name}»?',
    message:
      'Вхід буде закрито, а профіль та оголошення\u00A0— приховано. Причину користувач побачить у листі та під час входу.',
  },
  lift: {
    action: 'Відновити акаунт',
    title: 'Відновити акаунт «%{name}»?',
    message: 'Користувач зможе ввійти, а профіль та оголошення знову стануть видимими.',
    done: 'Акаунт відновлено',
    liftedOn: 'Відновлено %{date}',
  },
};
