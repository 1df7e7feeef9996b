"""A user's notification list and its read state."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, or_, select, update
from sqlalchemy.orm import Session, contains_eager

from sprava.core.clock import get_current_time
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.listing import Listing, Visibility
from sprava.models.notification import Notification, NotificationKind
from sprava.models.user import User
from sprava.services.visibility import build_content_filter

# A party must learn what happens to an agreement even after a block, report or suspension.
_ALWAYS_VISIBLE_KINDS = (
    *(kind for kind in NotificationKind if kind.prefix in ("project", "booking")),
    NotificationKind.OFFER_ACCEPTED,
    NotificationKind.EVENT_CANCELLED,
)


def select_visible_notifications(user: User) -> Select[Notification]:
    """Select the notifications of `user`, except those about a listing hidden from `user`."""
    return (
        select(Notification)
        .outerjoin(Notification.listing)
        .options(contains_eager(Notification.listing))
        .where(
            Notification.user_id == user.id,
            or_(
                Notification.kind.in_(_ALWAYS_VISIBLE_KINDS),
                Notification.listing_id.is_(None),
                build_content_filter(user, content_id=Listing.id, author_id=Listing.owner_id),
            ),
            or_(
                Notification.kind != NotificationKind.SAVED_SEARCH_MATCHED,
                Listing.visibility.in_((Visibility.PUBLIC, Visibility.UNLISTED)),
            ),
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
    session: Session, *, user: User, notification_ids: Sequence[UUID] | None
) -> None:
    """Mark `notification_ids` as read, or every notification of `user` if it is None."""
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    session.execute(statement.values(read_at=get_current_time()))
