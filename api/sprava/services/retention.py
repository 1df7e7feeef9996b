"""Deletes technical records after the periods that the privacy policy states."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.models.auth import AuthSession, EmailCode
from sprava.models.idempotency import IdempotencyRecord
from sprava.services.email_codes import RATE_LIMIT_WINDOW

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=7)


def delete_expired_records(session: Session) -> None:
    now = get_current_time()
    for model, is_expired in (
        (AuthSession, AuthSession.expires_at <= now),
        (EmailCode, EmailCode.created_at <= now - RATE_LIMIT_WINDOW),
        (IdempotencyRecord, IdempotencyRecord.created_at <= now - IDEMPOTENCY_RECORD_LIFETIME),
    ):
        # An account deletion locks the same rows in another order, so waiting could deadlock.
        expired_ids = select(model.id).where(is_expired).with_for_update(skip_locked=True)
        session.execute(delete(model).where(model.id.in_(expired_ids)))
