import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.integrations.mail import MailMessage
from sprava.integrations.registry import get_integrations
from sprava.models.outbox import OutboxEntry

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)


def lock_due_entry(session: Session, *, entry_id: UUID | None = None) -> OutboxEntry | None:
    """Lock the oldest due entry that no other worker holds, optionally only `entry_id`."""
    statement = select(OutboxEntry).where(OutboxEntry.next_attempt_at <= get_current_time())
    if entry_id is not None:
        statement = statement.where(OutboxEntry.id == entry_id)
    return session.scalar(
        statement.order_by(OutboxEntry.next_attempt_at).limit(1).with_for_update(skip_locked=True)
    )


def deliver_entry(session: Session, entry: OutboxEntry) -> None:
    """Send and delete the locked `entry`, or schedule its retry."""
    if entry.expires_at <= get_current_time():
        session.delete(entry)
        return
    try:
        get_integrations().mail_sender.send_mail(MailMessage(**entry.payload))
    except OSError as error:
        # An SMTP error's message can contain the recipient's address.
        logger.warning("Delivery of entry_id=%s failed: %s", entry.id, type(error).__name__)
        _schedule_retry(entry)
    else:
        session.delete(entry)


def _schedule_retry(entry: OutboxEntry) -> None:
    entry.attempt_count += 1
    retry_delay = min(RETRY_DELAY_STEP * entry.attempt_count, MAX_RETRY_DELAY)
    entry.next_attempt_at = min(get_current_time() + retry_delay, entry.expires_at)
