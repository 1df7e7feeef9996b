from datetime import UTC, datetime

import pytest

from sprava.core.clock import get_current_time
from sprava.models.booking import BookingStatus
from sprava.models.project import ProjectStatus
from tests.factories.equipment import BookingFactory
from tests.factories.orders import ProjectFactory
from tests.factories.reviews import CompletedProjectFactory
from tests.factories.safety import BlockFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.reviews import (
    create_project_completed_ago,
    get_review_state,
    prepare_review_request,
    write_review,
)


@pytest.mark.parametrize(
    ("author_role", "subject_role"), [("client", "performer"), ("performer", "client")]
)
def test_project_party_reviews_other_party(author_role, subject_role):
    project = CompletedProjectFactory()

    review = write_review(project, getattr(project, author_role)).json

    assert review["subjectId"] == str(getattr(project, subject_role).id)
    assert review["subjectRole"] == subject_role


@pytest.mark.parametrize(
    ("author_role", "subject_role"), [("renter", "owner"), ("owner", "renter")]
)
def test_booking_party_reviews_other_party(author_role, subject_role):
    booking = BookingFactory(status=BookingStatus.RETURNED)

    review = write_review(booking, getattr(booking, author_role)).json

    assert review["subjectId"] == str(getattr(booking, subject_role).id)
    assert review["subjectRole"] == subject_role


def test_confirming_project_opens_review_window():
    project = ProjectFactory(status=ProjectStatus.DONE_PENDING)

    create_client(project.client).post(f"/projects/{project.id}/confirm")

    assert get_review_state(project, project.client)["canReview"] is True


def test_deadline_is_14_days_after_completion():
    project = CompletedProjectFactory(completed_at=datetime(2026, 6, 1, tzinfo=UTC))

    deadline = get_review_state(project, project.client)["deadline"]

    assert deadline == datetime(2026, 6, 15, tzinfo=UTC).timestamp() * 1000


def test_active_project_has_no_review_window():
    project = ProjectFactory()

    state = get_review_state(project, project.client)

    assert (state["canReview"], state["deadline"]) == (False, None)


@pytest.mark.parametrize("status", sorted(set(ProjectStatus) - {ProjectStatus.COMPLETED}))
def test_uncompleted_project_cannot_be_reviewed(status):
    project = ProjectFactory(status=status)

    assert get_error(write_review(project, project.client)) == (409, "invalid_status")


@pytest.mark.parametrize("status", sorted(set(BookingStatus) - {BookingStatus.RETURNED}))
def test_unreturned_booking_cannot_be_reviewed(status):
    booking = BookingFactory(status=status)

    assert get_error(write_review(booking, booking.renter)) == (409, "invalid_status")


def test_review_is_accepted_just_before_deadline():
    project = create_project_completed_ago(days=13, hours=23, minutes=59)

    assert write_review(project, project.client).status_code == 201


def test_review_is_refused_after_deadline():
    project = create_project_completed_ago(days=14)

    assert get_error(write_review(project, project.client)) == (409, "invalid_status")


def test_second_review_is_refused():
    project = CompletedProjectFactory()
    write_review(project, project.client)

    assert get_error(write_review(project, project.client)) == (409, "already_exists")


def test_state_holds_own_unpublished_review():
    project = CompletedProjectFactory()
    review = write_review(project, project.client, text="Усе чудово").json

    state = get_review_state(project, project.client)

    assert (state["canReview"], state["ownReview"]) == (False, review)


def test_concurrent_requests_of_one_author_create_one_review():
    project = CompletedProjectFactory()

    responses = run_concurrently([prepare_review_request(project, project.client)] * 4)

    assert count_statuses(responses) == {201: 1, 409: 3}


def test_repeated_request_returns_first_review():
    project = CompletedProjectFactory()
    send_request = prepare_review_request(project, project.client)

    first_response = send_request(headers={"Idempotency-Key": "key"})
    second_response = send_request(headers={"Idempotency-Key": "key"})

    assert second_response.json["id"] == first_response.json["id"]


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_reviews_of_project_are_hidden_from_third_party(method):
    path = f"/projects/{CompletedProjectFactory().id}/reviews"

    response = create_client(UserFactory()).open(path, method=method, json={"rating": 1})

    assert response.status_code == 404


def test_project_is_not_found_as_booking():
    project = CompletedProjectFactory()

    assert create_client(project.client).get(f"/bookings/{project.id}/reviews").status_code == 404


@pytest.mark.parametrize("rating", [0, 6, 4.5, True, None])
def test_invalid_rating_is_rejected(rating):
    project = CompletedProjectFactory()

    assert list(write_review(project, project.client, rating=rating).json["fields"]) == ["rating"]


def test_text_over_1000_characters_is_rejected():
    project = CompletedProjectFactory()

    assert list(write_review(project, project.client, text="a" * 1001).json["fields"]) == ["text"]


def test_block_does_not_prevent_review():
    project = CompletedProjectFactory()
    BlockFactory(blocker=project.performer, blocked=project.client)

    assert write_review(project, project.client).status_code == 201


def test_deleting_order_does_not_prevent_review():
    project = CompletedProjectFactory(order__deleted_at=get_current_time())

    assert write_review(project, project.performer).status_code == 201


def test_deleted_user_cannot_be_reviewed():
    project = CompletedProjectFactory(performer__deleted_at=get_current_time())

    assert get_error(write_review(project, project.client)) == (409, "recipient_unavailable")
