import type { Translation } from '../catalog';
import type { projects as source } from '../en/projects';

export const projects: Translation<typeof source> = {
  title: 'Проєкт',
  agreedPrice: 'Погоджена ціна',
  date: 'Дата',
  viewOffer: 'Переглянути пропозицію',
  viewOrder: 'Переглянути замовлення',
  status: {
    active: 'У роботі',
    done_pending: 'Чекає на замовника',
    awaiting_viewer: 'Чекає на вас',
    completed: 'Завершено',
    cancelled: 'Скасовано',
  },
  timeline: {
    accepted: 'Пропозицію прийнято',
    working: 'Робота триває',
    workingHint: {
      client: 'Виконавець позначить її виконаною',
      performer: 'Позначте її виконаною, коли закінчите',
    },
    markedDone: 'Роботу позначено виконаною',
    confirmation: {
      client: 'Підтвердьте завершення роботи',
      performer: 'Підтвердження замовника',
    },
    confirmationHint: 'Потім ви зможете обмінятися відгуками',
    confirmed: 'Завершення підтверджено',
    cancelledBy: {
      client: 'Скасовано з боку замовника',
      performer: 'Скасовано з боку виконавця',
    },
  },
  markDone: {
    action: 'Позначити виконаним',
    done: 'Чекаємо на підтвердження замовника',
  },
  reopen: {
    action: 'Ще не готово',
    done: 'Проєкт знову в роботі',
  },
  confirm: {
    action: 'Підтвердити',
    title: 'Роботу завершено?',
    message:
      'Проєкт і замовлення буде закрито, і ви зможете обмінятися відгуками. Цю дію не можна скасувати.',
    done: 'Проєкт завершено',
  },
  cancel: {
    action: 'Скасувати проєкт',
    title: 'Скасувати проєкт?',
    message: 'Інша сторона побачить причину, а замовлення знову прийматиме пропозиції.',
  },
  empty: {
    title: 'Проєктів поки немає',
    message: 'Проєкт починається, коли замовник приймає пропозицію.',
  },
};
