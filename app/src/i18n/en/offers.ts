export const offers = {
  title: 'Offer',
  own: 'Your offer',
  openProject: 'Open project',
  price: 'Price',
  proposedDate: 'Proposed date',
  send: 'Send offer',
  sent: 'Offer sent',
  sentOn: 'Sent on %{date}',
  status: {
    pending: 'Awaiting an answer',
    accepted: 'Accepted',
    declined: 'Declined',
    withdrawn: 'Withdrawn',
    project_cancelled: 'Project cancelled',
  },
  sort: {
    price: 'Lowest price',
    rating: 'Top rated',
  },
  highlight: {
    price: 'Lowest price',
    rating: 'Top rated',
  },
  editor: {
    price: 'Your price',
    message: 'Message',
    messagePlaceholder: 'What is included, and why you are a good fit',
  },
  accept: {
    action: 'Accept offer',
    title: 'Accept this offer for %{price}?',
    message: 'A project with %{name} will start, and any other offers will be declined.',
    done: 'The project has started',
  },
  decline: {
    title: 'Decline this offer?',
    message: '%{name} will be notified and can send you a new one.',
  },
  withdraw: {
    title: 'Withdraw your offer?',
    message:
      'The client will no longer be able to accept it. You can send a new one while the order is open.',
  },
  empty: {
    title: 'No offers sent yet',
    message: 'Find an order that suits you and name your price.',
  },
};
