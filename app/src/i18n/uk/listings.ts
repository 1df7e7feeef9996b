import type { Translation } from '../catalog';
import type { listings as source } from '../en/listings';

export const listings: Translation<typeof source> = {
  category: 'Категорія',
  deletedType: '%{type} · видалено',
  negotiableBudget: 'За домовленістю',
  negotiablePrice: 'Ціна договірна',
  priceFrom: 'від %{price}',
  priceUpTo: 'до %{price}',
  pause: {
    action: 'Призупинити',
    done: 'Призупинено й приховано з пошуку',
    insteadTitle: 'Натомість призупинити?',
  },
  resume: { action: 'Відновити', done: 'Знову видно в пошуку' },
  delete: {
    service: {
      title: 'Видалити послугу?',
      message:
        'Вона назавжди зникне з пошуку та вашого профілю. Проєкти, розмови й відгуки залишаться.',
      done: 'Послугу видалено',
    },
    equipment: {
      title: 'Видалити обладнання?',
      message:
        'Воно назавжди зникне з пошуку та вашого профілю, а запити без відповіді буде відхилено. Минулі бронювання й відгуки залишаться.',
      done: 'Обладнання видалено',
    },
  },
  tags: { add: 'Додати', remove: 'Прибрати «%{tag}»', tooMany: 'Залиште щонайбільше %{maxItems}.' },
  types: {
    service: 'Послуга',
    order: 'Замовлення',
    event: 'Подія',
    equipment: 'Обладнання',
  },
  segments: {
    service: 'Послуги',
    order: 'Замовлення',
    event: 'Події',
    equipment: 'Обладнання',
  },
  categories: {
    photo_video: 'Фото й відео',
    music: 'Музика',
    hosting: 'Ведучі',
    catering: 'Кейтеринг',
    decor: 'Декор',
    beauty: 'Краса',
    repair: 'Ремонт',
    cleaning: 'Прибирання',
    moving: 'Переїзди',
    tutoring: 'Навчання',
    digital: 'ІТ і дизайн',
    camera: 'Камери',
    sound: 'Звук',
    lighting: 'Світло',
    projection: 'Проєктори',
    instruments: 'Музичні інструменти',
    tools: 'Інструменти',
    power: 'Живлення',
    furniture: 'Меблі',
    outdoor: 'Туризм',
    transport: 'Транспорт',
    other: 'Інше',
  },
};
