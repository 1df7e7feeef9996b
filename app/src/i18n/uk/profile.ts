import type { Translation } from '../catalog';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {
  edit: 'Редагувати профіль',
  settings: 'Налаштування',
  viewPublic: 'Як вас бачать інші',
  roleSuggestions: 'Більше можливостей',
  memberSince: 'у Sprava з %{year} року',
  allPhotos: 'Усі %{total}',
  fields: {
    avatarUrl: 'Фото',
    bio: 'Про себе',
    skills: 'Навички',
    portfolio: 'Портфоліо',
  },
  completion: {
    title: 'Доповніть профіль',
    progress: '%{completedCount} з %{totalCount}',
  },
  editor: {
    title: 'Редагування профілю',
    changePhoto: 'Змінити',
    bioPlaceholder: 'Кілька слів про себе та свій досвід',
    skillsPlaceholder: 'Перелічіть через кому',
  },
  empty: {
    title: 'Тут поки порожньо',
    message: 'Згодом тут з’являться оголошення та відгуки.',
  },
  status: {
    published: 'Опубліковано',
    paused: 'Призупинено',
    newApplications: {
      one: '%{count} нова заявка',
      few: '%{count} нові заявки',
      many: '%{count} нових заявок',
    },
  },
  stats: {
    noReviews: 'Ще без відгуків',
    reviewCount: {
      one: '%{count} відгук',
      few: '%{count} відгуки',
      many: '%{count} відгуків',
    },
    completedProjectCount: {
      one: 'Проєкт',
      few: 'Проєкти',
      many: 'Проєктів',
    },
    completedRentalCount: {
      one: 'Оренда',
      few: 'Оренди',
      many: 'Оренд',
    },
    serviceCount: {
      one: 'Послуга',
      few: 'Послуги',
      many: 'Послуг',
    },
    eventCount: {
      one: 'Подія',
      few: 'Події',
      many: 'Подій',
    },
    equipmentCount: {
      one: 'Позиція',
      few: 'Позиції',
      many: 'Позицій',
    },
  },
  own: {
    service: {
      title: 'Мої послуги',
      add: 'Додати послугу',
      emptyTitle: 'Послуг поки немає',
      emptyMessage: 'Розкажіть, що ви вмієте, і замовники з вашого міста знайдуть вас.',
    },
    event: {
      title: 'Мої події',
      add: 'Додати подію',
      emptyTitle: 'Подій поки немає',
      emptyMessage: 'Опублікуйте подію та знайдіть для неї людей і обладнання.',
    },
    equipment: {
      title: 'Моє обладнання',
      add: 'Додати обладнання',
      emptyTitle: 'Обладнання поки немає',
      emptyMessage: 'Додайте обладнання з ціною за день і отримуйте запити на бронювання.',
    },
  },
};
