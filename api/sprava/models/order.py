from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from sprava.core.clock import get_day_end
from sprava.models.listing import Listing, ListingType, Visibility
from sprava.models.user import User


class OrderStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    CLOSED = "closed"


class Order(Listing):
    __tablename__ = "orders"

    id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    status: Mapped[OrderStatus]
    needed_date: Mapped[date | None]
    # The owner's event whose plan includes this order.
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id"), index=True)
    # Excludes withdrawn offers.
    offer_count: Mapped[int] = mapped_column(default=0)
    # These two also exclude the offers hidden from the owner. `offer_count` keeps them, because
    # a drop would tell a performer that the owner has reported them.
    owner_offer_count: Mapped[int] = mapped_column(default=0)
    pending_offer_count: Mapped[int] = mapped_column(default=0)

    budget_min: Mapped[Decimal | None] = synonym("price_min")
    budget_max: Mapped[Decimal | None] = synonym("price_max")
    target_performer_id: Mapped[UUID | None] = synonym("target_user_id")

    target_performer: Mapped[User | None] = relationship(
        foreign_keys=Listing.target_user_id, lazy="selectin"
    )

    __mapper_args__ = {
        "polymorphic_identity": ListingType.ORDER,
        "inherit_condition": id == Listing.id,
    }

    def compute_visibility(self) -> Visibility:
        if self.status is OrderStatus.DRAFT:
            return Visibility.DRAFT
        if self.target_user_id is not None:
            return Visibility.PRIVATE
        return Visibility.PUBLIC if self.status is OrderStatus.OPEN else Visibility.UNLISTED

    def compute_expiry(self) -> datetime | None:
        return get_day_end(self.needed_date) if self.needed_date else None
