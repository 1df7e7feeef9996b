from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.listing import Listing
from sprava.models.notification import NotificationKind
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.models.user import User
from sprava.services import listings as listing_service
from sprava.services import offers as offer_service
from sprava.services.account_locks import acquire_shared_account_lock, acquire_user_pair_lock
from sprava.services.dates import reject_past_date
from sprava.services.entities import FieldValues, apply_changes
from sprava.services.notifications import notify_user
from sprava.services.users import get_visible_user
from sprava.services.visibility import build_profile_filter, build_readable_listing_filter


def list_own_orders(session: Session, *, owner: User, page_request: PageRequest) -> Page[Order]:
    priority = case(
        (Order.pending_offer_count > 0, 2), (Order.status != OrderStatus.CLOSED, 1), else_=0
    )
    return listing_service.list_own_listings(
        session, Order, owner=owner, page_request=page_request, priority_keys=(priority,)
    )


def build_received_order_filter(performer: User) -> ColumnElement[bool]:
    """Match the private orders that await an offer from `performer`."""
    return and_(
        Order.target_user_id == performer.id,
        Order.status == OrderStatus.OPEN,
        ~exists().where(Offer.order_id == Order.id, Offer.status == OfferStatus.PENDING),
        build_readable_listing_filter(performer),
    )


def list_received_orders(
    session: Session, *, performer: User, page_request: PageRequest
) -> Page[Order]:
    statement = select(Order).where(build_received_order_filter(performer))
    sort_keys = (Listing.created_at, Listing.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def create_order(session: Session, *, owner: User, values: FieldValues) -> Order:
    if target_id := values.get("target_performer_id"):
        acquire_shared_account_lock(session, target_id)
        acquire_user_pair_lock(session, owner.id, target_id)
    order = Order(owner=owner, **values)
    _validate_budget(order)
    reject_past_date(order.needed_date, field="neededDate")
    listing_service.require_own_event(session, event_id=order.event_id, owner=owner)
    order.target_performer = _get_target_performer(session, order)
    listing_service.save_listing(session, order)
    _notify_target_performer(session, order, NotificationKind.ORDER_REQUESTED)
    return order


def update_order(session: Session, *, order_id: UUID, owner: User, values: FieldValues) -> Order:
    order = _lock_order_without_project(session, order_id=order_id, owner=owner)
    if order.status is OrderStatus.CLOSED:
        raise ApiError(ErrorCode.INVALID_STATUS, "orders.closed")

    changed_names = apply_changes(order, values)
    _validate_budget(order)
    if "needed_date" in changed_names:
        reject_past_date(order.needed_date, field="neededDate")
    if "event_id" in changed_names:
        with session.no_autoflush:
            listing_service.require_own_event(session, event_id=order.event_id, owner=owner)
    listing_service.save_listing(session, order)
    if changed_names - {"event_id"}:
        _notify_target_performer(session, order, NotificationKind.ORDER_UPDATED)
        offer_service.notify_pending_performers(session, order, NotificationKind.ORDER_UPDATED)
    return order


def publish_order(session: Session, *, order_id: UUID, owner: User) -> Order:
    order = listing_service.lock_own_listing(session, Order, listing_id=order_id, owner=owner)
    if order.status is not OrderStatus.DRAFT:
        raise ApiError(ErrorCode.INVALID_STATUS, "orders.already_published")
    reject_past_date(order.needed_date, field="neededDate")
    _require_available_target(session, order)

    order.status = OrderStatus.OPEN
    # Discover sorts by `created_at`, and an old draft is a new order to everyone else.
    order.created_at = get_current_time()
    listing_service.save_listing(session, order)
    _notify_target_performer(session, order, NotificationKind.ORDER_REQUESTED)
    return order


def close_order(session: Session, *, order_id: UUID, owner: User) -> Order:
    order = _lock_order_without_project(session, order_id=order_id, owner=owner)
    offer_service.require_open_order(order)
    _notify_target_performer(session, order, NotificationKind.ORDER_REQUEST_WITHDRAWN)
    order.status = OrderStatus.CLOSED
    offer_service.decline_pending_offers(session, order)
    return order


def decline_order(session: Session, *, order_id: UUID, performer: User) -> Order:
    """Close a private order on behalf of its target `performer`."""
    order = listing_service.lock_listing(session, Order, listing_id=order_id, viewer=performer)
    if order.target_performer_id != performer.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    offer_service.require_open_order(order)
    if offer_service.has_pending_offer(session, order, performer):
        raise ApiError(ErrorCode.INVALID_STATUS, "orders.withdraw_offer_first")

    order.status = OrderStatus.CLOSED
    _notify_about_order(session, order.owner, NotificationKind.ORDER_REQUEST_DECLINED, order)
    return order


def delete_order(session: Session, *, order_id: UUID, owner: User) -> None:
    remove_order(session, _lock_order_without_project(session, order_id=order_id, owner=owner))


def remove_order(session: Session, order: Order) -> None:
    """Soft-delete the locked `order` without checking permissions or projects."""
    _notify_target_performer(session, order, NotificationKind.ORDER_REQUEST_WITHDRAWN)
    offer_service.decline_pending_offers(session, order)
    listing_service.mark_listing_deleted(order)


def _lock_order_without_project(session: Session, *, order_id: UUID, owner: User) -> Order:
    order = listing_service.lock_own_listing(session, Order, listing_id=order_id, owner=owner)
    if order.status is OrderStatus.IN_PROGRESS:
        raise ApiError(ErrorCode.ACTIVE_PROJECT_EXISTS)
    return order


def _validate_budget(order: Order) -> None:
    if order.budget_min is None or order.budget_max is None:
        return
    if order.budget_min > order.budget_max:
        raise InvalidFieldError("budgetMin", "validation.minimum_exceeds_maximum")


def _get_target_performer(session: Session, order: Order) -> User | None:
    if order.target_performer_id is None:
        return None
    if order.target_performer_id == order.owner.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "orders.target_is_owner")
    return get_visible_user(session, user_id=order.target_performer_id, viewer=order.owner)


def _require_available_target(session: Session, order: Order) -> None:
    if order.target_performer_id is None:
        return
    statement = select(User.id).where(
        User.id == order.target_performer_id, build_profile_filter(order.owner)
    )
    if session.scalar(statement) is None:
        raise ApiError(ErrorCode.RECIPIENT_UNAVAILABLE, "orders.target_unavailable")


def _notify_target_performer(session: Session, order: Order, kind: NotificationKind) -> None:
    """Skip a target with a pending offer, who is notified as the author of that offer."""
    target = order.target_performer
    if (
        target is not None
        and order.status is OrderStatus.OPEN
        and not offer_service.has_pending_offer(session, order, target)
    ):
        _notify_about_order(session, target, kind, order)


def _notify_about_order(
    session: Session, recipient: User, kind: NotificationKind, order: Order
) -> None:
    notify_user(session, recipient, kind, link_path=order.link_path, listing=order)
