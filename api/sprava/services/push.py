"""A queued push names a user, not a token: by delivery time the token may have a new owner."""

from dataclasses import asdict

from sqlalchemy.orm import Session

from sprava.core.i18n import translate_text
from sprava.models.notification import Notification
from sprava.models.outbox import OutboxChannel
from sprava.models.user import User
from sprava.services.notification_content import (
    NotificationContent,
    build_deep_link,
    render_notification,
)
from sprava.services.notification_preferences import get_preferences
from sprava.services.outbox import add_outbox_entry

MESSAGE_PUSH_KIND = "message_received"


def enqueue_notification_push(session: Session, notification: Notification) -> None:
    recipient = notification.user
    if get_preferences(session, user=recipient).allows_kind(notification.kind):
        content = render_notification(notification, recipient.language)
        _enqueue_push(session, recipient, notification.kind, content)


def enqueue_message_push(
    session: Session, *, recipient: User, sender: User, link_path: str
) -> None:
    """Enqueue a push that names `sender`. The message's text never enters the outbox."""
    if get_preferences(session, user=recipient).messages:
        content = NotificationContent(
            title=sender.display_name,
            body=translate_text("notifications.message_body", recipient.language),
            link=build_deep_link(link_path),
        )
        _enqueue_push(session, recipient, MESSAGE_PUSH_KIND, content)


def _enqueue_push(
    session: Session, recipient: User, kind: str, content: NotificationContent
) -> None:
    payload = {"kind": kind, **asdict(content)}
    add_outbox_entry(session, OutboxChannel.PUSH, payload, user_id=recipient.id)
