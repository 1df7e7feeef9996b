import type { Translation } from '../catalog';
import type { applications as source } from '../en/applications';

export const applications: Translation<typeof source> = {
  title: 'Заявки',
  own: 'Ваша заявка',
  apply: 'Подати заявку',
  applyAgain: 'Подати заявку знову',
  send: 'Надіслати заявку',
  sent: 'Заявку надіслано',
  anyRole: 'Будь-яка роль',
  awaitingDecision: 'Чекають на вашу відповідь',
  sentByViewer: 'Ваші заявки',
  pendingCount: {
    one: '%{count} нова заявка',
    few: '%{count} нові заявки',
    many: '%{count} нових заявок',
  },
  status: {
    pending: 'Чекає відповіді',
    accepted: 'Прийнято',
    rejected: 'Відхилено',
    withdrawn: 'Відкликано',
  },
  editor: {
    role: 'Роль',
    note: 'Повідомлення організаторові',
    notePlaceholder: 'Який маєте досвід і що можете запропонувати',
  },
  filter: {
    status: 'Статус',
    allStatuses: 'Усі статуси',
    clear: 'Скинути фільтри',
  },
  accept: {
    action: 'Прийняти заявку',
    title: 'Прийняти заявку?',
    message: '%{name} отримає сповіщення і з’явиться в плані події.',
    done: 'Додано до плану',
  },
  reject: {
    title: 'Відхилити заявку?',
    message: '%{name} отримає сповіщення і не зможе подати заявку на цю подію ще раз.',
  },
  withdraw: {
    action: 'Відкликати заявку',
    title: 'Відкликати заявку?',
    message:
      'Організатор отримає сповіщення. Поки на подію шукають людей, ви можете подати заявку знову.',
  },
  empty: {
    title: 'Заявок поки немає',
    applicant: 'Знайдіть подію, на яку шукають людей, і подайте заявку.',
    organizer:
      'Ми сповістимо вас про нову заявку. Поділіться подією, щоб її побачило більше людей.',
  },
  closed: {
    title: 'Набір закрито',
    notOpportunity: 'Увімкніть «Шукаємо людей», щоб виконавці могли подавати заявки.',
    notScheduled: 'Ця подія вже завершилася або її скасовано.',
  },
  noMatch: {
    title: 'Таких заявок немає',
    message: 'Спробуйте іншу роль або статус.',
  },
};
