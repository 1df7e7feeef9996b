from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.listing import Listing
from sprava.models.user import User


class NotificationKind(StrEnum):
    ORDER_REQUESTED = "order_requested"
    ORDER_REQUEST_DECLINED = "order_request_declined"
    ORDER_REQUEST_WITHDRAWN = "order_request_withdrawn"
    ORDER_UPDATED = "order_updated"
    OFFER_RECEIVED = "offer_received"
    OFFER_UPDATED = "offer_updated"
    OFFER_WITHDRAWN = "offer_withdrawn"
    OFFER_ACCEPTED = "offer_accepted"
    OFFER_DECLINED = "offer_declined"

    PROJECT_MARKED_DONE = "project_marked_done"
    PROJECT_REOPENED = "project_reopened"
    PROJECT_COMPLETED = "project_completed"
    PROJECT_CANCELLED = "project_cancelled"
    PROJECT_EVENT_MOVED = "project_event_moved"
    PROJECT_EVENT_CANCELLED = "project_event_cancelled"
    PROJECT_REMINDER = "project_reminder"
    PROJECT_CONFIRMATION_REMINDER = "project_confirmation_reminder"
    PROJECT_REVIEW_REMINDER = "project_review_reminder"
    PROJECT_REVIEW_RECEIVED = "project_review_received"

    BOOKING_REQUESTED = "booking_requested"
    BOOKING_APPROVED = "booking_approved"
    BOOKING_DECLINED = "booking_declined"
    BOOKING_EXPIRED = "booking_expired"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_RETURNED = "booking_returned"
    BOOKING_OVERDUE = "booking_overdue"
    BOOKING_EVENT_MOVED = "booking_event_moved"
    BOOKING_EVENT_CANCELLED = "booking_event_cancelled"
    BOOKING_PICK_UP_REMINDER = "booking_pick_up_reminder"
    BOOKING_RETURN_REMINDER = "booking_return_reminder"
    BOOKING_REVIEW_REMINDER = "booking_review_reminder"
    BOOKING_REVIEW_RECEIVED = "booking_review_received"

    APPLICATION_RECEIVED = "application_received"
    APPLICATION_WITHDRAWN = "application_withdrawn"
    APPLICATION_ACCEPTED = "application_accepted"
    APPLICATION_REJECTED = "application_rejected"
    EVENT_MOVED = "event_moved"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_REMINDER = "event_reminder"

    SAVED_SEARCH_MATCHED = "saved_search_matched"
    CONTENT_APPROVED = "content_approved"
    CONTENT_REMOVED = "content_removed"

    @property
    def prefix(self) -> str:
        """The first word of the value, which names the type of the subject."""
        return self.value.partition("_")[0]


@dataclass(frozen=True)
class NotificationSource:
    """The offer, application or review that a notification announces, and its author."""

    actor_id: UUID
    content_id: UUID


MODERATION_KINDS = (NotificationKind.CONTENT_APPROVED, NotificationKind.CONTENT_REMOVED)


class Notification(Entity):
    """Its text is rendered from `kind` in the reader's language."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "created_at"),
        UniqueConstraint("user_id", "kind", "deduplication_key"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # The path of the `sprava://` link that opens the subject.
    link_path: Mapped[str]
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id"))
    # The title that a listing had before a moderator removed it, for its owner.
    removed_title: Mapped[str | None]
    # The NotificationSource. The notification is hidden from a user who cannot see it.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    content_id: Mapped[UUID | None]
    amount: Mapped[Decimal | None]
    deduplication_key: Mapped[str | None]
    read_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=user_id)
    listing: Mapped[Listing | None] = relationship(lazy="joined")
