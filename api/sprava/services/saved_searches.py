from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.category import EquipmentCategory, WorkCategory
from sprava.models.listing import ListingType
from sprava.models.saved_search import SavedSearch
from sprava.models.user import User
from sprava.services.entities import fetch_entity, lock_entity
from sprava.services.search_filters import SearchCriteria
from sprava.services.text_queries import build_text_query

MAX_SAVED_SEARCH_COUNT = 50

_INAPPLICABLE_CRITERIA = {
    ListingType.SERVICE: ("start_date", "end_date", "is_opportunity"),
    ListingType.ORDER: ("start_date", "end_date", "is_opportunity"),
    ListingType.EVENT: ("category", "price_min", "price_max"),
    ListingType.EQUIPMENT: ("is_opportunity",),
}


def list_saved_searches(
    session: Session, *, user: User, page_request: PageRequest
) -> Page[SavedSearch]:
    statement = select(SavedSearch).where(SavedSearch.user_id == user.id)
    sort_keys = (SavedSearch.created_at, SavedSearch.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def create_saved_search(
    session: Session, *, user: User, listing_type: ListingType, criteria: SearchCriteria
) -> SavedSearch:
    """Save `criteria`, or activate and return the equal search that `user` already has."""
    _validate_criteria(listing_type, criteria)
    lock_entity(session, user)
    values = {"user_id": user.id, "listing_type": listing_type, **vars(criteria)}
    if equal_search := session.scalar(select(SavedSearch).filter_by(**values)):
        equal_search.active = True
        return equal_search

    search_count = session.scalars(select(func.count()).where(SavedSearch.user_id == user.id)).one()
    if search_count >= MAX_SAVED_SEARCH_COUNT:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, "discovery.saved_search_limit", limit=MAX_SAVED_SEARCH_COUNT
        )
    saved_search = SavedSearch(**values, city_key=criteria.city_key)
    if criteria.query:
        saved_search.text_query = build_text_query(session, criteria.query).format_tsquery()
    session.add(saved_search)
    session.flush()
    return saved_search


def update_saved_search(
    session: Session, *, saved_search_id: UUID, user: User, active: bool
) -> SavedSearch:
    saved_search = _lock_own_search(session, saved_search_id, user)
    saved_search.active = active
    return saved_search


def delete_saved_search(session: Session, *, saved_search_id: UUID, user: User) -> None:
    session.delete(_lock_own_search(session, saved_search_id, user))


def _lock_own_search(session: Session, saved_search_id: UUID, user: User) -> SavedSearch:
    statement = select(SavedSearch).filter_by(id=saved_search_id, user_id=user.id)
    return fetch_entity(session, statement.with_for_update())


def _validate_criteria(listing_type: ListingType, criteria: SearchCriteria) -> None:
    for name in _INAPPLICABLE_CRITERIA[listing_type]:
        if getattr(criteria, name) is not None:
            raise InvalidFieldError(to_camel(name), "discovery.filter_not_applicable")
    categories = EquipmentCategory if listing_type is ListingType.EQUIPMENT else WorkCategory
    if criteria.category and criteria.category not in list(categories):
        raise InvalidFieldError("category", "validation.enum")
