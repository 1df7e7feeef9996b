"""Ends the offers, private orders and booking requests that can no longer be answered.

The caller holds `lock_involved_listings` for `user`.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select
from sqlalchemy.orm import Session

from sprava.models.booking import Booking, BookingStatus
from sprava.models.listing import Listing, Visibility
from sprava.models.notification import NotificationKind
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.models.user import User
from sprava.services.bookings import mark_booking_cancelled, mark_booking_declined
from sprava.services.notifications import notify_user
from sprava.services.offers import mark_offer_withdrawn, mark_offers_declined
from sprava.services.visibility import build_content_filter


def end_pending_proposals(session: Session, user: User, *, other_user: User | None = None) -> None:
    """Withdraw what `user` sent and decline what they received, with `other_user` or anyone."""
    parties = [user, other_user] if other_user else [user]
    _end_offers(session, user, parties)
    _end_private_orders(session, user, parties)
    _end_booking_requests(session, user, parties)


def decline_hidden_offers(session: Session, user: User) -> None:
    """Decline the pending offers on the orders of `user` that `user` can no longer open."""
    is_visible = build_content_filter(user, content_id=Offer.id, author_id=Offer.performer_id)
    statement = _select_pending_offers().where(Order.owner_id == user.id, ~is_visible)
    for offer in session.scalars(statement).all():
        mark_offers_declined(session, offer.order, [offer])


def _end_offers(session: Session, user: User, parties: list[User]) -> None:
    statement = _select_pending_offers().where(
        _build_party_filter(parties, Offer.performer_id, Order.owner_id)
    )
    for offer in session.scalars(statement).all():
        if offer.performer_id == user.id:
            mark_offer_withdrawn(session, offer)
        else:
            mark_offers_declined(session, offer.order, [offer])


def _end_private_orders(session: Session, user: User, parties: list[User]) -> None:
    statement = select(Order).where(
        Order.visibility == Visibility.PRIVATE,
        Order.status == OrderStatus.OPEN,
        _build_party_filter(parties, Order.owner_id, Order.target_user_id),
    )
    # Only an order sent after `lock_involved_listings` can be locked by another transaction.
    # Waiting for it would break the lock order.
    statement = statement.with_for_update(of=Listing, key_share=True, skip_locked=True)
    for order in session.scalars(statement).all():
        order.status = OrderStatus.CLOSED
        if order.target_user_id == user.id:
            kind = NotificationKind.ORDER_REQUEST_DECLINED
            notify_user(session, order.owner, kind, link_path=order.link_path, listing=order)


def _end_booking_requests(session: Session, user: User, parties: list[User]) -> None:
    statement = select(Booking).where(
        Booking.status == BookingStatus.REQUESTED,
        _build_party_filter(parties, Booking.renter_id, Booking.owner_id),
    )
    for booking in session.scalars(statement).all():
        if booking.renter_id == user.id:
            mark_booking_cancelled(session, booking, party=user, reason=None)
        else:
            mark_booking_declined(session, booking)


def _select_pending_offers() -> Select[Offer]:
    return select(Offer).join(Offer.order).where(Offer.status == OfferStatus.PENDING)


def _build_party_filter(
    parties: list[User],
    sender_id: SQLColumnExpression[UUID],
    recipient_id: SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    """Match the rows in which each of `parties` is the sender or the recipient."""
    return and_(*(or_(sender_id == party.id, recipient_id == party.id) for party in parties))
