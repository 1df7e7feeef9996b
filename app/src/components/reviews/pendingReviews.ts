import { useNavigation } from '@react-navigation/native';

import { type Engagement, useListPendingReviewsQuery } from '../../api/reviews';
import { useTranslation } from '../../i18n/useTranslation';

const MAX_PAGE_SIZE = 100;

/** Returns the props of a button that opens the review form. */
export function useLeaveReviewAction(engagement: Engagement) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('reviews.leave'),
    requiresConnection: true,
    onPress: () => navigation.navigate('NewReview', engagement),
  };
}

/** As useLeaveReviewAction, but undefined unless a review is pending. All cards share one query. */
export function usePendingReviewAction(engagement: Engagement) {
  const leaveReviewAction = useLeaveReviewAction(engagement);
  const { data } = useListPendingReviewsQuery({ limit: MAX_PAGE_SIZE });
  const isPending = data?.items.some((item) => item.engagementId === engagement.engagementId);
  return isPending ? leaveReviewAction : undefined;
}
