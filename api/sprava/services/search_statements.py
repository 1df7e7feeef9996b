"""The statements that find a page of Discover. Each is built once per combination of filters."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Select,
    SelectBase,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import joinedload

from sprava.core.clock import get_current_time
from sprava.core.pagination import SortKey, build_ordering
from sprava.models.listing import Listing, ListingType, Visibility
from sprava.models.user import USER_SUMMARY_COLUMNS
from sprava.services.events import MAX_EVENT_DURATION
from sprava.services.search_filters import build_search_filters
from sprava.services.visibility import (
    BOUND_VIEWER,
    build_discoverable_listing_filter,
)

# A text search reads up to WINDOW_SIZE listings in sort order if the first SAMPLE_SIZE of them
# contain at least MIN_SAMPLE_MATCH_COUNT matches.
WINDOW_SIZE = 6000
SAMPLE_SIZE = 500
MIN_SAMPLE_MATCH_COUNT = 5
# One city has fewer matches to sort, so the GIN index stays faster for more common words.
MIN_CITY_SAMPLE_MATCH_COUNT = 10
_INDEXED_FILTER_NAMES = {"category", "city_key", "owner_id"}
# The filters that read tables other than `listings`.
_SUBTYPE_FILTER_NAMES = {
    ListingType.EVENT: {"is_opportunity"},
    ListingType.EQUIPMENT: {"start_date", "end_date"},
}
_LIMIT = bindparam("limit", type_=Integer)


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
    def subtype_filter_names(self) -> frozenset[str]:
        return self.parameter_names.intersection(_SUBTYPE_FILTER_NAMES.get(self.listing_type, ()))

    @property
    def is_descending(self) -> bool:
        return self.sort_order in (SortOrder.NEWEST, SortOrder.PRICE_DESC)


def get_sort_keys(sort_order: SortOrder) -> tuple[SortKey, SortKey]:
    return _SORT_COLUMNS[sort_order], Listing.id


@cache
def build_page_statement(options: StatementOptions) -> Executable:
    """Select each listing of the page with its sort value."""
    page_keys = _select_page_keys(options).subquery("page_keys")
    sort_value, listing_id = page_keys.columns
    return (
        select(options.model, sort_value)
        .join(page_keys, Listing.id == listing_id)
        .options(joinedload(Listing.owner).load_only(*USER_SUMMARY_COLUMNS))
        .order_by(*build_ordering([sort_value, listing_id], descending=options.is_descending))
    )


def _select_page_keys(options: StatementOptions) -> SelectBase:
    """Select the sort keys of the page.

    For a text query the planner cannot choose between the sort index and the GIN index: the first
    reads every listing if matches are rare, the second sorts most of them if matches are common.
    So the statement reads a bounded window of the sort index if a sample suggests that matches are
    common, and sorts all matches unless that fills the page.
    """
    filter_names = options.parameter_names - options.subtype_filter_names
    candidates = _select_sort_keys(options, filter_names).where(
        build_discoverable_listing_filter(BOUND_VIEWER)
    )
    matches = candidates.where(_build_subtype_filter(options, Listing.id))
    if "text_query" not in options.parameter_names:
        unended_matches = matches.where(_build_unended_event_filter(options))
        return _apply_order(unended_matches, options).limit(_LIMIT)

    sample = _select_window_matches(options, SAMPLE_SIZE, _build_filters(options)["text_query"])
    has_city = "city_key" in options.parameter_names
    min_match_count = MIN_CITY_SAMPLE_MATCH_COUNT if has_city else MIN_SAMPLE_MATCH_COUNT
    are_matches_common = sample.offset(min_match_count - 1).exists()
    assert matches.whereclause is not None
    window = _select_window_matches(options, WINDOW_SIZE, matches.whereclause)
    window_page = window.where(are_matches_common).limit(_LIMIT).cte("window_page")
    is_page_full = select(func.count()).select_from(window_page).scalar_subquery() == _LIMIT
    return union_all(
        select(window_page).where(is_page_full),
        _select_sorted_matches(options, candidates).where(~is_page_full).limit(_LIMIT),
    )


def _select_sorted_matches(
    options: StatementOptions, candidates: Select[Any, Any]
) -> Select[Any, Any]:
    """Sort all `candidates` first, so that the subtype filters run only until the page is full."""
    all_candidates = candidates.cte("all_candidates").prefix_with("MATERIALIZED")
    # OFFSET keeps PostgreSQL from moving the outer filter into this subquery.
    sort_value, listing_id = (
        _apply_order(select(all_candidates), options).offset(0).subquery().columns
    )
    statement = select(sort_value, listing_id).where(_build_subtype_filter(options, listing_id))
    return _apply_order(statement, options)


def _select_window_matches(
    options: StatementOptions, window_size: int, condition: ColumnElement[bool]
) -> Select[Any, Any]:
    """Select those of the next `window_size` listings in sort order that satisfy `condition`."""
    sort_keys = _select_sort_keys(options, options.parameter_names & _INDEXED_FILTER_NAMES)
    sort_value, listing_id, is_match = (
        _apply_order(sort_keys, options)
        .add_columns(condition.label("is_match"))
        .where(Listing.visibility == Visibility.PUBLIC, _build_unended_event_filter(options))
        .limit(window_size)
        .subquery()
        .columns
    )
    return _apply_order(select(sort_value, listing_id), options).where(is_match)


def _select_sort_keys(options: StatementOptions, filter_names: frozenset[str]) -> Select[Any, Any]:
    """Select the listings that follow the cursor and pass the filters `filter_names`."""
    statement = select(*get_sort_keys(options.sort_order)).where(
        Listing.listing_type == options.listing_type,
        *(condition for name, condition in _build_filters(options).items() if name in filter_names),
    )
    if "cursor_id" in options.parameter_names:
        statement = statement.where(_build_cursor_filter(options))
    return statement


def _build_unended_event_filter(options: StatementOptions) -> ColumnElement[bool]:
    """Unlike the visibility filter, which allows NULL, this skips past events inside a sort index.

    It makes that index look cheap to the planner, so a scan of the GIN index must not have it.
    """
    if options.listing_type is not ListingType.EVENT:
        return true()
    now = bindparam("now", callable_=get_current_time, type_=Listing.expires_at.type)
    return and_(Listing.expires_at > now, Listing.scheduled_at > now - MAX_EVENT_DURATION)


def _build_subtype_filter(
    options: StatementOptions, listing_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Unlike a join, a subquery runs only for the rows that pass the other filters."""
    if not options.subtype_filter_names:
        return true()
    filters = _build_filters(options)
    conditions = [filters[name] for name in sorted(options.subtype_filter_names)]
    table = options.model.__table__
    return select(true()).where(table.c.id == listing_id, *conditions).scalar_subquery()


def _build_filters(options: StatementOptions) -> dict[str, ColumnElement[bool]]:
    filters = build_search_filters(options.listing_type, bindparam)
    return filters | {"owner_id": Listing.owner_id == bindparam("owner_id")}


def _build_cursor_filter(options: StatementOptions) -> ColumnElement[bool]:
    sort_column, id_column = get_sort_keys(options.sort_order)
    row_key = tuple_(sort_column, id_column)
    cursor_key = tuple_(
        bindparam("cursor_value", type_=sort_column.type),
        bindparam("cursor_id", type_=id_column.type),
    )
    return row_key < cursor_key if options.is_descending else row_key > cursor_key


def _apply_order(statement: Select[Any, Any], options: StatementOptions) -> Select[Any, Any]:
    sort_keys = list(statement.selected_columns)
    return statement.order_by(*build_ordering(sort_keys, descending=options.is_descending))
