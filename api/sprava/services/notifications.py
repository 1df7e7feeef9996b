"""The one way to tell users about a change. `notification_list` reads the result."""

from collections.abc import Sequence
from decimal import Decimal
from functools import partial

from blinker import Signal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.core.database import run_after_commit
from sprava.models.digest_trigger import DigestTrigger
from sprava.models.listing import Listing
from sprava.models.notification import Notification, NotificationKind, NotificationSource
from sprava.models.user import User
from sprava.services.notification_list import is_notification_visible
from sprava.services.push import enqueue_message_push, enqueue_notification_pushes

# Sent after commit. The sender is the Notification.
notification_created = Signal()


def notify_user(
    session: Session,
    recipient: User,
    kind: NotificationKind,
    *,
    link_path: str,
    listing: Listing | None,
    source: NotificationSource | None = None,
    amount: Decimal | None = None,
    removed_title: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Call `notify_users` for `recipient`, unless `listing` or `source` is hidden from them."""
    if is_notification_visible(
        session, recipient=recipient, kind=kind, listing=listing, source=source
    ):
        notify_users(
            session,
            [recipient],
            kind,
            link_path=link_path,
            listing=listing,
            source=source,
            amount=amount,
            removed_title=removed_title,
            deduplication_key=deduplication_key,
        )


def notify_users(
    session: Session,
    recipients: Sequence[User],
    kind: NotificationKind,
    *,
    link_path: str,
    listing: Listing | None,
    source: NotificationSource | None = None,
    amount: Decimal | None = None,
    removed_title: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Give each recipient a list row, a socket event, a push and a digest trigger.

    A recipient is notified at most once per `kind` and non-null `deduplication_key`. The caller
    must have checked that every recipient may see `listing` and `source`.
    """
    shared_values = {
        "kind": kind,
        "link_path": link_path,
        "listing_id": listing.id if listing else None,
        "actor_id": source.actor_id if source else None,
        "content_id": source.content_id if source else None,
        "amount": amount,
        "removed_title": removed_title,
        "deduplication_key": deduplication_key,
    }
    rows = [{"user_id": user.id, **shared_values} for user in recipients if not user.is_deleted]
    if not rows:
        return
    notifications = session.scalars(
        insert(Notification).on_conflict_do_nothing().returning(Notification), rows
    ).all()

    enqueue_notification_pushes(session, notifications)
    for notification in notifications:
        session.add(DigestTrigger(user_id=notification.user_id, notification_id=notification.id))
        run_after_commit(session, partial(notification_created.send, notification))


def notify_message_recipient(
    session: Session, *, recipient: User, sender: User, link_path: str
) -> None:
    """A chat message gets a push and a digest trigger. Unread counts replace the list row."""
    enqueue_message_push(session, recipient=recipient, sender=sender, link_path=link_path)
    session.add(DigestTrigger(user_id=recipient.id))
