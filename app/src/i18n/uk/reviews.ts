import type { Translation } from '../catalog';
import type { reviews as source } from '../en/reviews';

export const reviews: Translation<typeof source> = {
  title: 'Відгуки',
  showAll: 'Усі %{total}',
  leave: 'Залишити відгук',
  question: 'Як усе пройшло?',
  openUntil: 'Відгук можна залишити до %{date}.',
  closedOn: 'Час для відгуку минув %{date}.',
  unpublished:
    'Поки що його бачите лише ви. Ми опублікуємо його, коли інша сторона напише свій, або %{date}.',
  removed: 'Цей відгук видалено модератором.',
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
    tapStar: 'Торкніться зірки',
    ratingRequired: 'Оберіть від 1 до 5 зірок.',
    text: 'Розкажіть докладніше',
    textPlaceholder: 'Що сподобалося, а що можна покращити?',
    publicationRule:
      'Ви побачите відгуки одне одного, коли обидва буде написано, або %{date}. Надісланий відгук не можна змінити.',
    send: 'Надіслати відгук',
    sent: 'Дякуємо за відгук',
  },
  empty: {
    title: 'Відгуків ще немає',
    message: 'Відгуки з’являються після завершеного проєкту або оренди.',
  },
};
