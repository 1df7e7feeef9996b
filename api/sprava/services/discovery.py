from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, column
from sqlalchemy.orm import Session

from sprava.core.cities import find_city
from sprava.core.pagination import Page, PageRequest, decode_cursor, encode_cursor
from sprava.core.stemming import stem_word
from sprava.core.text_analysis import STOP_WORDS, split_words
from sprava.models.event import Event
from sprava.models.search_document import TITLE_MARKER
from sprava.models.user import User
from sprava.services.listings import ListingT
from sprava.services.search_filters import SearchCriteria
from sprava.services.search_statements import (
    SortOrder,
    StatementOptions,
    build_page_statement,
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
    groups = _build_result_groups(session, criteria, sort_order)
    if sort_order is SortOrder.BEST_MATCH:
        sort_order = SortOrder.SOONEST if model is Event else SortOrder.NEWEST
    cursor = _decode_result_key(page_request.cursor, sort_order) if page_request.cursor else None
    if cursor and not cursor.is_title_match:
        groups = groups[-1:]

    limit = page_request.limit
    listings: list[ListingT] = []
    keys: list[_ResultKey] = []
    for group in groups:
        parameters = vars(criteria) | {
            "text_query": group.tsquery,
            "city_key": criteria.city_key,
            "owner_id": owner_id,
            "viewer_id": viewer.id,
            "limit": limit + 1 - len(listings),
        }
        if cursor and cursor.is_title_match == group.is_title_match:
            parameters |= {"cursor_value": cursor.sort_value, "cursor_id": cursor.listing_id}
        parameter_names = frozenset(name for name, value in parameters.items() if value is not None)
        options = StatementOptions(model, sort_order, parameter_names)
        for listing, sort_value in session.execute(build_page_statement(options), parameters):
            listings.append(listing)
            keys.append(_ResultKey(group.is_title_match, sort_value, listing.id))
        if len(listings) > limit:
            return Page(listings[:limit], next_cursor=encode_cursor(keys[limit - 1]))
    return Page(listings, next_cursor=None)


def _build_result_groups(
    session: Session, criteria: SearchCriteria, sort_order: SortOrder
) -> list[_ResultGroup]:
    if not criteria.query:
        return [_ResultGroup(tsquery=None)]
    text_query = build_text_query(session, criteria.query)
    if not text_query.terms:
        return [_ResultGroup(tsquery="")]
    city_suffix = _format_city_suffix(criteria.city)
    tsquery = text_query.format_tsquery() + city_suffix
    if sort_order is not SortOrder.BEST_MATCH:
        return [_ResultGroup(tsquery)]
    title_tsquery = text_query.format_tsquery(TITLE_MARKER)
    return [
        _ResultGroup(title_tsquery + city_suffix, is_title_match=True),
        _ResultGroup(f"{tsquery} & !({title_tsquery})"),
    ]


def _format_city_suffix(city_name: str | None) -> str:
    """A listing is indexed under its city's name, so the GIN index can exclude other cities."""
    city = find_city(city_name) if city_name else None
    words = split_words(city.uk_name) if city else []
    return "".join(f" & '{stem_word(word)}'" for word in words if word not in STOP_WORDS)


def _decode_result_key(cursor: str, sort_order: SortOrder) -> _ResultKey:
    return _ResultKey(*decode_cursor(cursor, (_IS_TITLE_MATCH_KEY, *get_sort_keys(sort_order))))
