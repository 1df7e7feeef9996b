export const notifications = {
  title: 'Notifications',
  today: 'Today',
  earlier: 'Earlier',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'No notifications yet',
    message: 'News about your orders, bookings and events will appear here.',
    action: 'Notification settings',
  },
  permission: {
    denied: 'Notifications are off for Sprava.',
    openSettings: 'Open settings',
    undetermined: 'Hear about offers and messages right away.',
    allow: 'Turn on',
  },
};
