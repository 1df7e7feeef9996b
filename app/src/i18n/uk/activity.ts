import type { Translation } from '../catalog';
import type { activity as source } from '../en/activity';

export const activity: Translation<typeof source> = {
  agenda: 'Розклад',
  orders: 'Мої',
  offers: 'Пропозиції',
  projects: 'Проєкти',
  bookings: 'Оренда',
  sentOffers: 'Надіслані',
  receivedOrders: 'Запити',
  applications: 'Заявки',
  incomingBookings: 'Вхідні',
  outgoingBookings: 'Надіслані',
};
