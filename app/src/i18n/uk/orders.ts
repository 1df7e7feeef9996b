import type { Translation } from '../catalog';
import type { orders as source } from '../en/orders';

export const orders: Translation<typeof source> = {
  anyDate: 'Будь-коли',
  flexibleDate: 'Гнучка',
  awaitingTarget: 'Відповіді ще немає',
  browse: 'Переглянути замовлення',
  budget: 'Бюджет',
  draftNotice: 'Цю чернетку бачите лише ви.',
  draftSaved: 'Чернетку збережено',
  neededDate: 'Коли потрібно',
  offerCount: {
    one: '%{count} пропозиція',
    few: '%{count} пропозиції',
    many: '%{count} пропозицій',
  },
  pastDate: 'Дата минула, тому замовлення більше немає в пошуку.',
  post: 'Створити замовлення',
  postAgain: 'Опублікувати знову',
  postedOn: 'Опубліковано %{date}',
  privateForTarget: 'Приватне замовлення: лише %{name} може побачити його й відповісти.',
  privateForViewer: 'Це замовлення надіслано лише вам.',
  published: 'Замовлення опубліковано',
  requestSent: 'Запит надіслано',
  saveDraft: 'У чернетки',
  sendRequest: 'Надіслати запит',
  status: {
    draft: 'Чернетка',
    open: 'Відкрите',
    in_progress: 'У роботі',
    closed: 'Закрите',
  },
  editor: {
    newTitle: 'Нове замовлення',
    editTitle: 'Редагування замовлення',
    title: 'Що потрібно зробити?',
    titlePlaceholder: 'Наприклад, діджей на свято',
    description: 'Подробиці',
    descriptionPlaceholder: 'Де, на скільки часу та що для вас важливо',
  },
  close: {
    action: 'Закрити замовлення',
    title: 'Закрити замовлення?',
    message:
      'Воно зникне з пошуку, а пропозиції без відповіді буде відхилено. Відкрити його знову не вдасться.',
  },
  decline: {
    title: 'Відхилити запит?',
    message: 'Замовлення буде закрито, а замовник отримає сповіщення.',
  },
  delete: {
    title: 'Видалити замовлення?',
    message: 'Пропозиції без відповіді буде відхилено. Розмови й минулі проєкти залишаться.',
    blocked: 'За цим замовленням триває робота. Спершу скасуйте проєкт.',
    done: 'Замовлення видалено',
  },
  empty: {
    title: 'Замовлень поки немає',
    message: 'Опишіть, що вам потрібно, і виконавці надішлють свої пропозиції.',
  },
  noOffers: {
    title: 'Пропозицій поки немає',
    message: 'Ми сповістимо вас, щойно надійде перша.',
  },
  closedWithoutOffers: {
    title: 'Пропозицій немає',
    message: 'До закриття замовлення не надійшло жодної.',
  },
  noRequests: {
    title: 'Нових запитів немає',
    message: 'Коли хтось замовить вашу послугу, запит з’явиться тут.',
    action: 'Додати послугу',
  },
};
