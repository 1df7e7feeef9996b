import type { Translation } from '../catalog';
import type { equipment as source } from '../en/equipment';

export const equipment: Translation<typeof source> = {
  perDay: 'за день',
  dailyPrice: 'За день',
  deposit: 'Застава за шт.',
  noDeposit: 'Немає',
  units: 'Кількість',
  availability: 'Вільні дати',
  paused: 'Призупинено. Забронювати це обладнання поки не можна.',
  published: 'Обладнання опубліковано',
  editor: {
    newTitle: 'Нове обладнання',
    editTitle: 'Редагування обладнання',
    name: 'Що ви здаєте в оренду?',
    namePlaceholder: 'Наприклад, тримісний намет',
    description: 'Опис',
    descriptionPlaceholder: 'Стан, комплектація, де забирати',
    dailyPrice: 'Ціна за день',
    quantityHint: 'Скільки одиниць у вас є',
  },
  downtime: {
    title: 'Знято з прокату',
    hint: 'Закрийте дати для обслуговування або оренди поза застосунком.',
    add: 'Зняти з прокату',
    added: 'Знято з прокату',
    note: 'Нотатка для себе',
    notePlaceholder: 'Наприклад, обслуговування',
    remove: 'Повернути в прокат',
    removeTitle: 'Повернути в прокат?',
    removeMessage: 'Ці одиниці знову можна буде забронювати на %{dates}.',
  },
};
