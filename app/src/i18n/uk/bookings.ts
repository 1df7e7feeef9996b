import type { Translation } from '../catalog';
import type { bookings as source } from '../en/bookings';

export const bookings: Translation<typeof source> = {
  title: 'Бронювання',
  request: 'Забронювати',
  requestTitle: 'Запит на бронювання',
  requestSent: 'Запит надіслано власникові',
  total: 'Разом',
  deposit: 'Застава (повертається)',
  unitCount: {
    one: '%{count} одиниця',
    few: '%{count} одиниці',
    many: '%{count} одиниць',
  },
  dayCount: {
    one: '%{count} день',
    few: '%{count} дні',
    many: '%{count} днів',
  },
  calendar: {
    previousMonth: 'Попередній місяць',
    nextMonth: 'Наступний місяць',
    unitsLeftCaption: 'ще %{quantity}',
    unavailable: 'недоступно',
    required: 'Оберіть дати в календарі.',
    label: 'Дати',
    hint: 'Оберіть перший і останній день',
    tooLong: {
      one: 'Оберіть щонайбільше %{count} день.',
      few: 'Оберіть щонайбільше %{count} дні.',
      many: 'Оберіть щонайбільше %{count} днів.',
    },
  },
  quantity: {
    label: 'Кількість',
    decrease: 'Зменшити кількість',
    increase: 'Збільшити кількість',
    invalid: 'Введіть ціле число від 1 до %{maximum}.',
    inStock: 'Усього: %{quantity}',
    available: 'Вільно на ці дати: %{quantity}',
  },
  shortage: {
    noUnitsLeft: 'На %{date} недоступно: вільних одиниць немає.',
    unitsLeft: {
      one: 'На %{date} залишилася лише %{count} одиниця.',
      few: 'На %{date} залишилося лише %{count} одиниці.',
      many: 'На %{date} залишилося лише %{count} одиниць.',
    },
  },
  status: {
    requested: 'Чекає відповіді',
    expired: 'Без відповіді',
    approved: 'Підтверджено',
    started: 'В оренді',
    due_today: 'Повернення сьогодні',
    overdue: 'Прострочено',
    returned: 'Повернуто',
    declined: 'Відхилено',
    cancelled: 'Скасовано',
  },
  timeline: {
    requested: 'Запит надіслано',
    approval: {
      owner: 'Підтвердьте або відхиліть',
      renter: 'Чекаємо на відповідь власника',
    },
    approvalHint: 'Після %{date} запит буде відхилено автоматично',
    approved: 'Бронювання підтверджено',
    pickUp: 'Отримання',
    return: 'Повернення',
    returned: 'Обладнання повернуто',
    declined: 'Запит відхилено',
    expired: 'Відповідь не надійшла вчасно',
    cancelledBy: {
      owner: 'Скасовано з боку власника',
      renter: 'Скасовано з боку орендаря',
    },
  },
  approve: {
    action: 'Підтвердити',
  },
  decline: {
    title: 'Відхилити запит?',
    message: '%{name} отримає сповіщення. Цю дію не можна скасувати.',
    done: 'Запит відхилено',
  },
  return: {
    action: 'Прийняти повернення',
    title: 'Обладнання повернули?',
    message: 'Оренда завершиться, решта днів звільниться, і ви зможете обмінятися відгуками.',
  },
  cancelRequest: {
    action: 'Скасувати запит',
    title: 'Скасувати запит?',
    message: 'Власник отримає сповіщення. Згодом можна надіслати новий запит.',
  },
  cancel: {
    action: 'Скасувати бронювання',
    title: 'Скасувати бронювання?',
    message: 'Інша сторона побачить причину, а дати знову стануть вільними.',
  },
  noIncoming: {
    title: 'Запитів поки немає',
    message: 'Додайте своє обладнання, і запити на бронювання з’являться тут.',
    action: 'Додати обладнання',
  },
  noOutgoing: {
    title: 'Бронювань поки немає',
    message: 'Орендуйте камеру, колонки чи інструменти лише на потрібні дні.',
    action: 'Знайти обладнання',
  },
};
