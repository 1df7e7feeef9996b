import type { ReviewResponse } from '../../api/generated';
import { useGetProfileQuery } from '../../api/profiles';
import { useUserReviewsInfiniteQuery } from '../../api/reviews';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { NoReviews } from '../../components/reviews/NoReviews';
import { ReviewCard, ReviewListSkeleton } from '../../components/reviews/ReviewCard';
import { useTranslation } from '../../i18n/useTranslation';
import type { RootScreenProps } from '../routes';
import { RatingSummary } from './RatingSummary';

const renderReview = (review: ReviewResponse) => <ReviewCard review={review} />;

export function UserReviewsScreen({ route }: RootScreenProps<'UserReviews'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const reviewsQuery = useUserReviewsInfiniteQuery({ userId });
  const { currentData: profile } = useGetProfileQuery({ userId });

  return (
    <Screen title={t('reviews.title')}>
      <PagedList
        query={reviewsQuery}
        header={profile?.reviewCount ? <RatingSummary user={profile} /> : undefined}
        renderItem={renderReview}
        skeleton={<ReviewListSkeleton />}
        emptyState={<NoReviews />}
      />
    </Screen>
  );
}
