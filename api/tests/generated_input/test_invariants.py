"""Random actions through the HTTP API. The server may refuse any of them, but never fail."""

from dataclasses import dataclass
from datetime import timedelta

from flask.testing import FlaskClient
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import text

from sprava.core.clock import get_current_date
from sprava.core.database import get_session
from tests.authorization import bodies
from tests.factories.users import UserFactory
from tests.generated_input.invariants import VIOLATION_QUERIES
from tests.generated_input.options import build_hypothesis_settings
from tests.support.api_client import create_client
from tests.support.queries import delete_all_rows

USER_COUNT = 3
USER_INDEXES = st.integers(0, USER_COUNT - 1)
QUANTITIES = st.integers(1, 2)
PRICE = 100


@dataclass
class Resource:
    """A listing of `owner`, or the offer, project or booking of `requester` on that listing."""

    path: str
    owner: FlaskClient
    requester: FlaskClient


def send_request(client, method, path, body=None):
    """Return the response body, or None for a refusal."""
    response = client.open(path, method=method, json=body)
    assert response.status_code < 500
    return response.get_json(silent=True) if response.status_code < 300 else None


def track_resource(collection, body, owner, requester, id_field="id"):
    if body is None:
        return multiple()
    return Resource(f"/{collection}/{body[id_field]}", owner, requester)


class Marketplace(RuleBasedStateMachine):
    orders = Bundle("orders")
    offers = Bundle("offers")
    projects = Bundle("projects")
    equipment = Bundle("equipment")
    bookings = Bundle("bookings")

    def __init__(self):
        super().__init__()
        self.users = UserFactory.create_batch(USER_COUNT)
        self.clients = [create_client(user) for user in self.users]

    def teardown(self):
        delete_all_rows()

    @initialize(target=offers)
    def create_competing_offers(self):
        order = self.create_order(0, "open", None)
        return multiple(self.create_offer(order, 1), self.create_offer(order, 2))

    @initialize(target=bookings)
    def create_competing_bookings(self):
        item = self.create_equipment(1, quantity=2)
        return multiple(*(self.create_booking(item, index, 0, 2, 2) for index in (0, 2)))

    @rule(
        target=orders,
        user_index=USER_INDEXES,
        status=st.sampled_from(["open", "draft"]),
        target_index=st.none() | USER_INDEXES,
    )
    def create_order(self, user_index, status, target_index):
        client = self.clients[user_index]
        target_id = None if target_index is None else self.users[target_index].id
        body = {**bodies.ORDER, "status": status, "targetPerformerId": target_id}
        order = send_request(client, "POST", "/orders", body)
        return track_resource("orders", order, client, client)

    @rule(order=orders, action=st.sampled_from(["publish", "close"]))
    def change_order_status(self, order, action):
        send_request(order.owner, "POST", f"{order.path}/{action}")

    @rule(listing=orders | equipment)
    def delete_listing(self, listing):
        send_request(listing.owner, "DELETE", listing.path)

    @rule(target=offers, order=orders, user_index=USER_INDEXES)
    def create_offer(self, order, user_index):
        client = self.clients[user_index]
        offer = send_request(client, "POST", f"{order.path}/offers", {"price": PRICE})
        return track_resource("offers", offer, order.owner, client)

    @rule(target=projects, offer=offers)
    def accept_offer(self, offer):
        body = send_request(offer.owner, "POST", f"{offer.path}/accept", {"expectedPrice": PRICE})
        return track_resource("projects", body, offer.owner, offer.requester, "projectId")

    @rule(offer=offers, price=st.sampled_from([PRICE, 2 * PRICE]))
    def change_offer_price(self, offer, price):
        send_request(offer.requester, "PATCH", offer.path, {"price": price})

    @rule(offer=offers, action=st.sampled_from(["decline", "withdraw"]))
    def end_offer(self, offer, action):
        self.request_action_as_both_parties(offer, action)

    @rule(
        project=projects,
        actions=st.lists(st.sampled_from(["mark-done", "confirm", "reopen", "cancel"]), max_size=4),
    )
    def change_project_status(self, project, actions):
        for action in actions:
            self.request_action_as_both_parties(project, action)

    @rule(target=equipment, user_index=USER_INDEXES, quantity=QUANTITIES)
    def create_equipment(self, user_index, quantity):
        client = self.clients[user_index]
        body = {**bodies.EQUIPMENT, "dailyPrice": PRICE, "quantity": quantity}
        item = send_request(client, "POST", "/equipment", body)
        return track_resource("equipment", item, client, client)

    @rule(item=equipment, quantity=QUANTITIES)
    def change_quantity(self, item, quantity):
        send_request(item.owner, "PATCH", item.path, {"quantity": quantity})

    @rule(
        target=bookings,
        item=equipment,
        user_index=USER_INDEXES,
        start_offset_days=st.integers(0, 2),
        day_count=st.integers(1, 3),
        quantity=QUANTITIES,
    )
    def create_booking(self, item, user_index, start_offset_days, day_count, quantity):
        client = self.clients[user_index]
        start_date = get_current_date() + timedelta(days=start_offset_days)
        body = {
            "startDate": str(start_date),
            "endDate": str(start_date + timedelta(days=day_count - 1)),
            "quantity": quantity,
            "expectedTotal": PRICE * quantity * day_count,
        }
        booking = send_request(client, "POST", f"{item.path}/bookings", body)
        return track_resource("bookings", booking, item.owner, client)

    @rule(booking=bookings)
    def approve_booking(self, booking):
        send_request(booking.owner, "POST", f"{booking.path}/approve")

    @rule(booking=bookings, action=st.sampled_from(["decline", "cancel", "return"]))
    def end_booking(self, booking, action):
        self.request_action_as_both_parties(booking, action)

    @rule(user_index=USER_INDEXES, method=st.sampled_from(["PUT", "DELETE"]))
    def change_block(self, user_index, method):
        other_user = self.users[user_index - 1]
        send_request(self.clients[user_index], method, f"/me/blocks/{other_user.id}")

    @rule(user_index=USER_INDEXES)
    def replace_account(self, user_index):
        assert self.clients[user_index].delete("/me").status_code == 204
        self.users[user_index] = UserFactory()
        self.clients[user_index] = create_client(self.users[user_index])

    def request_action_as_both_parties(self, resource, action):
        for client in (resource.requester, resource.owner):
            send_request(client, "POST", f"{resource.path}/{action}", bodies.REASON)

    @invariant()
    def assert_no_violations(self):
        violated_rules = [
            description
            for description, query in VIOLATION_QUERIES.items()
            if get_session().scalar(text(query), {"today": get_current_date()})
        ]
        assert violated_rules == []


def test_random_actions_keep_invariants():
    settings = build_hypothesis_settings(example_count=10, stateful_step_count=50)

    run_state_machine_as_test(Marketplace, settings=settings)
