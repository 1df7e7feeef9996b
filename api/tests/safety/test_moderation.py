from functools import partial

import pytest

from sprava.core.clock import get_current_time
from sprava.models.report import ReportDecision
from tests.factories.chat import ConversationFactory
from tests.factories.safety import ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.reports import (
    can_read_target,
    create_moderator_client,
    create_report,
    create_target,
    decide_report,
)
from tests.support.stored_photos import send_photo_message, upload_photo


def download_snapshot_photo():
    client = create_moderator_client()
    [item] = client.get("/moderation/reports").json["items"]
    [photo_url] = item["snapshotPhotoUrls"]
    return client.get(photo_url)


def test_queue_lists_open_reports_oldest_first():
    oldest_report, decided_report, newest_report = ReportFactory.create_batch(3)
    decide_report(decided_report, "dismiss")

    response = create_moderator_client().get("/moderation/reports")

    assert get_item_ids(response) == [str(oldest_report.id), str(newest_report.id)]


def test_decided_reports_are_paged_latest_decision_first():
    first_report, second_report, _open_report = ReportFactory.create_batch(3)
    decide_report(second_report, "dismiss")
    decide_report(first_report, "dismiss")
    client, url = create_moderator_client(), "/moderation/reports?status=decided&limit=1"

    first_page = client.get(url)
    second_page = client.get(f"{url}&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) == [str(first_report.id)]
    assert get_item_ids(second_page) == [str(second_report.id)]


def test_queue_marks_suspended_author():
    ReportFactory(author__suspended_at=get_current_time())

    [item] = create_moderator_client().get("/moderation/reports").json["items"]

    assert item["isAuthorSuspended"] is True


def test_queue_omits_reports_about_moderator():
    report = ReportFactory(author__is_moderator=True)

    assert get_item_ids(create_client(report.author).get("/moderation/reports")) == []


def test_moderator_cannot_decide_report_about_themselves():
    report = ReportFactory(author__is_moderator=True)

    response = create_client(report.author).post(f"/moderation/reports/{report.id}/dismiss")

    assert response.status_code == 404


def test_snapshot_photo_survives_deletion_of_author():
    author = UserFactory()
    author.avatar = upload_photo(author)
    original_content = create_client().get(f"/media/{author.avatar}").data
    create_report("user", author, UserFactory())

    create_client(author).delete("/me")

    assert download_snapshot_photo().data == original_content


def test_reported_chat_photo_is_served_privately():
    sender, recipient = UserFactory.create_batch(2)
    message = send_photo_message(ConversationFactory(users=[sender, recipient]), sender)
    create_report("message", message, recipient)

    response = download_snapshot_photo()

    assert (response.mimetype, response.cache_control.private) == ("image/jpeg", True)


def test_snapshot_photo_index_out_of_range_is_not_found():
    response = create_moderator_client().get(f"/moderation/reports/{ReportFactory().id}/photos/0")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("action", "expected_decision"),
    [
        ("dismiss", "dismissed"),
        ("remove-content", "content_removed"),
        ("suspend-user", "user_suspended"),
    ],
)
def test_decision_is_recorded_with_its_moderator(action, expected_decision):
    moderator = UserFactory(is_moderator=True)

    response = create_client(moderator).post(
        f"/moderation/reports/{ReportFactory().id}/{action}", json={"reason": "Fraud"}
    )

    assert response.json["decision"] == expected_decision
    assert response.json["moderator"]["id"] == str(moderator.id)


def test_decision_closes_other_reports_of_target():
    report, other_report = ReportFactory.create_batch(2, author=UserFactory())

    decide_report(report, "dismiss")

    assert other_report.decision is ReportDecision.DISMISSED


def test_decided_report_cannot_be_decided_again():
    report = ReportFactory()
    decide_report(report, "dismiss")

    assert get_error(decide_report(report, "remove-content")) == (409, "invalid_status")


def test_one_of_concurrent_decisions_on_target_succeeds():
    calls = [
        partial(create_moderator_client().post, f"/moderation/reports/{report.id}/remove-content")
        for report in ReportFactory.create_batch(6, author=UserFactory())
    ]

    assert count_statuses(run_concurrently(calls)) == {200: 1, 409: 5}


def test_dismissal_tells_author_without_naming_content():
    service = create_target("service", UserFactory())

    decide_report(create_report("service", service, UserFactory()), "dismiss")

    notifications = create_client(service.owner).get("/notifications").json["items"]
    assert [item["body"] for item in notifications] == ["It follows the rules, so nothing changes"]


def test_dismissal_keeps_content():
    viewer = UserFactory()
    service = create_target("service", viewer)

    decide_report(create_report("service", service, UserFactory()), "dismiss")

    assert can_read_target("service", service, viewer)
