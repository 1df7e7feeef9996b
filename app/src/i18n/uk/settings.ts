import type { Translation } from '../catalog';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  title: 'Налаштування',
  account: 'Акаунт',
  signedInAs: 'Ваш акаунт: %{email}',
  roles: {
    title: 'Ролі',
    message: 'Якщо вимкнути роль, ваші оголошення, проєкти та бронювання залишаться.',
  },
  preferences: {
    messages: 'Повідомлення',
    offers: 'Пропозиції та проєкти',
    bookings: 'Бронювання',
    events: 'Події',
    email: 'Дайджест на пошту',
    emailDescription: 'Про непрочитане, не частіше ніж раз на годину',
  },
  blocked: {
    title: 'Заблоковані',
    emptyTitle: 'Заблокованих немає',
    emptyMessage: 'Заблокувати людину можна в її профілі або в розмові з нею.',
    since: 'Від %{date}',
    unblock: 'Розблокувати',
    unblockTitle: 'Розблокувати користувача %{name}?',
    unblockMessage: 'Ви знову бачитимете оголошення одне одного та зможете листуватися.',
  },
  help: {
    title: 'Допомога та правила',
    supportTitle: 'Підтримка Sprava',
    supportMessage: 'Поставте запитання, розкажіть про проблему або оскаржте рішення модератора.',
    contact: 'Написати нам',
    addressCopied: 'Адресу скопійовано. Вставте її в поштовий застосунок.',
    version: 'Sprava %{version}',
    pages: {
      support: 'Сторінка підтримки',
      terms: 'Умови користування',
      privacy: 'Політика конфіденційності',
    },
  },
  signOut: {
    action: 'Вийти',
    title: 'Вийти з акаунта?',
    message:
      'З цього телефона буде стерто ненадіслані повідомлення, незавершені форми та все збережене для роботи офлайн.',
  },
  deletion: {
    action: 'Видалити акаунт',
    title: 'Видалення акаунта',
    introduction: 'Видалення відбувається одразу, і скасувати його неможливо.',
    erased: {
      title: 'Що буде стерто',
      description:
        'Вашу електронну адресу, профіль, оголошення, фото та всі дані Sprava на цьому телефоні.',
    },
    kept: {
      title: 'Що залишиться',
      description:
        'Надіслані повідомлення й минулі угоди з підписом «Видалений користувач». Модератори зберігають копії вмісту, на який надходили скарги.',
    },
    effectsTitle: 'Що буде припинено',
    counts: {
      projectCount: {
        one: '%{count} поточний проєкт',
        few: '%{count} поточні проєкти',
        many: '%{count} поточних проєктів',
      },
      bookingCount: {
        one: '%{count} бронювання',
        few: '%{count} бронювання',
        many: '%{count} бронювань',
      },
      offerCount: {
        one: '%{count} пропозиція',
        few: '%{count} пропозиції',
        many: '%{count} пропозицій',
      },
      applicationCount: {
        one: '%{count} заявка',
        few: '%{count} заявки',
        many: '%{count} заявок',
      },
      eventCount: {
        one: '%{count} подія',
        few: '%{count} події',
        many: '%{count} подій',
      },
      orderCount: {
        one: '%{count} замовлення',
        few: '%{count} замовлення',
        many: '%{count} замовлень',
      },
      serviceCount: {
        one: '%{count} послуга',
        few: '%{count} послуги',
        many: '%{count} послуг',
      },
      equipmentCount: {
        one: '%{count} оголошення про оренду',
        few: '%{count} оголошення про оренду',
        many: '%{count} оголошень про оренду',
      },
    },
    outcomes: {
      cancelled: 'Буде скасовано зі сповіщенням учасників',
      withdrawn: 'Буде відкликано',
      removed: 'Буде видалено',
    },
    confirmTitle: 'Видалити акаунт назавжди?',
    confirmMessage:
      'Акаунт %{email} неможливо буде відновити. З цією адресою можна зареєструватися знову.',
    confirm: 'Видалити назавжди',
    done: 'Ваш акаунт видалено',
  },
};
