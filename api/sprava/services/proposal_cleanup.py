"""What a block, report, suspension or account deletion does to proposals.

A proposal is an offer, private order, booking request or application; `application_cleanup` ends
the last kind. The caller holds `lock_involved_listings` for one of the parties.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select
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
from sprava.services.listing_locks import build_involved_listing_filter
from sprava.services.notifications import notify_user
from sprava.services.offers import (
    build_unhidden_offer_filter,
    mark_offer_withdrawn,
    mark_offers_declined,
    update_offer_counts,
)
from sprava.services.visibility import (
    build_profile_filter,
    build_readable_listing_filter,
)

_OFFER_PARTIES = (Offer.performer_id, Order.owner_id)
_ORDER_PARTIES = (Order.owner_id, Order.target_user_id)
_BOOKING_PARTIES = (Booking.renter_id, Booking.owner_id)
_APPLICATION_PARTIES = (Application.applicant_id, Event.owner_id)


def end_pending_proposals(session: Session, user: User, *, other_user: User | None = None) -> None:
    """Withdraw what `user` sent and decline what they received, with `other_user` or anyone."""
    party_ids = [user.id, other_user.id] if other_user else [user.id]
    _end_offers(session, user, _build_party_filter(party_ids, *_OFFER_PARTIES))
    _end_private_orders(session, user, _build_party_filter(party_ids, *_ORDER_PARTIES))
    _end_booking_requests(session, user, _build_party_filter(party_ids, *_BOOKING_PARTIES))


def end_hidden_proposals(session: Session, user: User) -> None:
    """End what `user` can no longer open after a report. A report hides no booking."""
    is_listing_hidden = ~build_readable_listing_filter(user)
    is_offer_hidden = ~build_unhidden_offer_filter(user)
    is_target_hidden = Order.target_performer.has(~build_profile_filter(user))
    is_own_offer = _build_party_filter([user.id], *_OFFER_PARTIES)
    is_own_order = _build_party_filter([user.id], *_ORDER_PARTIES)

    _end_offers(session, user, and_(is_own_offer, or_(is_listing_hidden, is_offer_hidden)))
    _end_private_orders(session, user, and_(is_own_order, or_(is_listing_hidden, is_target_hidden)))
    end_hidden_applications(session, user)


def refresh_proposal_counts(session: Session, *party_ids: UUID) -> None:
    """Recount the offers and applications of `party_ids` after their visibility changed."""
    is_involved = build_involved_listing_filter(*party_ids)
    order_ids = (
        select(Offer.order_id)
        .join(Offer.order)
        .where(is_involved, _build_party_filter(party_ids, *_OFFER_PARTIES))
    )
    for order in session.scalars(select(Order).where(Order.id.in_(order_ids))).all():
        update_offer_counts(session, order)

    event_ids = (
        select(Application.event_id)
        .join(Application.event)
        .where(is_involved, _build_party_filter(party_ids, *_APPLICATION_PARTIES))
    )
    for event in session.scalars(select(Event).where(Event.id.in_(event_ids))).all():
        update_application_counts(session, event)


def _end_offers(session: Session, user: User, condition: ColumnElement[bool]) -> None:
    statement = (
        select(Offer)
        .join(Offer.order)
        # Planning the default joins would take longer than running the statement.
        .options(selectinload(Offer.order), selectinload(Offer.performer))
        .where(
            Offer.status == OfferStatus.PENDING, build_involved_listing_filter(user.id), condition
        )
    )
    for offer in session.scalars(statement).all():
        if offer.performer_id == user.id:
            mark_offer_withdrawn(session, offer)
        else:
            mark_offers_declined(session, offer.order, [offer])


def _end_private_orders(session: Session, user: User, condition: ColumnElement[bool]) -> None:
    statement = select(Order).where(
        Order.visibility == Visibility.PRIVATE, Order.status == OrderStatus.OPEN, condition
    )
    # Only an order sent after `lock_involved_listings` can be locked by another transaction.
    # Waiting for it would break the lock order.
    statement = statement.with_for_update(of=Listing, key_share=True, skip_locked=True)
    for order in session.scalars(statement).all():
        order.status = OrderStatus.CLOSED
        if order.target_user_id == user.id:
            kind = NotificationKind.ORDER_REQUEST_DECLINED
            notify_user(session, order.owner, kind, link_path=order.link_path, listing=order)


def _end_booking_requests(session: Session, user: User, condition: ColumnElement[bool]) -> None:
    statement = select(Booking).where(Booking.status == BookingStatus.REQUESTED, condition)
    for booking in session.scalars(statement).all():
        if booking.renter_id == user.id:
            mark_booking_cancelled(session, booking, party=user, reason=None)
        else:
            mark_booking_declined(session, booking)


def _build_party_filter(
    party_ids: Sequence[UUID],
    sender_id: SQLColumnExpression[UUID],
    recipient_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    """Match the rows in which each of `party_ids` is the sender or the recipient."""
    return and_(*(or_(sender_id == user_id, recipient_id == user_id) for user_id in party_ids))
