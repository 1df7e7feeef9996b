export const applications = {
  title: 'Applications',
  own: 'Your application',
  apply: 'Apply',
  applyAgain: 'Apply again',
  send: 'Send application',
  sent: 'Application sent',
  anyRole: 'Any role',
  awaitingDecision: 'Waiting for your answer',
  sentByViewer: 'Your applications',
  pendingCount: {
    one: '%{count} new application',
    other: '%{count} new applications',
  },
  status: {
    pending: 'Awaiting an answer',
    accepted: 'Accepted',
    rejected: 'Declined',
    withdrawn: 'Withdrawn',
  },
  editor: {
    role: 'Role',
    note: 'Note to the organizer',
    notePlaceholder: 'Your experience, and what you can bring',
  },
  filter: {
    status: 'Status',
    allStatuses: 'All statuses',
    clear: 'Clear filters',
  },
  accept: {
    action: 'Accept application',
    title: 'Accept this application?',
    message: '%{name} will be notified and added to your event plan.',
    done: 'Added to your plan',
  },
  reject: {
    title: 'Decline this application?',
    message: '%{name} will be notified and cannot apply to this event again.',
  },
  withdraw: {
    action: 'Withdraw application',
    title: 'Withdraw your application?',
    message:
      'The organizer will be notified. You can apply again while the event is looking for people.',
  },
  empty: {
    title: 'No applications yet',
    applicant: 'Find an event that is looking for people, and apply.',
    organizer: 'We will notify you when someone applies. Share the event to reach more people.',
  },
  closed: {
    title: 'Not taking applications',
    notOpportunity: 'Turn on “Looking for people” so that performers can apply.',
    notScheduled: 'This event has ended or was cancelled.',
  },
  noMatch: {
    title: 'No matching applications',
    message: 'Try another role or status.',
  },
};
