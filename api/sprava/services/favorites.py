from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, with_polymorphic

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.favorite import Favorite
from sprava.models.listing import Listing
from sprava.models.user import User
from sprava.services.entities import lock_entity
from sprava.services.listings import get_listing
from sprava.services.visibility import build_readable_listing_filter

MAX_FAVORITE_COUNT = 1000


def list_favorite_ids(session: Session, *, user: User) -> list[UUID]:
    """Return the ids of the favorite listings that `user` may open, last added first."""
    statement = (
        select(Favorite.listing_id)
        .join(Listing)
        .where(Favorite.user_id == user.id, build_readable_listing_filter(user))
        .order_by(Favorite.created_at.desc(), Favorite.id.desc())
    )
    return list(session.scalars(statement))


def list_favorites(session: Session, *, user: User, page_request: PageRequest) -> Page[Listing]:
    statement = (
        select(with_polymorphic(Listing, "*"))
        .join(Favorite, Favorite.listing_id == Listing.id)
        .where(Favorite.user_id == user.id, build_readable_listing_filter(user))
    )
    sort_keys = (Favorite.created_at, Favorite.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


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
