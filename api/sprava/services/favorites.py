from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.favorite import Favorite
from sprava.models.listing import Listing
from sprava.models.user import User
from sprava.services.entities import lock_entity
from sprava.services.listings import get_listing, load_listings
from sprava.services.visibility import build_readable_listing_filter

MAX_FAVORITE_COUNT = 1000


def list_favorite_ids(session: Session, *, user: User) -> list[UUID]:
    return list(session.scalars(_select_readable_ids(user)))


def list_favorites(session: Session, *, user: User, page_request: PageRequest) -> Page[Listing]:
    sort_keys = (Favorite.created_at, Favorite.id)
    id_page = fetch_page(
        session, _select_readable_ids(user), page_request, sort_keys=sort_keys, descending=True
    )
    return Page(load_listings(session, Listing, id_page.items), id_page.next_cursor)


def add_favorite(session: Session, *, listing_id: UUID, user: User) -> None:
    get_listing(session, Listing, listing_id=listing_id, viewer=user)
    lock_entity(session, user)
    # Hidden favorites do not count toward the limit, because the user cannot remove them.
    favorite_ids = list_favorite_ids(session, user=user)
    if listing_id in favorite_ids:
        return
    if len(favorite_ids) >= MAX_FAVORITE_COUNT:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, "discovery.favorite_limit", limit=MAX_FAVORITE_COUNT
        )
    session.add(Favorite(user_id=user.id, listing_id=listing_id))


def remove_favorite(session: Session, *, listing_id: UUID, user: User) -> None:
    session.execute(
        delete(Favorite).where(Favorite.user_id == user.id, Favorite.listing_id == listing_id)
    )


def _select_readable_ids(user: User) -> Select[UUID]:
    return (
        select(Favorite.listing_id)
        .join(Listing)
        .where(Favorite.user_id == user.id, build_readable_listing_filter(user))
    )
