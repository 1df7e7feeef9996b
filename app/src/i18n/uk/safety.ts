import type { Translation } from '../catalog';
import type { safety as source } from '../en/safety';

export const safety: Translation<typeof source> = {
  report: {
    action: 'Поскаржитися',
    title: 'Що не так?',
    message: 'Модератор розгляне скаргу, а ви більше цього не бачитимете.',
    details: 'Подробиці',
    sent: 'Скаргу надіслано',
    reasons: {
      spam: 'Спам',
      scam: 'Шахрайство',
      offensive: 'Образливий вміст',
      misleading: 'Неправдива інформація',
      other: 'Інше',
    },
  },
  block: {
    action: 'Заблокувати',
    done: 'Користувача заблоковано',
    title: 'Заблокувати користувача %{name}?',
    message:
      'Ви не бачитимете оголошень одне одного й не зможете листуватися. Розблокувати можна в налаштуваннях.',
  },
};
