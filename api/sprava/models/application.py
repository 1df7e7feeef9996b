from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.event import Event
from sprava.models.user import User


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


ACTIVE_APPLICATION_STATUSES = (ApplicationStatus.PENDING, ApplicationStatus.ACCEPTED)


class Application(Entity):
    __tablename__ = "applications"
    __table_args__ = (
        Index(
            "uq_applications_not_withdrawn",
            "event_id",
            "applicant_id",
            unique=True,
            postgresql_where=text("status <> 'withdrawn'"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    applicant_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    note: Mapped[str]
    # One of `Event.roles_wanted` at the time of the application.
    role: Mapped[str | None]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)

    event: Mapped[Event] = relationship(lazy="joined", innerjoin=True)
    applicant: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def organizer(self) -> User:
        return self.event.owner
