"""What a block, report, suspension or account deletion does to proposals.

A proposal is an offer, private order, booking request or application; `application_cleanup` ends
the last kind. The caller holds `lock_involved_listings` for one of the parties.
"""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    or_,
    select,
)
from sqlalchemy.orm import Session, selectinload

from sprava.models.application import Application
from sprava.models.booking import Booking, BookingStatus
from sprava.models.event import Event
from sprava.models.listing import Listing, Visibility
from sprava.models.notification import NotificationKind
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.models.user import User
from sprava.services.application_cleanup import end_hidden_applications
from sprava.services.applications import update_application_counts
from sprava.services.bookings import mark_booking_cancelled, mark_booking_declined
from sprava.services.entities import list_entities
from sprava.services.listing_locks import build_involved_listing_filter
from sprava.services.notifications import notify_user
from sprava.services.offers import (
    build_unhidden_offer_filter,
    mark_offer_withdrawn,
    mark_offers_declined,
    update_offer_counts,
)
from sprava.services.visibility import (
    BOUND_VIEWER,
    build_profile_filter,
    build_readable_listing_filter,
)


def end_pending_proposals(session: Session, user: User, *, other_user: User | None = None) -> None:
    """Withdraw what `user` sent and decline what they received, with `other_user` or anyone."""
    parties = _bind_parties(user.id, other_user.id if other_user else None)
    _end_offers(session, user, session.scalars(_select_pending_offers(), parties).all())
    _end_private_orders(session, user, session.scalars(_select_private_orders(), parties).all())
    _end_booking_requests(session, user, session.scalars(_select_booking_requests(), parties).all())


def end_hidden_proposals(session: Session, user: User) -> None:
    """End what `user` can no longer open after a report. A report hides no booking."""
    parties = _bind_parties(user.id)
    _end_offers(session, user, session.scalars(_select_hidden_offers(), parties).all())
    _end_private_orders(session, user, session.scalars(_select_hidden_orders(), parties).all())
    end_hidden_applications(session, user)


def refresh_proposal_counts(
    session: Session, user_id: UUID, other_user_id: UUID | None = None
) -> None:
    """Recount the offers and applications between `user_id` and `other_user_id` or anyone."""
    parties = _bind_parties(user_id, other_user_id)
    # Selecting the entities directly would add joins that take longer to plan than to run.
    order_ids = session.scalars(_select_offer_order_ids(), parties).all()
    for order in list_entities(session, Order, order_ids):
        update_offer_counts(session, order)
    event_ids = session.scalars(_select_application_event_ids(), parties).all()
    for event in list_entities(session, Event, event_ids):
        update_application_counts(session, event)


def _end_offers(session: Session, user: User, offers: Sequence[Offer]) -> None:
    for offer in offers:
        if offer.performer_id == user.id:
            mark_offer_withdrawn(session, offer)
        else:
            mark_offers_declined(session, offer.order, [offer])


def _end_private_orders(session: Session, user: User, orders: Sequence[Order]) -> None:
    for order in orders:
        order.status = OrderStatus.CLOSED
        if order.target_user_id == user.id:
            kind = NotificationKind.ORDER_REQUEST_DECLINED
            notify_user(session, order.owner, kind, link_path=order.link_path, listing=order)


def _end_booking_requests(session: Session, user: User, bookings: Sequence[Booking]) -> None:
    for booking in bookings:
        if booking.renter_id == user.id:
            mark_booking_cancelled(session, booking, party=user, reason=None)
        else:
            mark_booking_declined(session, booking)


@cache
def _select_pending_offers() -> Select[Offer]:
    return (
        select(Offer)
        .join(Offer.order)
        # Planning the default joins would take longer than running the statement.
        .options(selectinload(Offer.order), selectinload(Offer.performer))
        .where(Offer.status == OfferStatus.PENDING, _build_response_filter(Offer.performer_id))
    )


@cache
def _select_hidden_offers() -> Select[Offer]:
    is_listing_hidden = ~build_readable_listing_filter(BOUND_VIEWER)
    is_offer_hidden = ~build_unhidden_offer_filter(BOUND_VIEWER)
    return _select_pending_offers().where(or_(is_listing_hidden, is_offer_hidden))


@cache
def _select_private_orders() -> Select[Order]:
    statement = select(Order).where(
        Order.visibility == Visibility.PRIVATE,
        Order.status == OrderStatus.OPEN,
        _build_party_filter(Order.owner_id, Order.target_user_id),
    )
    # Only an order sent after `lock_involved_listings` can be locked by another transaction.
    # Waiting for it would break the lock order.
    return statement.with_for_update(of=Listing, key_share=True, skip_locked=True)


@cache
def _select_hidden_orders() -> Select[Order]:
    is_listing_hidden = ~build_readable_listing_filter(BOUND_VIEWER)
    is_target_hidden = Order.target_performer.has(~build_profile_filter(BOUND_VIEWER))
    return _select_private_orders().where(or_(is_listing_hidden, is_target_hidden))


@cache
def _select_booking_requests() -> Select[Booking]:
    return select(Booking).where(
        Booking.status == BookingStatus.REQUESTED,
        _build_party_filter(Booking.renter_id, Booking.owner_id),
    )


@cache
def _select_offer_order_ids() -> Select[UUID]:
    return (
        select(Offer.order_id)
        .distinct()
        .join(Listing, Listing.id == Offer.order_id)
        .where(_build_response_filter(Offer.performer_id))
    )


@cache
def _select_application_event_ids() -> Select[UUID]:
    return (
        select(Application.event_id)
        .distinct()
        .join(Listing, Listing.id == Application.event_id)
        .where(_build_response_filter(Application.applicant_id))
    )


def _build_response_filter(sender_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the offers or applications of the bound parties, joined to their listing."""
    return and_(
        build_involved_listing_filter(BOUND_VIEWER.id),
        _build_party_filter(sender_id, Listing.owner_id),
    )


def _build_party_filter(
    sender_id: SQLColumnExpression[UUID], recipient_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    """Match the rows in which each party of `_bind_parties` is the sender or the recipient."""
    party_ids = (BOUND_VIEWER.id, bindparam("other_user_id", type_=Uuid))
    return and_(*(or_(sender_id == user_id, recipient_id == user_id) for user_id in party_ids))


def _bind_parties(user_id: UUID, other_user_id: UUID | None = None) -> dict[str, UUID]:
    """Without `other_user_id`, both parameters are `user_id`, which matches any other party."""
    return {"viewer_id": user_id, "other_user_id": other_user_id or user_id}
