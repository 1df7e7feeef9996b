from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, event, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.core.clock import get_current_time
from sprava.models.base import Entity
from sprava.models.user import User


class ListingType(StrEnum):
    SERVICE = "service"
    ORDER = "order"
    EVENT = "event"
    EQUIPMENT = "equipment"


class Visibility(StrEnum):
    # Listed in Discover until `expires_at`.
    PUBLIC = "public"
    # Readable by anyone who has the link.
    UNLISTED = "unlisted"
    # Readable by the owner and `target_user_id`.
    PRIVATE = "private"
    # Readable by the owner.
    DRAFT = "draft"
    DELETED = "deleted"


_LINK_PREFIXES = {
    ListingType.SERVICE: "services",
    ListingType.ORDER: "orders",
    ListingType.EVENT: "events",
    ListingType.EQUIPMENT: "equipment",
}


class Listing(Entity):
    """The columns that services, orders, events and equipment share."""

    __tablename__ = "listings"
    __mapper_args__ = {"polymorphic_on": "listing_type", "polymorphic_abstract": True}
    __table_args__ = (
        CheckConstraint("price_min >= 0 AND price_max >= 0", name="price_not_negative"),
        CheckConstraint("price_min <= price_max", name="price_range"),
        Index(None, "owner_id", "listing_type", "created_at", "id"),
        Index(
            "ix_listings_target_user",
            "target_user_id",
            postgresql_where=text("target_user_id IS NOT NULL"),
        ),
        Index(
            "ix_listings_newest",
            "listing_type",
            "created_at",
            "id",
            postgresql_where=text("visibility = 'public'"),
        ),
    )

    # The text attributes that search covers besides `title`, `category` and `city`.
    searchable_attributes: ClassVar[tuple[str, ...]] = ("description",)

    listing_type: Mapped[ListingType]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[str | None]
    city: Mapped[str]
    # Values of `Upload.file_name`; the first is the cover.
    photos: Mapped[list[str]] = mapped_column(default=list)
    price_min: Mapped[Decimal | None]
    price_max: Mapped[Decimal | None]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    # Derived on every flush, so that queries need no knowledge of the listing's type.
    visibility: Mapped[Visibility]
    expires_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="joined", innerjoin=True)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def cover(self) -> str | None:
        return self.photos[0] if self.photos else None

    @property
    def link_path(self) -> str:
        return f"{_LINK_PREFIXES[self.listing_type]}/{self.id}"

    def compute_visibility(self) -> Visibility:
        """Return the visibility of this listing while it is not deleted."""
        raise NotImplementedError

    def compute_expiry(self) -> datetime | None:
        """Return the time at which this listing leaves Discover, if there is one."""
        return None

    def compute_scheduled_time(self) -> datetime | None:
        """Return the time by which the sort order "soonest" ranks this listing, if there is one."""
        return None


@event.listens_for(Listing, "before_insert", propagate=True)
@event.listens_for(Listing, "before_update", propagate=True)
def _update_derived_columns(_mapper: object, _connection: object, listing: Listing) -> None:
    listing.visibility = Visibility.DELETED if listing.is_deleted else listing.compute_visibility()
    listing.expires_at = listing.compute_expiry()
    listing.updated_at = get_current_time()
