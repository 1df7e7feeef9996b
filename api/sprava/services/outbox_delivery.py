import logging
import traceback
from collections.abc import Callable
from datetime import timedelta
from functools import partial

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.integrations.mail import MailMessage
from sprava.integrations.push import PushMessage
from sprava.integrations.registry import get_integrations
from sprava.models.device import Device
from sprava.models.outbox import OutboxChannel, OutboxEntry
from sprava.services.devices import list_active_devices
from sprava.services.push import is_push_allowed

logger = logging.getLogger(__name__)

# Constant, so that delivery resumes promptly after an outage of any length.
OUTAGE_RETRY_DELAY = timedelta(seconds=10)
# The delay of a rejected or malformed entry grows with each attempt.
RETRY_DELAY_STEP = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAIL_LOCK_NAME = "outbox.mail"


def lock_due_entry(session: Session, channel: OutboxChannel) -> OutboxEntry | None:
    """Lock a due entry of `channel` that no other worker holds.

    The entry that expires first is taken first, so a sign-in code is sent before queued digests.
    """
    if channel is OutboxChannel.MAIL and not _try_acquire_mail_lock(session):
        return None
    return session.scalar(
        select(OutboxEntry)
        .where(OutboxEntry.channel == channel, OutboxEntry.next_attempt_at <= get_current_time())
        .order_by(OutboxEntry.expires_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def deliver_entry(session: Session, entry: OutboxEntry) -> None:
    """Send and delete the locked `entry`, or schedule its retry."""
    if entry.expires_at <= get_current_time() or _try_send_entry(session, entry):
        session.delete(entry)


def _try_acquire_mail_lock(session: Session) -> bool:
    """Admit one worker process at a time, so that a hanging SMTP server cannot occupy them all."""
    lock_key = func.hashtextextended(MAIL_LOCK_NAME, 0)
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def _try_send_entry(session: Session, entry: OutboxEntry) -> bool:
    if entry.channel is OutboxChannel.MAIL:
        return _try_call_sender(entry, partial(_send_mail, entry))
    return _try_send_to_devices(session, entry)


def _try_send_to_devices(session: Session, entry: OutboxEntry) -> bool:
    assert entry.user_id is not None
    is_complete = True
    for device in list_active_devices(session, user_id=entry.user_id):
        if str(device.id) in entry.delivered_device_ids:
            continue
        if _try_call_sender(entry, partial(_send_push, session, entry, device)):
            entry.delivered_device_ids = [*entry.delivered_device_ids, str(device.id)]
        else:
            is_complete = False
    return is_complete


def _try_call_sender(entry: OutboxEntry, send_message: Callable[[], None]) -> bool:
    """Return whether `send_message` succeeded. A failure schedules the retry of `entry`."""
    try:
        send_message()
    except Exception as error:
        # The exception's message is omitted, because it can contain an address or a token.
        logger.warning(
            "Delivery of entry_id=%s failed: %s\n%s",
            entry.id,
            type(error).__name__,
            "".join(traceback.format_tb(error.__traceback__, limit=-1)).rstrip(),
        )
        _schedule_retry(entry, error)
        return False
    return True


def _send_mail(entry: OutboxEntry) -> None:
    get_integrations().mail_sender.send_mail(MailMessage(**entry.payload))


def _send_push(session: Session, entry: OutboxEntry, device: Device) -> None:
    message = PushMessage(
        user_id=str(entry.user_id),
        device_token=device.token,
        platform=device.platform,
        **entry.payload,
    )
    if is_push_allowed(session, user_id=device.user_id, kind=message.kind):
        get_integrations().push_sender.send_push(message)


def _schedule_retry(entry: OutboxEntry, error: Exception) -> None:
    if isinstance(error, OSError):
        retry_delay = OUTAGE_RETRY_DELAY
    else:
        entry.attempt_count += 1
        retry_delay = min(RETRY_DELAY_STEP * entry.attempt_count, MAX_RETRY_DELAY)
    entry.next_attempt_at = min(get_current_time() + retry_delay, entry.expires_at)
