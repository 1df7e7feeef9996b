import type { Translation } from '../catalog';
import type { discover as source } from '../en/discover';

export const discover: Translation<typeof source> = {
  search: {
    service: 'Шукати послуги',
    order: 'Шукати замовлення',
    event: 'Шукати події',
    equipment: 'Шукати обладнання',
  },
  clearSearch: 'Очистити пошук',
  recentSearches: 'Нещодавні запити',
  notifyMe: 'Сповіщати',
  filters: {
    title: 'Фільтри',
    reset: 'Скинути',
    clear: 'Скинути фільтри',
    apply: 'Показати результати',
    opportunities: 'Шукають людей',
    price: {
      service: 'Ціна',
      order: 'Бюджет',
      equipment: 'Ціна за день',
    },
    priceFrom: 'Від %{price}',
    priceUpTo: 'До %{price}',
  },
  dates: {
    any: 'Будь-які дати',
    weekend: 'На цих вихідних',
    event: 'Дати',
    equipment: 'Вільне в ці дати',
    hint: 'Оберіть перший день, а потім останній.',
  },
  sort: {
    best_match: 'Найвідповідніші',
    newest: 'Найновіші',
    soonest: 'Найближчі',
    price_asc: 'Найдешевші',
    price_desc: 'Найдорожчі',
  },
  empty: {
    title: 'Нічого не знайдено — спробуйте менше фільтрів.',
    service: 'Або створіть замовлення, і виконавці відгукнуться самі.',
    order: 'Нові замовлення з’являються тут одразу після публікації.',
    event: 'Або оголосіть власну подію та знайдіть для неї людей.',
    equipment: 'Або створіть замовлення й опишіть, що вам потрібно.',
    showAll: 'Показати все',
    createEvent: 'Створити подію',
  },
  plan: {
    named: 'Бронювання потраплять у план події «%{title}».',
    unnamed: 'Бронювання потраплять у план вашої події.',
    remove: 'Прибрати',
  },
  favorites: {
    title: 'Обране',
    emptyTitle: 'В обраному поки порожньо',
    emptyMessage:
      'Торкніться сердечка на послузі, замовленні, події чи обладнанні, щоб зберегти їх тут.',
    paused: 'На паузі',
    cancelled: 'Скасовано',
    ended: 'Завершено',
  },
  open: 'Перейти до пошуку',
  savedSearches: {
    title: 'Збережені пошуки',
    prompt: 'Стежте за цим пошуком',
    save: 'Зберегти',
    saved: 'Пошук збережено. Ми повідомимо про нові оголошення.',
    isSaved: 'Цей пошук збережено',
    manage: 'Керувати',
    notify: 'Сповіщати про нове',
    notifyAbout: 'Сповіщати про «%{name}»',
    deleteNamed: 'Видалити «%{name}»',
    deleteTitle: 'Видалити цей пошук?',
    deleteMessage: 'Ви більше не отримуватимете сповіщень за пошуком «%{name}».',
    emptyTitle: 'Збережених пошуків немає',
    emptyMessage:
      'Введіть запит або оберіть фільтр і торкніться «Зберегти». Ми повідомимо, щойно з’явиться щось нове.',
  },
  orderAlert: {
    title: 'Дізнавайтеся про замовлення першими',
    message: 'Повідомимо, щойно з’явиться замовлення в категорії «%{category}» (%{city}).',
    dismiss: 'Не зараз',
  },
};
