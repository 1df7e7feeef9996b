import { useNavigation } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { memo } from 'react';

import type { ConversationResponse } from '../../api/generated';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { CountBadge } from '../../components/primitives/CountBadge';
import { Column, Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Avatar } from '../../components/users/Avatar';
import { useUserName } from '../../components/users/useUserName';
import { getLocalDate } from '../../i18n/calendarDates';
import { joinDetails } from '../../i18n/joinDetails';
import { type Translate, useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { describeMessage } from './chatMessages';
import { useDayLabel, useToday } from './useDayLabel';

const AVATAR_SIZE = 52;
const SKELETON_ROW_COUNT = 6;

interface ConversationRowProps {
  conversation: ConversationResponse;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps) {
  const { t, formatTime } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const getDayLabel = useDayLabel();
  const today = useToday();
  const { participant, context, lastMessageAt, unreadCount } = conversation;

  const name = getUserName(participant);
  const date = getLocalDate(lastMessageAt);
  const time = date === today ? formatTime(lastMessageAt) : getDayLabel(date);
  const subject = context && joinDetails(t(`listings.types.${context.listingType}`), context.title);
  const preview = formatPreview(conversation, t);
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('chat.list.unreadCount', { count: unreadCount });

  return (
    <Touchable
      aria-label={joinDetails(name, unreadLabel, subject, preview, time)}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={styles.row}
    >
      <Avatar user={participant} size={AVATAR_SIZE} />
      <Column fill gap="xxs" style={styles.details}>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} fill>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </Row>
        {subject !== null && (
          <Text variant="caption" color="accentText" numberOfLines={1}>
            {subject}
          </Text>
        )}
        <Row gap="sm">
          <Text
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            fill
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}, arePropsDeepEqual);

/** A refetch that reorders the list gives every conversation a new identity. */
function arePropsDeepEqual(previous: ConversationRowProps, next: ConversationRowProps): boolean {
  return (
    copyWithStructuralSharing(previous.conversation, next.conversation) === previous.conversation
  );
}

function formatPreview({ lastMessage, participant }: ConversationResponse, t: Translate): string {
  if (!lastMessage) return t('chat.hiddenMessage');
  const text = describeMessage(lastMessage, t).replace(/\s+/g, ' ');
  return lastMessage.senderId === participant.id ? text : t('chat.list.ownPreview', { text });
}

export function ConversationListSkeleton() {
  const styles = useStyles();
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Row key={index} style={styles.row}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} isRound />
      <Column fill gap="sm" style={styles.details}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="65%" height={12} />
        <SkeletonBlock width="90%" />
      </Column>
    </Row>
  ));
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.md },
  details: {
    minHeight: AVATAR_SIZE + spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
