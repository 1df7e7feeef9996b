"""The life cycle that all listing types share."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Select, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, with_polymorphic

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.pagination import Page, PageRequest, SortKey, fetch_page
from sprava.core.task_queue import enqueue_task_after_commit
from sprava.models.listing import Listing, ListingType, Visibility
from sprava.models.saved_search import MatchingJob
from sprava.models.user import User
from sprava.services.entities import fetch_entity, lock_entity
from sprava.services.uploads import require_own_uploads
from sprava.services.visibility import BOUND_VIEWER, build_readable_listing_filter

MATCH_SAVED_SEARCHES_TASK = "saved_searches.match"

ListingT = TypeVar("ListingT", bound=Listing)


def get_listing(
    session: Session, model: type[ListingT], *, listing_id: UUID, viewer: User
) -> ListingT:
    statement: Select[ListingT] = _select_readable_listing(model)
    return fetch_entity(session, statement, listing_id=listing_id, viewer_id=viewer.id)


def lock_listing(
    session: Session, model: type[ListingT], *, listing_id: UUID, viewer: User
) -> ListingT:
    listing = get_listing(session, model, listing_id=listing_id, viewer=viewer)
    lock_entity(session, listing)
    # The previous holder of the lock may have deleted the listing or blocked `viewer`.
    return get_listing(session, model, listing_id=listing_id, viewer=viewer)


def lock_own_listing(
    session: Session, model: type[ListingT], *, listing_id: UUID, owner: User
) -> ListingT:
    listing = lock_listing(session, model, listing_id=listing_id, viewer=owner)
    if listing.owner_id != owner.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    return listing


def list_own_listings(
    session: Session,
    model: type[ListingT],
    *,
    owner: User,
    page_request: PageRequest,
    priority_keys: tuple[SortKey, ...] = (),
) -> Page[ListingT]:
    """List by descending `priority_keys`, then newest first."""
    statement = select(model).where(model.build_owner_filter(owner), Listing.deleted_at.is_(None))
    sort_keys = (*priority_keys, Listing.created_at, Listing.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def load_listings(
    session: Session, model: type[ListingT], listing_ids: list[UUID]
) -> list[ListingT]:
    """Load `listing_ids` in their order, with one statement and without a visibility check."""
    listings = session.scalars(_select_listings_by_id(model), {"listing_ids": listing_ids})
    listings_by_id = {listing.id: listing for listing in listings}
    return [listings_by_id[listing_id] for listing_id in listing_ids]


def save_listing(session: Session, listing: Listing) -> None:
    """Check and flush a new or edited listing, and queue it for the saved searches."""
    session.add(listing)
    session.flush()
    require_own_uploads(session, owner=listing.owner, file_names=listing.photos, field="photos")
    if listing.visibility is Visibility.PUBLIC:
        session.add(MatchingJob(listing_id=listing.id))
        enqueue_task_after_commit(session, MATCH_SAVED_SEARCHES_TASK)


def mark_listing_deleted(listing: Listing) -> None:
    listing.deleted_at = get_current_time()
    # Other resources keep showing the listing's summary, which must not keep its cover.
    listing.photos = []


def require_own_event(session: Session, *, event_id: UUID | None, owner: User) -> None:
    """Raise InvalidFieldError unless `event_id` is None or an event that `owner` organizes."""
    if event_id is None:
        return
    statement = select(Listing.id).where(
        Listing.id == event_id,
        Listing.listing_type == ListingType.EVENT,
        Listing.owner_id == owner.id,
        Listing.deleted_at.is_(None),
    )
    if session.scalar(statement) is None:
        raise InvalidFieldError("eventId", "validation.event_not_own")


@cache
def _select_readable_listing(model: type[ListingT]) -> Select[ListingT]:
    return select(model).where(
        model.id == bindparam("listing_id"), build_readable_listing_filter(BOUND_VIEWER)
    )


@cache
def _select_listings_by_id(model: type[Listing]) -> Executable:
    listing_ids = bindparam("listing_ids", type_=ARRAY(Uuid))
    return select(with_polymorphic(model, "*")).where(Listing.id == any_(listing_ids))
