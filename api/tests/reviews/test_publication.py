from datetime import timedelta
from decimal import Decimal

import time_machine

from sprava.core.clock import get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.notification import NotificationKind
from sprava.services.reviews import remove_review
from sprava.tasks.reviews import publish_due_reviews
from tests.factories.equipment import BookingFactory
from tests.factories.reviews import CompletedProjectFactory, ReviewFactory
from tests.factories.users import UserFactory
from tests.support.api_client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.queries import get_notification_kinds
from tests.support.reviews import get_review_state, prepare_review_request, write_review


def publish_reviews_after(**duration):
    with time_machine.travel(get_current_time() + timedelta(**duration)):
        publish_due_reviews()


def test_first_review_does_not_change_state_of_its_subject():
    project = CompletedProjectFactory()
    initial_state = get_review_state(project, project.performer)

    write_review(project, project.client)

    assert get_review_state(project, project.performer) == initial_state


def test_first_review_does_not_change_rating():
    project = CompletedProjectFactory()

    write_review(project, project.client)

    assert (project.performer.rating, project.performer.review_count) == (None, 0)


def test_second_review_reveals_both_reviews():
    project = CompletedProjectFactory()
    write_review(project, project.client, rating=2)

    write_review(project, project.performer, rating=4)

    assert get_review_state(project, project.performer)["receivedReview"]["rating"] == 2
    assert get_review_state(project, project.client)["receivedReview"]["rating"] == 4


def test_second_review_updates_both_ratings():
    booking = BookingFactory(status=BookingStatus.RETURNED)
    write_review(booking, booking.renter, rating=2)

    write_review(booking, booking.owner, rating=4)

    assert (booking.owner.rating, booking.renter.rating) == (2, 4)


def test_second_review_notifies_both_subjects():
    booking = BookingFactory(status=BookingStatus.RETURNED)
    write_review(booking, booking.renter)

    write_review(booking, booking.owner)

    assert get_notification_kinds(booking.owner) == [NotificationKind.BOOKING_REVIEW_RECEIVED]
    assert get_notification_kinds(booking.renter) == [NotificationKind.BOOKING_REVIEW_RECEIVED]


def test_simultaneous_reviews_are_both_published():
    project = CompletedProjectFactory()

    run_concurrently(
        [
            prepare_review_request(project, project.client),
            prepare_review_request(project, project.performer),
        ]
    )

    assert (project.client.review_count, project.performer.review_count) == (1, 1)


def test_simultaneous_publications_for_one_subject_are_all_counted():
    performer = UserFactory()
    first_project, second_project = CompletedProjectFactory.create_batch(2, performer=performer)
    write_review(first_project, performer)
    write_review(second_project, performer)

    run_concurrently(
        [
            prepare_review_request(first_project, first_project.client),
            prepare_review_request(second_project, second_project.client),
        ]
    )

    assert performer.review_count == 2


def test_single_review_stays_unpublished_before_deadline():
    project = CompletedProjectFactory()
    write_review(project, project.client)

    publish_reviews_after(days=13, hours=23)

    assert get_review_state(project, project.performer)["receivedReview"] is None


def test_single_review_is_published_at_deadline():
    project = CompletedProjectFactory()
    write_review(project, project.client, rating=3)

    publish_reviews_after(days=14)

    assert get_review_state(project, project.performer)["receivedReview"]["rating"] == 3


def test_publication_task_run_twice_notifies_once():
    review = ReviewFactory(published_at=None)

    publish_reviews_after(days=14)
    publish_reviews_after(days=14)

    assert get_notification_kinds(review.subject) == [NotificationKind.PROJECT_REVIEW_RECEIVED]


def test_rating_is_mean_of_published_reviews():
    subject = UserFactory()
    ReviewFactory.create_batch(2, subject=subject, rating=5)
    ReviewFactory(subject=subject, rating=4, published_at=None, deadline=get_current_time())
    ReviewFactory(subject=subject, rating=1, published_at=None)

    publish_due_reviews()

    assert (subject.rating, subject.review_count) == (Decimal("4.67"), 3)


def test_publication_gives_deleted_user_no_rating():
    review = ReviewFactory(published_at=None, subject__deleted_at=get_current_time())

    publish_reviews_after(days=14)

    assert review.subject.rating is None


def test_removed_review_is_excluded_from_rating(session):
    review = ReviewFactory(rating=1)
    ReviewFactory(subject=review.subject, rating=5)

    remove_review(session, review)

    assert (review.subject.rating, review.subject.review_count) == (5, 1)


def test_removing_only_review_clears_rating(session):
    review = ReviewFactory(subject__rating=5, subject__review_count=1)

    remove_review(session, review)

    assert (review.subject.rating, review.subject.review_count) == (None, 0)


def test_removed_review_cannot_be_written_again(session):
    project = CompletedProjectFactory()
    review = ReviewFactory(project=project, author=project.client, subject=project.performer)

    remove_review(session, review)

    assert get_error(write_review(project, project.client)) == (409, "already_exists")
