from functools import partial

import pytest

from sprava.models.order import OrderStatus
from sprava.services.blocks import block_user
from tests.factories.orders import OfferFactory, OrderFactory
from tests.factories.safety import ReportFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_error
from tests.support.notifications import list_notification_kinds
from tests.support.transactions import send_before_commit


@pytest.fixture
def target():
    return UserFactory()


@pytest.fixture
def order(target):
    return OrderFactory(target_performer=target)


def test_edit_notifies_target(order, target):
    create_client(order.owner).patch(f"/orders/{order.id}", json={"title": "New title"})

    assert list_notification_kinds(target) == ["order_updated"]


def test_edit_notifies_target_with_pending_offer_once(order, target):
    OfferFactory(order=order, performer=target)

    create_client(order.owner).patch(f"/orders/{order.id}", json={"title": "New title"})

    assert list_notification_kinds(target) == ["order_updated"]


def test_closing_notifies_target(order, target):
    create_client(order.owner).post(f"/orders/{order.id}/close")

    assert list_notification_kinds(target) == ["order_request_withdrawn"]


def test_deletion_notifies_target(order, target):
    create_client(order.owner).delete(f"/orders/{order.id}")

    assert list_notification_kinds(target) == ["order_request_withdrawn"]


def test_deletion_of_draft_does_not_notify_target(target):
    draft = OrderFactory(target_performer=target, status=OrderStatus.DRAFT)

    create_client(draft.owner).delete(f"/orders/{draft.id}")

    assert list_notification_kinds(target) == []


def test_target_with_offer_hidden_from_owner_cannot_decline(order, target):
    ReportFactory(reporter=order.owner, author=target)
    client = create_client(target)
    client.post(f"/orders/{order.id}/offers", json={"price": 900})

    assert get_error(client.post(f"/orders/{order.id}/decline")) == (409, "invalid_status")


def test_order_sent_during_block_is_refused(session, target):
    owner = UserFactory()
    body = {"title": "Title", "category": "other", "city": "Київ", "targetPerformerId": target.id}
    post_order = partial(create_client(owner).post, "/orders", json=body)

    block_user(session, user_id=owner.id, blocker=target)

    assert send_before_commit(post_order).status_code == 404
