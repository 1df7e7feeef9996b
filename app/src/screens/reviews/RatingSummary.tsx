import { StyleSheet } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { Column, Row } from '../../components/primitives/Flex';
import { Text } from '../../components/primitives/Text';
import { Avatar } from '../../components/users/Avatar';
import { Reputation } from '../../components/users/UserRow';
import { spacing } from '../../theme/tokens';

const AVATAR_SIZE = 64;

/** Names the subject of a list of reviews, with their average rating. */
export function RatingSummary({ user }: { user: UserSummary }) {
  return (
    <Row gap="md" style={styles.summary}>
      <Avatar user={user} size={AVATAR_SIZE} />
      <Column fill gap="xxs">
        <Text variant="section" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Reputation user={user} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: spacing.sm } });
