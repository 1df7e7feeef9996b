from functools import partial
from uuid import uuid4

import pytest

from sprava.models.block import Block
from sprava.models.booking import BookingStatus
from sprava.models.offer import Offer, OfferStatus
from tests.factories.equipment import BookingFactory, EquipmentFactory
from tests.factories.events import EventFactory
from tests.factories.favorites import FavoriteFactory
from tests.factories.orders import OfferFactory, OrderFactory, ProjectFactory
from tests.factories.reviews import ReviewFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error, get_item_ids
from tests.support.concurrency import count_statuses, run_concurrently
from tests.support.proposals import PROPOSAL_TYPES
from tests.support.queries import count_rows


def block_user(blocker, blocked_user):
    return create_client(blocker).put(f"/me/blocks/{blocked_user.id}")


@pytest.fixture(params=[("blocker", "blocked"), ("blocked", "blocker")], ids=" views ".join)
def blocked_pair(request):
    """The viewer and the other user of a block, once in each direction."""
    block = BlockFactory()
    return [getattr(block, name) for name in request.param]


def test_blocked_user_is_listed():
    blocker = UserFactory()
    block_user(blocker, UserFactory(display_name="Olena"))

    [item] = create_client(blocker).get("/me/blocks").json["items"]

    assert item["user"]["displayName"] == "Olena"


def test_blocked_user_cannot_list_block():
    assert get_item_ids(create_client(BlockFactory().blocked).get("/me/blocks")) == []


def test_repeated_block_stores_one_row():
    block = BlockFactory()

    assert block_user(block.blocker, block.blocked).status_code == 204
    assert count_rows(Block) == 1


def test_user_cannot_block_themselves():
    user = UserFactory()

    assert get_error(block_user(user, user)) == (409, "own_resource")


def test_unknown_user_cannot_be_blocked():
    assert create_client(UserFactory()).put(f"/me/blocks/{uuid4()}").status_code == 404


def test_reported_user_can_be_blocked():
    report = ReportFactory()

    assert block_user(report.reporter, report.author).status_code == 204


def test_unblock_restores_profile():
    block = BlockFactory()
    client, user_id = create_client(block.blocker), block.blocked_id

    client.delete(f"/me/blocks/{user_id}")

    assert client.get(f"/users/{user_id}").status_code == 200


def test_blocked_user_cannot_remove_block():
    block = BlockFactory()

    create_client(block.blocked).delete(f"/me/blocks/{block.blocker_id}")

    assert count_rows(Block) == 1


def test_block_hides_profile(blocked_pair):
    viewer, other_user = blocked_pair

    assert create_client(viewer).get(f"/users/{other_user.id}").status_code == 404


@pytest.mark.parametrize("factory", [ServiceFactory, OrderFactory, EventFactory, EquipmentFactory])
def test_block_hides_listing(factory, blocked_pair):
    viewer, other_user = blocked_pair
    listing = factory(owner=other_user)

    assert create_client(viewer).get(f"/{listing.link_path}").status_code == 404


@pytest.mark.parametrize("path", ["/orders", "/me/favorites"])
def test_block_removes_listing_from_list(path, blocked_pair):
    viewer, other_user = blocked_pair
    FavoriteFactory(user=viewer, listing__owner=other_user)

    assert create_client(viewer).get(path).json["items"] == []


def test_block_hides_review(blocked_pair):
    viewer, other_user = blocked_pair
    review = ReviewFactory(author=other_user)

    assert get_item_ids(create_client(viewer).get(f"/users/{review.subject_id}/reviews")) == []


def test_block_prevents_conversation(blocked_pair):
    viewer, other_user = blocked_pair

    response = create_client(viewer).post(
        "/conversations", json={"participantId": str(other_user.id)}
    )

    assert get_error(response) == (409, "recipient_unavailable")


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_block_withdraws_sent_proposal(proposal_type):
    sender, recipient = UserFactory.create_batch(2)
    proposal = proposal_type.create(sender, recipient)

    block_user(sender, recipient)

    assert proposal.status == proposal_type.withdrawn_status


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_block_declines_received_proposal(proposal_type):
    sender, recipient = UserFactory.create_batch(2)
    proposal = proposal_type.create(sender, recipient)

    block_user(recipient, sender)

    assert proposal.status == proposal_type.declined_status


@pytest.mark.parametrize("proposal_type", PROPOSAL_TYPES, ids=str)
def test_block_keeps_proposal_of_third_user(proposal_type):
    blocker = UserFactory()
    proposal = proposal_type.create(UserFactory(), blocker)
    initial_status = proposal.status

    block_user(blocker, UserFactory())

    assert proposal.status is initial_status


def test_project_can_be_completed_after_block():
    project = ProjectFactory()
    block_user(project.client, project.performer)

    create_client(project.performer).post(f"/projects/{project.id}/mark-done")
    response = create_client(project.client).post(f"/projects/{project.id}/confirm")

    assert response.json["status"] == "completed"


def test_approved_booking_can_be_cancelled_after_block():
    booking = BookingFactory(status=BookingStatus.APPROVED)
    block_user(booking.owner, booking.renter)

    response = create_client(booking.renter).post(
        f"/bookings/{booking.id}/cancel", json={"reason": "Plans changed"}
    )

    assert response.status_code == 200


def test_concurrent_mutual_blocks_succeed():
    first_user, second_user = UserFactory.create_batch(2)
    OfferFactory.create_batch(5, order__owner=first_user, performer=second_user)
    OfferFactory.create_batch(5, order__owner=second_user, performer=first_user)

    responses = run_concurrently(
        [
            partial(create_client(first_user).put, f"/me/blocks/{second_user.id}"),
            partial(create_client(second_user).put, f"/me/blocks/{first_user.id}"),
        ]
    )

    assert count_statuses(responses) == {204: 2}


def test_offer_sent_during_block_does_not_stay_pending():
    owner, performer = UserFactory.create_batch(2)
    offer_calls = [
        partial(create_client(performer).post, f"/orders/{order.id}/offers", json={"price": 900})
        for order in OrderFactory.create_batch(12, owner=owner)
    ]
    block_call = partial(create_client(owner).put, f"/me/blocks/{performer.id}")

    run_concurrently([block_call, *offer_calls])

    assert count_rows(Offer, Offer.status == OfferStatus.PENDING) == 0
