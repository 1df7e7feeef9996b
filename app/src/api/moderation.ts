import {
  generatedApi,
  type ModerationReportResponseRead,
  type ReportStatus,
  type SuspendedUserResponse,
} from './generated';
import { definePagedQuery } from './pagination';
import { invalidateTags, TAG_TYPES } from './tags';

export type ModerationReport = ModerationReportResponseRead;

const moderationApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      dismissReport: invalidateTags('Report'),
      // The target of a report, and the content of a suspended user, can be of any type.
      removeReportedContent: invalidateTags(...TAG_TYPES),
      suspendReportedUser: invalidateTags(...TAG_TYPES),
      liftSuspension: invalidateTags(...TAG_TYPES),
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      reports: definePagedQuery<ModerationReport, ReportStatus>(builder, {
        buildRequest: (status) => ({ url: '/moderation/reports', params: { status } }),
        providesTags: ['Report'],
      }),
      suspendedUsers: definePagedQuery<SuspendedUserResponse>(builder, {
        buildRequest: () => ({ url: '/moderation/suspensions' }),
        providesTags: ['Report'],
      }),
    }),
  });

export const {
  useReportsInfiniteQuery,
  useSuspendedUsersInfiniteQuery,
  useDismissReportMutation,
  useRemoveReportedContentMutation,
  useSuspendReportedUserMutation,
  useLiftSuspensionMutation,
} = moderationApi;
