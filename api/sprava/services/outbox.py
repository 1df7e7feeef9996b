"""Writing to the transactional outbox. `outbox_delivery` reads from it."""

from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.task_queue import enqueue_task_after_commit
from sprava.integrations.mail import MailMessage
from sprava.models.outbox import OutboxChannel, OutboxEntry

DELIVER_ENTRIES_TASK = "outbox.deliver_due_entries"
DEFAULT_ENTRY_LIFETIME = timedelta(days=1)


def add_outbox_entry(
    session: Session,
    channel: OutboxChannel,
    payload: dict[str, Any],
    *,
    user_id: UUID | None,
    lifetime: timedelta = DEFAULT_ENTRY_LIFETIME,
) -> None:
    now = get_current_time()
    entry = OutboxEntry(
        channel=channel,
        user_id=user_id,
        payload=payload,
        next_attempt_at=now,
        expires_at=now + lifetime,
    )
    session.add(entry)
    enqueue_task_after_commit(session, DELIVER_ENTRIES_TASK, channel.value)


def enqueue_mail(
    session: Session,
    message: MailMessage,
    *,
    user_id: UUID | None,
    lifetime: timedelta = DEFAULT_ENTRY_LIFETIME,
) -> None:
    add_outbox_entry(
        session, OutboxChannel.MAIL, asdict(message), user_id=user_id, lifetime=lifetime
    )
