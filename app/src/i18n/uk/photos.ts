import type { Translation } from '../catalog';
import type { photos as source } from '../en/photos';

export const photos: Translation<typeof source> = {
  label: 'Фото',
  addOne: 'Додати фото',
  addSeveral: 'Додати фото',
  library: 'Обрати з галереї',
  camera: 'Зробити фото',
  pickFailed: 'Не вдалося отримати фото. Спробуйте ще раз.',
  cover: 'Головне',
  makeCover: 'Зробити головним',
  view: 'Переглянути',
  remove: 'Прибрати фото',
  removeAt: 'Прибрати фото %{position}',
  uploading: 'Фото завантажується',
  retry: 'Ще раз',
  retryUpload: 'Завантажити ще раз',
  unavailable: 'Недоступне',
  loadFailed: 'Не вдалося завантажити це фото.',
  errors: {
    uploading: 'Зачекайте, доки завантажаться фото.',
    failed: 'Фото не завантажилося. Спробуйте ще раз або приберіть його.',
    unavailable: 'Позначене фото вже недоступне. Приберіть його й додайте знову.',
  },
  permission: {
    title: 'Дозвольте доступ до камери',
    message:
      'Sprava не має доступу до камери. Надайте його в налаштуваннях телефона або оберіть фото з галереї.',
    openSettings: 'Відкрити налаштування',
  },
};
