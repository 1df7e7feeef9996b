from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    Connection,
    Double,
    ForeignKey,
    Index,
    and_,
    event,
    inspect,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship
from sqlalchemy.schema import SchemaItem

from sprava.core.cities import build_city_key
from sprava.core.clock import get_current_time
from sprava.models.base import Entity
from sprava.models.search_document import build_search_document
from sprava.models.search_word import insert_search_words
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
_FILTER_COLUMNS = ("owner_id", "expires_at", "category", "city_key", "price_min", "price_max")


def _define_sort_index(name: str, *key_columns: str, condition: str = "true") -> Index:
    """Define an index from which Discover sorts and filters without reading the table."""
    return Index(
        f"ix_listings_{name}",
        "listing_type",
        *key_columns,
        "id",
        *(column for column in _FILTER_COLUMNS if column not in key_columns),
        postgresql_where=text(f"visibility = 'public' AND {condition}"),
    )


def _define_text_index(listing_type: ListingType) -> Index:
    return Index(
        f"ix_listings_{listing_type}_search_terms",
        "search_terms",
        postgresql_using="gin",
        # Every search would read the whole list of pending entries.
        postgresql_with={"fastupdate": "off"},
        postgresql_where=text(f"visibility = 'public' AND listing_type = '{listing_type}'"),
    )


class Listing(Entity):
    """The columns that services, orders, events and equipment share."""

    __tablename__ = "listings"
    __mapper_args__ = {"polymorphic_on": "listing_type", "polymorphic_abstract": True}
    __table_args__: tuple[SchemaItem, ...] = (
        CheckConstraint("price_min >= 0 AND price_max >= 0", name="price_not_negative"),
        CheckConstraint("price_min <= price_max", name="price_range"),
        Index(None, "owner_id", "listing_type", "created_at", "id"),
        Index(
            "ix_listings_target_user",
            "target_user_id",
            postgresql_where=text("target_user_id IS NOT NULL"),
        ),
        _define_sort_index("newest", "created_at"),
        _define_sort_index("newest_in_city", "city_key", "created_at"),
        _define_sort_index("ascending_price", "ascending_price"),
        _define_sort_index("descending_price", "descending_price"),
        _define_sort_index("soonest", "scheduled_at", condition="listing_type = 'event'"),
        *map(_define_text_index, ListingType),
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
    scheduled_at: Mapped[datetime | None] = mapped_column(deferred=True)
    city_key: Mapped[str] = mapped_column(deferred=True)
    search_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    # Sort keys that put a negotiable price last in both directions.
    ascending_price: Mapped[float] = mapped_column(
        Double,
        Computed("coalesce(nullif(price_min, 0), nullif(price_max, 0), 1e15)", persisted=True),
        deferred=True,
    )
    descending_price: Mapped[float] = mapped_column(
        Double, Computed("coalesce(price_max, price_min, 0)", persisted=True), deferred=True
    )

    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="joined", innerjoin=True)

    @classmethod
    def get_listing_type(cls) -> ListingType:
        return ListingType(str(cls.__mapper__.polymorphic_identity))

    @classmethod
    def build_owner_filter(cls, owner: User) -> ColumnElement[bool]:
        """Match the listings of `owner`. With `listing_type`, the index skips the other types."""
        return and_(cls.owner_id == owner.id, cls.listing_type == cls.get_listing_type())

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

    def collect_searchable_texts(self) -> list[str]:
        texts: list[str] = []
        for name in self.searchable_attributes:
            value = getattr(self, name) or []
            texts += value if isinstance(value, list) else [value]
        return texts


# The columns from which the schema `ListingSummary` is built.
LISTING_SUMMARY_COLUMNS = (
    Listing.listing_type,
    Listing.title,
    Listing.category,
    Listing.city,
    Listing.photos,
    Listing.deleted_at,
)


@event.listens_for(Listing, "before_insert", propagate=True)
@event.listens_for(Listing, "before_update", propagate=True)
def _update_derived_columns(_mapper: object, connection: Connection, listing: Listing) -> None:
    listing.visibility = Visibility.DELETED if listing.is_deleted else listing.compute_visibility()
    listing.expires_at = listing.compute_expiry()
    listing.scheduled_at = listing.compute_scheduled_time()
    listing.updated_at = get_current_time()

    attributes = inspect(listing).attrs
    source_names = ("visibility", "title", "category", "city", *listing.searchable_attributes)
    if any(attributes[name].history.has_changes() for name in source_names):
        _update_search_index(connection, listing)


def _update_search_index(connection: Connection, listing: Listing) -> None:
    document = build_search_document(
        title=listing.title,
        category=listing.category,
        city=listing.city,
        other_texts=listing.collect_searchable_texts(),
    )
    listing.search_terms = document.format_tsvector()
    listing.city_key = build_city_key(listing.city)
    # Whether a query word gets corrected reveals whether it is a known word.
    if listing.visibility is Visibility.PUBLIC:
        insert_search_words(connection, document.words)
