from functools import partial

import pytest

from sprava.core.i18n import Language
from sprava.models.project import ProjectStatus
from sprava.services.moderation import suspend_reported_user
from sprava.tasks.outbox import sweep_outbox
from tests.factories.orders import OrderFactory, ProjectFactory
from tests.factories.reviews import ReviewFactory
from tests.factories.safety import ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.proposals import PROPOSAL_TYPES
from tests.support.reports import create_moderator_client, decide_report
from tests.support.transactions import send_before_commit


@pytest.fixture
def user():
    return UserFactory()


def suspend_user(user, reason="Fraud"):
    return decide_report(ReportFactory(author=user), "suspend-user", reason)


def lift_suspension(user):
    return create_moderator_client().delete(f"/moderation/suspensions/{user.id}")


def test_suspension_revokes_token_permanently(user):
    client = create_client(user)

    suspend_user(user)
    lift_suspension(user)

    assert client.get("/me").status_code == 401


def test_suspension_hides_listings(user):
    OrderFactory(owner=user)

    suspend_user(user)

    assert get_item_ids(create_client(UserFactory()).get("/orders")) == []


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_suspension_withdraws_sent_proposal(proposal_type, user):
    proposal = proposal_type.create(user, UserFactory())

    suspend_user(user)

    assert proposal.status == proposal_type.withdrawn_status


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_suspension_declines_received_proposal(proposal_type, user):
    proposal = proposal_type.create(UserFactory(), user)

    suspend_user(user)

    assert proposal.status == proposal_type.declined_status


def test_offer_during_suspension_is_refused(session, user):
    path = f"/orders/{OrderFactory().id}/offers"
    post_offer = partial(create_client(user).post, path, json={"price": 900})
    report, moderator = ReportFactory(author=user), UserFactory(is_moderator=True)

    suspend_reported_user(session, report_id=report.id, moderator=moderator, reason="Fraud")

    assert send_before_commit(post_offer).status_code == 401


def test_suspension_removes_review_from_rating(user):
    review = ReviewFactory(author=user, rating=1, subject__rating=1, subject__review_count=1)

    suspend_user(user)

    assert (review.subject.rating, review.subject.review_count) == (None, 0)


def test_suspension_keeps_project(user):
    project = ProjectFactory(performer=user)

    suspend_user(user)

    assert project.status is ProjectStatus.ACTIVE


def test_suspension_mails_reason_in_language_of_user(mail_sender):
    suspend_user(UserFactory(language=Language.UK), "Шахрайство")
    sweep_outbox()

    [message] = mail_sender.messages
    assert "Причина: «Шахрайство»" in message.text


def test_suspension_mail_escapes_reason(user, mail_sender):
    suspend_user(user, "<b>Fraud</b>")
    sweep_outbox()

    assert "&lt;b&gt;Fraud" in mail_sender.messages[0].html


def test_second_suspension_keeps_first_reason(user):
    suspend_user(user, "Fraud")

    response = suspend_user(user, "Spam")

    assert (response.status_code, user.suspension_reason) == (200, "Fraud")


def test_moderator_cannot_be_suspended():
    assert get_error(suspend_user(UserFactory(is_moderator=True))) == (409, "invalid_status")


def test_deleted_user_cannot_be_suspended(user):
    create_client(user).delete("/me")

    assert get_error(suspend_user(user)) == (409, "invalid_status")


def test_refused_suspension_leaves_report_open():
    report = ReportFactory(author__is_moderator=True)

    decide_report(report, "suspend-user")

    assert report.decision is None


def test_suspended_user_is_listed_with_reason(user):
    suspend_user(user, "Fraud")

    [item] = create_moderator_client().get("/moderation/suspensions").json["items"]

    assert (item["id"], item["suspensionReason"]) == (str(user.id), "Fraud")


def test_lifting_restores_listings(user):
    order = OrderFactory(owner=user)
    suspend_user(user)

    lift_suspension(user)

    assert get_item_ids(create_client(UserFactory()).get("/orders")) == [str(order.id)]


def test_lifting_restores_review_to_rating(user):
    review = ReviewFactory(author=user, rating=4)
    suspend_user(user)

    lift_suspension(user)

    assert (review.subject.rating, review.subject.review_count) == (4, 1)


def test_lifting_mails_user(user, mail_sender):
    suspend_user(user)

    lift_suspension(user)
    sweep_outbox()

    assert mail_sender.messages[-1].subject == "Your Sprava account is active again"


def test_lifting_is_recorded_on_report():
    report, moderator = ReportFactory(), UserFactory(is_moderator=True)
    decide_report(report, "suspend-user")

    create_client(moderator).delete(f"/moderation/suspensions/{report.author_id}")

    assert report.suspension_lifted_by_id == moderator.id


def test_lifting_requires_suspension(user):
    assert lift_suspension(user).status_code == 404
