from functools import partial

import pytest
from sqlalchemy import select

from sprava.core.database import get_engine, get_session
from sprava.models.listing import Listing
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import OrderStatus
from sprava.models.project import Project, ProjectStatus
from sprava.models.user import User
from sprava.services.account_deletion import delete_account
from sprava.services.proposal_cleanup import end_pending_proposals
from tests.factories.orders import OfferFactory, OrderFactory, ProjectFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.media import list_stored_files
from tests.support.queries import count_rows
from tests.support.stored_photos import build_photo_form
from tests.support.transactions import send_before_commit

WRITE_COUNT = 12
ORDER = {"title": "Paint a wall", "category": "repair", "city": "Львів", "status": "open"}


@pytest.fixture
def user():
    return UserFactory()


def delete_account_during(calls, user):
    """Run `calls` and the deletion at once. A deadlock would answer one of them with 503."""
    deletion_response, *responses = run_concurrently(
        [partial(create_client(user).delete, "/me"), *calls]
    )
    assert deletion_response.status_code == 204
    assert max(count_statuses(responses)) < 500


def send_during_deletion(send_request, user):
    delete_account(get_session(), user.id)
    return send_before_commit(send_request)


def test_own_order_during_deletion_is_refused(user):
    post_order = partial(create_client(user).post, "/orders", json=ORDER)

    assert send_during_deletion(post_order, user).status_code == 401


def test_own_profile_edit_during_deletion_does_not_restore_name(user):
    edit_profile = partial(create_client(user).patch, "/me", json={"displayName": "Maria"})

    send_during_deletion(edit_profile, user)

    assert count_rows(User, User.display_name == "Maria") == 0


def test_private_order_during_deletion_of_target_is_refused(user):
    body = {**ORDER, "targetPerformerId": user.id}
    post_order = partial(create_client(UserFactory()).post, "/orders", json=body)

    assert send_during_deletion(post_order, user).status_code == 404


def test_conversation_during_deletion_of_participant_is_refused(user):
    body = {"participantId": user.id}
    post_conversation = partial(create_client(UserFactory()).post, "/conversations", json=body)

    assert send_during_deletion(post_conversation, user).status_code == 409


def test_own_concurrent_uploads_leave_no_file(user):
    initial_files = list_stored_files()
    calls = [
        partial(create_client(user).post, "/media", data=build_photo_form())
        for _ in range(WRITE_COUNT)
    ]

    delete_account_during(calls, user)

    assert list_stored_files() == initial_files


def test_repeated_concurrent_deletions_do_not_deadlock(user):
    delete_call = partial(create_client(user).delete, "/me")

    responses = run_concurrently([delete_call] * WRITE_COUNT)

    assert set(count_statuses(responses)) <= {204, 401}
    assert user.is_deleted


def test_concurrent_offers_of_others_do_not_stay_pending(user):
    calls = [
        partial(create_client(UserFactory()).post, f"/orders/{order.id}/offers", json={"price": 1})
        for order in OrderFactory.create_batch(WRITE_COUNT, owner=user)
    ]

    delete_account_during(calls, user)

    assert count_rows(Offer, Offer.status == OfferStatus.PENDING) == 0


def test_concurrently_accepted_offers_leave_no_active_project(user):
    body = {"expectedPrice": 1000}
    calls = [
        partial(create_client(offer.client).post, f"/offers/{offer.id}/accept", json=body)
        for offer in OfferFactory.create_batch(WRITE_COUNT, performer=user)
    ]

    delete_account_during(calls, user)

    assert count_rows(Project, Project.status == ProjectStatus.ACTIVE) == 0


def test_concurrent_confirmations_leave_no_ongoing_project(user):
    status = ProjectStatus.DONE_PENDING
    calls = [
        partial(create_client(project.client).post, f"/projects/{project.id}/confirm")
        for project in ProjectFactory.create_batch(WRITE_COUNT, performer=user, status=status)
    ]

    delete_account_during(calls, user)

    assert count_rows(Project, Project.status == status) == 0


def test_both_parties_delete_accounts_at_once(user):
    other_user = UserFactory()
    ProjectFactory.create_batch(4, client=user, performer=other_user)
    ProjectFactory.create_batch(4, client=other_user, performer=user)

    delete_account_during([partial(create_client(other_user).delete, "/me")], user)

    assert other_user.is_deleted


def test_private_order_locked_by_other_transaction_is_skipped(session, user):
    order = OrderFactory(target_performer=user)

    with get_engine().begin() as other_connection:
        other_connection.execute(select(Listing.id).with_for_update())
        end_pending_proposals(session, user)

    assert order.status is OrderStatus.OPEN
