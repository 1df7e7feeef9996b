"""Writing to the transactional outbox. `outbox_delivery` reads from it."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.task_queue import enqueue_task_after_commit
from sprava.integrations.mail import MailMessage
from sprava.models.outbox import DEFAULT_ENTRY_LIFETIME, OutboxChannel, OutboxEntry

DELIVER_ENTRIES_TASK = "outbox.deliver_due_entries"


def add_outbox_entries(session: Session, entries: Sequence[OutboxEntry]) -> None:
    session.add_all(entries)
    for channel in {entry.channel for entry in entries}:
        enqueue_task_after_commit(session, DELIVER_ENTRIES_TASK, channel.value)


def enqueue_mail(
    session: Session,
    message: MailMessage,
    *,
    user_id: UUID | None,
    mentioned_user_ids: Sequence[str] = (),
    lifetime: timedelta = DEFAULT_ENTRY_LIFETIME,
) -> None:
    entry = OutboxEntry(
        channel=OutboxChannel.MAIL,
        user_id=user_id,
        mentioned_user_ids=list(mentioned_user_ids),
        payload=asdict(message),
        expires_at=get_current_time() + lifetime,
    )
    add_outbox_entries(session, [entry])
