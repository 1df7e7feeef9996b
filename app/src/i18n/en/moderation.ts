export const moderation = {
  title: 'Moderation',
  reporter: 'Reported by %{name}',
  moderator: 'Decided by %{name}',
  authorSuspended: 'Author suspended',
  dismiss: 'Dismiss',
  forbidden: {
    title: 'For moderators only',
    message: 'To report a listing or a profile, choose “Report” in its menu.',
  },
  open: {
    segment: 'Open',
    emptyTitle: 'The queue is clear',
    emptyMessage: 'New reports will appear here, oldest first.',
  },
  decided: {
    segment: 'Decided',
    emptyTitle: 'No decisions yet',
    emptyMessage: 'Every decision is recorded here with its moderator.',
  },
  suspended: {
    segment: 'Suspended',
    emptyTitle: 'Nobody is suspended',
    emptyMessage: 'Suspended accounts appear here, where you can restore them.',
    since: 'Suspended on %{date}',
  },
  targets: {
    user: 'Profile',
    service: 'Service',
    order: 'Order',
    event: 'Event',
    equipment: 'Equipment',
    offer: 'Offer',
    application: 'Application',
    message: 'Message',
    review: 'Review',
  },
  decisions: {
    dismissed: 'Report dismissed',
    content_removed: 'Content removed',
    user_suspended: 'User suspended',
  },
  remove: {
    action: 'Remove content',
    title: 'Remove this content?',
    message:
      'It will disappear for everyone, and its author will be notified. This cannot be undone.',
    profileMessage:
      'The profile’s bio, skills and photos will be erased, and its owner will be notified. This cannot be undone.',
  },
  suspend: {
    action: 'Suspend user',
    title: 'Suspend %{name}?',
    message:
      'They will be signed out, and their profile and listings hidden. They will read your reason in an email and at sign-in.',
  },
  lift: {
    action: 'Lift suspension',
    title: 'Lift the suspension of %{name}?',
    message: 'They will be able to sign in, and their profile and listings will be visible again.',
    done: 'Suspension lifted',
    liftedOn: 'Lifted on %{date}',
  },
};
