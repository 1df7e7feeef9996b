import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '../../api/generated';
import { getPageItems } from '../../api/pagination';
import { useUserReviewsInfiniteQuery } from '../../api/reviews';
import { useTranslation } from '../../i18n/useTranslation';
import { TextButton } from '../controls/TextButton';
import { QueryState } from '../feedback/QueryState';
import { Section } from '../layout/Section';
import { NoReviews } from './NoReviews';
import { ReviewCard, ReviewListSkeleton } from './ReviewCard';

const VISIBLE_REVIEW_COUNT = 2;

/** The newest reviews of `user`. It renders nothing for a user without reviews. */
export function UserReviewsSection({ user }: { user: Pick<UserSummary, 'id' | 'reviewCount'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReviews = user.reviewCount > 0;
  const reviewsQuery = useUserReviewsInfiniteQuery({ userId: user.id }, { skip: !hasReviews });
  if (!hasReviews) return null;

  return (
    <Section
      title={t('reviews.title')}
      action={
        user.reviewCount > VISIBLE_REVIEW_COUNT && (
          <TextButton
            label={t('reviews.showAll', { total: user.reviewCount })}
            onPress={() => navigation.navigate('UserReviews', { userId: user.id })}
          />
        )
      }
    >
      <QueryState query={reviewsQuery} skeleton={<ReviewListSkeleton cardCount={1} />} isCompact>
        {(pages) => {
          const reviews = getPageItems(pages).slice(0, VISIBLE_REVIEW_COUNT);
          if (reviews.length === 0) return <NoReviews isCompact />;
          return reviews.map((review) => <ReviewCard key={review.id} review={review} />);
        }}
      </QueryState>
    </Section>
  );
}
