from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, synonym, validates

from sprava.models.listing import Listing, ListingType, Visibility


class PriceUnit(StrEnum):
    HOUR = "hour"
    DAY = "day"
    PROJECT = "project"


class Service(Listing):
    __tablename__ = "services"
    __mapper_args__ = {"polymorphic_identity": ListingType.SERVICE}

    id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"), primary_key=True)
    price_unit: Mapped[PriceUnit]
    active: Mapped[bool]

    price: Mapped[Decimal] = synonym("price_min")

    @validates("price_min")
    def _copy_price_to_upper_bound(self, _key: str, price: Decimal) -> Decimal:
        """The price filter treats a NULL `price_max` as unbounded."""
        self.price_max = price
        return price

    def compute_visibility(self) -> Visibility:
        return Visibility.PUBLIC if self.active else Visibility.UNLISTED
