from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from sprava.models.application import Application
from sprava.models.booking import Booking
from sprava.models.listing import Listing
from sprava.models.offer import Offer
from sprava.models.user import User


def lock_involved_listings(session: Session, user: User, other_user: User | None = None) -> None:
    """Lock every listing that `user` or `other_user` owns, received or responded to.

    A transaction that changes several listings calls this first: one ascending lock order rules
    out deadlocks.
    """
    session.execute(
        _select_involved_ids_for_update(),
        {"user_id": user.id, "other_user_id": (other_user or user).id},
    )
    # Entities loaded before the lock may be stale.
    session.expire_all()


def build_involved_listing_filter(
    *user_ids: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the listings that one of `user_ids` owns, received or responded to.

    Unlike an OR across these tables, the union uses their indexes.
    """
    listing_ids = union_all(
        select(Listing.id).where(Listing.owner_id.in_(user_ids)),
        select(Listing.id).where(Listing.target_user_id.in_(user_ids)),
        select(Offer.order_id).where(Offer.performer_id.in_(user_ids)),
        select(Application.event_id).where(Application.applicant_id.in_(user_ids)),
        select(Booking.equipment_id).where(Booking.renter_id.in_(user_ids)),
    )
    return Listing.id.in_(listing_ids)


@cache
def _select_involved_ids_for_update() -> Select[UUID]:
    user_ids = (bindparam("user_id", type_=Uuid), bindparam("other_user_id", type_=Uuid))
    return (
        select(Listing.id)
        .where(build_involved_listing_filter(*user_ids))
        .order_by(Listing.id)
        .with_for_update(key_share=True)
    )
