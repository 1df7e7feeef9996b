"""Offers. Every change to an offer holds the lock of its order."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, func, or_, select
from sqlalchemy.orm import Session, contains_eager

from sprava.core.clock import get_current_date
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, SortKey, fetch_page
from sprava.models.notification import NotificationKind, NotificationSource
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.models.project import Project, ProjectStatus
from sprava.models.user import Role, User
from sprava.services import listings as listing_service
from sprava.services.dates import reject_past_date
from sprava.services.entities import FieldValues, apply_changes, fetch_entity, lock_entity
from sprava.services.notifications import notify_user
from sprava.services.users import require_role
from sprava.services.visibility import (
    BOUND_VIEWER,
    Viewer,
    build_content_filter,
    build_unreported_filter,
)


class OfferSort(StrEnum):
    PRICE = "price"
    RATING = "rating"


_ASCENDING_SORT_KEYS: dict[OfferSort, tuple[SortKey, ...]] = {
    OfferSort.PRICE: (Offer.price,),
    OfferSort.RATING: (-func.coalesce(User.rating, 0), -User.review_count),
}


def get_offer(session: Session, *, offer_id: UUID, viewer: User) -> Offer:
    return fetch_entity(session, _select_visible_offers(viewer).where(Offer.id == offer_id))


def list_order_offers(
    session: Session, *, order_id: UUID, viewer: User, sort: OfferSort, page_request: PageRequest
) -> Page[Offer]:
    """List all offers for the order's owner, and only their own for any other `viewer`."""
    order = listing_service.get_listing(session, Order, listing_id=order_id, viewer=viewer)
    statement = (
        _select_visible_offers(viewer).join(Offer.performer).where(Offer.order_id == order.id)
    )
    status_rank = case(
        (Offer.status == OfferStatus.PENDING, 1),
        (Offer.project.has(Project.status != ProjectStatus.CANCELLED), 0),
        else_=2,
    )
    sort_keys = (status_rank, *_ASCENDING_SORT_KEYS[sort], Offer.created_at, Offer.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=False)


def list_own_offers(session: Session, *, performer: User, page_request: PageRequest) -> Page[Offer]:
    statement = select(Offer).where(
        Offer.performer_id == performer.id, build_unreported_filter(performer, Offer.order_id)
    )
    priority = case((Offer.status == OfferStatus.PENDING, 1), else_=0)
    sort_keys = (priority, Offer.created_at, Offer.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def create_offer(
    session: Session, *, order_id: UUID, performer: User, values: FieldValues
) -> Offer:
    order = listing_service.lock_listing(session, Order, listing_id=order_id, viewer=performer)
    if order.owner_id == performer.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "orders.offer_on_own_order")
    require_role(performer, Role.PERFORMER)
    require_open_order(order)
    if has_pending_offer(session, order, performer):
        raise ApiError(ErrorCode.ALREADY_EXISTS, "orders.offer_already_pending")

    offer = Offer(order=order, performer=performer, project=None, **values)
    reject_past_date(offer.proposed_date, field="proposedDate")
    session.add(offer)
    update_offer_counts(session, order)
    _notify_about_offer(session, order.owner, NotificationKind.OFFER_RECEIVED, offer)
    return offer


def update_offer(
    session: Session, *, offer_id: UUID, performer: User, values: FieldValues
) -> Offer:
    offer = get_offer(session, offer_id=offer_id, viewer=performer)
    _lock_pending_offer(session, offer, actor=performer, allowed_user=offer.performer)
    changed_names = apply_changes(offer, values)
    if "proposed_date" in changed_names:
        reject_past_date(offer.proposed_date, field="proposedDate")
    if changed_names:
        _notify_about_offer(session, offer.client, NotificationKind.OFFER_UPDATED, offer)
    return offer


def withdraw_offer(session: Session, *, offer_id: UUID, performer: User) -> Offer:
    offer = get_offer(session, offer_id=offer_id, viewer=performer)
    _lock_pending_offer(session, offer, actor=performer, allowed_user=offer.performer)
    mark_offer_withdrawn(session, offer)
    return offer


def decline_offer(session: Session, *, offer_id: UUID, client: User) -> Offer:
    offer = get_offer(session, offer_id=offer_id, viewer=client)
    _lock_pending_offer(session, offer, actor=client, allowed_user=offer.client)
    mark_offers_declined(session, offer.order, [offer])
    return offer


