export const safety = {
  report: {
    action: 'Report',
    title: 'What is wrong?',
    message: 'A moderator will review it, and you will no longer see it.',
    sent: 'Report sent',
  },
  block: {
    action: 'Block',
    title: 'Block %{name}?',
    message:
      'You will not see each other’s listings or be able to write to each other. You can undo this in Settings.',
  },
};
