from datetime import datetime
from uuid import UUID

from flask import render_template
from sqlalchemy import Select, select, update
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.i18n import translate_text
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.core.settings import get_settings
from sprava.integrations.mail import MailMessage
from sprava.models.report import Report, ReportDecision
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock
from sprava.services.application_cleanup import end_user_applications
from sprava.services.auth_sessions import revoke_all_auth_sessions
from sprava.services.conversations import announce_restriction_change
from sprava.services.entities import fetch_entity
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.outbox import enqueue_mail
from sprava.services.proposal_cleanup import end_pending_proposals, refresh_proposal_counts
from sprava.services.reviews import lock_reviewed_users, update_rating


def list_suspended_users(session: Session, *, page_request: PageRequest) -> Page[User]:
    sort_keys = (User.suspended_at, User.id)
    return fetch_page(
        session, _select_suspended_users(), page_request, sort_keys=sort_keys, descending=True
    )


def suspend_user(session: Session, user: User, *, reason: str) -> None:
    """Suspend `user`, whose account and listings are locked. Projects and rentals remain."""
    if user.is_deleted:
        raise ApiError(ErrorCode.INVALID_STATUS, "moderation.author_deleted")
    if user.suspended_at is not None:
        return

    end_pending_proposals(session, user)
    end_user_applications(session, user)
    _set_suspension(session, user, suspended_at=get_current_time(), reason=reason)
    revoke_all_auth_sessions(session, user)
    _enqueue_notice(session, user, "moderation.suspended_subject", "errors.account_suspended")


def lift_suspension(session: Session, *, user_id: UUID, moderator: User) -> None:
    acquire_shared_account_lock(session, user_id)
    user = fetch_entity(session, _select_suspended_users().where(User.id == user_id))
    lock_involved_listings(session, user)
    session.execute(
        update(Report)
        .where(
            Report.author_id == user.id,
            Report.decision == ReportDecision.USER_SUSPENDED,
            Report.suspension_lifted_at.is_(None),
        )
        .values(suspension_lifted_at=get_current_time(), suspension_lifted_by_id=moderator.id)
    )
    _set_suspension(session, user, suspended_at=None, reason=None)
    _enqueue_notice(session, user, "moderation.reinstated_subject", "moderation.reinstated_text")


def _set_suspension(
    session: Session, user: User, *, suspended_at: datetime | None, reason: str | None
) -> None:
    """Also update the counts and ratings, which exclude the content of suspended users."""
    reviewed_users = lock_reviewed_users(session, author=user)
    user.suspended_at = suspended_at
    user.suspension_reason = reason
    refresh_proposal_counts(session, user.id)
    for reviewed_user in reviewed_users:
        update_rating(session, reviewed_user)
    announce_restriction_change(session, user)


def _select_suspended_users() -> Select[User]:
    return select(User).where(User.suspended_at.is_not(None), User.deleted_at.is_(None))


def _enqueue_notice(session: Session, user: User, subject_key: str, text_key: str) -> None:
    """Use mail, because a suspended user has no auth session to receive a notification on."""
    assert user.email is not None
    text = translate_text(
        text_key,
        user.language,
        reason=user.suspension_reason,
        support_email=get_settings().support_email,
    )
    message = MailMessage(
        recipient=user.email,
        subject=translate_text(subject_key, user.language),
        text=f"{text}\n",
        html=render_template("mail/account_notice.html", language=user.language, text=text),
    )
    enqueue_mail(session, message, user_id=user.id)