def accept_offer(
    session: Session, *, offer_id: UUID, client: User, expected_price: Decimal
) -> Offer:
    offer = get_offer(session, offer_id=offer_id, viewer=client)
    _lock_pending_offer(session, offer, actor=client, allowed_user=offer.client)
    order = offer.order
    require_open_order(order)
    if offer.price != expected_price:
        raise ApiError(ErrorCode.PRICE_CHANGED, price=offer.price)
    project_date = _get_project_date(offer)

    offer.status = OfferStatus.ACCEPTED
    offer.project = Project(
        order=order,
        client=client,
        performer=offer.performer,
        price=offer.price,
        date=project_date,
    )
    order.status = OrderStatus.IN_PROGRESS
    session.flush()
    decline_pending_offers(session, order)
    notify_user(
        session,
        offer.performer,
        NotificationKind.OFFER_ACCEPTED,
        link_path=offer.project.link_path,
        listing=order,
        amount=offer.price,
    )
    return offer


def has_pending_offer(session: Session, order: Order, performer: User) -> bool:
    statement = _select_pending_offers(order).where(Offer.performer_id == performer.id)
    return bool(session.scalar(select(statement.exists())))


def require_open_order(order: Order) -> None:
    if order.status is not OrderStatus.OPEN:
        raise ApiError(ErrorCode.INVALID_STATUS, "orders.not_open")


def mark_offer_withdrawn(session: Session, offer: Offer) -> None:
    """Withdraw the pending `offer` of a locked order."""
    offer.status = OfferStatus.WITHDRAWN
    update_offer_counts(session, offer.order)
    _notify_about_offer(session, offer.client, NotificationKind.OFFER_WITHDRAWN, offer)


def mark_offers_declined(session: Session, order: Order, offers: Sequence[Offer]) -> None:
    """Decline the pending `offers` of the locked `order`."""
    for offer in offers:
        offer.status = OfferStatus.DECLINED
        _notify_about_offer(session, offer.performer, NotificationKind.OFFER_DECLINED, offer)
    update_offer_counts(session, order)


def decline_pending_offers(session: Session, order: Order) -> None:
    mark_offers_declined(session, order, session.scalars(_select_pending_offers(order)).all())


def notify_pending_performers(session: Session, order: Order, kind: NotificationKind) -> None:
    for offer in session.scalars(_select_pending_offers(order)).all():
        _notify_about_offer(session, offer.performer, kind, offer)


def update_offer_counts(session: Session, order: Order) -> None:
    """Recount the offers of the locked `order`."""
    order.offer_count, order.owner_offer_count, order.pending_offer_count = session.execute(
        _select_offer_counts(), {"order_id": order.id, "viewer_id": order.owner_id}
    ).one()


def build_unhidden_offer_filter(viewer: Viewer) -> ColumnElement[bool]:
    return build_content_filter(viewer, content_id=Offer.id, author_id=Offer.performer_id)


@cache
def _select_offer_counts() -> Select[int, int, int]:
    is_unhidden = build_unhidden_offer_filter(BOUND_VIEWER)
    return select(
        func.count().filter(Offer.status != OfferStatus.WITHDRAWN),
        func.count().filter(Offer.status != OfferStatus.WITHDRAWN, is_unhidden),
        func.count().filter(Offer.status == OfferStatus.PENDING, is_unhidden),
    ).where(Offer.order_id == bindparam("order_id"))


def _select_visible_offers(viewer: User) -> Select[Offer]:
    return (
        select(Offer)
        .join(Offer.order)
        .options(contains_eager(Offer.order))
        .where(
            or_(Offer.performer_id == viewer.id, Order.owner_id == viewer.id),
            build_unhidden_offer_filter(viewer),
        )
    )


def _select_pending_offers(order: Order) -> Select[Offer]:
    return select(Offer).where(Offer.order_id == order.id, Offer.status == OfferStatus.PENDING)


def _lock_pending_offer(session: Session, offer: Offer, *, actor: User, allowed_user: User) -> None:
    if actor.id != allowed_user.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    lock_entity(session, offer.order)
    session.refresh(offer)
    if offer.status is not OfferStatus.PENDING:
        raise ApiError(ErrorCode.INVALID_STATUS, f"orders.offer_{offer.status}")


def _get_project_date(offer: Offer) -> date | None:
    """Return the date that accepting `offer` agrees on, or raise INVALID_STATUS if it is past."""
    project_date = offer.proposed_date or offer.order.needed_date
    if project_date and project_date < get_current_date():
        message_key = (
            "orders.proposed_date_passed" if offer.proposed_date else "orders.needed_date_passed"
        )
        raise ApiError(ErrorCode.INVALID_STATUS, message_key, date=project_date)
    return project_date


def _notify_about_offer(
    session: Session, recipient: User, kind: NotificationKind, offer: Offer
) -> None:
    notify_user(
        session,
        recipient,
        kind,
        link_path=offer.link_path,
        listing=offer.order,
        source=NotificationSource(actor_id=offer.performer_id, content_id=offer.id),
        amount=offer.price,
    )
