export const settings = {
  title: 'Settings',
  account: 'Account',
  signedInAs: 'Signed in as %{email}',
  roles: {
    title: 'Roles',
    message: 'Turning a role off keeps your listings, projects and bookings.',
  },
  preferences: {
    messages: 'Messages',
    offers: 'Offers and projects',
    bookings: 'Bookings',
    events: 'Events',
    email: 'Email summary',
    emailDescription: 'What you missed, at most hourly',
  },
  blocked: {
    title: 'Blocked people',
    emptyTitle: 'You have not blocked anyone',
    emptyMessage: 'You can block a person from their profile or your conversation.',
    since: 'Since %{date}',
    unblock: 'Unblock',
    unblockTitle: 'Unblock %{name}?',
    unblockMessage: 'You will see each other’s listings and be able to write to each other again.',
  },
  help: {
    title: 'Help and legal',
    supportTitle: 'Sprava support',
    supportMessage: 'Ask a question, tell us about a problem or appeal a moderator’s decision.',
    contact: 'Write to us',
    addressCopied: 'Address copied. Paste it into your mail app.',
    version: 'Sprava %{version}',
    pages: {
      support: 'Support page',
      terms: 'Terms of use',
      privacy: 'Privacy policy',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Unsent messages, unfinished forms and everything saved for offline use will be erased from this phone.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account',
    introduction: 'Deletion is immediate and cannot be undone.',
    erased: {
      title: 'What is erased',
      description:
        'Your email address, profile, listings and photos, and everything Sprava saved on this phone.',
    },
    kept: {
      title: 'What stays',
      description:
        'Messages you sent and past deals, under the name “Deleted user”. Moderators keep copies of reported content.',
    },
    effectsTitle: 'What will end',
    counts: {
      projectCount: {
        one: '%{count} active project',
        other: '%{count} active projects',
      },
      bookingCount: {
        one: '%{count} booking',
        other: '%{count} bookings',
      },
      offerCount: {
        one: '%{count} pending offer',
        other: '%{count} pending offers',
      },
      applicationCount: {
        one: '%{count} application',
        other: '%{count} applications',
      },
      eventCount: {
        one: '%{count} event',
        other: '%{count} events',
      },
      orderCount: {
        one: '%{count} order',
        other: '%{count} orders',
      },
      serviceCount: {
        one: '%{count} service',
        other: '%{count} services',
      },
      equipmentCount: {
        one: '%{count} equipment listing',
        other: '%{count} equipment listings',
      },
    },
    outcomes: {
      cancelled: 'Will be cancelled, with everyone notified',
      withdrawn: 'Will be withdrawn',
      removed: 'Will be removed',
    },
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'The account %{email} cannot be restored. You can register again with the same address.',
    confirm: 'Delete permanently',
    done: 'Your account is deleted',
  },
};
