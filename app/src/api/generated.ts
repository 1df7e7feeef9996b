import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    acceptApplication: build.mutation<AcceptApplicationApiResponse, AcceptApplicationApiArg>({
      query: (queryArg) => ({
        url: `/applications/${queryArg.applicationId}/accept`,
        method: 'POST',
      }),
    }),
    rejectApplication: build.mutation<RejectApplicationApiResponse, RejectApplicationApiArg>({
      query: (queryArg) => ({
        url: `/applications/${queryArg.applicationId}/reject`,
        method: 'POST',
      }),
    }),
    withdrawApplication: build.mutation<WithdrawApplicationApiResponse, WithdrawApplicationApiArg>({
      query: (queryArg) => ({
        url: `/applications/${queryArg.applicationId}/withdraw`,
        method: 'POST',
      }),
    }),
    sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.codeRequest }),
    }),
    revokeAuthSession: build.mutation<RevokeAuthSessionApiResponse, RevokeAuthSessionApiArg>({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg.signInRequest }),
    }),
    getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}` }),
    }),
    approveBooking: build.mutation<ApproveBookingApiResponse, ApproveBookingApiArg>({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}/approve`, method: 'POST' }),
    }),
    getBookingCalendarFile: build.query<
      GetBookingCalendarFileApiResponse,
      GetBookingCalendarFileApiArg
    >({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}/calendar-file` }),
    }),
    cancelBooking: build.mutation<CancelBookingApiResponse, CancelBookingApiArg>({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.bookingId}/cancel`,
        method: 'POST',
        body: queryArg.bookingCancelRequest,
      }),
    }),
    declineBooking: build.mutation<DeclineBookingApiResponse, DeclineBookingApiArg>({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}/decline`, method: 'POST' }),
    }),
    returnBooking: build.mutation<ReturnBookingApiResponse, ReturnBookingApiArg>({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}/return`, method: 'POST' }),
    }),
    getBookingReviewState: build.query<
      GetBookingReviewStateApiResponse,
      GetBookingReviewStateApiArg
    >({
      query: (queryArg) => ({ url: `/bookings/${queryArg.bookingId}/reviews` }),
    }),
    createBookingReview: build.mutation<CreateBookingReviewApiResponse, CreateBookingReviewApiArg>({
      query: (queryArg) => ({
        url: `/bookings/${queryArg.bookingId}/reviews`,
        method: 'POST',
        body: queryArg.reviewCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
      query: (queryArg) => ({
        url: `/conversations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
      query: (queryArg) => ({
        url: `/conversations`,
        method: 'POST',
        body: queryArg.conversationCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
      query: (queryArg) => ({ url: `/conversations/${queryArg.conversationId}` }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/conversations/${queryArg.conversationId}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          after: queryArg.after,
          before: queryArg.before,
        },
      }),
    }),
    sendPhotoMessage: build.mutation<SendPhotoMessageApiResponse, SendPhotoMessageApiArg>({
      query: (queryArg) => ({
        url: `/conversations/${queryArg.conversationId}/photos`,
        method: 'POST',
        body: queryArg.photoMessageForm,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices`,
        method: 'POST',
        body: queryArg.deviceRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    searchEquipment: build.query<SearchEquipmentApiResponse, SearchEquipmentApiArg>({
      query: (queryArg) => ({
        url: `/equipment`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          priceMin: queryArg.priceMin,
          priceMax: queryArg.priceMax,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          city: queryArg.city,
          ownerId: queryArg.ownerId,
          sort: queryArg.sort,
          category: queryArg.category,
        },
      }),
    }),
    createEquipment: build.mutation<CreateEquipmentApiResponse, CreateEquipmentApiArg>({
      query: (queryArg) => ({
        url: `/equipment`,
        method: 'POST',
        body: queryArg.equipmentCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteEquipment: build.mutation<DeleteEquipmentApiResponse, DeleteEquipmentApiArg>({
      query: (queryArg) => ({ url: `/equipment/${queryArg.equipmentId}`, method: 'DELETE' }),
    }),
    getEquipment: build.query<GetEquipmentApiResponse, GetEquipmentApiArg>({
      query: (queryArg) => ({ url: `/equipment/${queryArg.equipmentId}` }),
    }),
    updateEquipment: build.mutation<UpdateEquipmentApiResponse, UpdateEquipmentApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}`,
        method: 'PATCH',
        body: queryArg.equipmentUpdateRequest,
      }),
    }),
    getAvailability: build.query<GetAvailabilityApiResponse, GetAvailabilityApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}/availability`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    createBooking: build.mutation<CreateBookingApiResponse, CreateBookingApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}/bookings`,
        method: 'POST',
        body: queryArg.bookingCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listDowntimes: build.query<ListDowntimesApiResponse, ListDowntimesApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}/downtimes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createDowntime: build.mutation<CreateDowntimeApiResponse, CreateDowntimeApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}/downtimes`,
        method: 'POST',
        body: queryArg.downtimeCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteDowntime: build.mutation<DeleteDowntimeApiResponse, DeleteDowntimeApiArg>({
      query: (queryArg) => ({
        url: `/equipment/${queryArg.equipmentId}/downtimes/${queryArg.downtimeId}`,
        method: 'DELETE',
      }),
    }),
    searchEvents: build.query<SearchEventsApiResponse, SearchEventsApiArg>({
      query: (queryArg) => ({
        url: `/events`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          city: queryArg.city,
          ownerId: queryArg.ownerId,
          isOpportunity: queryArg.isOpportunity,
          sort: queryArg.sort,
        },
      }),
    }),
    createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
      query: (queryArg) => ({
        url: `/events`,
        method: 'POST',
        body: queryArg.eventCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}`, method: 'DELETE' }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}` }),
    }),
    updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}`,
        method: 'PATCH',
        body: queryArg.eventUpdateRequest,
      }),
    }),
    listEventApplications: build.query<
      ListEventApplicationsApiResponse,
      ListEventApplicationsApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/applications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          role: queryArg.role,
          status: queryArg.status,
        },
      }),
    }),
    createApplication: build.mutation<CreateApplicationApiResponse, CreateApplicationApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/applications`,
        method: 'POST',
        body: queryArg.applicationCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getEventCalendarFile: build.query<GetEventCalendarFileApiResponse, GetEventCalendarFileApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}/calendar-file` }),
    }),
    cancelEvent: build.mutation<CancelEventApiResponse, CancelEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${queryArg.eventId}/cancel`,
        method: 'POST',
        body: queryArg.cancelRequest,
      }),
    }),
    getEventPlan: build.query<GetEventPlanApiResponse, GetEventPlanApiArg>({
      query: (queryArg) => ({ url: `/events/${queryArg.eventId}/plan` }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    checkLiveness: build.query<CheckLivenessApiResponse, CheckLivenessApiArg>({
      query: () => ({ url: `/health/live` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.accountUpdateRequest }),
    }),
    getActionCounts: build.query<GetActionCountsApiResponse, GetActionCountsApiArg>({
      query: () => ({ url: `/me/action-counts` }),
    }),
    getAgenda: build.query<GetAgendaApiResponse, GetAgendaApiArg>({
      query: (queryArg) => ({
        url: `/me/agenda`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    getFirstAgendaDate: build.query<GetFirstAgendaDateApiResponse, GetFirstAgendaDateApiArg>({
      query: (queryArg) => ({
        url: `/me/agenda/first-date`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    listOwnApplications: build.query<ListOwnApplicationsApiResponse, ListOwnApplicationsApiArg>({
      query: (queryArg) => ({
        url: `/me/applications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: (queryArg) => ({
        url: `/me/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({ url: `/me/blocks/${queryArg.userId}`, method: 'DELETE' }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({ url: `/me/blocks/${queryArg.userId}`, method: 'PUT' }),
    }),
    listOwnBookings: build.query<ListOwnBookingsApiResponse, ListOwnBookingsApiArg>({
      query: (queryArg) => ({
        url: `/me/bookings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          direction: queryArg.direction,
        },
      }),
    }),
    getDeletionSummary: build.query<GetDeletionSummaryApiResponse, GetDeletionSummaryApiArg>({
      query: () => ({ url: `/me/deletion-summary` }),
    }),
    listOwnEquipment: build.query<ListOwnEquipmentApiResponse, ListOwnEquipmentApiArg>({
      query: (queryArg) => ({
        url: `/me/equipment`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOwnEvents: build.query<ListOwnEventsApiResponse, ListOwnEventsApiArg>({
      query: (queryArg) => ({
        url: `/me/events`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listEventsAwaitingDecision: build.query<
      ListEventsAwaitingDecisionApiResponse,
      ListEventsAwaitingDecisionApiArg
    >({
      query: (queryArg) => ({
        url: `/me/events/awaiting-decision`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFavoriteIds: build.query<ListFavoriteIdsApiResponse, ListFavoriteIdsApiArg>({
      query: () => ({ url: `/me/favorite-ids` }),
    }),
    listFavorites: build.query<ListFavoritesApiResponse, ListFavoritesApiArg>({
      query: (queryArg) => ({
        url: `/me/favorites`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    removeFavorite: build.mutation<RemoveFavoriteApiResponse, RemoveFavoriteApiArg>({
      query: (queryArg) => ({ url: `/me/favorites/${queryArg.listingId}`, method: 'DELETE' }),
    }),
    addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
      query: (queryArg) => ({ url: `/me/favorites/${queryArg.listingId}`, method: 'PUT' }),
    }),
    getNotificationPreferences: build.query<
      GetNotificationPreferencesApiResponse,
      GetNotificationPreferencesApiArg
    >({
      query: () => ({ url: `/me/notification-preferences` }),
    }),
    updateNotificationPreferences: build.mutation<
      UpdateNotificationPreferencesApiResponse,
      UpdateNotificationPreferencesApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-preferences`,
        method: 'PATCH',
        body: queryArg.notificationPreferencesUpdateRequest,
      }),
    }),
    listOwnOffers: build.query<ListOwnOffersApiResponse, ListOwnOffersApiArg>({
      query: (queryArg) => ({
        url: `/me/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOwnOrders: build.query<ListOwnOrdersApiResponse, ListOwnOrdersApiArg>({
      query: (queryArg) => ({
        url: `/me/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listPendingReviews: build.query<ListPendingReviewsApiResponse, ListPendingReviewsApiArg>({
      query: (queryArg) => ({
        url: `/me/pending-reviews`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOwnProjects: build.query<ListOwnProjectsApiResponse, ListOwnProjectsApiArg>({
      query: (queryArg) => ({
        url: `/me/projects`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listReceivedOrders: build.query<ListReceivedOrdersApiResponse, ListReceivedOrdersApiArg>({
      query: (queryArg) => ({
        url: `/me/received-orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listSavedSearches: build.query<ListSavedSearchesApiResponse, ListSavedSearchesApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSavedSearch: build.mutation<CreateSavedSearchApiResponse, CreateSavedSearchApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches`,
        method: 'POST',
        body: queryArg.savedSearchCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteSavedSearch: build.mutation<DeleteSavedSearchApiResponse, DeleteSavedSearchApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches/${queryArg.savedSearchId}`,
        method: 'DELETE',
      }),
    }),
    updateSavedSearch: build.mutation<UpdateSavedSearchApiResponse, UpdateSavedSearchApiArg>({
      query: (queryArg) => ({
        url: `/me/saved-searches/${queryArg.savedSearchId}`,
        method: 'PATCH',
        body: queryArg.savedSearchUpdateRequest,
      }),
    }),
    listOwnServices: build.query<ListOwnServicesApiResponse, ListOwnServicesApiArg>({
      query: (queryArg) => ({
        url: `/me/services`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadMessageCount: build.query<
      GetUnreadMessageCountApiResponse,
      GetUnreadMessageCountApiArg
    >({
      query: () => ({ url: `/me/unread-message-count` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.mediaUploadForm,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
      query: (queryArg) => ({ url: `/media/${queryArg.fileName}` }),
    }),
    downloadMessagePhoto: build.query<DownloadMessagePhotoApiResponse, DownloadMessagePhotoApiArg>({
      query: (queryArg) => ({ url: `/messages/${queryArg.messageId}/photo` }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    dismissReport: build.mutation<DismissReportApiResponse, DismissReportApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports/${queryArg.reportId}/dismiss`,
        method: 'POST',
      }),
    }),
    downloadReportPhoto: build.query<DownloadReportPhotoApiResponse, DownloadReportPhotoApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports/${queryArg.reportId}/photos/${queryArg.photoIndex}`,
      }),
    }),
    removeReportedContent: build.mutation<
      RemoveReportedContentApiResponse,
      RemoveReportedContentApiArg
    >({
      query: (queryArg) => ({
        url: `/moderation/reports/${queryArg.reportId}/remove-content`,
        method: 'POST',
      }),
    }),
    suspendReportedUser: build.mutation<SuspendReportedUserApiResponse, SuspendReportedUserApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports/${queryArg.reportId}/suspend-user`,
        method: 'POST',
        body: queryArg.suspensionRequest,
      }),
    }),
    listSuspendedUsers: build.query<ListSuspendedUsersApiResponse, ListSuspendedUsersApiArg>({
      query: (queryArg) => ({
        url: `/moderation/suspensions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
      query: (queryArg) => ({
        url: `/moderation/suspensions/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/mark-read`,
        method: 'POST',
        body: queryArg.markNotificationsReadRequest,
      }),
    }),
    getUnreadNotificationCount: build.query<
      GetUnreadNotificationCountApiResponse,
      GetUnreadNotificationCountApiArg
    >({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    getOffer: build.query<GetOfferApiResponse, GetOfferApiArg>({
      query: (queryArg) => ({ url: `/offers/${queryArg.offerId}` }),
    }),
    updateOffer: build.mutation<UpdateOfferApiResponse, UpdateOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${queryArg.offerId}`,
        method: 'PATCH',
        body: queryArg.offerUpdateRequest,
      }),
    }),
    acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
      query: (queryArg) => ({
        url: `/offers/${queryArg.offerId}/accept`,
        method: 'POST',
        body: queryArg.offerAcceptRequest,
      }),
    }),
    declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>({
      query: (queryArg) => ({ url: `/offers/${queryArg.offerId}/decline`, method: 'POST' }),
    }),
    withdrawOffer: build.mutation<WithdrawOfferApiResponse, WithdrawOfferApiArg>({
      query: (queryArg) => ({ url: `/offers/${queryArg.offerId}/withdraw`, method: 'POST' }),
    }),
    searchOrders: build.query<SearchOrdersApiResponse, SearchOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          priceMin: queryArg.priceMin,
          priceMax: queryArg.priceMax,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          city: queryArg.city,
          ownerId: queryArg.ownerId,
          sort: queryArg.sort,
          category: queryArg.category,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.orderCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteOrder: build.mutation<DeleteOrderApiResponse, DeleteOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}`, method: 'DELETE' }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
    }),
    updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}`,
        method: 'PATCH',
        body: queryArg.orderUpdateRequest,
      }),
    }),
    closeOrder: build.mutation<CloseOrderApiResponse, CloseOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/close`, method: 'POST' }),
    }),
    declineOrder: build.mutation<DeclineOrderApiResponse, DeclineOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/decline`, method: 'POST' }),
    }),
    listOrderOffers: build.query<ListOrderOffersApiResponse, ListOrderOffersApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/offers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          sort: queryArg.sort,
        },
      }),
    }),
    createOffer: build.mutation<CreateOfferApiResponse, CreateOfferApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/offers`,
        method: 'POST',
        body: queryArg.offerCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    publishOrder: build.mutation<PublishOrderApiResponse, PublishOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/publish`, method: 'POST' }),
    }),
    getProject: build.query<GetProjectApiResponse, GetProjectApiArg>({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}` }),
    }),
    getProjectCalendarFile: build.query<
      GetProjectCalendarFileApiResponse,
      GetProjectCalendarFileApiArg
    >({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}/calendar-file` }),
    }),
    cancelProject: build.mutation<CancelProjectApiResponse, CancelProjectApiArg>({
      query: (queryArg) => ({
        url: `/projects/${queryArg.projectId}/cancel`,
        method: 'POST',
        body: queryArg.cancelRequest,
      }),
    }),
    confirmProject: build.mutation<ConfirmProjectApiResponse, ConfirmProjectApiArg>({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}/confirm`, method: 'POST' }),
    }),
    markProjectDone: build.mutation<MarkProjectDoneApiResponse, MarkProjectDoneApiArg>({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}/mark-done`, method: 'POST' }),
    }),
    reopenProject: build.mutation<ReopenProjectApiResponse, ReopenProjectApiArg>({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}/reopen`, method: 'POST' }),
    }),
    getProjectReviewState: build.query<
      GetProjectReviewStateApiResponse,
      GetProjectReviewStateApiArg
    >({
      query: (queryArg) => ({ url: `/projects/${queryArg.projectId}/reviews` }),
    }),
    createProjectReview: build.mutation<CreateProjectReviewApiResponse, CreateProjectReviewApiArg>({
      query: (queryArg) => ({
        url: `/projects/${queryArg.projectId}/reviews`,
        method: 'POST',
        body: queryArg.reviewCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.reportCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    searchServices: build.query<SearchServicesApiResponse, SearchServicesApiArg>({
      query: (queryArg) => ({
        url: `/services`,
        params: {
          priceMin: queryArg.priceMin,
          priceMax: queryArg.priceMax,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          query: queryArg.query,
          city: queryArg.city,
          ownerId: queryArg.ownerId,
          sort: queryArg.sort,
          category: queryArg.category,
        },
      }),
    }),
    createService: build.mutation<CreateServiceApiResponse, CreateServiceApiArg>({
      query: (queryArg) => ({
        url: `/services`,
        method: 'POST',
        body: queryArg.serviceCreateRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteService: build.mutation<DeleteServiceApiResponse, DeleteServiceApiArg>({
      query: (queryArg) => ({ url: `/services/${queryArg.serviceId}`, method: 'DELETE' }),
    }),
    getService: build.query<GetServiceApiResponse, GetServiceApiArg>({
      query: (queryArg) => ({ url: `/services/${queryArg.serviceId}` }),
    }),
    updateService: build.mutation<UpdateServiceApiResponse, UpdateServiceApiArg>({
      query: (queryArg) => ({
        url: `/services/${queryArg.serviceId}`,
        method: 'PATCH',
        body: queryArg.serviceUpdateRequest,
      }),
    }),
    getSupport: build.query<GetSupportApiResponse, GetSupportApiArg>({
      query: () => ({ url: `/support` }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: (queryArg) => ({ url: `/users/${queryArg.userId}` }),
    }),
    listUserReviews: build.query<ListUserReviewsApiResponse, ListUserReviewsApiArg>({
      query: (queryArg) => ({
        url: `/users/${queryArg.userId}/reviews`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type AcceptApplicationApiResponse = /** status 200 OK */ ApplicationResponse;
export type AcceptApplicationApiArg = {
  applicationId: string;
};
export type RejectApplicationApiResponse = /** status 200 OK */ ApplicationResponse;
export type RejectApplicationApiArg = {
  applicationId: string;
};
export type WithdrawApplicationApiResponse = /** status 200 OK */ ApplicationResponse;
export type WithdrawApplicationApiArg = {
  applicationId: string;
};
export type SendSignInCodeApiResponse = /** status 200 OK */ CodeSentResponse;
export type SendSignInCodeApiArg = {
  codeRequest: CodeRequest;
};
export type RevokeAuthSessionApiResponse = unknown;
export type RevokeAuthSessionApiArg = void;
export type VerifySignInCodeApiResponse = /** status 200 OK */ SignInResponse;
export type VerifySignInCodeApiArg = {
  signInRequest: SignInRequest;
};
export type GetBookingApiResponse = /** status 200 OK */ BookingResponse;
export type GetBookingApiArg = {
  bookingId: string;
};
export type ApproveBookingApiResponse = /** status 200 OK */ BookingResponse;
export type ApproveBookingApiArg = {
  bookingId: string;
};
export type GetBookingCalendarFileApiResponse = /** status 200 OK */ CalendarFileResponse;
export type GetBookingCalendarFileApiArg = {
  bookingId: string;
};
export type CancelBookingApiResponse = /** status 200 OK */ BookingResponse;
export type CancelBookingApiArg = {
  bookingId: string;
  bookingCancelRequest: BookingCancelRequest;
};
export type DeclineBookingApiResponse = /** status 200 OK */ BookingResponse;
export type DeclineBookingApiArg = {
  bookingId: string;
};
export type ReturnBookingApiResponse = /** status 200 OK */ BookingResponse;
export type ReturnBookingApiArg = {
  bookingId: string;
};
export type GetBookingReviewStateApiResponse = /** status 200 OK */ ReviewStateResponse;
export type GetBookingReviewStateApiArg = {
  bookingId: string;
};
export type CreateBookingReviewApiResponse = /** status 201 Created */ ReviewResponse;
export type CreateBookingReviewApiArg = {
  bookingId: string;
  'Idempotency-Key'?: string;
  reviewCreateRequest: ReviewCreateRequest;
};
export type ListCitiesApiResponse = /** status 200 OK */ CityPage;
export type ListCitiesApiArg = void;
export type ListConversationsApiResponse = /** status 200 OK */ ConversationPage;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type OpenConversationApiResponse = /** status 201 Created */ ConversationResponse;
export type OpenConversationApiArg = {
  'Idempotency-Key'?: string;
  conversationCreateRequest: ConversationCreateRequest;
};
export type GetConversationApiResponse = /** status 200 OK */ ConversationResponse;
export type GetConversationApiArg = {
  conversationId: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: string | null;
  limit?: number;
  after?: number | null;
  before?: number | null;
};
export type SendPhotoMessageApiResponse = /** status 201 Created */ MessageResponse;
export type SendPhotoMessageApiArg = {
  conversationId: string;
  'Idempotency-Key'?: string;
  photoMessageForm: PhotoMessageForm;
};
export type RegisterDeviceApiResponse = /** status 201 Created */ DeviceResponse;
export type RegisterDeviceApiArg = {
  'Idempotency-Key'?: string;
  deviceRequest: DeviceRequest;
};
export type SearchEquipmentApiResponse = /** status 200 OK */ EquipmentPage;
export type SearchEquipmentApiArg = {
  startDate?: string | null;
  endDate?: string | null;
  priceMin?: number | null;
  priceMax?: number | null;
  cursor?: string | null;
  limit?: number;
  query?: string | null;
  city?: string | null;
  ownerId?: string | null;
  sort?: 'best_match' | 'newest' | 'price_asc' | 'price_desc';
  category?: EquipmentCategory | null;
};
export type CreateEquipmentApiResponse = /** status 201 Created */ EquipmentResponse;
export type CreateEquipmentApiArg = {
  'Idempotency-Key'?: string;
  equipmentCreateRequest: EquipmentCreateRequest;
};
export type DeleteEquipmentApiResponse = unknown;
export type DeleteEquipmentApiArg = {
  equipmentId: string;
};
export type GetEquipmentApiResponse = /** status 200 OK */ EquipmentResponse;
export type GetEquipmentApiArg = {
  equipmentId: string;
};
export type UpdateEquipmentApiResponse = /** status 200 OK */ EquipmentResponse;
export type UpdateEquipmentApiArg = {
  equipmentId: string;
  equipmentUpdateRequest: EquipmentUpdateRequest;
};
export type GetAvailabilityApiResponse = /** status 200 OK */ AvailabilityResponse;
export type GetAvailabilityApiArg = {
  equipmentId: string;
  startDate: string;
  endDate: string;
};
export type CreateBookingApiResponse = /** status 201 Created */ BookingResponse;
export type CreateBookingApiArg = {
  equipmentId: string;
  'Idempotency-Key'?: string;
  bookingCreateRequest: BookingCreateRequest;
};
export type ListDowntimesApiResponse = /** status 200 OK */ DowntimePage;
export type ListDowntimesApiArg = {
  equipmentId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateDowntimeApiResponse = /** status 201 Created */ DowntimeResponse;
export type CreateDowntimeApiArg = {
  equipmentId: string;
  'Idempotency-Key'?: string;
  downtimeCreateRequest: DowntimeCreateRequest;
};
export type DeleteDowntimeApiResponse = unknown;
export type DeleteDowntimeApiArg = {
  equipmentId: string;
  downtimeId: string;
};
export type SearchEventsApiResponse = /** status 200 OK */ EventPage;
export type SearchEventsApiArg = {
  startDate?: string | null;
  endDate?: string | null;
  cursor?: string | null;
  limit?: number;
  query?: string | null;
  city?: string | null;
  ownerId?: string | null;
  isOpportunity?: boolean | null;
  sort?: 'best_match' | 'soonest' | 'newest';
};
export type CreateEventApiResponse = /** status 201 Created */ EventResponse;
export type CreateEventApiArg = {
  'Idempotency-Key'?: string;
  eventCreateRequest: EventCreateRequest;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  eventId: string;
};
export type GetEventApiResponse = /** status 200 OK */ EventResponse;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse = /** status 200 OK */ EventResponse;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdateRequest: EventUpdateRequest;
};
export type ListEventApplicationsApiResponse = /** status 200 OK */ ApplicationPage;
export type ListEventApplicationsApiArg = {
  eventId: string;
  cursor?: string | null;
  limit?: number;
  role?: string | null;
  status?: ApplicationStatus | null;
};
export type CreateApplicationApiResponse = /** status 201 Created */ ApplicationResponse;
export type CreateApplicationApiArg = {
  eventId: string;
  'Idempotency-Key'?: string;
  applicationCreateRequest: ApplicationCreateRequest;
};
export type GetEventCalendarFileApiResponse = /** status 200 OK */ CalendarFileResponse;
export type GetEventCalendarFileApiArg = {
  eventId: string;
};
export type CancelEventApiResponse = /** status 200 OK */ EventResponse;
export type CancelEventApiArg = {
  eventId: string;
  cancelRequest: CancelRequest;
};
export type GetEventPlanApiResponse = /** status 200 OK */ EventPlanResponse;
export type GetEventPlanApiArg = {
  eventId: string;
};
export type CheckHealthApiResponse = /** status 200 OK */ HealthResponse;
export type CheckHealthApiArg = void;
export type CheckLivenessApiResponse = unknown;
export type CheckLivenessApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetAccountApiResponse = /** status 200 OK */ AccountResponse;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ AccountResponse;
export type UpdateAccountApiArg = {
  accountUpdateRequest: AccountUpdateRequest;
};
export type GetActionCountsApiResponse = /** status 200 OK */ ActionCountsResponse;
export type GetActionCountsApiArg = void;
export type GetAgendaApiResponse = /** status 200 OK */ AgendaResponse;
export type GetAgendaApiArg = {
  startDate: string;
  endDate: string;
  timeZone?: string;
};
export type GetFirstAgendaDateApiResponse = /** status 200 OK */ FirstAgendaDateResponse;
export type GetFirstAgendaDateApiArg = {
  startDate: string;
  endDate: string;
  timeZone?: string;
};
export type ListOwnApplicationsApiResponse = /** status 200 OK */ ApplicationPage;
export type ListOwnApplicationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListBlocksApiResponse = /** status 200 OK */ BlockPage;
export type ListBlocksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type ListOwnBookingsApiResponse = /** status 200 OK */ BookingPage;
export type ListOwnBookingsApiArg = {
  cursor?: string | null;
  limit?: number;
  direction?: BookingDirection | null;
};
export type GetDeletionSummaryApiResponse = /** status 200 OK */ DeletionSummaryResponse;
export type GetDeletionSummaryApiArg = void;
export type ListOwnEquipmentApiResponse = /** status 200 OK */ EquipmentPage;
export type ListOwnEquipmentApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListOwnEventsApiResponse = /** status 200 OK */ EventPage;
export type ListOwnEventsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListEventsAwaitingDecisionApiResponse = /** status 200 OK */ EventPage;
export type ListEventsAwaitingDecisionApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFavoriteIdsApiResponse = /** status 200 OK */ FavoriteIdsResponse;
export type ListFavoriteIdsApiArg = void;
export type ListFavoritesApiResponse = /** status 200 OK */ FavoritePage;
export type ListFavoritesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = {
  listingId: string;
};
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = {
  listingId: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 OK */ NotificationPreferencesResponse;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 OK */ NotificationPreferencesResponse;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferencesUpdateRequest: NotificationPreferencesUpdateRequest;
};
export type ListOwnOffersApiResponse = /** status 200 OK */ OfferPage;
export type ListOwnOffersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListOwnOrdersApiResponse = /** status 200 OK */ OrderPage;
export type ListOwnOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListPendingReviewsApiResponse = /** status 200 OK */ PendingReviewPage;
export type ListPendingReviewsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListOwnProjectsApiResponse = /** status 200 OK */ ProjectPage;
export type ListOwnProjectsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListReceivedOrdersApiResponse = /** status 200 OK */ OrderPage;
export type ListReceivedOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListSavedSearchesApiResponse = /** status 200 OK */ SavedSearchPage;
export type ListSavedSearchesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSavedSearchApiResponse = /** status 201 Created */ SavedSearchResponse;
export type CreateSavedSearchApiArg = {
  'Idempotency-Key'?: string;
  savedSearchCreateRequest: SavedSearchCreateRequest;
};
export type DeleteSavedSearchApiResponse = unknown;
export type DeleteSavedSearchApiArg = {
  savedSearchId: string;
};
export type UpdateSavedSearchApiResponse = /** status 200 OK */ SavedSearchResponse;
export type UpdateSavedSearchApiArg = {
  savedSearchId: string;
  savedSearchUpdateRequest: SavedSearchUpdateRequest;
};
export type ListOwnServicesApiResponse = /** status 200 OK */ ServicePage;
export type ListOwnServicesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadMessageCountApiResponse = /** status 200 OK */ UnreadMessageCountResponse;
export type GetUnreadMessageCountApiArg = void;
export type UploadMediaApiResponse = /** status 201 Created */ MediaResponse;
export type UploadMediaApiArg = {
  'Idempotency-Key'?: string;
  mediaUploadForm: MediaUploadForm;
};
export type DownloadMediaApiResponse = unknown;
export type DownloadMediaApiArg = {
  fileName: string;
};
export type DownloadMessagePhotoApiResponse = unknown;
export type DownloadMessagePhotoApiArg = {
  messageId: string;
};
export type ListReportsApiResponse = /** status 200 OK */ ModerationReportPageRead;
export type ListReportsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: ReportStatus;
};
export type DismissReportApiResponse = /** status 200 OK */ ModerationReportResponseRead;
export type DismissReportApiArg = {
  reportId: string;
};
export type DownloadReportPhotoApiResponse = unknown;
export type DownloadReportPhotoApiArg = {
  reportId: string;
  photoIndex: number;
};
export type RemoveReportedContentApiResponse = /** status 200 OK */ ModerationReportResponseRead;
export type RemoveReportedContentApiArg = {
  reportId: string;
};
export type SuspendReportedUserApiResponse = /** status 200 OK */ ModerationReportResponseRead;
export type SuspendReportedUserApiArg = {
  reportId: string;
  suspensionRequest: SuspensionRequest;
};
export type ListSuspendedUsersApiResponse = /** status 200 OK */ SuspendedUserPage;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = /** status 200 OK */ UnreadNotificationCountResponse;
export type MarkNotificationsReadApiArg = {
  markNotificationsReadRequest: MarkNotificationsReadRequest;
};
export type GetUnreadNotificationCountApiResponse =
  /** status 200 OK */ UnreadNotificationCountResponse;
export type GetUnreadNotificationCountApiArg = void;
export type GetOfferApiResponse = /** status 200 OK */ OfferResponse;
export type GetOfferApiArg = {
  offerId: string;
};
export type UpdateOfferApiResponse = /** status 200 OK */ OfferResponse;
export type UpdateOfferApiArg = {
  offerId: string;
  offerUpdateRequest: OfferUpdateRequest;
};
export type AcceptOfferApiResponse = /** status 200 OK */ OfferResponse;
export type AcceptOfferApiArg = {
  offerId: string;
  offerAcceptRequest: OfferAcceptRequest;
};
export type DeclineOfferApiResponse = /** status 200 OK */ OfferResponse;
export type DeclineOfferApiArg = {
  offerId: string;
};
export type WithdrawOfferApiResponse = /** status 200 OK */ OfferResponse;
export type WithdrawOfferApiArg = {
  offerId: string;
};
export type SearchOrdersApiResponse = /** status 200 OK */ OrderPage;
export type SearchOrdersApiArg = {
  priceMin?: number | null;
  priceMax?: number | null;
  cursor?: string | null;
  limit?: number;
  query?: string | null;
  city?: string | null;
  ownerId?: string | null;
  sort?: 'best_match' | 'newest' | 'price_asc' | 'price_desc';
  category?: WorkCategory | null;
};
export type CreateOrderApiResponse = /** status 201 Created */ OrderResponse;
export type CreateOrderApiArg = {
  'Idempotency-Key'?: string;
  orderCreateRequest: OrderCreateRequest;
};
export type DeleteOrderApiResponse = unknown;
export type DeleteOrderApiArg = {
  orderId: string;
};
export type GetOrderApiResponse = /** status 200 OK */ OrderResponse;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderApiResponse = /** status 200 OK */ OrderResponse;
export type UpdateOrderApiArg = {
  orderId: string;
  orderUpdateRequest: OrderUpdateRequest;
};
export type CloseOrderApiResponse = /** status 200 OK */ OrderResponse;
export type CloseOrderApiArg = {
  orderId: string;
};
export type DeclineOrderApiResponse = /** status 200 OK */ OrderResponse;
export type DeclineOrderApiArg = {
  orderId: string;
};
export type ListOrderOffersApiResponse = /** status 200 OK */ OfferPage;
export type ListOrderOffersApiArg = {
  orderId: string;
  cursor?: string | null;
  limit?: number;
  sort?: OfferSort;
};
export type CreateOfferApiResponse = /** status 201 Created */ OfferResponse;
export type CreateOfferApiArg = {
  orderId: string;
  'Idempotency-Key'?: string;
  offerCreateRequest: OfferCreateRequest;
};
export type PublishOrderApiResponse = /** status 200 OK */ OrderResponse;
export type PublishOrderApiArg = {
  orderId: string;
};
export type GetProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type GetProjectApiArg = {
  projectId: string;
};
export type GetProjectCalendarFileApiResponse = /** status 200 OK */ CalendarFileResponse;
export type GetProjectCalendarFileApiArg = {
  projectId: string;
};
export type CancelProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type CancelProjectApiArg = {
  projectId: string;
  cancelRequest: CancelRequest;
};
export type ConfirmProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type ConfirmProjectApiArg = {
  projectId: string;
};
export type MarkProjectDoneApiResponse = /** status 200 OK */ ProjectResponse;
export type MarkProjectDoneApiArg = {
  projectId: string;
};
export type ReopenProjectApiResponse = /** status 200 OK */ ProjectResponse;
export type ReopenProjectApiArg = {
  projectId: string;
};
export type GetProjectReviewStateApiResponse = /** status 200 OK */ ReviewStateResponse;
export type GetProjectReviewStateApiArg = {
  projectId: string;
};
export type CreateProjectReviewApiResponse = /** status 201 Created */ ReviewResponse;
export type CreateProjectReviewApiArg = {
  projectId: string;
  'Idempotency-Key'?: string;
  reviewCreateRequest: ReviewCreateRequest;
};
export type CreateReportApiResponse = /** status 201 Created */ ReportResponse;
export type CreateReportApiArg = {
  'Idempotency-Key'?: string;
  reportCreateRequest: ReportCreateRequest;
};
export type SearchServicesApiResponse = /** status 200 OK */ ServicePage;
export type SearchServicesApiArg = {
  priceMin?: number | null;
  priceMax?: number | null;
  cursor?: string | null;
  limit?: number;
  query?: string | null;
  city?: string | null;
  ownerId?: string | null;
  sort?: 'best_match' | 'newest' | 'price_asc' | 'price_desc';
  category?: WorkCategory | null;
};
export type CreateServiceApiResponse = /** status 201 Created */ ServiceResponse;
export type CreateServiceApiArg = {
  'Idempotency-Key'?: string;
  serviceCreateRequest: ServiceCreateRequest;
};
export type DeleteServiceApiResponse = unknown;
export type DeleteServiceApiArg = {
  serviceId: string;
};
export type GetServiceApiResponse = /** status 200 OK */ ServiceResponse;
export type GetServiceApiArg = {
  serviceId: string;
};
export type UpdateServiceApiResponse = /** status 200 OK */ ServiceResponse;
export type UpdateServiceApiArg = {
  serviceId: string;
  serviceUpdateRequest: ServiceUpdateRequest;
};
export type GetSupportApiResponse = /** status 200 OK */ SupportResponse;
export type GetSupportApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ ProfileResponse;
export type GetProfileApiArg = {
  userId: string;
};
export type ListUserReviewsApiResponse = /** status 200 OK */ ReviewPage;
export type ListUserReviewsApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type UserSummary = {
  avatarUrl: string | null;
  city: string;
  completedProjectCount: number;
  completedRentalCount: number;
  createdAt: number;
  displayName: string;
  id: string;
  isDeleted: boolean;
  rating: number | null;
  reviewCount: number;
};
export type WorkCategory =
  | 'photo_video'
  | 'music'
  | 'hosting'
  | 'catering'
  | 'decor'
  | 'beauty'
  | 'repair'
  | 'cleaning'
  | 'moving'
  | 'tutoring'
  | 'digital'
  | 'other';
export type EquipmentCategory =
  | 'camera'
  | 'sound'
  | 'lighting'
  | 'projection'
  | 'instruments'
  | 'tools'
  | 'power'
  | 'furniture'
  | 'outdoor'
  | 'transport'
  | 'other';
export type ListingType = 'service' | 'order' | 'event' | 'equipment';
export type EventStatus = 'published' | 'cancelled';
export type EventSummary = {
  category: WorkCategory | EquipmentCategory | null;
  city: string;
  coverUrl: string | null;
  endsAt: number;
  id: string;
  isDeleted: boolean;
  listingType: ListingType;
  startsAt: number;
  status: EventStatus;
  title: string;
  venue: string | null;
};
export type ApplicationStatus = 'pending' | 'accepted' | 'rejected' | 'withdrawn';
export type ApplicationResponse = {
  applicant: UserSummary;
  applicantId: string;
  createdAt: number;
  event: EventSummary;
  eventId: string;
  id: string;
  note: string;
  organizer: UserSummary;
  role: string | null;
  status: ApplicationStatus;
};
export type ErrorCode =
  | 'malformed_request'
  | 'code_incorrect'
  | 'code_expired'
  | 'unauthenticated'
  | 'forbidden'
  | 'role_required'
  | 'onboarding_required'
  | 'account_suspended'
  | 'not_found'
  | 'method_not_allowed'
  | 'invalid_status'
  | 'own_resource'
  | 'already_exists'
  | 'price_changed'
  | 'active_project_exists'
  | 'active_bookings_exist'
  | 'equipment_unavailable'
  | 'quantity_below_reserved'
  | 'recipient_unavailable'
  | 'limit_reached'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'invalid_input'
  | 'invalid_image'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type ErrorResponse = {
  code: ErrorCode;
  fields?: {
    [key: string]: string;
  } | null;
  message: string;
};
export type CodeSentResponse = {
  resendAfterSeconds: number;
};
export type CodeRequest = {
  email: string;
};
export type Language = 'en' | 'uk';
export type Role = 'client' | 'performer' | 'organizer' | 'rental';
export type AccountResponse = {
  authId: string;
  avatarUrl: string | null;
  bio: string | null;
  city: string;
  completedProjectCount: number;
  completedRentalCount: number;
  createdAt: number;
  displayName: string;
  email: string;
  id: string;
  isModerator: boolean;
  isOnboarded: boolean;
  language: Language;
  portfolio: string[];
  rating: number | null;
  reviewCount: number;
  roles: Role[];
  skills: string[];
};
export type SignInResponse = {
  token: string;
  user: AccountResponse;
};
export type SignInRequest = {
  code: string;
  email: string;
};
export type ListingSummary = {
  category: WorkCategory | EquipmentCategory | null;
  city: string;
  coverUrl: string | null;
  id: string;
  isDeleted: boolean;
  listingType: ListingType;
  title: string;
};
export type DayAvailabilityResponse = {
  availableQuantity: number;
  date: string;
};
export type BookingStatus = 'requested' | 'approved' | 'declined' | 'cancelled' | 'returned';
export type BookingResponse = {
  approvedAt: number | null;
  cancelReason: string | null;
  cancelledById: string | null;
  createdAt: number;
  dailyPrice: number;
  dayCount: number;
  deposit: number;
  endDate: string;
  equipment: ListingSummary;
  equipmentId: string;
  equipmentName: string;
  eventId: string | null;
  id: string;
  isExpired: boolean;
  isOverdue: boolean;
  owner: UserSummary;
  ownerId: string;
  quantity: number;
  renter: UserSummary;
  renterId: string;
  returnedAt: number | null;
  shortage: DayAvailabilityResponse | null;
  startDate: string;
  status: BookingStatus;
  total: number;
  updatedAt: number;
};
export type CalendarFileResponse = {
  content: string;
  fileName: string;
};
export type BookingCancelRequest = {
  reason?: string | null;
};
export type PartyRole = 'client' | 'performer' | 'renter' | 'owner';
export type ReviewResponse = {
  author: UserSummary;
  createdAt: number;
  id: string;
  isRemoved: boolean;
  publishedAt: number | null;
  rating: number;
  subjectId: string;
  subjectRole: PartyRole;
  text: string;
};
export type ReviewStateResponse = {
  canReview: boolean;
  deadline: number | null;
  ownReview: ReviewResponse | null;
  receivedReview: ReviewResponse | null;
  subject: UserSummary;
};
export type ReviewCreateRequest = {
  rating: number;
  text?: string;
};
export type CityResponse = {
  enName: string;
  otherSpellings: string[];
  ukName: string;
};
export type CityPage = {
  items: CityResponse[];
  nextCursor: string | null;
};
export type MessageResponse = {
  clientMessageId: string | null;
  conversationId: string;
  id: string;
  isHidden: boolean;
  photoHeight: number | null;
  photoUrl: string | null;
  photoWidth: number | null;
  readBy: string[];
  senderId: string;
  sentAt: number;
  sequence: number;
  text: string;
};
export type SendRestriction = 'deleted' | 'blocked' | 'unavailable';
export type ConversationResponse = {
  context: ListingSummary | null;
  contextId: string | null;
  contextType: ListingType | null;
  id: string;
  lastMessage: MessageResponse | null;
  lastMessageAt: number;
  lastSequence: number;
  participant: UserSummary;
  participantIds: string[];
  participantReadSequence: number;
  readSequence: number;
  sendRestriction: SendRestriction | null;
  unreadCount: number;
};
export type ConversationPage = {
  items: ConversationResponse[];
  nextCursor: string | null;
};
export type ConversationCreateRequest = {
  contextId?: string | null;
  contextType?: ListingType | null;
  participantId: string;
};
export type MessagePage = {
  items: MessageResponse[];
  nextCursor: string | null;
};
export type PhotoMessageForm = {
  clientMessageId?: string | null;
  file: Blob;
};
export type DevicePlatform = 'ios' | 'android';
export type DeviceResponse = {
  platform: DevicePlatform;
  token: string;
  updatedAt: number;
  userId: string;
};
export type DeviceRequest = {
  platform: DevicePlatform;
  token: string;
};
export type EquipmentResponse = {
  active: boolean;
  category: EquipmentCategory;
  city: string;
  createdAt: number;
  dailyPrice: number;
  deposit: number;
  description: string;
  id: string;
  listingType: 'equipment';
  name: string;
  owner: UserSummary;
  ownerId: string;
  photos: string[];
  quantity: number;
};
export type EquipmentPage = {
  items: EquipmentResponse[];
  nextCursor: string | null;
};
export type EquipmentCreateRequest = {
  active?: boolean;
  category: EquipmentCategory;
  city: string;
  dailyPrice: number;
  deposit?: number;
  description?: string;
  name: string;
  photos?: string[];
  quantity?: number;
};
export type EquipmentUpdateRequest = {
  active?: boolean;
  category?: EquipmentCategory;
  city?: string;
  dailyPrice?: number;
  deposit?: number;
  description?: string;
  name?: string;
  photos?: string[];
  quantity?: number;
};
export type AvailabilityResponse = {
  days: DayAvailabilityResponse[];
  quantity: number;
};
export type BookingCreateRequest = {
  endDate: string;
  eventId?: string | null;
  expectedTotal: number;
  quantity: number;
  startDate: string;
};
export type DowntimeResponse = {
  endDate: string;
  equipmentId: string;
  id: string;
  note: string;
  quantity: number;
  startDate: string;
};
export type DowntimePage = {
  items: DowntimeResponse[];
  nextCursor: string | null;
};
export type DowntimeCreateRequest = {
  endDate: string;
  note?: string;
  quantity: number;
  startDate: string;
};
export type EventResponse = {
  applicationCount: number | null;
  cancelReason: string | null;
  city: string;
  coverUrl: string | null;
  createdAt: number;
  description: string;
  endsAt: number;
  id: string;
  isOpportunity: boolean;
  listingType: 'event';
  organizerId: string;
  owner: UserSummary;
  ownerId: string;
  pendingApplicationCount: number | null;
  rolesWanted: string[];
  startsAt: number;
  status: EventStatus;
  title: string;
  venue: string | null;
};
export type EventPage = {
  items: EventResponse[];
  nextCursor: string | null;
};
export type EventCreateRequest = {
  city: string;
  coverUrl?: string | null;
  description?: string;
  endsAt: number;
  isOpportunity?: boolean;
  rolesWanted?: string[];
  startsAt: number;
  title: string;
  venue?: string | null;
};
export type EventUpdateRequest = {
  city?: string;
  coverUrl?: string | null;
  description?: string;
  endsAt?: number;
  isOpportunity?: boolean;
  rolesWanted?: string[];
  startsAt?: number;
  title?: string;
  venue?: string | null;
};
export type ApplicationPage = {
  items: ApplicationResponse[];
  nextCursor: string | null;
};
export type ApplicationCreateRequest = {
  note?: string;
  role?: string | null;
};
export type CancelRequest = {
  reason: string;
};
export type OrderStatus = 'draft' | 'open' | 'in_progress' | 'closed';
export type OrderResponse = {
  budgetMax: number | null;
  budgetMin: number | null;
  category: WorkCategory;
  city: string;
  createdAt: number;
  description: string;
  eventId: string | null;
  id: string;
  listingType: 'order';
  neededDate: string | null;
  offerCount: number;
  owner: UserSummary;
  ownerId: string;
  pendingOfferCount: number | null;
  photos: string[];
  status: OrderStatus;
  targetPerformer: UserSummary | null;
  targetPerformerId: string | null;
  title: string;
  updatedAt: number;
};
export type ProjectStatus = 'active' | 'done_pending' | 'completed' | 'cancelled';
export type ProjectResponse = {
  cancelReason: string | null;
  cancelledById: string | null;
  client: UserSummary;
  clientId: string;
  completedAt: number | null;
  createdAt: number;
  date: string | null;
  id: string;
  markedDoneAt: number | null;
  offerId: string;
  order: ListingSummary;
  orderId: string;
  performer: UserSummary;
  performerId: string;
  price: number;
  status: ProjectStatus;
  updatedAt: number;
};
export type PlannedOrderResponse = {
  order: OrderResponse;
  project: ProjectResponse | null;
};
export type EventPlanResponse = {
  agreedCost: number;
  applications: ApplicationResponse[];
  bookings: BookingResponse[];
  confirmedCount: number;
  event: EventResponse;
  orders: PlannedOrderResponse[];
  pendingCost: number;
  totalCount: number;
};
export type HealthResponse = {
  status: 'ok';
};
export type AccountUpdateRequest = {
  avatarUrl?: string | null;
  bio?: string | null;
  city?: string;
  displayName?: string;
  language?: Language;
  portfolio?: string[];
  roles?: Role[];
  skills?: string[];
};
export type ActionCountsResponse = {
  applications: number;
  bookings: number;
  offers: number;
  orders: number;
  projects: number;
};
export type AgendaEventEntry = {
  endDate: string;
  event: EventResponse;
  isJob: boolean;
  kind: 'own_event' | 'application';
  linkPath: string;
  role: string | null;
  startDate: string;
  title: string;
};
export type AgendaBookingEntry = {
  booking: BookingResponse;
  endDate: string;
  isJob: boolean;
  kind: 'pick_up' | 'return';
  linkPath: string;
  startDate: string;
  title: string;
};
export type AgendaProjectEntry = {
  endDate: string;
  isJob: boolean;
  kind: 'project';
  linkPath: string;
  project: ProjectResponse;
  startDate: string;
  title: string;
};
export type AgendaResponse = {
  conflictDates: string[];
  items: (
    | ({
        kind: 'application';
      } & AgendaEventEntry)
    | ({
        kind: 'own_event';
      } & AgendaEventEntry)
    | ({
        kind: 'pick_up';
      } & AgendaBookingEntry)
    | ({
        kind: 'project';
      } & AgendaProjectEntry)
    | ({
        kind: 'return';
      } & AgendaBookingEntry)
  )[];
};
export type FirstAgendaDateResponse = {
  firstDate: string | null;
};
export type BlockResponse = {
  createdAt: number;
  id: string;
  user: UserSummary;
};
export type BlockPage = {
  items: BlockResponse[];
  nextCursor: string | null;
};
export type BookingPage = {
  items: BookingResponse[];
  nextCursor: string | null;
};
export type BookingDirection = 'incoming' | 'outgoing';
export type DeletionSummaryResponse = {
  applicationCount: number;
  bookingCount: number;
  equipmentCount: number;
  eventCount: number;
  offerCount: number;
  orderCount: number;
  projectCount: number;
  serviceCount: number;
};
export type FavoriteIdsResponse = {
  listingIds: string[];
};
export type PriceUnit = 'hour' | 'day' | 'project';
export type ServiceResponse = {
  active: boolean;
  category: WorkCategory;
  city: string;
  createdAt: number;
  description: string;
  id: string;
  listingType: 'service';
  owner: UserSummary;
  ownerId: string;
  photos: string[];
  price: number;
  priceUnit: PriceUnit;
  title: string;
};
export type FavoritePage = {
  items: (ServiceResponse | OrderResponse | EventResponse | EquipmentResponse)[];
  nextCursor: string | null;
};
export type NotificationPreferencesResponse = {
  bookings: boolean;
  email: boolean;
  events: boolean;
  messages: boolean;
  offers: boolean;
  userId: string;
};
export type NotificationPreferencesUpdateRequest = {
  bookings?: boolean;
  email?: boolean;
  events?: boolean;
  messages?: boolean;
  offers?: boolean;
};
export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn';
export type OfferResponse = {
  client: UserSummary;
  createdAt: number;
  id: string;
  message: string;
  order: ListingSummary;
  orderId: string;
  performer: UserSummary;
  performerId: string;
  price: number;
  projectId: string | null;
  projectStatus: ProjectStatus | null;
  proposedDate: string | null;
  status: OfferStatus;
};
export type OfferPage = {
  items: OfferResponse[];
  nextCursor: string | null;
};
export type OrderPage = {
  items: OrderResponse[];
  nextCursor: string | null;
};
export type EngagementType = 'project' | 'booking';
export type PendingReviewResponse = {
  deadline: number;
  engagementId: string;
  engagementType: EngagementType;
  listing: ListingSummary;
  subject: UserSummary;
  subjectRole: PartyRole;
};
export type PendingReviewPage = {
  items: PendingReviewResponse[];
  nextCursor: string | null;
};
export type ProjectPage = {
  items: ProjectResponse[];
  nextCursor: string | null;
};
export type SavedSearchResponse = {
  active: boolean;
  category: WorkCategory | EquipmentCategory | null;
  city: string | null;
  createdAt: number;
  endDate: string | null;
  id: string;
  isOpportunity: boolean | null;
  listingType: ListingType;
  priceMax: number | null;
  priceMin: number | null;
  query: string | null;
  startDate: string | null;
};
export type SavedSearchPage = {
  items: SavedSearchResponse[];
  nextCursor: string | null;
};
export type SavedSearchCreateRequest = {
  category?: WorkCategory | EquipmentCategory | null;
  city?: string | null;
  endDate?: string | null;
  isOpportunity?: boolean | null;
  listingType: ListingType;
  priceMax?: number | null;
  priceMin?: number | null;
  query?: string | null;
  startDate?: string | null;
};
export type SavedSearchUpdateRequest = {
  active: boolean;
};
export type ServicePage = {
  items: ServiceResponse[];
  nextCursor: string | null;
};
export type UnreadMessageCountResponse = {
  unreadCount: number;
};
export type MediaResponse = {
  url: string;
};
export type MediaUploadForm = {
  file: Blob;
};
export type ReportDecision = 'dismissed' | 'content_removed' | 'user_suspended';
export type ReportTargetType =
  | 'user'
  | 'service'
  | 'order'
  | 'event'
  | 'equipment'
  | 'offer'
  | 'application'
  | 'message'
  | 'review';
export type ModerationReportResponse = {
  author: UserSummary;
  createdAt: number;
  decidedAt: number | null;
  decision: ReportDecision | null;
  id: string;
  isAuthorSuspended: boolean;
  moderator: UserSummary | null;
  reason: string;
  reporter: UserSummary;
  snapshotAuthorName: string;
  snapshotText: string;
  snapshotTitle: string | null;
  suspensionLiftedAt: number | null;
  suspensionReason: string | null;
  targetId: string;
  targetType: ReportTargetType;
};
export type ModerationReportResponseRead = {
  author: UserSummary;
  createdAt: number;
  decidedAt: number | null;
  decision: ReportDecision | null;
  id: string;
  isAuthorSuspended: boolean;
  moderator: UserSummary | null;
  reason: string;
  reporter: UserSummary;
  snapshotAuthorName: string;
  /** Each URL requires a moderator's bearer token. */
  snapshotPhotoUrls: string[];
  snapshotText: string;
  snapshotTitle: string | null;
  suspensionLiftedAt: number | null;
  suspensionReason: string | null;
  targetId: string;
  targetType: ReportTargetType;
};
export type ModerationReportPage = {
  items: ModerationReportResponse[];
  nextCursor: string | null;
};
export type ModerationReportPageRead = {
  items: ModerationReportResponseRead[];
  nextCursor: string | null;
};
export type ReportStatus = 'open' | 'decided';
export type SuspensionRequest = {
  reason: string;
};
export type SuspendedUserResponse = {
  avatarUrl: string | null;
  city: string;
  displayName: string;
  id: string;
  suspendedAt: number;
  suspensionReason: string;
};
export type SuspendedUserPage = {
  items: SuspendedUserResponse[];
  nextCursor: string | null;
};
export type NotificationKind =
  | 'order_requested'
  | 'order_request_declined'
  | 'order_request_withdrawn'
  | 'order_updated'
  | 'offer_received'
  | 'offer_updated'
  | 'offer_withdrawn'
  | 'offer_accepted'
  | 'offer_declined'
  | 'project_marked_done'
  | 'project_reopened'
  | 'project_completed'
  | 'project_cancelled'
  | 'project_event_moved'
  | 'project_event_cancelled'
  | 'project_reminder'
  | 'project_confirmation_reminder'
  | 'project_review_reminder'
  | 'project_review_received'
  | 'booking_requested'
  | 'booking_approved'
  | 'booking_declined'
  | 'booking_expired'
  | 'booking_cancelled'
  | 'booking_returned'
  | 'booking_overdue'
  | 'booking_event_moved'
  | 'booking_event_cancelled'
  | 'booking_pick_up_reminder'
  | 'booking_return_reminder'
  | 'booking_review_reminder'
  | 'booking_review_received'
  | 'application_received'
  | 'application_withdrawn'
  | 'application_accepted'
  | 'application_rejected'
  | 'event_moved'
  | 'event_cancelled'
  | 'event_reminder'
  | 'saved_search_matched'
  | 'content_approved'
  | 'content_removed';
export type NotificationResponse = {
  body: string;
  createdAt: number;
  id: string;
  isRead: boolean;
  kind: NotificationKind;
  /** The `sprava://` link that opens the subject. */
  link: string;
  title: string;
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type UnreadNotificationCountResponse = {
  unreadCount: number;
};
export type MarkNotificationsReadRequest = {
  ids?: string[] | null;
  /** The path of the screen that the user has opened. */
  linkPath?: string | null;
};
export type OfferUpdateRequest = {
  message?: string;
  price?: number;
  proposedDate?: string | null;
};
export type OfferAcceptRequest = {
  expectedPrice: number;
};
export type OrderCreateRequest = {
  budgetMax?: number | null;
  budgetMin?: number | null;
  category: WorkCategory;
  city: string;
  description?: string;
  eventId?: string | null;
  neededDate?: string | null;
  photos?: string[];
  status?: 'draft' | 'open';
  targetPerformerId?: string | null;
  title: string;
};
export type OrderUpdateRequest = {
  budgetMax?: number | null;
  budgetMin?: number | null;
  category?: WorkCategory;
  city?: string;
  description?: string;
  eventId?: string | null;
  neededDate?: string | null;
  photos?: string[];
  title?: string;
};
export type OfferSort = 'price' | 'rating';
export type OfferCreateRequest = {
  message?: string;
  price: number;
  proposedDate?: string | null;
};
export type ReportResponse = {
  createdAt: number;
  id: string;
  reason: string;
  reporterId: string;
  targetId: string;
  targetType: ReportTargetType;
};
export type ReportCreateRequest = {
  reason: string;
  targetId: string;
  targetType: ReportTargetType;
};
export type ServiceCreateRequest = {
  active?: boolean;
  category: WorkCategory;
  city: string;
  description?: string;
  photos?: string[];
  price: number;
  priceUnit: PriceUnit;
  title: string;
};
export type ServiceUpdateRequest = {
  active?: boolean;
  category?: WorkCategory;
  city?: string;
  description?: string;
  photos?: string[];
  price?: number;
  priceUnit?: PriceUnit;
  title?: string;
};
export type SupportResponse = {
  email: string;
};
export type ProfileResponse = {
  avatarUrl: string | null;
  bio: string | null;
  city: string;
  completedProjectCount: number;
  completedRentalCount: number;
  createdAt: number;
  displayName: string;
  equipmentCount: number;
  eventCount: number;
  id: string;
  isDeleted: boolean;
  portfolio: string[];
  rating: number | null;
  reviewCount: number;
  roles: Role[];
  serviceCount: number;
  skills: string[];
};
export type ReviewPage = {
  items: ReviewResponse[];
  nextCursor: string | null;
};
export const {
  useAcceptApplicationMutation,
  useRejectApplicationMutation,
  useWithdrawApplicationMutation,
  useSendSignInCodeMutation,
  useRevokeAuthSessionMutation,
  useVerifySignInCodeMutation,
  useGetBookingQuery,
  useApproveBookingMutation,
  useGetBookingCalendarFileQuery,
  useCancelBookingMutation,
  useDeclineBookingMutation,
  useReturnBookingMutation,
  useGetBookingReviewStateQuery,
  useCreateBookingReviewMutation,
  useListCitiesQuery,
  useListConversationsQuery,
  useOpenConversationMutation,
  useGetConversationQuery,
  useListMessagesQuery,
  useSendPhotoMessageMutation,
  useRegisterDeviceMutation,
  useSearchEquipmentQuery,
  useCreateEquipmentMutation,
  useDeleteEquipmentMutation,
  useGetEquipmentQuery,
  useUpdateEquipmentMutation,
  useGetAvailabilityQuery,
  useCreateBookingMutation,
  useListDowntimesQuery,
  useCreateDowntimeMutation,
  useDeleteDowntimeMutation,
  useSearchEventsQuery,
  useCreateEventMutation,
  useDeleteEventMutation,
  useGetEventQuery,
  useUpdateEventMutation,
  useListEventApplicationsQuery,
  useCreateApplicationMutation,
  useGetEventCalendarFileQuery,
  useCancelEventMutation,
  useGetEventPlanQuery,
  useCheckHealthQuery,
  useCheckLivenessQuery,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetActionCountsQuery,
  useGetAgendaQuery,
  useGetFirstAgendaDateQuery,
  useListOwnApplicationsQuery,
  useListBlocksQuery,
  useUnblockUserMutation,
  useBlockUserMutation,
  useListOwnBookingsQuery,
  useGetDeletionSummaryQuery,
  useListOwnEquipmentQuery,
  useListOwnEventsQuery,
  useListEventsAwaitingDecisionQuery,
  useListFavoriteIdsQuery,
  useListFavoritesQuery,
  useRemoveFavoriteMutation,
  useAddFavoriteMutation,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useListOwnOffersQuery,
  useListOwnOrdersQuery,
  useListPendingReviewsQuery,
  useListOwnProjectsQuery,
  useListReceivedOrdersQuery,
  useListSavedSearchesQuery,
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
  useUpdateSavedSearchMutation,
  useListOwnServicesQuery,
  useGetUnreadMessageCountQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useDownloadMessagePhotoQuery,
  useListReportsQuery,
  useDismissReportMutation,
  useDownloadReportPhotoQuery,
  useRemoveReportedContentMutation,
  useSuspendReportedUserMutation,
  useListSuspendedUsersQuery,
  useLiftSuspensionMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetUnreadNotificationCountQuery,
  useGetOfferQuery,
  useUpdateOfferMutation,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawOfferMutation,
  useSearchOrdersQuery,
  useCreateOrderMutation,
  useDeleteOrderMutation,
  useGetOrderQuery,
  useUpdateOrderMutation,
  useCloseOrderMutation,
  useDeclineOrderMutation,
  useListOrderOffersQuery,
  useCreateOfferMutation,
  usePublishOrderMutation,
  useGetProjectQuery,
  useGetProjectCalendarFileQuery,
  useCancelProjectMutation,
  useConfirmProjectMutation,
  useMarkProjectDoneMutation,
  useReopenProjectMutation,
  useGetProjectReviewStateQuery,
  useCreateProjectReviewMutation,
  useCreateReportMutation,
  useSearchServicesQuery,
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useGetServiceQuery,
  useUpdateServiceMutation,
  useGetSupportQuery,
  useGetProfileQuery,
  useListUserReviewsQuery,
} = injectedRtkApi;
