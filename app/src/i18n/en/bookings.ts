export const bookings = {
  title: 'Booking',
  request: 'Request booking',
  requestTitle: 'Request booking',
  requestSent: 'Request sent to the owner',
  total: 'Total',
  deposit: 'Deposit, returned afterwards',
  unitCount: {
    one: '%{count} unit',
    other: '%{count} units',
  },
  dayCount: {
    one: '%{count} day',
    other: '%{count} days',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    unitsLeftCaption: '%{quantity} left',
    unavailable: 'unavailable',
    required: 'Choose the dates in the calendar.',
    label: 'Dates',
    hint: 'Tap the first and the last day',
    tooLong: {
      one: 'Choose at most %{count} day.',
      other: 'Choose at most %{count} days.',
    },
  },
  quantity: {
    label: 'Quantity',
    decrease: 'Decrease quantity',
    increase: 'Increase quantity',
    invalid: 'Enter a whole number from 1 to %{maximum}.',
    inStock: '%{quantity} in total',
    available: '%{quantity} available on these dates',
  },
  shortage: {
    noUnitsLeft: 'Unavailable on %{date}: no units left.',
    unitsLeft: {
      one: 'Only %{count} unit left on %{date}.',
      other: 'Only %{count} units left on %{date}.',
    },
  },
  status: {
    requested: 'Requested',
    expired: 'Not answered',
    approved: 'Approved',
    started: 'In use',
    due_today: 'Due back today',
    overdue: 'Overdue',
    returned: 'Returned',
    declined: 'Declined',
    cancelled: 'Cancelled',
  },
  timeline: {
    requested: 'Request sent',
    approval: {
      owner: 'Approve or decline',
      renter: 'Waiting for the owner',
    },
    approvalHint: 'The request expires after %{date}',
    approved: 'Booking approved',
    pickUp: 'Pick-up',
    return: 'Return',
    returned: 'Equipment returned',
    declined: 'Declined by the owner',
    expired: 'The owner did not answer in time',
    cancelledBy: {
      owner: 'Cancelled by the owner',
      renter: 'Cancelled by the renter',
    },
  },
  approve: {
    action: 'Approve',
  },
  decline: {
    title: 'Decline this request?',
    message: '%{name} will be notified. This cannot be undone.',
    done: 'Request declined',
  },
  return: {
    action: 'Mark returned',
    title: 'Is the equipment back?',
    message:
      'The rental will end, any remaining days will be free again, and you can review each other.',
  },
  cancelRequest: {
    action: 'Cancel request',
    title: 'Cancel this request?',
    message: 'The owner will be notified. You can send a new request later.',
  },
  cancel: {
    action: 'Cancel booking',
    title: 'Cancel this booking?',
    message: 'The other party will see your reason, and the dates will be free again.',
  },
  noIncoming: {
    title: 'No requests yet',
    message: 'List your equipment, and booking requests will arrive here.',
    action: 'Add equipment',
  },
  noOutgoing: {
    title: 'No bookings yet',
    message: 'Rent a camera, speakers or tools for just the days you need.',
    action: 'Browse equipment',
  },
};
