from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.user import User

MIN_RATING = 1
MAX_RATING = 5


class PartyRole(StrEnum):
    CLIENT = "client"
    PERFORMER = "performer"
    RENTER = "renter"
    OWNER = "owner"


class Review(Entity):
    """What `author` wrote about `subject` after an engagement: a project or a booking."""

    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint(f"rating BETWEEN {MIN_RATING} AND {MAX_RATING}", name="rating_range"),
        CheckConstraint("num_nonnulls(project_id, booking_id) = 1", name="one_engagement"),
        CheckConstraint("author_id <> subject_id", name="distinct_parties"),
        UniqueConstraint("engagement_id", "author_id"),
        Index(None, "subject_id", "published_at", "id"),
        Index("ix_reviews_unpublished", "deadline", postgresql_where=text("published_at IS NULL")),
    )

    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    engagement_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(project_id, booking_id)", persisted=True)
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject_role: Mapped[PartyRole]
    rating: Mapped[int]
    text: Mapped[str]
    # The time of publication, unless `subject` reviews `author` earlier.
    deadline: Mapped[datetime]
    published_at: Mapped[datetime | None]
    # Set by moderation. The row stays, so that `author` cannot write the review again.
    removed_at: Mapped[datetime | None]

    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="joined", innerjoin=True)
    subject: Mapped[User] = relationship(foreign_keys=subject_id)

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None
