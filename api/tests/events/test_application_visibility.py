"""How reports, blocks and suspensions affect applications and their counts."""

import pytest

from sprava.core.clock import get_current_time
from sprava.models.application import ApplicationStatus
from sprava.models.notification import NotificationKind
from sprava.models.report import ReportTargetType
from tests.factories.events import ApplicationFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.support.api_client import create_client, get_item_ids
from tests.support.queries import get_notification_kinds


def get_action_count(user):
    return create_client(user).get("/me/action-counts").json["applications"]


def report_application(application):
    ReportFactory(
        reporter=application.organizer,
        target_type=ReportTargetType.APPLICATION,
        target_id=application.id,
    )


def test_action_count_covers_pending_applications_of_all_own_events():
    organizer = ApplicationFactory().organizer
    ApplicationFactory(event__owner=organizer)
    ApplicationFactory(applicant=organizer)

    assert get_action_count(organizer) == 2


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"status": ApplicationStatus.ACCEPTED}, id="decided"),
        pytest.param({"event__ended": True}, id="ended event"),
        pytest.param({"applicant__suspended_at": get_current_time()}, id="suspended applicant"),
    ],
)
def test_action_count_excludes_application(fields):
    assert get_action_count(ApplicationFactory(**fields).organizer) == 0


def test_action_count_excludes_reported_application():
    application = ApplicationFactory()
    report_application(application)

    assert get_action_count(application.organizer) == 0


def test_organizer_does_not_list_reported_application(event):
    report_application(ApplicationFactory(event=event))

    assert get_item_ids(create_client(event.owner).get(f"/events/{event.id}/applications")) == []


def test_blocked_user_cannot_apply(event):
    blocked_user = BlockFactory(blocker=event.owner).blocked

    response = create_client(blocked_user).post(f"/events/{event.id}/applications", json={})

    assert response.status_code == 404


def test_move_skips_only_the_applicant_who_reported_the_event(event):
    reporter = ApplicationFactory(event=event).applicant
    other_applicant = ApplicationFactory(event=event).applicant
    ReportFactory(reporter=reporter, target_type=ReportTargetType.EVENT, target_id=event.id)

    create_client(event.owner).patch(f"/events/{event.id}", json={"venue": "Atlas"})

    assert get_notification_kinds(reporter) == []
    assert get_notification_kinds(other_applicant) == [NotificationKind.EVENT_MOVED]
