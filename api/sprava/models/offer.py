from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.order import Order
from sprava.models.project import Project, ProjectStatus
from sprava.models.user import User


class OfferStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("price > 0", name="price_positive"),
        Index(
            "uq_offers_pending",
            "order_id",
            "performer_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    performer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    price: Mapped[Decimal]
    message: Mapped[str]
    proposed_date: Mapped[date | None]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)

    order: Mapped[Order] = relationship(lazy="joined", innerjoin=True)
    performer: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    project: Mapped[Project | None] = relationship(lazy="selectin")

    @property
    def client(self) -> User:
        return self.order.owner

    @property
    def project_id(self) -> UUID | None:
        return self.project.id if self.project else None

    @property
    def project_status(self) -> ProjectStatus | None:
        return self.project.status if self.project else None

    @property
    def link_path(self) -> str:
        return f"offers/{self.id}"
