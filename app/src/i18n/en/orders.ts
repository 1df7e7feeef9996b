export const orders = {
  anyDate: 'Any date',
  flexibleDate: 'Flexible',
  browse: 'Browse open orders',
  budget: 'Budget',
  draftSaved: 'Draft saved',
  neededDate: 'Date needed',
  offerCount: {
    one: '%{count} offer',
    other: '%{count} offers',
  },
  post: 'Post an order',
  postedOn: 'Posted on %{date}',
  privateForTarget: 'A private order: only %{name} can see it and reply.',
  privateForViewer: 'The client sent this order to you alone.',
  published: 'Order published',
  requestSent: 'Request sent',
  saveDraft: 'Save draft',
  sendRequest: 'Send request',
  status: {
    draft: 'Draft',
    open: 'Open',
    in_progress: 'In progress',
    closed: 'Closed',
  },
  editor: {
    newTitle: 'New order',
    editTitle: 'Edit order',
    title: 'What do you need?',
    titlePlaceholder: 'For example, a DJ for a birthday',
    description: 'Details',
    descriptionPlaceholder: 'Where, for how long, and what matters to you',
  },
  close: {
    action: 'Close order',
    title: 'Close this order?',
    message:
      'It will leave Discover, and its pending offers will be declined. A closed order cannot be reopened.',
  },
  decline: {
    title: 'Decline this request?',
    message: 'The order will be closed, and the client will be notified.',
  },
  delete: {
    title: 'Delete this order?',
    message: 'Its pending offers will be declined. Your conversations and past projects stay.',
    blocked: 'This order has an active project. Cancel the project first.',
    done: 'Order deleted',
  },
  empty: {
    title: 'No orders yet',
    message: 'Describe what you need, and performers will send you their offers.',
  },
  noOffers: {
    title: 'No offers',
    open: 'We will let you know as soon as the first one arrives.',
    closed: 'This order was closed before any arrived.',
  },
  noRequests: {
    title: 'No requests waiting',
    message: 'When a client requests one of your services, the order appears here.',
    action: 'Add service',
  },
};
