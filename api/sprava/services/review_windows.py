"""The reviews that users can still write, and the reminder of them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Text, cast, exists, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.notification import Notification, NotificationKind, NotificationSource
from sprava.models.review import Review
from sprava.models.review_window import REVIEW_WINDOW_DURATION, EngagementType, ReviewWindow
from sprava.models.user import User
from sprava.services.notifications import notify_user

REMINDER_DELAY = timedelta(days=2)

_REMINDER_KINDS = {
    EngagementType.PROJECT: NotificationKind.PROJECT_REVIEW_REMINDER,
    EngagementType.BOOKING: NotificationKind.BOOKING_REVIEW_REMINDER,
}


def get_review_window(
    session: Session, engagement_type: EngagementType, *, engagement_id: UUID, author: User
) -> ReviewWindow:
    """Raise NOT_FOUND unless `author` is a party of the project or booking."""
    window = session.get(ReviewWindow, (engagement_id, author.id))
    if window is None or window.engagement_type is not engagement_type:
        raise ApiError(ErrorCode.NOT_FOUND)
    return window


def list_pending_windows(
    session: Session, *, author: User, page_request: PageRequest
) -> Page[ReviewWindow]:
    """List by ascending deadline."""
    statement = _select_pending_windows().where(ReviewWindow.author_id == author.id)
    sort_keys = (ReviewWindow.opened_at, ReviewWindow.engagement_id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=False)


def list_windows_due_for_reminder(session: Session) -> Sequence[ReviewWindow]:
    is_reminded = exists().where(
        Notification.user_id == ReviewWindow.author_id,
        Notification.kind.in_(_REMINDER_KINDS.values()),
        Notification.deduplication_key == cast(ReviewWindow.engagement_id, Text),
    )
    is_due = ReviewWindow.opened_at <= get_current_time() - REMINDER_DELAY
    return session.scalars(_select_pending_windows().where(is_due, ~is_reminded)).all()


def send_review_reminder(session: Session, window: ReviewWindow) -> None:
    notify_window_author(session, window, _REMINDER_KINDS[window.engagement_type])


def notify_window_author(
    session: Session,
    window: ReviewWindow,
    kind: NotificationKind,
    *,
    source: NotificationSource | None = None,
) -> None:
    notify_user(
        session,
        window.author,
        kind,
        link_path=window.link_path,
        listing=window.listing,
        source=source,
        deduplication_key=str(window.engagement_id),
    )


def _select_pending_windows() -> Select[ReviewWindow]:
    is_written = exists().where(
        Review.engagement_id == ReviewWindow.engagement_id,
        Review.author_id == ReviewWindow.author_id,
    )
    return select(ReviewWindow).where(
        ReviewWindow.opened_at > get_current_time() - REVIEW_WINDOW_DURATION,
        ReviewWindow.subject.has(User.deleted_at.is_(None)),
        ~is_written,
    )
