export const profile = {
  edit: 'Edit profile',
  settings: 'Settings',
  viewPublic: 'How others see you',
  roleSuggestions: 'Do more with Sprava',
  memberSince: 'on Sprava since %{year}',
  allPhotos: 'All %{total}',
  fields: {
    avatarUrl: 'Photo',
    bio: 'Bio',
    skills: 'Skills',
    portfolio: 'Portfolio',
  },
  completion: {
    title: 'Finish your profile',
    progress: '%{completedCount} of %{totalCount}',
  },
  editor: {
    title: 'Edit profile',
    changePhoto: 'Change',
    bioPlaceholder: 'A few words about you and your experience',
    skillsPlaceholder: 'Separate skills with commas',
  },
  empty: {
    title: 'Nothing here yet',
    message: 'Listings and reviews will appear here.',
  },
  status: {
    published: 'Published',
    paused: 'Paused',
    newApplications: {
      one: '%{count} new application',
      other: '%{count} new applications',
    },
  },
  stats: {
    noReviews: 'No reviews yet',
    reviewCount: {
      one: '%{count} review',
      other: '%{count} reviews',
    },
    completedProjectCount: {
      one: 'Project',
      other: 'Projects',
    },
    completedRentalCount: {
      one: 'Rental',
      other: 'Rentals',
    },
    serviceCount: {
      one: 'Service',
      other: 'Services',
    },
    eventCount: {
      one: 'Event',
      other: 'Events',
    },
    equipmentCount: {
      one: 'Item',
      other: 'Items',
    },
  },
  own: {
    service: {
      title: 'My services',
      add: 'Add service',
      emptyTitle: 'No services yet',
      emptyMessage: 'List what you do, and clients in your city can find you.',
    },
    event: {
      title: 'My events',
      add: 'Add event',
      emptyTitle: 'No events yet',
      emptyMessage: 'Publish an event, and find the people and equipment for it.',
    },
    equipment: {
      title: 'My equipment',
      add: 'Add equipment',
      emptyTitle: 'No equipment yet',
      emptyMessage: 'List an item with its daily price, and get booking requests.',
    },
  },
};
