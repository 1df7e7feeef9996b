from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression

from sprava.core.i18n import Language
from sprava.models.base import Entity

# The large columns that only a profile shows. They load together on first access.
PROFILE_COLUMN_GROUP = "profile"


class Role(StrEnum):
    CLIENT = "client"
    PERFORMER = "performer"
    ORGANIZER = "organizer"
    RENTAL = "rental"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    # NULL after account deletion.
    email: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language]
    roles: Mapped[list[str]] = mapped_column(default=lambda: [Role.CLIENT.value])

    # `display_name` and `city` are empty until onboarding.
    display_name: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    bio: Mapped[str | None] = mapped_column(deferred_group=PROFILE_COLUMN_GROUP)
    skills: Mapped[list[str]] = mapped_column(default=list, deferred_group=PROFILE_COLUMN_GROUP)
    # `avatar` and `portfolio` hold values of `Upload.file_name`.
    avatar: Mapped[str | None]
    portfolio: Mapped[list[str]] = mapped_column(default=list, deferred_group=PROFILE_COLUMN_GROUP)

    # Denormalized, because every card shows them.
    rating: Mapped[Decimal | None] = mapped_column(Numeric(3, 2))
    review_count: Mapped[int] = mapped_column(default=0)
    completed_project_count: Mapped[int] = mapped_column(default=0)
    completed_rental_count: Mapped[int] = mapped_column(default=0)

    # Not columns: they depend on the viewer, and `services.users.get_profile` loads them.
    service_count: Mapped[int] = query_expression()
    event_count: Mapped[int] = query_expression()
    equipment_count: Mapped[int] = query_expression()

    is_moderator: Mapped[bool] = mapped_column(default=False)
    suspended_at: Mapped[datetime | None]
    suspension_reason: Mapped[str | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_onboarded(self) -> bool:
        return bool(self.display_name and self.city)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_active(self) -> bool:
        return self.deleted_at is None and self.suspended_at is None

    @property
    def link_path(self) -> str:
        return f"users/{self.id}"


# The columns from which the schema `UserSummary` is built.
USER_SUMMARY_COLUMNS = (
    User.display_name,
    User.avatar,
    User.city,
    User.rating,
    User.review_count,
    User.completed_project_count,
    User.completed_rental_count,
    User.deleted_at,
    User.created_at,
)
