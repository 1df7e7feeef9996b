"""A queued push names a user. Delivery looks up their preferences and device tokens."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from sprava.core.i18n import translate_text
from sprava.models.notification import Notification, NotificationKind
from sprava.models.outbox import OutboxChannel, OutboxEntry
from sprava.models.user import User
from sprava.services.notification_content import (
    NotificationContent,
    build_deep_link,
    render_notification,
)
from sprava.services.notification_preferences import get_preferences
from sprava.services.outbox import add_outbox_entries

MESSAGE_PUSH_KIND = "message_received"


def enqueue_notification_pushes(session: Session, notifications: Sequence[Notification]) -> None:
    entries = [
        _build_push_entry(item.user, item.kind, render_notification(item, item.user.language))
        for item in notifications
    ]
    add_outbox_entries(session, entries)


def enqueue_message_push(
    session: Session, *, recipient: User, sender: User, link_path: str
) -> None:
    """Enqueue a push that names `sender`. The message's text never enters the outbox."""
    content = NotificationContent(
        title=sender.display_name,
        body=translate_text("notifications.message_body", recipient.language),
        link_path=link_path,
        mentioned_user_ids=[str(sender.id)],
    )
    add_outbox_entries(session, [_build_push_entry(recipient, MESSAGE_PUSH_KIND, content)])


def is_push_allowed(session: Session, *, user_id: UUID, kind: str) -> bool:
    preferences = get_preferences(session, user_id=user_id)
    if kind == MESSAGE_PUSH_KIND:
        return preferences.messages
    return preferences.allows_kind(NotificationKind(kind))


def _build_push_entry(recipient: User, kind: str, content: NotificationContent) -> OutboxEntry:
    payload = {
        "kind": kind,
        "title": content.title,
        "body": content.body,
        "link": build_deep_link(content.link_path),
    }
    return OutboxEntry(
        channel=OutboxChannel.PUSH,
        user_id=recipient.id,
        mentioned_user_ids=content.mentioned_user_ids,
        payload=payload,
    )
