from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.listing import Listing
from sprava.models.user import User
from sprava.services.listings import ListingT
from sprava.services.visibility import build_discoverable_listing_filter


def search_listings(
    session: Session, model: type[ListingT], *, viewer: User, page_request: PageRequest
) -> Page[ListingT]:
    statement = select(model).where(
        Listing.listing_type == model.__mapper__.polymorphic_identity,
        build_discoverable_listing_filter(viewer),
    )
    sort_keys = (Listing.created_at, Listing.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)
