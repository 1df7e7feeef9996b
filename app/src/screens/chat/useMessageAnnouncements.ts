import { useIsFocused } from '@react-navigation/native';
import { AccessibilityInfo } from 'react-native';

import type { ConversationResponse } from '../../api/generated';
import { useSocketEvent } from '../../api/socket';
import { useTranslation } from '../../i18n/useTranslation';
import { describeMessage } from './chatMessages';

/** Has the screen reader speak each message that arrives while the conversation is on screen. */
export function useMessageAnnouncements({ id, participant }: ConversationResponse): void {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();

  useSocketEvent('message:new', (message) => {
    const isIncoming = message.conversationId === id && message.senderId === participant.id;
    if (!isIncoming || !isScreenFocused) return;
    AccessibilityInfo.announceForAccessibility(
      `${participant.displayName}: ${describeMessage(message, t)}`,
    );
  });
}
