import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.core.clock import get_current_time
from sprava.models.base import Entity
from sprava.models.order import Order
from sprava.models.user import User


class ProjectStatus(StrEnum):
    ACTIVE = "active"
    DONE_PENDING = "done_pending"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


ONGOING_PROJECT_STATUSES = (ProjectStatus.ACTIVE, ProjectStatus.DONE_PENDING)


class Project(Entity):
    __tablename__ = "projects"
    __table_args__ = (
        CheckConstraint("price > 0", name="price_positive"),
        CheckConstraint("client_id <> performer_id", name="distinct_parties"),
        Index(None, "cancelled_by_id", postgresql_where=text("cancelled_by_id IS NOT NULL")),
        Index("ix_projects_active", "date", postgresql_where=text("status = 'active'")),
        Index(
            "ix_projects_done_pending",
            "marked_done_at",
            postgresql_where=text("status = 'done_pending'"),
        ),
        Index(
            "uq_projects_not_cancelled",
            "order_id",
            unique=True,
            postgresql_where=text("status <> 'cancelled'"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), unique=True)
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    performer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    price: Mapped[Decimal]
    date: Mapped[datetime.date | None]
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.ACTIVE)
    cancel_reason: Mapped[str | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    marked_done_at: Mapped[datetime.datetime | None]
    completed_at: Mapped[datetime.datetime | None]
    updated_at: Mapped[datetime.datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    order: Mapped[Order] = relationship(lazy="joined", innerjoin=True)
    client: Mapped[User] = relationship(foreign_keys=client_id, lazy="joined", innerjoin=True)
    performer: Mapped[User] = relationship(foreign_keys=performer_id, lazy="joined", innerjoin=True)

    @property
    def link_path(self) -> str:
        return f"projects/{self.id}"

    def get_other_party(self, party: User) -> User:
        return self.performer if party.id == self.client_id else self.client
