"""Deletes records after the periods that the privacy policy states."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.models.auth import AuthSession, EmailCode
from sprava.models.idempotency import IdempotencyRecord
from sprava.models.notification import Notification
from sprava.services.email_codes import RATE_LIMIT_WINDOW

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=7)
NOTIFICATION_LIFETIME = timedelta(days=180)
# Keeps each DELETE within the statement timeout, whatever the backlog.
DELETION_BATCH_SIZE = 5000


def delete_expired_records(session: Session) -> int:
    """Delete one batch from each table, and return the total row count."""
    row_count = 0
    now = get_current_time()
    for model, is_expired in (
        (AuthSession, AuthSession.expires_at <= now),
        (EmailCode, EmailCode.created_at <= now - RATE_LIMIT_WINDOW),
        (IdempotencyRecord, IdempotencyRecord.created_at <= now - IDEMPOTENCY_RECORD_LIFETIME),
        (Notification, Notification.created_at <= now - NOTIFICATION_LIFETIME),
    ):
        # An account deletion locks the same rows in another order, so waiting could deadlock.
        expired_ids = select(model.id).where(is_expired).with_for_update(skip_locked=True)
        batch_ids = session.scalars(expired_ids.limit(DELETION_BATCH_SIZE)).all()
        session.execute(delete(model).where(model.id.in_(batch_ids)))
        row_count += len(batch_ids)
    return row_count
