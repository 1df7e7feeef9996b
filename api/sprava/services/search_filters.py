"""The filters of Discover.

Each compares a listing with an SQL expression: a bound parameter in a search, and a column of
`saved_searches` when a listing is matched against the saved searches.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, cast, func, or_
from sqlalchemy.dialects.postgresql import TSQUERY

from sprava.core.cities import build_city_key
from sprava.core.clock import MARKET_TIME_ZONE
from sprava.core.errors import InvalidFieldError
from sprava.models.event import Event
from sprava.models.listing import Listing, ListingType
from sprava.services.availability import build_available_equipment_filter

ValueGetter = Callable[[str], SQLColumnExpression[Any]]


@dataclass(frozen=True)
class SearchCriteria:
    """What a user searches for. None means that a filter is not set."""

    query: str | None = None
    category: str | None = None
    city: str | None = None
    price_min: Decimal | None = None
    price_max: Decimal | None = None
    start_date: date | None = None
    end_date: date | None = None
    is_opportunity: bool | None = None

    def __post_init__(self) -> None:
        if self.price_min and self.price_max is not None and self.price_min > self.price_max:
            raise InvalidFieldError("priceMin", "validation.minimum_exceeds_maximum")
        if self.start_date and self.end_date and self.end_date < self.start_date:
            raise InvalidFieldError("endDate", "rental.end_before_start")

    @property
    def city_key(self) -> str | None:
        return build_city_key(self.city) if self.city else None


def build_search_filters(
    listing_type: ListingType, get_value: ValueGetter
) -> dict[str, ColumnElement[bool]]:
    """Return the filters of `listing_type`, each keyed by the name of the value that sets it."""
    filters: dict[str, ColumnElement[bool]] = {
        "text_query": Listing.search_terms.bool_op("@@")(cast(get_value("text_query"), TSQUERY)),
        "city_key": Listing.city_key == get_value("city_key"),
    }
    if listing_type is ListingType.EVENT:
        return filters | _build_event_filters(get_value)
    filters["category"] = Listing.category == get_value("category")
    filters |= _build_price_filters(listing_type, get_value)
    if listing_type is ListingType.EQUIPMENT:
        filters |= _build_equipment_filters(get_value)
    return filters


def _build_price_filters(
    listing_type: ListingType, get_value: ValueGetter
) -> dict[str, ColumnElement[bool]]:
    price_min, price_max = get_value("price_min"), get_value("price_max")
    if listing_type is ListingType.ORDER:
        return {
            "price_min": or_(Listing.price_max.is_(None), Listing.price_max >= price_min),
            "price_max": or_(Listing.price_min.is_(None), Listing.price_min <= price_max),
        }
    # The other types have one price. It equals `descending_price`, which has an index.
    return {
        "price_min": Listing.descending_price >= price_min,
        "price_max": Listing.descending_price <= price_max,
    }


def _build_event_filters(get_value: ValueGetter) -> dict[str, ColumnElement[bool]]:
    start_date, end_date = _get_date_range(get_value)
    return {
        "start_date": Listing.expires_at > _build_day_start(start_date),
        "end_date": Listing.scheduled_at < _build_day_start(end_date + 1),
        "is_opportunity": Event.is_opportunity == get_value("is_opportunity"),
    }


def _build_equipment_filters(get_value: ValueGetter) -> dict[str, ColumnElement[bool]]:
    """Match equipment that is free on every day of the range; one date alone is a range too."""
    start_date, end_date = _get_date_range(get_value)
    return {
        "start_date": build_available_equipment_filter(
            start_date, func.coalesce(end_date, start_date)
        ),
        "end_date": or_(
            start_date.is_not(None), build_available_equipment_filter(end_date, end_date)
        ),
    }


def _get_date_range(get_value: ValueGetter) -> tuple[ColumnElement[date], ColumnElement[date]]:
    return cast(get_value("start_date"), Date), cast(get_value("end_date"), Date)


def _build_day_start(day: ColumnElement[date]) -> ColumnElement[datetime]:
    return func.timezone(MARKET_TIME_ZONE.key, cast(day, DateTime))
