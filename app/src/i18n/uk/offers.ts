import type { Translation } from '../catalog';
import type { offers as source } from '../en/offers';

export const offers: Translation<typeof source> = {
  title: 'Пропозиція',
  own: 'Ваша пропозиція',
  openProject: 'Відкрити проєкт',
  price: 'Ціна',
  proposedDate: 'Дата виконання',
  send: 'Надіслати пропозицію',
  sent: 'Пропозицію надіслано',
  sentOn: 'Надіслано %{date}',
  status: {
    pending: 'Чекає відповіді',
    accepted: 'Прийнято',
    declined: 'Відхилено',
    withdrawn: 'Відкликано',
    project_cancelled: 'Проєкт скасовано',
  },
  sort: {
    price: 'За ціною',
    rating: 'За рейтингом',
  },
  highlight: {
    price: 'Найнижча ціна',
    rating: 'Найвищий рейтинг',
  },
  editor: {
    price: 'Ваша ціна',
    message: 'Повідомлення',
    messagePlaceholder: 'Що входить у ціну й чому варто обрати вас',
  },
  accept: {
    action: 'Прийняти пропозицію',
    title: 'Прийняти пропозицію за %{price}?',
    message: '%{name} стане виконавцем проєкту, а решту пропозицій буде відхилено.',
    done: 'Проєкт розпочато',
  },
  decline: {
    title: 'Відхилити пропозицію?',
    message: '%{name} отримає сповіщення і зможе надіслати нову.',
  },
  withdraw: {
    title: 'Відкликати пропозицію?',
    message:
      'Замовник більше не зможе її прийняти. Поки замовлення відкрите, ви можете надіслати нову.',
  },
  empty: {
    title: 'Ви ще не надсилали пропозицій',
    message: 'Знайдіть цікаве замовлення та запропонуйте свою ціну.',
  },
};
