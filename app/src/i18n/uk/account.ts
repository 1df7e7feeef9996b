import type { Translation } from '../catalog';
import type { account as source } from '../en/account';

export const account: Translation<typeof source> = {
  language: 'Мова',
  name: 'Ім’я',
  namePlaceholder: 'Ваше ім’я або назва компанії',
  roles: {
    alwaysOn: 'Завжди',
    gateTitle: 'Увімкнути роль «%{role}»?',
    turnOn: 'Увімкнути й продовжити',
    client: {
      name: 'Замовник',
      title: 'Замовляти й орендувати',
      description: 'Послуги й обладнання',
    },
    performer: {
      name: 'Виконавець',
      title: 'Надавати послуги',
      description: 'Власні послуги та пропозиції',
      gateMessage:
        'Виконавці публікують послуги та надсилають пропозиції. Вимкнути роль можна в налаштуваннях.',
    },
    organizer: {
      name: 'Організатор',
      title: 'Організовувати події',
      description: 'Анонси подій і пошук виконавців',
      gateMessage:
        'Організатори публікують події та розглядають заявки. Вимкнути роль можна в налаштуваннях.',
    },
    rental: {
      name: 'Прокат',
      title: 'Здавати обладнання',
      description: 'Власний каталог і бронювання',
      gateMessage:
        'З цією роллю ви додаєте обладнання й підтверджуєте бронювання. Вимкнути її можна в налаштуваннях.',
    },
  },
};
