import { generatedApi, type NotificationKind, type NotificationResponse } from './generated';
import { definePagedQuery } from './pagination';
import { type Tag, TAG_TYPES } from './tags';

type KindPrefix = NotificationKind extends `${infer Prefix}_${string}` ? Prefix : never;

const TAGS_BY_KIND_PREFIX: Record<KindPrefix, readonly Tag[]> = {
  order: ['Order', 'Offer'],
  offer: ['Order', 'Offer', 'Project'],
  project: ['Order', 'Offer', 'Project', 'Review'],
  booking: ['Booking', 'Equipment', 'Review'],
  application: ['Application', 'Event'],
  event: ['Application', 'Event'],
  // Refetching Discover would shift the list that the user is reading.
  saved: [],
  content: TAG_TYPES,
};

/** Returns the tags of the resources that have changed when a notification of `kind` arrives. */
export function getChangedTags(kind: NotificationKind): Tag[] {
  const prefix = kind.split('_')[0] as KindPrefix;
  // A newer server can send a kind that this version of the app does not know.
  return ['Notification', ...(TAGS_BY_KIND_PREFIX[prefix] ?? [])];
}

const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadNotificationCount: { providesTags: ['Badge', 'Notification'] },
      markNotificationsRead: {
        // Most opened screens have no unread notification, and must not evict the cached list.
        async onQueryStarted(_argument, { dispatch, getState, queryFulfilled }) {
          const result = await queryFulfilled.catch(() => undefined);
          const cached = generatedApi.endpoints.getUnreadNotificationCount.select()(getState());
          if (result && result.data.unreadCount !== cached.data?.unreadCount)
            dispatch(generatedApi.util.invalidateTags(['Notification']));
        },
      },
      updateNotificationPreferences: {
        onQueryStarted({ notificationPreferencesUpdateRequest }, { dispatch, queryFulfilled }) {
          const update = dispatch(
            generatedApi.util.updateQueryData('getNotificationPreferences', undefined, (draft) => {
              Object.assign(draft, notificationPreferencesUpdateRequest);
            }),
          );
          queryFulfilled.catch(update.undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (builder) => ({
      notifications: definePagedQuery<NotificationResponse>(builder, {
        buildRequest: () => ({ url: '/notifications' }),
        providesTags: ['Notification'],
      }),
    }),
  });

export const {
  useNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} = notificationsApi;
