import type { Translation } from '../catalog';
import type { chat as source } from '../en/chat';

export const chat: Translation<typeof source> = {
  today: 'Сьогодні',
  yesterday: 'Учора',
  typing: 'пише…',
  photo: 'Фото',
  hiddenMessage: 'Повідомлення приховано',
  list: {
    emptyTitle: 'Повідомлень поки немає',
    emptyMessage: 'Щоб почати розмову, натисніть «Написати» в оголошенні чи профілі.',
    browse: 'Переглянути оголошення',
    ownPreview: 'Ви: %{text}',
    unreadCount: {
      one: '%{count} непрочитане повідомлення',
      few: '%{count} непрочитані повідомлення',
      many: '%{count} непрочитаних повідомлень',
    },
  },
  conversation: {
    emptyTitle: 'Почніть розмову',
    emptyMessage: 'Запитайте про дати, ціни чи подробиці.',
    scrollToLatest: 'До останнього повідомлення',
  },
  composer: {
    label: 'Повідомлення',
    send: 'Надіслати',
    addPhoto: 'Надіслати фото',
  },
  status: {
    sending: 'Надсилається',
    sent: 'Надіслано',
    read: 'Прочитано',
    failed: 'Не надіслано',
  },
  message: {
    copy: 'Копіювати',
    copied: 'Скопійовано',
    linkFailed: 'Не вдалося відкрити посилання.',
    photoUnreadable: 'Не вдалося відкрити фото. Оберіть його ще раз.',
  },
  restriction: {
    deleted: 'Цей акаунт видалено, тому відповісти неможливо.',
    blocked: 'Ви заблокували цього користувача. Розблокуйте, щоб написати.',
    unavailable: 'Зараз ви не можете написати цьому користувачеві.',
    unblock: 'Розблокувати',
  },
};
