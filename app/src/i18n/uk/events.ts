import type { Translation } from '../catalog';
import type { events as source } from '../en/events';

export const events: Translation<typeof source> = {
  organizer: 'Організатор',
  lookingFor: 'Шукаємо',
  lookingForPeople: 'Шукаємо людей',
  published: 'Подію опубліковано',
  browse: 'Переглянути події',
  view: 'Переглянути подію',
  cancelledWithReason: 'Подію скасовано: %{reason}',
  status: {
    cancelled: 'Подію скасовано',
    ended: 'Подія завершилася',
  },
  editor: {
    newTitle: 'Нова подія',
    editTitle: 'Редагування події',
    title: 'Назва події',
    titlePlaceholder: 'Наприклад, літній фестиваль',
    startsAt: {
      label: 'Початок',
      date: 'Дата початку',
      time: 'Час початку',
    },
    endsAt: {
      label: 'Завершення',
      date: 'Дата завершення',
      time: 'Час завершення',
    },
    date: 'Дата',
    time: 'Час',
    timeRequired: 'Оберіть дату й час.',
    timeInPast: 'Цей час уже минув.',
    endBeforeStart: 'Подія має завершитися пізніше, ніж почнеться.',
    venue: 'Місце проведення',
    venuePlaceholder: 'Назва або адреса',
    description: 'Опис',
    descriptionPlaceholder: 'Що в програмі та для кого ця подія',
    cover: 'Обкладинка',
    opportunityHint: 'Приймати заявки виконавців',
    roles: 'Ролі',
    rolesPlaceholder: 'Діджей, фотограф, ведучий',
  },
  plan: {
    title: 'План',
    open: 'Відкрити план події',
    link: 'План події',
    confirmedCount: '%{confirmedCount} із %{totalCount} підтверджено',
    agreed: 'Погоджена сума.',
    agreedAndPending: 'Погоджена сума. Ще %{price} — на розгляді.',
    intro: 'Збирайте тут команду й обладнання та стежте за витратами. Цей план бачите лише ви.',
    people: 'Люди',
    noPeople: {
      title: 'Людей поки немає',
      message: 'Тут з’являться прийняті заявки та ваші замовлення.',
    },
    equipment: 'Обладнання',
    findEquipment: 'Знайти обладнання',
    noEquipment: {
      title: 'Обладнання поки немає',
      message: 'Подивіться, що можна орендувати в місті на дні події.',
    },
    empty: {
      title: 'План порожній',
      message: 'До цієї події не додано ні людей, ні обладнання.',
    },
    participant: 'Учасник',
    hired: 'Найнято',
  },
  affected: {
    title: 'Що не зміниться автоматично',
    message:
      'Ми сповістимо іншу сторону кожного проєкту й бронювання. Домовтеся про зміни або скасуйте їх окремо.',
    applicantCount: {
      one: 'Сповіщення отримає %{count} кандидат.',
      few: 'Сповіщення отримають %{count} кандидати.',
      many: 'Сповіщення отримають %{count} кандидатів.',
    },
  },
  move: {
    action: 'Зберегти й сповістити',
    title: 'Перенести подію?',
    message: 'Ви змінюєте її час або місце.',
  },
  cancel: {
    action: 'Скасувати подію',
    title: 'Скасувати подію?',
    reviewMessage: 'Спершу перегляньте, кого це стосується.',
    message: 'На її сторінці буде видно причину. Відновити подію не можна.',
  },
  delete: {
    title: 'Видалити подію?',
    message: 'Подія та її план зникнуть. Відновити їх не можна.',
    done: 'Подію видалено',
  },
};
