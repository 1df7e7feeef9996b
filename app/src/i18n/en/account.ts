export const account = {
  language: 'Language',
  name: 'Name',
  namePlaceholder: 'Your name or company name',
  roles: {
    alwaysOn: 'Always on',
    gateTitle: 'Turn on the %{role} role?',
    turnOn: 'Turn on and continue',
    client: {
      name: 'Client',
      title: 'Hire and rent',
      description: 'Post orders, book equipment',
    },
    performer: {
      name: 'Performer',
      title: 'Offer services',
      description: 'List services, send offers',
      gateMessage:
        'Performers list services and send offers. You can turn the role off in Settings.',
    },
    organizer: {
      name: 'Organizer',
      title: 'Organize events',
      description: 'Publish events, find performers',
      gateMessage:
        'Organizers publish events and review applications. You can turn the role off in Settings.',
    },
    rental: {
      name: 'Rental',
      title: 'Rent out equipment',
      description: 'List items, approve bookings',
      gateMessage:
        'With this role you list equipment and approve bookings. You can turn it off in Settings.',
    },
  },
};
