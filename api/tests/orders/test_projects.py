import pytest

from sprava.models.notification import NotificationKind
from sprava.models.order import OrderStatus
from sprava.models.project import ProjectStatus
from tests.factories.orders import OfferFactory, ProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.queries import get_notification_kinds


def post_action(project, party, action):
    client = create_client(getattr(project, party))
    return client.post(f"/projects/{project.id}/{action}", json={"reason": "Plans changed"})


@pytest.mark.parametrize(
    ("status", "party", "action", "expected_status"),
    [
        ("active", "performer", "mark-done", "done_pending"),
        ("active", "performer", "cancel", "cancelled"),
        ("active", "client", "cancel", "cancelled"),
        ("done_pending", "client", "confirm", "completed"),
        ("done_pending", "client", "reopen", "active"),
        ("done_pending", "client", "cancel", "cancelled"),
    ],
)
def test_action_changes_project_status(status, party, action, expected_status):
    project = ProjectFactory(status=ProjectStatus(status))

    assert post_action(project, party, action).json["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "party", "action"),
    [
        ("active", "client", "confirm"),
        ("active", "client", "reopen"),
        ("done_pending", "performer", "mark-done"),
        ("completed", "client", "cancel"),
        ("cancelled", "performer", "mark-done"),
    ],
)
def test_action_in_wrong_status_is_refused(status, party, action):
    project = ProjectFactory(status=ProjectStatus(status))

    assert get_error(post_action(project, party, action)) == (409, "invalid_status")


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [
        ("confirm", NotificationKind.PROJECT_COMPLETED),
        ("reopen", NotificationKind.PROJECT_REOPENED),
        ("cancel", NotificationKind.PROJECT_CANCELLED),
    ],
)
def test_client_action_notifies_performer(action, expected_kind):
    project = ProjectFactory(status=ProjectStatus.DONE_PENDING)

    post_action(project, "client", action)

    assert get_notification_kinds(project.performer) == [expected_kind]


def test_mark_done_notifies_client():
    project = ProjectFactory()

    post_action(project, "performer", "mark-done")

    assert get_notification_kinds(project.client) == [NotificationKind.PROJECT_MARKED_DONE]


def test_confirm_project_closes_order():
    project = ProjectFactory(status=ProjectStatus.DONE_PENDING)

    post_action(project, "client", "confirm")

    assert project.order.status is OrderStatus.CLOSED


def test_confirm_project_increments_performer_project_count():
    project = ProjectFactory(status=ProjectStatus.DONE_PENDING)

    post_action(project, "client", "confirm")

    assert project.performer.completed_project_count == 1


def test_cancel_project_requires_reason():
    project = ProjectFactory()

    response = create_client(project.client).post(
        f"/projects/{project.id}/cancel", json={"reason": " "}
    )

    assert list(response.json["fields"]) == ["reason"]


def test_order_takes_new_project_after_cancellation():
    project = ProjectFactory()
    post_action(project, "performer", "cancel")
    offer = OfferFactory(order=project.order)

    response = create_client(project.client).post(
        f"/offers/{offer.id}/accept", json={"expectedPrice": 1000}
    )

    assert response.json["projectStatus"] == "active"


def test_project_awaiting_confirmation_is_listed_first():
    user = UserFactory()
    awaiting_project = ProjectFactory(client=user, status=ProjectStatus.DONE_PENDING)
    newer_project = ProjectFactory(performer=user)

    response = create_client(user).get("/me/projects")

    assert get_item_ids(response) == [str(awaiting_project.id), str(newer_project.id)]
