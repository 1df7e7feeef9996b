"""The moderators' queue. A decision closes every open report of the same target."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.listing import Listing
from sprava.models.notification import NotificationKind
from sprava.models.report import Report, ReportDecision
from sprava.models.user import User
from sprava.services.account_locks import (
    acquire_exclusive_account_lock,
    acquire_shared_account_lock,
)
from sprava.services.content_removal import remove_report_target
from sprava.services.entities import fetch_entity
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.notifications import notify_user
from sprava.services.suspensions import suspend_user


class ReportStatus(StrEnum):
    OPEN = "open"
    DECIDED = "decided"


def list_moderators(session: Session) -> Sequence[User]:
    return session.scalars(select(User).where(User.is_moderator).order_by(User.email)).all()


def list_reports(
    session: Session, *, moderator: User, status: ReportStatus, page_request: PageRequest
) -> Page[Report]:
    """List open reports oldest first, or decided reports latest decision first."""
    is_open = status is ReportStatus.OPEN
    statement = _select_reports(moderator).where(
        Report.decided_at.is_(None) if is_open else Report.decided_at.is_not(None)
    )
    sort_keys = (Report.created_at if is_open else Report.decided_at, Report.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=not is_open)


def get_snapshot_photo(session: Session, *, report_id: UUID, index: int, moderator: User) -> str:
    file_names = _get_report(session, report_id, moderator).snapshot_photos
    if index >= len(file_names):
        raise ApiError(ErrorCode.NOT_FOUND)
    return file_names[index]


def dismiss_report(session: Session, *, report_id: UUID, moderator: User) -> Report:
    report = _record_decision(session, report_id, moderator, ReportDecision.DISMISSED)
    # The content is not named: a private order or a message would identify the reporter.
    notify_user(
        session, report.author, NotificationKind.CONTENT_APPROVED, link_path="help", listing=None
    )
    return report


def remove_reported_content(session: Session, *, report_id: UUID, moderator: User) -> Report:
    report = _record_decision(session, report_id, moderator, ReportDecision.CONTENT_REMOVED)
    remove_report_target(session, report)
    listing = session.get(Listing, report.target_id)
    notify_user(
        session,
        report.author,
        NotificationKind.CONTENT_REMOVED,
        link_path="help",
        listing=listing,
        removed_title=report.snapshot_title if listing else None,
    )
    return report


def suspend_reported_user(
    session: Session, *, report_id: UUID, moderator: User, reason: str
) -> Report:
    author = _get_report(session, report_id, moderator).author
    # Checked before the lock, for which two moderators could otherwise wait on each other.
    if author.is_moderator:
        raise ApiError(ErrorCode.INVALID_STATUS, "moderation.author_is_moderator")
    acquire_exclusive_account_lock(session, author.id)

    report = _record_decision(
        session, report_id, moderator, ReportDecision.USER_SUSPENDED, suspension_reason=reason
    )
    suspend_user(session, report.author, reason=reason)
    return report


def _select_reports(moderator: User) -> Select[Report]:
    """Exclude the reports about `moderator`, who must neither judge them nor see the reporter."""
    return select(Report).where(Report.author_id != moderator.id)


def _get_report(session: Session, report_id: UUID, moderator: User) -> Report:
    return fetch_entity(session, _select_reports(moderator).where(Report.id == report_id))


def _record_decision(
    session: Session,
    report_id: UUID,
    moderator: User,
    decision: ReportDecision,
    *,
    suspension_reason: str | None = None,
) -> Report:
    """Close the report, and lock the account and the listings of its author."""
    report = _get_report(session, report_id, moderator)
    acquire_shared_account_lock(session, report.author_id)
    lock_involved_listings(session, report.author)
    decided_ids = session.scalars(
        update(Report)
        .where(Report.target_id == report.target_id, Report.decided_at.is_(None))
        .values(
            decision=decision,
            decided_at=get_current_time(),
            moderator_id=moderator.id,
            suspension_reason=suspension_reason,
        )
        .returning(Report.id)
    ).all()
    if report.id not in decided_ids:
        raise ApiError(ErrorCode.INVALID_STATUS, "moderation.already_decided")
    session.refresh(report)
    return report
