from datetime import UTC, datetime

import pytest

from sprava.core.errors import ApiError
from sprava.models.report import ReportTargetType
from sprava.services.reviews import get_review
from tests.factories.reviews import ReviewFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_item_ids

PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def list_reviews(subject, viewer=None, **query):
    client = create_client(viewer or UserFactory())
    return client.get(f"/users/{subject.id}/reviews", query_string=query)


def test_reviews_are_listed_newest_first():
    subject = UserFactory()
    older_review, newer_review = ReviewFactory.create_batch(2, subject=subject)

    assert get_item_ids(list_reviews(subject)) == [str(newer_review.id), str(older_review.id)]


def test_cursor_continues_after_first_page():
    subject = UserFactory()
    older_review, _newer_review = ReviewFactory.create_batch(2, subject=subject)
    cursor = list_reviews(subject, limit=1).json["nextCursor"]

    assert get_item_ids(list_reviews(subject, cursor=cursor)) == [str(older_review.id)]


def test_list_excludes_reviews_that_user_wrote():
    assert get_item_ids(list_reviews(ReviewFactory().author)) == []


@pytest.mark.parametrize(
    "fields",
    [{"published_at": None}, {"removed_at": PAST_TIME}, {"author__suspended_at": PAST_TIME}],
)
def test_list_excludes_hidden_review(fields):
    assert get_item_ids(list_reviews(ReviewFactory(**fields).subject)) == []


def test_review_outlives_account_of_its_author():
    review = ReviewFactory(author__deleted_at=PAST_TIME)

    assert get_item_ids(list_reviews(review.subject)) == [str(review.id)]


def test_review_is_hidden_from_its_reporter():
    review = ReviewFactory()
    report = ReportFactory(target_type=ReportTargetType.REVIEW, target_id=review.id)

    assert get_item_ids(list_reviews(review.subject, viewer=report.reporter)) == []


def test_review_is_hidden_from_user_who_blocks_its_author():
    review = ReviewFactory()
    block = BlockFactory(blocked=review.author)

    assert get_item_ids(list_reviews(review.subject, viewer=block.blocker)) == []


def test_list_is_not_found_for_user_whom_subject_blocks():
    block = BlockFactory()

    assert list_reviews(block.blocker, viewer=block.blocked).status_code == 404


def test_review_does_not_reveal_order_title():
    review = ReviewFactory(project__order__title="Surprise party")

    response = list_reviews(review.subject)

    assert review.text in response.text
    assert "Surprise party" not in response.text


def test_get_review_hides_unpublished_review_from_its_subject(session):
    review = ReviewFactory(published_at=None)

    with pytest.raises(ApiError, match="not_found"):
        get_review(session, review_id=review.id, viewer=review.subject)
