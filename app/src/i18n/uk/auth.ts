import type { Translation } from '../catalog';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  welcome: {
    headline: 'Люди й техніка для вашої справи',
    subtitle: 'Знайдіть фахівця чи роботу, зберіть команду на подію або орендуйте обладнання.',
    email: 'Електронна пошта',
    requestCode: 'Отримати код для входу',
    haveCode: 'У мене вже є код',
  },
  legal: {
    prefix: 'Продовжуючи, ви приймаєте',
    conjunction: 'та',
    terms: 'Умови',
    privacy: 'Політику\u00A0конфіденційності',
  },
  code: {
    title: 'Перевірте пошту',
    instruction: 'Ми надіслали код із шести\u00A0цифр\u00A0на',
    label: 'Код для входу',
    resend: 'Надіслати новий код',
    resendIn: 'Надіслати ще раз через %{time}',
    resent: 'Новий код надіслано',
    changeEmail: 'Змінити пошту',
    signIn: 'Увійти',
  },
  onboarding: {
    progress: 'Крок %{position} з %{total}',
    profile: {
      title: 'Познайомимося?',
      subtitle: 'Інші бачитимуть ваше ім’я та місто в замовленнях, пропозиціях і повідомленнях.',
    },
    roles: {
      title: 'Що плануєте робити?',
      subtitle: 'Оберіть усе, що підходить. Це можна змінити в налаштуваннях.',
    },
    push: {
      title: 'Дізнавайтеся першими',
      subtitle:
        'Швидка відповідь часто вирішує все. Обрати потрібні сповіщення можна в налаштуваннях.',
      allow: 'Дозволити',
      skip: 'Не зараз',
      offers: {
        title: 'Пропозиції',
        description: 'Нові пропозиції та відповіді на ваші',
      },
      messages: {
        title: 'Повідомлення',
        description: 'Коли вам пишуть',
      },
      bookings: {
        title: 'Бронювання та події',
        description: 'Запити, рішення та нагадування',
      },
    },
  },
};
