export const activity = {
  agenda: 'Agenda',
  orders: 'My orders',
  offers: 'Offers',
  projects: 'Projects',
  bookings: 'Bookings',
  sentOffers: 'Sent',
  receivedOrders: 'Requests',
  applications: 'Applications',
  incomingBookings: 'Incoming',
  outgoingBookings: 'Outgoing',
};
