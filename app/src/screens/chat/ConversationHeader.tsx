import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ConversationResponse } from '../../api/generated';
import { useCityName } from '../../components/cities/cityNames';
import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { BackButton } from '../../components/layout/BackButton';
import { Column, Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useBlockMenuItem, useReportMenuItem } from '../../components/safety/useSafetyMenuItems';
import { MenuButton } from '../../components/sheets/MenuSheet';
import { Avatar } from '../../components/users/Avatar';
import { useUserName } from '../../components/users/useUserName';
import { useTranslation } from '../../i18n/useTranslation';
import { size, spacing } from '../../theme/tokens';
import { useIsParticipantTyping } from './typing';

const AVATAR_SIZE = 40;

interface ConversationHeaderProps {
  conversation: ConversationResponse | undefined;
  isFetching: boolean;
}

export function ConversationHeader({ conversation, isFetching }: ConversationHeaderProps) {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton />
      {!conversation && isFetching && <ParticipantSkeleton />}
      {conversation && <ParticipantLink conversation={conversation} />}
      {conversation && !conversation.participant.isDeleted && (
        <ParticipantMenu conversation={conversation} />
      )}
    </Row>
  );
}

function ParticipantLink({ conversation }: { conversation: ConversationResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const getCityName = useCityName();
  const isTyping = useIsParticipantTyping(conversation);
  const { participant, sendRestriction } = conversation;

  return (
    <Touchable
      disabled={sendRestriction !== null}
      onPress={() => navigation.navigate('PublicProfile', { userId: participant.id })}
      style={styles.participant}
    >
      <Avatar user={participant} size={AVATAR_SIZE} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {getUserName(participant)}
        </Text>
        {!participant.isDeleted && (
          <Text variant="caption" color={isTyping ? 'accentText' : 'textMuted'} numberOfLines={1}>
            {isTyping ? t('chat.typing') : getCityName(participant.city)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

function ParticipantSkeleton() {
  return (
    <>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} isRound />
      <SkeletonBlock width="35%" />
    </>
  );
}

function ParticipantMenu({ conversation }: { conversation: ConversationResponse }) {
  const navigation = useNavigation();
  const reportItem = useReportMenuItem('user', conversation.participant.id, navigation.goBack);
  const blockItem = useBlockMenuItem(conversation.participant);
  return (
    <MenuButton items={[reportItem, conversation.sendRestriction !== 'blocked' && blockItem]} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  participant: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
  },
});
