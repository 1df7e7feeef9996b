"""Double-blind reviews: each is published once both are written, or at the deadline.

Every write holds the row locks of both parties.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.notification import NotificationKind, NotificationSource
from sprava.models.review import Review
from sprava.models.review_window import EngagementType, ReviewWindow
from sprava.models.user import User
from sprava.services.entities import fetch_entity, lock_entity
from sprava.services.review_windows import notify_window_author
from sprava.services.users import get_visible_user
from sprava.services.visibility import build_content_filter

_IS_PUBLIC = and_(Review.published_at.is_not(None), Review.removed_at.is_(None))

_RECEIVED_KINDS = {
    EngagementType.PROJECT: NotificationKind.PROJECT_REVIEW_RECEIVED,
    EngagementType.BOOKING: NotificationKind.BOOKING_REVIEW_RECEIVED,
}


@dataclass(frozen=True)
class ReviewState:
    subject: User
    can_review: bool
    deadline: datetime | None
    own_review: Review | None
    received_review: Review | None


def get_review(session: Session, *, review_id: UUID, viewer: User) -> Review:
    return fetch_entity(session, _select_visible_reviews(viewer).where(Review.id == review_id))


def list_user_reviews(
    session: Session, *, user_id: UUID, viewer: User, page_request: PageRequest
) -> Page[Review]:
    subject = get_visible_user(session, user_id=user_id, viewer=viewer)
    statement = _select_visible_reviews(viewer).where(Review.subject_id == subject.id)
    sort_keys = (Review.published_at, Review.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def get_review_state(session: Session, window: ReviewWindow) -> ReviewState:
    own_review = _find_review(session, window.engagement_id, author=window.author)
    received_review = session.scalar(
        _select_visible_reviews(window.author).where(
            Review.engagement_id == window.engagement_id, Review.author_id == window.subject_id
        )
    )
    return ReviewState(
        subject=window.subject,
        can_review=_find_refusal(window, own_review) is None,
        deadline=window.deadline,
        own_review=own_review,
        received_review=received_review,
    )


def create_review(session: Session, window: ReviewWindow, *, rating: int, text: str) -> Review:
    _lock_users(session, window.author, window.subject)
    own_review = _find_review(session, window.engagement_id, author=window.author)
    if refusal := _find_refusal(window, own_review):
        raise refusal

    is_project = window.engagement_type is EngagementType.PROJECT
    review = Review(
        project_id=window.engagement_id if is_project else None,
        booking_id=None if is_project else window.engagement_id,
        author=window.author,
        subject=window.subject,
        subject_role=window.subject_role,
        rating=rating,
        text=text,
        deadline=window.deadline,
    )
    session.add(review)
    session.flush()
    if received_review := _find_review(session, window.engagement_id, author=window.subject):
        publish_review(session, received_review)
        publish_review(session, review)
    return review


def list_reviews_due_for_publication(session: Session) -> Sequence[Review]:
    return session.scalars(
        select(Review).where(Review.published_at.is_(None), Review.deadline <= get_current_time())
    ).all()


def publish_review(session: Session, review: Review) -> None:
    """Publish `review` and notify its subject, unless it is already published."""
    _lock_review(session, review)
    if review.published_at is not None:
        return
    review.published_at = get_current_time()
    update_rating(session, review.subject)
    subject_window = session.get_one(ReviewWindow, (review.engagement_id, review.subject_id))
    notify_window_author(
        session,
        subject_window,
        _RECEIVED_KINDS[subject_window.engagement_type],
        source=NotificationSource(actor_id=review.author_id, content_id=review.id),
    )


def remove_review(session: Session, review: Review) -> None:
    """Hide `review` and exclude it from its subject's rating, without checking permissions."""
    _lock_review(session, review)
    review.removed_at = get_current_time()
    update_rating(session, review.subject)


def lock_reviewed_users(session: Session, *, author: User) -> Sequence[User]:
    """Lock `author` and the subjects of their reviews, and return the subjects."""
    subject_ids = select(Review.subject_id).where(Review.author_id == author.id)
    subjects = session.scalars(select(User).where(User.id.in_(subject_ids))).all()
    _lock_users(session, author, *subjects)
    return subjects


def update_rating(session: Session, subject: User) -> None:
    """Recompute the rating of the locked `subject` from the reviews on their profile."""
    if subject.is_deleted:
        return
    statement = select(func.round(func.avg(Review.rating), 2), func.count()).where(
        Review.subject_id == subject.id, _IS_PUBLIC, Review.author.has(User.suspended_at.is_(None))
    )
    subject.rating, subject.review_count = session.execute(statement).one()


def _select_visible_reviews(viewer: User) -> Select[Review]:
    return select(Review).where(
        _IS_PUBLIC, build_content_filter(viewer, content_id=Review.id, author_id=Review.author_id)
    )


def _find_review(session: Session, engagement_id: UUID, *, author: User) -> Review | None:
    return session.scalar(
        select(Review).where(Review.engagement_id == engagement_id, Review.author_id == author.id)
    )


def _find_refusal(window: ReviewWindow, own_review: Review | None) -> ApiError | None:
    """A block is no reason to refuse: otherwise blocking would prevent a bad review."""
    if own_review is not None:
        return ApiError(ErrorCode.ALREADY_EXISTS, "reviews.already_written")
    if window.deadline is None:
        return ApiError(ErrorCode.INVALID_STATUS, f"reviews.{window.engagement_type}_unfinished")
    if window.deadline <= get_current_time():
        return ApiError(ErrorCode.INVALID_STATUS, "reviews.window_closed")
    if window.subject.is_deleted:
        return ApiError(ErrorCode.RECIPIENT_UNAVAILABLE, "reviews.subject_deleted")
    return None


def _lock_review(session: Session, review: Review) -> None:
    _lock_users(session, review.author, review.subject)
    session.refresh(review)


def _lock_users(session: Session, *users: User) -> None:
    # The fixed order prevents a deadlock between two users who review each other.
    for user in sorted(users, key=lambda user: user.id):
        lock_entity(session, user)
