import type { Translation } from '../catalog';
import type { cards as source } from '../en/cards';

export const cards: Translation<typeof source> = {
  addFavorite: 'Додати в обране',
  removeFavorite: 'Прибрати з обраного',
  noOffers: 'Будьте першими',
  wanted: 'Шукають',
  unitCount: {
    one: '%{count} шт.',
    few: '%{count} шт.',
    many: '%{count} шт.',
  },
  units: {
    hour: '/ год',
    day: '/ день',
    project: '/ проєкт',
  },
};
