from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sprava.core.clock import get_current_time
from sprava.models.listing import Listing, ListingType, Visibility


class EventStatus(StrEnum):
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Event(Listing):
    """A listing whose owner is its organizer. `photos` holds at most the cover."""

    __tablename__ = "events"
    __mapper_args__ = {"polymorphic_identity": ListingType.EVENT}
    __table_args__ = (CheckConstraint("ends_at > starts_at", name="time_range"),)

    searchable_attributes = ("description", "venue", "roles_wanted")

    id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    status: Mapped[EventStatus]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    venue: Mapped[str | None]
    is_opportunity: Mapped[bool]
    roles_wanted: Mapped[list[str]] = mapped_column(default=list)
    cancel_reason: Mapped[str | None]
    # Excludes withdrawn applications and those hidden from the organizer.
    application_count: Mapped[int] = mapped_column(default=0)
    pending_application_count: Mapped[int] = mapped_column(default=0)

    @property
    def cover(self) -> str | None:
        return super().cover

    @cover.setter
    def cover(self, file_name: str | None) -> None:
        self.photos = [file_name] if file_name else []

    @hybrid_property
    def is_scheduled(self) -> bool:
        """Whether the event is neither cancelled nor over. Also usable as a WHERE clause."""
        return (self.status == EventStatus.PUBLISHED) & (self.ends_at > get_current_time())

    def compute_visibility(self) -> Visibility:
        return Visibility.PUBLIC if self.status is EventStatus.PUBLISHED else Visibility.UNLISTED

    def compute_expiry(self) -> datetime:
        return self.ends_at

    def compute_scheduled_time(self) -> datetime:
        return self.starts_at
