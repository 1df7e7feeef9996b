"""The statements that find a page of Discover. Each is built once per combination of filters."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Executable, Integer, Select, bindparam, select, tuple_

from sprava.core.clock import get_current_time
from sprava.core.pagination import SortKey
from sprava.models.listing import Listing, ListingType, Visibility
from sprava.services.search_filters import ViewerExpression, build_search_filters
from sprava.services.visibility import build_discoverable_listing_filter

# The number of listings that a text search reads in sort order before it uses the GIN index.
WINDOW_SIZE = 1000
_INDEXED_FILTER_NAMES = {"city_key", "owner_id"}
_SUBTYPE_FILTER_NAMES = {"start_date", "end_date", "is_opportunity"}


class SortOrder(StrEnum):
    BEST_MATCH = "best_match"
    NEWEST = "newest"
    SOONEST = "soonest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"


_SORT_COLUMNS: dict[SortOrder, SortKey] = {
    SortOrder.NEWEST: Listing.created_at,
    SortOrder.SOONEST: Listing.scheduled_at,
    SortOrder.PRICE_ASC: Listing.ascending_price,
    SortOrder.PRICE_DESC: Listing.descending_price,
}


@dataclass(frozen=True)
class StatementOptions:
    """Everything that changes the SQL text. `sort_order` is never BEST_MATCH."""

    model: type[Listing]
    sort_order: SortOrder
    # The bound parameters whose value is not None.
    parameter_names: frozenset[str]

    @property
    def listing_type(self) -> ListingType:
        return self.model.get_listing_type()

    @property
    def is_descending(self) -> bool:
        return self.sort_order in (SortOrder.NEWEST, SortOrder.PRICE_DESC)


def get_sort_keys(sort_order: SortOrder) -> tuple[SortKey, SortKey]:
    return _SORT_COLUMNS[sort_order], Listing.id


@cache
def build_key_statements(options: StatementOptions) -> tuple[Executable, ...]:
    """Return statements that select the sort keys of a page, to be tried until one fills it.

    For a text query the planner cannot choose between the sort index and the GIN index: the first
    reads every listing if matches are rare, the second sorts most of them if matches are common.
    So one statement reads a bounded window of the sort index, and the next sorts all matches.
    """
    sort_keys = get_sort_keys(options.sort_order)
    matches = _select_sort_keys(options, options.parameter_names).where(
        build_discoverable_listing_filter(ViewerExpression(bindparam("viewer_id")))
    )
    limit = bindparam("limit", type_=Integer)
    if "text_query" not in options.parameter_names:
        return (_apply_order(matches, options).limit(limit),)

    window_end = _select_window_end(options).scalar_subquery()
    window_filter = (
        sort_keys[0] >= window_end if options.is_descending else sort_keys[0] <= window_end
    )
    sort_value, listing_id = matches.cte("matches").prefix_with("MATERIALIZED").columns
    return (
        _apply_order(matches.where(window_filter), options).limit(limit),
        _apply_order(select(sort_value, listing_id), options).limit(limit),
    )


def _select_sort_keys(options: StatementOptions, filter_names: frozenset[str]) -> Select[Any, Any]:
    """Select the listings that follow the cursor and pass the filters `filter_names`."""
    filters = build_search_filters(options.listing_type, bindparam)
    filters["owner_id"] = Listing.owner_id == bindparam("owner_id")
    statement = select(*get_sort_keys(options.sort_order)).where(
        Listing.listing_type == options.listing_type,
        *(condition for name, condition in filters.items() if name in filter_names),
    )
    if options.listing_type is ListingType.EVENT:
        # Unlike the visibility filter, which allows NULL, this skips past events inside the index.
        statement = statement.where(
            Listing.expires_at > bindparam("now", callable_=get_current_time)
        )
    if "cursor_id" in options.parameter_names:
        statement = statement.where(_build_cursor_filter(options))
    if filter_names & _SUBTYPE_FILTER_NAMES:
        statement = statement.select_from(options.model)
    return statement


def _select_window_end(options: StatementOptions) -> Select[Any]:
    """Select the sort value of the window's last listing; no row if fewer listings remain."""
    sort_keys = _select_sort_keys(options, options.parameter_names & _INDEXED_FILTER_NAMES)
    return (
        _apply_order(sort_keys, options)
        .with_only_columns(_SORT_COLUMNS[options.sort_order])
        .where(Listing.visibility == Visibility.PUBLIC)
        .offset(WINDOW_SIZE - 1)
        .limit(1)
        .correlate(None)
    )


def _build_cursor_filter(options: StatementOptions) -> ColumnElement[bool]:
    sort_column, id_column = get_sort_keys(options.sort_order)
    row_key = tuple_(sort_column, id_column)
    cursor_key = tuple_(
        bindparam("cursor_value", type_=sort_column.type),
        bindparam("cursor_id", type_=id_column.type),
    )
    return row_key < cursor_key if options.is_descending else row_key > cursor_key


def _apply_order(statement: Select[Any, Any], options: StatementOptions) -> Select[Any, Any]:
    columns = statement.selected_columns
    return statement.order_by(*(key.desc() if options.is_descending else key for key in columns))
