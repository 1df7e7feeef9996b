export const chat = {
  today: 'Today',
  yesterday: 'Yesterday',
  typing: 'typing…',
  photo: 'Photo',
  hiddenMessage: 'Message hidden',
  list: {
    emptyTitle: 'No messages yet',
    emptyMessage: 'Tap “Message” on a listing or profile to start a conversation.',
    browse: 'Browse listings',
    ownPreview: 'You: %{text}',
    unreadCount: {
      one: '%{count} unread message',
      other: '%{count} unread messages',
    },
  },
  conversation: {
    emptyTitle: 'Start the conversation',
    emptyMessage: 'Ask about dates, prices or details.',
    scrollToLatest: 'Go to the latest message',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    addPhoto: 'Send a photo',
  },
  status: {
    sending: 'Sending',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent',
  },
  message: {
    copy: 'Copy',
    copied: 'Copied',
    linkFailed: 'Could not open this link.',
    photoUnreadable: 'Could not read this photo. Choose it again.',
  },
  restriction: {
    deleted: 'This account was deleted, so you cannot reply.',
    blocked: 'You blocked this user. Unblock them to write again.',
    unavailable: 'You cannot write to this user right now.',
    unblock: 'Unblock',
  },
};
