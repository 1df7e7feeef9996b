from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sprava.models.listing import Listing, ListingType, Visibility


class Equipment(Listing):
    __tablename__ = "equipment"
    __table_args__ = (
        CheckConstraint("quantity >= 1", name="quantity_positive"),
        CheckConstraint("deposit >= 0", name="deposit_not_negative"),
    )
    __mapper_args__ = {"polymorphic_identity": ListingType.EQUIPMENT}

    id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    # Per unit.
    deposit: Mapped[Decimal]
    quantity: Mapped[int]
    active: Mapped[bool]

    @property
    def name(self) -> str:
        return self.title

    @name.setter
    def name(self, name: str) -> None:
        self.title = name

    @property
    def daily_price(self) -> Decimal:
        assert self.price_min is not None
        return self.price_min

    @daily_price.setter
    def daily_price(self, price: Decimal) -> None:
        self.price_min = self.price_max = price

    def compute_visibility(self) -> Visibility:
        return Visibility.PUBLIC if self.active else Visibility.UNLISTED
