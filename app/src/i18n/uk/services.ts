import type { Translation } from '../catalog';
import type { services as source } from '../en/services';

export const services: Translation<typeof source> = {
  edit: 'Редагувати',
  requestOrder: 'Замовити',
  published: 'Послугу опубліковано',
  paused: 'Призупинено. Замовники не бачать цієї послуги.',
  memberSince: 'У Sprava з %{year} року',
  experience: {
    one: '%{count} виконаний проєкт · з\u00A0%{year}\u00A0року',
    few: '%{count} виконані проєкти · з\u00A0%{year}\u00A0року',
    many: '%{count} виконаних проєктів · з\u00A0%{year}\u00A0року',
  },
  units: {
    hour: 'за годину',
    day: 'за день',
    project: 'за проєкт',
  },
  editor: {
    newTitle: 'Нова послуга',
    editTitle: 'Редагування послуги',
    title: 'Що ви пропонуєте?',
    titlePlaceholder: 'Весільна фотозйомка',
    description: 'Опис',
    descriptionPlaceholder: 'Що входить у вартість, як ви працюєте та скільки це триває',
    price: 'Ціна',
    priceUnit: 'Оплата',
    priceHint: 'Не вказуйте ціну, якщо вона договірна.',
  },
};
