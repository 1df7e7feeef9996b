from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.user import User


class ReportTargetType(StrEnum):
    USER = "user"
    SERVICE = "service"
    ORDER = "order"
    EVENT = "event"
    EQUIPMENT = "equipment"
    OFFER = "offer"
    APPLICATION = "application"
    MESSAGE = "message"
    REVIEW = "review"


class ReportDecision(StrEnum):
    DISMISSED = "dismissed"
    CONTENT_REMOVED = "content_removed"
    USER_SUSPENDED = "user_suspended"


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_id"),
        CheckConstraint("reporter_id <> author_id", name="distinct_users"),
        CheckConstraint(
            "num_nulls(decision, decided_at, moderator_id) IN (0, 3)", name="decision_complete"
        ),
        Index("ix_reports_open", "created_at", "id", postgresql_where=text("decided_at IS NULL")),
        Index(None, "decided_at", "id"),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The user who created the target.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str]

    # The target as the reporter saw it. Neither an edit nor a deletion changes it.
    snapshot_author_name: Mapped[str]
    snapshot_title: Mapped[str | None]
    snapshot_text: Mapped[str]
    # File names of copies in the private media directory.
    snapshot_photos: Mapped[list[str]] = mapped_column(default=list)
    # File names of the originals, which removing the target deletes.
    reported_photos: Mapped[list[str]] = mapped_column(server_default="{}")

    decision: Mapped[ReportDecision | None]
    decided_at: Mapped[datetime | None]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Outlives `User.suspension_reason`, which lifting the suspension clears.
    suspension_reason: Mapped[str | None]
    suspension_lifted_at: Mapped[datetime | None]
    suspension_lifted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id, lazy="joined", innerjoin=True)
    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="joined", innerjoin=True)
    moderator: Mapped[User | None] = relationship(foreign_keys=moderator_id, lazy="joined")

    @property
    def is_author_suspended(self) -> bool:
        return self.author.suspended_at is not None
