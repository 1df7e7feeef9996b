import {
  generatedApi,
  type PendingReviewResponse,
  type ReviewCreateRequest,
  type ReviewResponse,
  type ReviewStateResponse,
} from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags } from './tags';

/** The project or booking that a review is about. */
export type Engagement = Pick<PendingReviewResponse, 'engagementType' | 'engagementId'>;

interface CreateReviewArgument {
  engagement: Engagement;
  idempotencyKey: string;
  review: ReviewCreateRequest;
}

function getReviewsUrl({ engagementType, engagementId }: Engagement): string {
  return `/${engagementType}s/${engagementId}/reviews`;
}

const reviewsApi = generatedApi
  .enhanceEndpoints({
    endpoints: { listPendingReviews: { providesTags: ['Review', 'Project', 'Booking'] } },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      userReviews: definePagedQuery<ReviewResponse, { userId: string }>(builder, {
        buildRequest: ({ userId }) => ({ url: `/users/${userId}/reviews` }),
        providesTags: ['Review'],
      }),
      getReviewState: builder.query<ReviewStateResponse, Engagement>({
        query: (engagement) => ({ url: getReviewsUrl(engagement) }),
        providesTags: ['Review', 'Project', 'Booking'],
      }),
      createReview: builder.mutation<ReviewResponse, CreateReviewArgument>({
        query: ({ engagement, idempotencyKey, review }) => ({
          url: getReviewsUrl(engagement),
          method: 'POST',
          headers: { 'Idempotency-Key': idempotencyKey },
          body: review,
        }),
        ...invalidateTags('Review', 'Profile', 'Project', 'Booking'),
      }),
    }),
  });

export const {
  useUserReviewsInfiniteQuery,
  useListPendingReviewsQuery,
  useGetReviewStateQuery,
  useCreateReviewMutation,
} = reviewsApi;
