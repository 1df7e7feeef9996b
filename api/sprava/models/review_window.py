from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Label, SelectBase, SQLColumnExpression, literal, select, union_all
from sqlalchemy.orm import Mapped, foreign, relationship
from sqlalchemy.types import Enum

from sprava.models.base import Base
from sprava.models.booking import Booking
from sprava.models.listing import Listing
from sprava.models.project import Project
from sprava.models.review import PartyRole
from sprava.models.user import User

REVIEW_WINDOW_DURATION = timedelta(days=14)


class EngagementType(StrEnum):
    PROJECT = "project"
    BOOKING = "booking"


def _label_member(member: StrEnum, name: str) -> Label[Any]:
    return literal(member, Enum(type(member), native_enum=False)).label(name)


def _add_parties(
    engagement_columns: tuple[Label[Any], ...],
    author_id: SQLColumnExpression[UUID],
    subject_id: SQLColumnExpression[UUID],
    subject_role: PartyRole,
) -> SelectBase:
    return select(
        *engagement_columns,
        author_id.label("author_id"),
        subject_id.label("subject_id"),
        _label_member(subject_role, "subject_role"),
    )


_projects = Project.__table__.c
_project_columns = (
    _label_member(EngagementType.PROJECT, "engagement_type"),
    _projects.id.label("engagement_id"),
    _projects.order_id.label("listing_id"),
    _projects.completed_at.label("opened_at"),
)
_bookings = Booking.__table__.c
_booking_columns = (
    _label_member(EngagementType.BOOKING, "engagement_type"),
    _bookings.id.label("engagement_id"),
    _bookings.equipment_id.label("listing_id"),
    _bookings.returned_at.label("opened_at"),
)
_windows = union_all(
    _add_parties(
        _project_columns, _projects.client_id, _projects.performer_id, PartyRole.PERFORMER
    ),
    _add_parties(_project_columns, _projects.performer_id, _projects.client_id, PartyRole.CLIENT),
    _add_parties(_booking_columns, _bookings.renter_id, _bookings.owner_id, PartyRole.OWNER),
    _add_parties(_booking_columns, _bookings.owner_id, _bookings.renter_id, PartyRole.RENTER),
).subquery("review_windows")


class ReviewWindow(Base):
    """The period in which `author` can review `subject` for one project or booking.

    It is a read-only view with one row per party of each project and booking.
    """

    __table__ = _windows
    __mapper_args__ = {"primary_key": [_windows.c.engagement_id, _windows.c.author_id]}

    engagement_type: Mapped[EngagementType]
    engagement_id: Mapped[UUID]
    author_id: Mapped[UUID]
    subject_id: Mapped[UUID]
    subject_role: Mapped[PartyRole]
    # NULL until the project is completed or the booking is returned.
    opened_at: Mapped[datetime | None]

    author: Mapped[User] = relationship(
        primaryjoin=foreign(_windows.c.author_id) == User.id, lazy="joined", viewonly=True
    )
    subject: Mapped[User] = relationship(
        primaryjoin=foreign(_windows.c.subject_id) == User.id, lazy="joined", viewonly=True
    )
    listing: Mapped[Listing] = relationship(
        primaryjoin=foreign(_windows.c.listing_id) == Listing.id, lazy="joined", viewonly=True
    )

    @property
    def deadline(self) -> datetime | None:
        return self.opened_at + REVIEW_WINDOW_DURATION if self.opened_at else None

    @property
    def link_path(self) -> str:
        prefix = "projects" if self.engagement_type is EngagementType.PROJECT else "bookings"
        return f"{prefix}/{self.engagement_id}"
