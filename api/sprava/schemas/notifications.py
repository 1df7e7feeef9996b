from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from sprava.core.i18n import Language
from sprava.core.pagination import MAX_PAGE_SIZE
from sprava.models.notification import Notification, NotificationKind
from sprava.schemas.base import OMITTED, PageResponse, PatchSchema, RequestSchema, ResponseSchema
from sprava.schemas.response_fields import Instant
from sprava.services.notification_content import build_deep_link, render_notification


class NotificationResponse(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link: str = Field(description="The `sprava://` link that opens the subject.")
    is_read: bool
    created_at: Instant

    @classmethod
    def build_in_language(cls, notification: Notification, language: Language) -> Self:
        content = render_notification(notification, language)
        return cls(
            id=notification.id,
            kind=notification.kind,
            title=content.title,
            body=content.body,
            link=build_deep_link(content.link_path),
            is_read=notification.read_at is not None,
            created_at=notification.created_at,
        )


class NotificationPage(PageResponse[NotificationResponse]):
    pass


class UnreadNotificationCountResponse(ResponseSchema):
    unread_count: int


class MarkNotificationsReadRequest(RequestSchema):
    """Each field narrows the selection; without any, all notifications are marked as read."""

    ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)] | None = None
    link_path: Annotated[str, Field(max_length=200)] | None = Field(
        default=None, description="The path of the screen that the user has opened."
    )


class NotificationPreferencesResponse(ResponseSchema):
    user_id: UUID
    messages: bool
    offers: bool
    bookings: bool
    events: bool
    email: bool


class NotificationPreferencesUpdateRequest(PatchSchema):
    messages: bool = OMITTED
    offers: bool = OMITTED
    bookings: bool = OMITTED
    events: bool = OMITTED
    email: bool = OMITTED
