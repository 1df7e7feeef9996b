export const projects = {
  title: 'Project',
  agreedPrice: 'Agreed price',
  date: 'Date',
  viewOffer: 'View offer',
  viewOrder: 'View order',
  status: {
    active: 'In progress',
    done_pending: 'Waiting for the client',
    awaiting_viewer: 'Waiting for you',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  timeline: {
    accepted: 'Offer accepted',
    working: 'Work is under way',
    workingHint: {
      client: 'The performer will mark it done',
      performer: 'Mark it done when you finish',
    },
    markedDone: 'Marked as done',
    confirmation: {
      client: 'Confirm the work is complete',
      performer: 'The client confirms',
    },
    confirmationHint: 'Then you can review each other',
    confirmed: 'Completion confirmed',
    cancelledBy: {
      client: 'Cancelled by the client',
      performer: 'Cancelled by the performer',
    },
  },
  markDone: {
    action: 'Mark done',
    done: 'We asked the client to confirm',
  },
  reopen: {
    action: 'Not done yet',
    done: 'The project is back in progress',
  },
  confirm: {
    action: 'Confirm complete',
    title: 'Is the work complete?',
    message:
      'The project and its order will close, and you can review each other. This cannot be undone.',
    done: 'Project completed',
  },
  cancel: {
    action: 'Cancel project',
    title: 'Cancel this project?',
    message: 'The other party will see your reason, and the order will take offers again.',
  },
  empty: {
    title: 'No projects yet',
    message: 'A project starts when a client accepts an offer.',
  },
};
