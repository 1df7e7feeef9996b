from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, column
from sqlalchemy.orm import Session

from sprava.core.pagination import Page, PageRequest, decode_cursor, encode_cursor
from sprava.models.event import Event
from sprava.models.listing import Listing
from sprava.models.search_document import TITLE_MARKER
from sprava.models.user import User
from sprava.services.listings import ListingT, load_listings
from sprava.services.search_filters import SearchCriteria
from sprava.services.search_statements import (
    SortOrder,
    StatementOptions,
    build_key_statements,
    get_sort_keys,
)
from sprava.services.text_queries import build_text_query

_IS_TITLE_MATCH_KEY = column("is_title_match", Boolean)


class _ResultKey(NamedTuple):
    """The position of a listing in the results."""

    is_title_match: bool
    sort_value: object
    listing_id: UUID


@dataclass(frozen=True)
class _ResultGroup:
    """Consecutive results. Only BEST_MATCH has a group with `is_title_match`."""

    tsquery: str | None
    is_title_match: bool = False


def search_listings(
    session: Session,
    model: type[ListingT],
    criteria: SearchCriteria,
    *,
    viewer: User,
    owner_id: UUID | None,
    sort_order: SortOrder,
    page_request: PageRequest,
) -> Page[ListingT]:
    groups = _build_result_groups(session, criteria.query, sort_order)
    if sort_order is SortOrder.BEST_MATCH:
        sort_order = SortOrder.SOONEST if model is Event else SortOrder.NEWEST
    cursor = _decode_result_key(page_request.cursor, sort_order) if page_request.cursor else None
    if cursor and not cursor.is_title_match:
        groups = groups[-1:]

    keys: list[_ResultKey] = []
    for group in groups:
        parameters = vars(criteria) | {
            "text_query": group.tsquery,
            "city_key": criteria.city_key,
            "owner_id": owner_id,
            "viewer_id": viewer.id,
            "limit": page_request.limit + 1 - len(keys),
        }
        if cursor and cursor.is_title_match == group.is_title_match:
            parameters |= {"cursor_value": cursor.sort_value, "cursor_id": cursor.listing_id}
        rows = _fetch_sort_keys(session, model, sort_order, parameters)
        keys += [_ResultKey(group.is_title_match, *row) for row in rows]
        if len(keys) > page_request.limit:
            break

    page_keys = keys[: page_request.limit]
    return Page(
        items=load_listings(session, model, [key.listing_id for key in page_keys]),
        next_cursor=encode_cursor(page_keys[-1]) if len(keys) > page_request.limit else None,
    )


def _build_result_groups(
    session: Session, query: str | None, sort_order: SortOrder
) -> list[_ResultGroup]:
    if not query:
        return [_ResultGroup(tsquery=None)]
    text_query = build_text_query(session, query)
    tsquery = text_query.format_tsquery()
    if sort_order is not SortOrder.BEST_MATCH or not text_query.terms:
        return [_ResultGroup(tsquery)]
    title_tsquery = text_query.format_tsquery(TITLE_MARKER)
    return [
        _ResultGroup(title_tsquery, is_title_match=True),
        _ResultGroup(f"{tsquery} & !({title_tsquery})"),
    ]


def _decode_result_key(cursor: str, sort_order: SortOrder) -> _ResultKey:
    return _ResultKey(*decode_cursor(cursor, (_IS_TITLE_MATCH_KEY, *get_sort_keys(sort_order))))


def _fetch_sort_keys(
    session: Session, model: type[Listing], sort_order: SortOrder, parameters: dict[str, Any]
) -> list[Any]:
    parameter_names = frozenset(name for name, value in parameters.items() if value is not None)
    rows: list[Any] = []
    for statement in build_key_statements(StatementOptions(model, sort_order, parameter_names)):
        rows = list(session.execute(statement, parameters))
        if len(rows) == parameters["limit"]:
            break
    return rows
