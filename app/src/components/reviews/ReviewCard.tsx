import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewResponse } from '../../api/generated';
import { joinDetails } from '../../i18n/joinDetails';
import { useTranslation } from '../../i18n/useTranslation';
import { useAccount } from '../../store/hooks';
import { size, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { SkeletonBlock } from '../feedback/Skeleton';
import { Card } from '../primitives/Card';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useReportMenuItem } from '../safety/useSafetyMenuItems';
import { MenuButton } from '../sheets/MenuSheet';
import { Avatar } from '../users/Avatar';
import { useUserName } from '../users/useUserName';
import { Stars } from './Stars';

export function ReviewCard({ review, children }: PropsWithChildren<{ review: ReviewResponse }>) {
  const { t, formatDate } = useTranslation();
  const getUserName = useUserName();
  const isAuthor = useAccount().id === review.author.id;
  const reportItem = useReportMenuItem('review', review.id);

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Avatar user={review.author} size={size.chip} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {isAuthor ? t('common.user.you') : getUserName(review.author)}
          </Text>
          <Stars rating={review.rating} />
        </Column>
        {!isAuthor && (
          <View style={styles.menu}>
            <MenuButton items={[reportItem]} />
          </View>
        )}
      </Row>
      {review.text !== '' && (
        <Text variant="small" color="textSecondary">
          {review.text}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t(`reviews.authorRoleBySubjectRole.${review.subjectRole}`),
          formatDate(review.publishedAt ?? review.createdAt),
        )}
      </Text>
      {children}
    </Card>
  );
}

export function ReviewListSkeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Column gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={size.chip} height={size.chip} isRound />
            <Column fill gap="sm">
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="30%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock height={12} />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width="40%" height={12} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  menu: {
    marginHorizontal: -spacing.sm,
    marginVertical: (typography.bodyStrong.lineHeight - size.touchTarget) / 2,
  },
});
