export const reviews = {
  title: 'Reviews',
  showAll: 'All %{total}',
  leave: 'Leave a review',
  question: 'How did it go?',
  openUntil: 'You can leave a review until %{date}.',
  closedOn: 'The time to leave a review ended on %{date}.',
  unpublished:
    'Only you see it for now. It will be published when the other party writes theirs, or on %{date}.',
  removed: 'A moderator removed this review.',
  starCount: {
    one: '%{count} star',
    other: '%{count} stars',
  },
  ratingNames: {
    stars1: 'Terrible',
    stars2: 'Poor',
    stars3: 'Okay',
    stars4: 'Good',
    stars5: 'Excellent',
  },
  authorRoleBySubjectRole: {
    client: 'Performer',
    performer: 'Client',
    owner: 'Renter',
    renter: 'Owner',
  },
  form: {
    title: 'Your review',
    tapStar: 'Tap a star',
    ratingRequired: 'Choose from 1 to 5 stars.',
    text: 'Tell others more',
    textPlaceholder: 'What went well, and what could be better?',
    publicationRule:
      'Neither of you sees the other’s review until both are written, or until %{date}. A sent review cannot be changed.',
    send: 'Send review',
    sent: 'Thank you for your review',
  },
  empty: {
    title: 'No reviews yet',
    message: 'Reviews appear after a completed project or rental.',
  },
};
