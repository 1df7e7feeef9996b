import type { Engagement } from '../../api/reviews';
import type { RouteTable } from '../routes';
import { NewReviewScreen } from './NewReviewScreen';
import { UserReviewsScreen } from './UserReviewsScreen';

export type ReviewParams = {
  NewReview: Engagement;
  UserReviews: { userId: string };
};

export const reviewRoutes: RouteTable<ReviewParams> = {
  NewReview: { component: NewReviewScreen, isModal: true },
  UserReviews: { component: UserReviewsScreen, path: 'users/:userId/reviews' },
};
