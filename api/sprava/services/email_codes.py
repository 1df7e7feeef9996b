"""One-time codes that prove control of an email address."""

import hmac
import math
from collections.abc import Sequence
from datetime import timedelta

from flask import render_template
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode, RateLimitError
from sprava.core.i18n import Language, translate_text
from sprava.core.settings import get_settings
from sprava.integrations.mail import MailMessage
from sprava.integrations.registry import get_integrations
from sprava.models.auth import CodePurpose, EmailCode
from sprava.services.outbox import enqueue_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=60)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5


def send_code(session: Session, *, email: str, purpose: CodePurpose, language: Language) -> None:
    _enforce_rate_limit(_lock_recent_codes(session, email))
    code = get_integrations().generate_code(email)
    session.add(
        EmailCode(
            email_hash=compute_keyed_hash(email),
            code_hash=compute_keyed_hash(f"{email}:{code}"),
            purpose=purpose,
            remaining_attempt_count=MAX_ATTEMPT_COUNT,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    message = _build_code_mail(email=email, code=code, purpose=purpose, language=language)
    enqueue_mail(session, message, user_id=None, lifetime=CODE_LIFETIME)


def redeem_code(
    session: Session, *, email: str, code: str, purpose: CodePurpose
) -> ApiError | None:
    """Check `code` against the newest code of `email`.

    A rejection is returned instead of raised, because the caller must commit the used attempt.
    """
    newest_code = next(iter(_lock_recent_codes(session, email)), None)
    if newest_code is None or not _is_redeemable(newest_code, purpose):
        return ApiError(ErrorCode.CODE_EXPIRED)

    if hmac.compare_digest(newest_code.code_hash, compute_keyed_hash(f"{email}:{code}")):
        newest_code.remaining_attempt_count = 0
        return None

    newest_code.remaining_attempt_count -= 1
    if newest_code.remaining_attempt_count == 0:
        return ApiError(ErrorCode.CODE_INCORRECT, "auth.attempts_exhausted")
    return ApiError(ErrorCode.CODE_INCORRECT, count=newest_code.remaining_attempt_count)


def compute_keyed_hash(value: str) -> str:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()


def _is_redeemable(email_code: EmailCode, purpose: CodePurpose) -> bool:
    return (
        email_code.purpose is purpose
        and email_code.remaining_attempt_count > 0
        and email_code.expires_at > get_current_time()
    )


def _lock_recent_codes(session: Session, email: str) -> Sequence[EmailCode]:
    """Return the codes of `email` within RATE_LIMIT_WINDOW, newest first."""
    email_hash = compute_keyed_hash(email)
    # An advisory lock, because a new address has no row to lock.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_hash, 0))))
    return session.scalars(
        select(EmailCode)
        .where(
            EmailCode.email_hash == email_hash,
            EmailCode.created_at > get_current_time() - RATE_LIMIT_WINDOW,
        )
        .order_by(EmailCode.created_at.desc())
    ).all()


def _enforce_rate_limit(recent_codes: Sequence[EmailCode]) -> None:
    if not recent_codes:
        return
    allowed_at = recent_codes[0].created_at + RESEND_INTERVAL
    if len(recent_codes) >= MAX_CODES_PER_WINDOW:
        allowed_at = max(allowed_at, recent_codes[-1].created_at + RATE_LIMIT_WINDOW)
    wait_seconds = math.ceil((allowed_at - get_current_time()).total_seconds())
    if wait_seconds > 0:
        raise RateLimitError(retry_after_seconds=wait_seconds)


def _build_code_mail(
    *, email: str, code: str, purpose: CodePurpose, language: Language
) -> MailMessage:
    instruction = translate_text(f"auth.{purpose}_instruction", language)
    footnote = translate_text("auth.code_footnote", language)
    return MailMessage(
        recipient=email,
        subject=translate_text(f"auth.{purpose}_subject", language, code=code),
        text=f"{instruction}\n\n{code}\n\n{footnote}\n",
        html=render_template(
            "mail/code.html",
            language=language,
            instruction=instruction,
            code=code,
            footnote=footnote,
        ),
    )
