from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.listing import Listing, ListingType


class SavedSearch(Entity):
    """Discover filters whose new matches are announced. NULL means that a filter is not set."""

    __tablename__ = "saved_searches"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "listing_type", "city_key"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    active: Mapped[bool] = mapped_column(default=True)
    listing_type: Mapped[ListingType]
    query: Mapped[str | None]
    category: Mapped[str | None]
    city: Mapped[str | None]
    price_min: Mapped[Decimal | None]
    price_max: Mapped[Decimal | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    is_opportunity: Mapped[bool | None]

    # `query` and `city` in the form that the filters compare.
    text_query: Mapped[str | None] = mapped_column(TSQUERY)
    city_key: Mapped[str | None]


class MatchingJob(Entity):
    """A listing that awaits matching against the saved searches. Completion deletes the row."""

    __tablename__ = "matching_jobs"

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))

    listing: Mapped[Listing] = relationship()
