import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';

import type { ReviewStateResponse } from '../../api/generated';
import { type Engagement, useGetReviewStateQuery } from '../../api/reviews';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { CardListSkeleton } from '../feedback/Skeleton';
import { Card } from '../primitives/Card';
import { useLeaveReviewAction } from './pendingReviews';
import { ReviewCard } from './ReviewCard';

/** The reviews of a completed project or a returned booking, or the invitation to write one. */
export function EngagementReviews(engagement: Engagement) {
  const stateQuery = useGetReviewStateQuery(engagement);
  return (
    <QueryState query={stateQuery} skeleton={<CardListSkeleton cardCount={1} />} isCompact>
      {(state) => <ReviewState engagement={engagement} state={state} />}
    </QueryState>
  );
}

function ReviewState({
  engagement,
  state,
}: {
  engagement: Engagement;
  state: ReviewStateResponse;
}) {
  const { canReview, deadline, ownReview, receivedReview, subject } = state;
  const { t, formatDate } = useTranslation();
  const leaveReviewAction = useLeaveReviewAction(engagement);
  if (deadline === null) return null;

  const date = formatDate(deadline);
  return (
    <>
      {canReview && (
        <Card>
          <EmptyState
            icon={Star}
            title={t('reviews.question')}
            message={t('reviews.openUntil', { date })}
            isCompact
          >
            <Button isCompact {...leaveReviewAction} />
          </EmptyState>
        </Card>
      )}
      {receivedReview && <ReviewCard review={receivedReview} />}
      {ownReview && (
        <ReviewCard review={ownReview}>
          {ownReview.publishedAt === null && (
            <Banner icon={EyeOff} message={t('reviews.unpublished', { date })} />
          )}
          {ownReview.isRemoved && (
            <Banner icon={CircleAlert} tone="danger" message={t('reviews.removed')} />
          )}
        </ReviewCard>
      )}
      {!canReview && !ownReview && !subject.isDeleted && (
        <Banner icon={Clock} tone="neutral" message={t('reviews.closedOn', { date })} />
      )}
    </>
  );
}
