import time_machine
from sqlalchemy.orm import Session

from dev.server.seed.records import Record
from sprava.models.booking import Booking
from sprava.models.project import Project
from sprava.models.review_window import EngagementType
from sprava.models.user import User
from sprava.services.review_windows import get_review_window
from sprava.services.reviews import create_review, list_reviews_due_for_publication, publish_review

_ENGAGEMENT_TYPES = {Project: EngagementType.PROJECT, Booking: EngagementType.BOOKING}


class ReviewRecord(Record):
    """The field that holds it is named after its author."""

    rating: int
    text: str


def seed_review(
    session: Session, engagement: Project | Booking, author: User, record: ReviewRecord | None
) -> None:
    if record is None:
        return
    window = get_review_window(
        session, _ENGAGEMENT_TYPES[type(engagement)], engagement_id=engagement.id, author=author
    )
    create_review(session, window, rating=record.rating, text=record.text)


def publish_due_reviews(session: Session) -> None:
    """Publish each one-sided review at its deadline, as the scheduled task would have."""
    for review in list_reviews_due_for_publication(session):
        with time_machine.travel(review.deadline.timestamp()):
            publish_review(session, review)
