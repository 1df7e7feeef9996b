"""A user's notification list and its read state."""

from collections.abc import Sequence
from dataclasses import asdict
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
    type_coerce,
    update,
)
from sqlalchemy.orm import Session, contains_eager

from sprava.core.clock import get_current_time
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.listing import Listing
from sprava.models.notification import Notification, NotificationKind, NotificationSource
from sprava.models.user import User
from sprava.services.visibility import (
    BOUND_VIEWER,
    Viewer,
    build_author_filter,
    build_content_filter,
    build_readable_listing_filter,
    build_unblocked_filter,
    build_unreported_filter,
)

# A party must learn what happens to an agreement even after a block or a report.
_ALWAYS_VISIBLE_KINDS = (
    *(kind for kind in NotificationKind if kind.prefix in ("project", "booking")),
    NotificationKind.OFFER_ACCEPTED,
    NotificationKind.APPLICATION_REJECTED,
    NotificationKind.EVENT_MOVED,
    NotificationKind.EVENT_CANCELLED,
)
# These only invite the user to open a listing, so they disappear with it.
_INVITATION_KINDS = (NotificationKind.ORDER_REQUESTED, NotificationKind.SAVED_SEARCH_MATCHED)
# These link to an offer, which the order's owner also reads on the order's screen.
_RECEIVED_OFFER_KINDS = (
    NotificationKind.OFFER_RECEIVED,
    NotificationKind.OFFER_UPDATED,
    NotificationKind.OFFER_WITHDRAWN,
)


def is_notification_visible(
    session: Session,
    *,
    recipient: User,
    kind: NotificationKind,
    listing: Listing | None,
    source: NotificationSource | None,
) -> bool:
    if listing is None:
        return True
    parameters = {"viewer_id": recipient.id, "listing_id": listing.id, "kind": kind.value}
    if source is not None:
        parameters |= asdict(source)
    return bool(session.scalar(_select_visibility(has_source=source is not None), parameters))


def build_announced_listing_filter(
    user: Viewer, kind: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Match the listings about which `user` may see a notification of `kind`."""
    return or_(
        kind.in_(_ALWAYS_VISIBLE_KINDS),
        and_(kind.in_(_INVITATION_KINDS), build_readable_listing_filter(user)),
        and_(
            kind.not_in(_INVITATION_KINDS),
            build_unblocked_filter(user, Listing.owner_id),
            build_unreported_filter(user, Listing.owner_id),
            build_unreported_filter(user, Listing.id),
        ),
    )


def select_visible_notifications(user: User) -> Select[Notification]:
    actor_id = type_coerce(Notification.actor_id, Uuid())
    content_id = type_coerce(Notification.content_id, Uuid())
    return (
        select(Notification)
        .outerjoin(Notification.listing)
        # The owner's default inner join would drop the notifications without a listing.
        .options(contains_eager(Notification.listing).lazyload(Listing.owner))
        .where(
            Notification.user_id == user.id,
            or_(Listing.id.is_(None), build_announced_listing_filter(user, Notification.kind)),
            or_(actor_id.is_(None), build_author_filter(user, actor_id)),
            or_(content_id.is_(None), build_unreported_filter(user, content_id)),
        )
    )


def select_unread_notifications(user: User) -> Select[Notification]:
    return select_visible_notifications(user).where(Notification.read_at.is_(None))


def list_notifications(
    session: Session, *, user: User, page_request: PageRequest
) -> Page[Notification]:
    statement = select_visible_notifications(user)
    sort_keys = (Notification.created_at, Notification.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def count_unread_notifications(session: Session, *, user: User) -> int:
    unread_notifications = select_unread_notifications(user).subquery()
    return session.scalars(select(func.count()).select_from(unread_notifications)).one()


def mark_notifications_read(
    session: Session,
    *,
    user: User,
    notification_ids: Sequence[UUID] | None = None,
    link_path: str | None = None,
) -> None:
    """Mark the notifications of `user` as read. Each filter that is not None narrows them."""
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    if link_path is not None:
        statement = statement.where(_build_subject_filter(link_path))
    session.execute(statement.values(read_at=get_current_time()))


@cache
def _select_visibility(*, has_source: bool) -> Select[bool]:
    is_visible = exists().where(
        Listing.id == bindparam("listing_id"),
        build_announced_listing_filter(BOUND_VIEWER, bindparam("kind", type_=Text)),
    )
    if has_source:
        content_id, actor_id = (bindparam(name, type_=Uuid) for name in ("content_id", "actor_id"))
        is_visible = is_visible.where(
            build_content_filter(BOUND_VIEWER, content_id=content_id, author_id=actor_id)
        )
    return select(is_visible)


def _build_subject_filter(link_path: str) -> ColumnElement[bool]:
    """Match the notifications whose subject the screen at `link_path` shows."""
    return or_(
        Notification.link_path == link_path,
        and_(
            Notification.kind.in_(_RECEIVED_OFFER_KINDS),
            func.concat("orders/", Notification.listing_id) == link_path,
        ),
    )
