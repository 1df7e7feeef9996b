import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '../../components/feedback/Skeleton';
import { ActionBar } from '../../components/layout/ActionBar';
import { Column } from '../../components/primitives/Flex';
import { SCREEN_PADDING, size, spacing } from '../../theme/tokens';

export function ConversationSkeleton() {
  return (
    <>
      <MessageListSkeleton />
      <ActionBar>
        <SkeletonBlock height={size.touchTarget} isRound />
      </ActionBar>
    </>
  );
}

export function MessageListSkeleton() {
  return (
    <Column gap="sm" style={styles.messages}>
      {[76, 52, 100, 52, 76].map((height, index) => (
        <Column key={index} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={index % 2 === 0 ? '72%' : '56%'} height={height} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  messages: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
