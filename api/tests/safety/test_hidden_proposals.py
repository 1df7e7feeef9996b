"""What a block, report or suspension hides leaves no count, notification or unanswerable item."""

import pytest

from sprava.models.application import ApplicationStatus
from sprava.models.offer import OfferStatus
from sprava.models.order import OrderStatus
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.orders import OfferFactory, OrderFactory
from tests.factories.reviews import CompletedProjectFactory
from tests.factories.safety import ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_item_ids
from tests.support.notifications import list_notification_kinds
from tests.support.proposals import PROPOSAL_TYPES
from tests.support.reports import decide_report, post_report
from tests.support.reviews import write_review


@pytest.fixture
def sender():
    return UserFactory()


@pytest.fixture
def recipient():
    return UserFactory()


def block_user(user, viewer):
    create_client(viewer).put(f"/me/blocks/{user.id}")


def report_user(user, viewer):
    post_report("user", user, viewer)


def suspend_user(user, _viewer):
    decide_report(ReportFactory(author=user), "suspend-user")


def send_offer(sender, recipient):
    order = OrderFactory(owner=recipient)
    return create_client(sender).post(f"/orders/{order.id}/offers", json={"price": 900}).json


def send_application(sender, recipient):
    event = EventFactory(owner=recipient)
    return create_client(sender).post(f"/events/{event.id}/applications", json={}).json


def get_offer_count(order, viewer):
    return create_client(viewer).get(f"/orders/{order.id}").json["offerCount"]


for_each_hiding_action = pytest.mark.parametrize(
    "hide_user", [block_user, report_user, suspend_user]
)


@for_each_hiding_action
@pytest.mark.parametrize(
    ("send_proposal", "kind"),
    [(send_offer, "offer_received"), (send_application, "application_received")],
)
def test_notification_disappears_with_its_actor(hide_user, send_proposal, kind, sender, recipient):
    send_proposal(sender, recipient)

    hide_user(sender, recipient)

    assert kind not in list_notification_kinds(recipient)


@pytest.mark.parametrize(
    ("send_proposal", "target_type"), [(send_offer, "offer"), (send_application, "application")]
)
def test_notification_disappears_with_reported_proposal(
    send_proposal, target_type, sender, recipient
):
    target_id = send_proposal(sender, recipient)["id"]
    body = {"targetType": target_type, "targetId": target_id, "reason": "Spam"}

    create_client(recipient).post("/reports", json=body)

    assert list_notification_kinds(recipient) == []


@pytest.mark.parametrize("send_proposal", [send_offer, send_application])
def test_proposal_of_reported_user_does_not_notify_reporter(send_proposal, sender, recipient):
    report_user(sender, recipient)

    send_proposal(sender, recipient)

    assert list_notification_kinds(recipient) == []


def test_review_of_blocked_user_does_not_notify_blocker():
    project = CompletedProjectFactory()
    write_review(project, project.client)
    block_user(project.performer, project.client)

    write_review(project, project.performer)

    assert list_notification_kinds(project.client) == []


def test_accepted_applicant_learns_that_block_rejected_application():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)

    block_user(application.applicant, application.organizer)

    assert list_notification_kinds(application.applicant) == ["application_rejected"]


def test_organizer_learns_that_block_withdrew_accepted_application():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)

    block_user(application.organizer, application.applicant)

    assert list_notification_kinds(application.organizer) == ["application_withdrawn"]


def test_applicant_learns_of_cancellation_of_reported_event():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)
    post_report("event", application.event, application.applicant)

    create_client(application.organizer).delete(f"/events/{application.event_id}")

    assert list_notification_kinds(application.applicant) == ["event_cancelled"]


def test_accepted_applicant_learns_of_move_of_reported_event():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)
    post_report("event", application.event, application.applicant)

    create_client(application.organizer).patch(
        f"/events/{application.event_id}", json={"venue": "Another hall"}
    )

    assert list_notification_kinds(application.applicant) == ["event_moved"]


def test_accepted_applicant_learns_that_suspension_rejected_application():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)

    suspend_user(application.organizer, application.applicant)

    assert list_notification_kinds(application.applicant) == ["application_rejected"]


def test_withdrawal_by_reported_applicant_does_not_notify_reporter(sender, recipient):
    report_user(sender, recipient)
    application_id = send_application(sender, recipient)["id"]

    create_client(sender).post(f"/applications/{application_id}/withdraw")

    assert list_notification_kinds(recipient) == []


def test_own_offers_exclude_reported_order():
    offer = OfferFactory()

    post_report("order", offer.order, offer.performer)

    assert get_item_ids(create_client(offer.performer).get("/me/offers")) == []


def test_own_applications_exclude_reported_event():
    application = ApplicationFactory()

    post_report("event", application.event, application.applicant)

    assert get_item_ids(create_client(application.applicant).get("/me/applications")) == []


def test_action_count_excludes_offer_of_reported_user(sender, recipient):
    report_user(sender, recipient)

    send_offer(sender, recipient)

    assert create_client(recipient).get("/me/action-counts").json["orders"] == 0


@for_each_hiding_action
def test_offer_count_of_owner_excludes_hidden_offer(hide_user):
    offer = OfferFactory(status=OfferStatus.DECLINED)

    hide_user(offer.performer, offer.client)

    assert get_offer_count(offer.order, offer.client) == 0


def test_unblock_restores_offer_count_of_owner():
    offer = OfferFactory()
    block_user(offer.performer, offer.client)

    create_client(offer.client).delete(f"/me/blocks/{offer.performer_id}")

    assert get_offer_count(offer.order, offer.client) == 1


def test_offer_count_does_not_reveal_report_to_performer():
    offer = OfferFactory()

    report_user(offer.performer, offer.client)

    assert get_offer_count(offer.order, offer.performer) == 1


def test_report_rejects_pending_application():
    application = ApplicationFactory()

    post_report("application", application, application.organizer)

    assert application.status is ApplicationStatus.REJECTED


def test_report_declines_private_order(recipient):
    order = OrderFactory(target_performer=recipient)

    post_report("order", order, recipient)

    assert order.status is OrderStatus.CLOSED


def test_report_of_order_withdraws_offer_of_reporter():
    offer = OfferFactory()

    post_report("order", offer.order, offer.performer)

    assert offer.status is OfferStatus.WITHDRAWN


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
@pytest.mark.parametrize("reporter_index", [0, 1], ids=["sender", "recipient"])
def test_report_of_third_user_keeps_proposal(proposal_type, reporter_index):
    parties = UserFactory.create_batch(2)
    proposal = proposal_type.create(*parties)
    initial_status = proposal.status

    report_user(UserFactory(), parties[reporter_index])

    assert proposal.status is initial_status


def test_report_of_event_withdraws_application_of_reporter():
    application = ApplicationFactory()

    post_report("event", application.event, application.applicant)

    assert application.status is ApplicationStatus.WITHDRAWN


def test_report_of_target_closes_private_order(recipient):
    order = OrderFactory(target_performer=recipient)

    report_user(recipient, order.owner)

    assert order.status is OrderStatus.CLOSED
