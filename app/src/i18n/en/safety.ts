export const safety = {
  report: {
    action: 'Report',
    title: 'What is wrong?',
    message: 'A moderator will review it, and you will no longer see it.',
    details: 'Details',
    sent: 'Report sent',
    reasons: {
      spam: 'Spam',
      scam: 'Scam or fraud',
      offensive: 'Offensive',
      misleading: 'False information',
      other: 'Something else',
    },
  },
  block: {
    action: 'Block',
    done: 'User blocked',
    title: 'Block %{name}?',
    message:
      'You will not see each other’s listings or be able to write to each other. You can undo this in Settings.',
  },
};
