export const agenda = {
  addToCalendar: 'Add to calendar',
  today: 'Today',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  goToDate: 'Go to %{date}',
  entryCount: {
    one: '%{count} entry',
    other: '%{count} entries',
  },
  twoJobs: 'Two jobs this day',
  jobCount: {
    one: '%{count} job this day',
    other: '%{count} jobs this day',
  },
  freeDay: 'Nothing planned for this day',
  conflict: {
    oneDay: 'You already have a job that day: “%{title}”.',
    severalDays: 'You already have a job on those days: “%{title}”.',
    otherCount: 'And %{count} more.',
  },
  booking: {
    renter: {
      pick_up: 'Pick up: %{name}',
      return: 'Return: %{name}',
    },
    owner: {
      pick_up: 'Hand over: %{name}',
      return: 'Take back: %{name}',
    },
  },
  projectWith: 'Project with %{name}',
  until: 'until %{end}',
  allDay: 'all day',
  asOrganizer: 'you are the organizer',
  asParticipant: 'you are taking part',
  inRole: 'your role: %{role}',
  empty: {
    title: 'The rest of this week is free',
    message: 'Your projects, rentals and events appear here by date.',
  },
};
