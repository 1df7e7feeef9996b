"""The one way to tell a user about a change. `notification_inbox` reads the result."""

from decimal import Decimal

from blinker import Signal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.core.database import run_after_commit
from sprava.models.listing import Listing
from sprava.models.notification import Notification, NotificationKind
from sprava.models.user import User
from sprava.services.notification_inbox import select_visible_notifications
from sprava.services.push import enqueue_notification_push

# Sent after commit. The sender is the Notification.
notification_created = Signal()


def notify_user(
    session: Session,
    recipient: User,
    kind: NotificationKind,
    *,
    link_path: str,
    listing: Listing | None,
    amount: Decimal | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Notify `recipient`, at most once per `kind` and non-null `deduplication_key`."""
    if recipient.is_deleted:
        return
    notification_id = session.scalar(
        insert(Notification)
        .values(
            user_id=recipient.id,
            kind=kind,
            link_path=link_path,
            listing_id=listing.id if listing else None,
            amount=amount,
            deduplication_key=deduplication_key,
        )
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if notification_id is None:
        return
    statement = select_visible_notifications(recipient).where(Notification.id == notification_id)
    if visible_notification := session.scalar(statement):
        _dispatch_notification(session, visible_notification)


def _dispatch_notification(session: Session, notification: Notification) -> None:
    run_after_commit(session, lambda: notification_created.send(notification))
    enqueue_notification_push(session, notification)
