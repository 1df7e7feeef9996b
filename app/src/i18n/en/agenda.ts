export const agenda = {
  addToCalendar: 'Add to calendar',
};
