"""The email that sums up what a user has left unread."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.models.conversation import Conversation, Participant
from sprava.models.digest_trigger import DIGEST_DELAY, DigestTrigger
from sprava.models.message import Message
from sprava.models.notification import Notification
from sprava.models.notification_preferences import NotificationPreferences
from sprava.models.outbox import OutboxChannel, OutboxEntry
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock
from sprava.services.conversations import build_unread_message_filter
from sprava.services.digest_mail import build_digest_mail
from sprava.services.notification_content import (
    NotificationContent,
    render_notification,
    render_unread_conversation,
)
from sprava.services.notification_list import select_unread_notifications
from sprava.services.notification_preferences import lock_preferences
from sprava.services.outbox import enqueue_mail
from sprava.services.visibility import build_author_filter

MIN_DIGEST_INTERVAL = timedelta(hours=1)


def list_due_user_ids(session: Session, *, limit: int) -> Sequence[UUID]:
    """Return the ids of the users who have a due trigger, longest waiting first."""
    return session.scalars(
        select(DigestTrigger.user_id)
        .where(DigestTrigger.due_at <= get_current_time())
        .group_by(DigestTrigger.user_id)
        .order_by(func.min(DigestTrigger.due_at))
        .limit(limit)
    ).all()


def send_digest(session: Session, *, user_id: UUID) -> None:
    """Consume the user's due triggers, and enqueue one mail if any of their items is unread.

    Muted items are consumed too, so that turning a switch on does not mail old ones.
    """
    acquire_shared_account_lock(session, user_id)
    user = session.get_one(User, user_id, populate_existing=True)
    if not user.is_active:
        session.execute(delete(DigestTrigger).where(DigestTrigger.user_id == user_id))
        return

    preferences = lock_preferences(session, user=user)
    if allowed_at := _get_postponed_time(session, preferences):
        _postpone_triggers(session, user, due_at=allowed_at)
        return

    notification_items = [
        render_notification(notification, user.language)
        for notification in _consume_unread_notifications(session, user)
        if preferences.allows_kind(notification.kind)
    ]
    conversation_items = _consume_unread_conversations(session, user)
    items = conversation_items + notification_items if preferences.messages else notification_items
    if items and preferences.email:
        _enqueue_digest(session, user, items)
        preferences.last_digest_at = get_current_time()


def _enqueue_digest(session: Session, user: User, items: Sequence[NotificationContent]) -> None:
    mail = build_digest_mail(user, items)
    mentioned_user_ids = [user_id for item in items for user_id in item.mentioned_user_ids]
    enqueue_mail(session, mail, user_id=user.id, mentioned_user_ids=mentioned_user_ids)


def _get_postponed_time(session: Session, preferences: NotificationPreferences) -> datetime | None:
    """Return the time until which the next digest must wait, or None if it may go now."""
    if preferences.last_digest_at is None:
        return None
    now = get_current_time()
    if now < preferences.last_digest_at + MIN_DIGEST_INTERVAL:
        return preferences.last_digest_at + MIN_DIGEST_INTERVAL
    # Without this check, the digests of an SMTP outage would all arrive at once.
    has_queued_mail = exists().where(
        OutboxEntry.user_id == preferences.user_id, OutboxEntry.channel == OutboxChannel.MAIL
    )
    return now + MIN_DIGEST_INTERVAL if session.scalar(select(has_queued_mail)) else None


def _postpone_triggers(session: Session, user: User, *, due_at: datetime) -> None:
    session.execute(
        update(DigestTrigger)
        .where(DigestTrigger.user_id == user.id, DigestTrigger.due_at < due_at)
        .values(due_at=due_at)
    )


def _consume_unread_notifications(session: Session, user: User) -> Sequence[Notification]:
    notification_ids = session.scalars(
        delete(DigestTrigger)
        .where(DigestTrigger.user_id == user.id, DigestTrigger.due_at <= get_current_time())
        .returning(DigestTrigger.notification_id)
    )
    return session.scalars(
        select_unread_notifications(user)
        .where(Notification.id.in_(set(notification_ids)))
        .order_by(Notification.created_at.desc())
    ).all()


def _consume_unread_conversations(session: Session, user: User) -> list[NotificationContent]:
    """Describe the conversations with a message that no digest has covered for DIGEST_DELAY."""
    rows = session.execute(
        select(Conversation, func.count())
        .where(
            Conversation.id == Participant.conversation_id,
            build_unread_message_filter(user),
            Message.sequence > Participant.emailed_sequence,
            build_author_filter(user, Message.sender_id),
            Message.sender.has(User.deleted_at.is_(None)),
        )
        .group_by(Conversation.id)
        .having(func.min(Message.created_at) <= get_current_time() - DIGEST_DELAY)
        .order_by(Conversation.last_message_at.desc())
        .execution_options(populate_existing=True)
    ).all()
    items = []
    for conversation, message_count in rows:
        conversation.get_participant(user).emailed_sequence = conversation.last_sequence
        items.append(render_unread_conversation(conversation, user, message_count=message_count))
    return items
