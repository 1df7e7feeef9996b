import type { Translation } from '../catalog';
import type { reviews as source } from '../en/reviews';

export const reviews: Translation<typeof source> = {
  title: 'Відгуки',
  showAll: 'Усі %{total}',
  leave: 'Залишити відгук',
  question: 'Як усе пройшло?',
  openUntil: 'Відгук можна залишити до %{date}.',
  closedOn: 'Відгук можна було залишити до %{date}.',
  unpublished:
    'Поки що відгук бачите лише ви. Опублікуємо його, щойно інша сторона напише свій, але не пізніше ніж %{date}.',
  removed: 'Цей відгук видалено за рішенням модератора.',
  starCount: {
    one: '%{count} зірка',
    few: '%{count} зірки',
    many: '%{count} зірок',
  },
  ratingNames: {
    stars1: 'Жахливо',
    stars2: 'Погано',
    stars3: 'Нормально',
    stars4: 'Добре',
    stars5: 'Чудово',
  },
  authorRoleBySubjectRole: {
    client: 'Виконавець',
    performer: 'Замовник',
    owner: 'Орендар',
    renter: 'Власник',
  },
  form: {
    title: 'Ваш відгук',
    tapStar: 'Поставте оцінку',
    ratingRequired: 'Оберіть від 1 до 5 зірок.',
    text: 'Розкажіть докладніше',
    textPlaceholder: 'Що сподобалося, а що можна покращити?',
    publicationRule:
      'Ви побачите відгуки одне одного, щойно обидва буде написано, але не пізніше ніж %{date}. Надісланий відгук не можна змінити.',
    send: 'Надіслати відгук',
    sent: 'Дякуємо за відгук',
  },
  empty: {
    title: 'Відгуків поки немає',
    message: 'Відгуки з’являються після завершеного проєкту або оренди.',
  },
};
