import json
import re

import pytest

from sprava.core.clock import get_current_time
from sprava.routes.framework.openapi import OPENAPI_PATH
from tests.factories.chat import ConversationFactory, MessageFactory
from tests.factories.equipment import BookingFactory, DowntimeFactory, EquipmentFactory
from tests.factories.events import ApplicationFactory, EventFactory
from tests.factories.favorites import FavoriteFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.orders import OfferFactory, OrderFactory, ProjectFactory
from tests.factories.reviews import CompletedProjectFactory, ReviewFactory
from tests.factories.safety import BlockFactory, ReportFactory
from tests.factories.saved_searches import SavedSearchFactory
from tests.factories.services import ServiceFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.statements import count_statements

ITEM_COUNT = 3

# Each creates the resource in the path of a list. The parent of any other list is the user.
PARENT_FACTORIES = {
    "/conversations/{conversationId}/messages": lambda user: ConversationFactory(
        users=[user, UserFactory()]
    ),
    "/equipment/{equipmentId}/downtimes": lambda user: EquipmentFactory(owner=user),
    "/events/{eventId}/applications": lambda user: EventFactory(owner=user),
    "/orders/{orderId}/offers": lambda user: OrderFactory(owner=user),
}
# Each adds one item to the list of a parent.
ITEM_FACTORIES = {
    "/conversations": lambda user: MessageFactory(
        sender=user,
        conversation=ConversationFactory(users=[user, UserFactory()], context=OrderFactory()),
    ),
    "/conversations/{conversationId}/messages": lambda conversation: MessageFactory(
        conversation=conversation, sender=conversation.participants[0].user
    ),
    "/equipment": lambda _user: EquipmentFactory(),
    "/equipment/{equipmentId}/downtimes": lambda equipment: DowntimeFactory(equipment=equipment),
    "/events": lambda _user: EventFactory(),
    "/events/{eventId}/applications": lambda event: ApplicationFactory(event=event),
    "/me/applications": lambda user: ApplicationFactory(applicant=user),
    "/me/blocks": lambda user: BlockFactory(blocker=user),
    "/me/bookings": lambda user: BookingFactory(equipment__owner=user),
    "/me/equipment": lambda user: EquipmentFactory(owner=user),
    "/me/events": lambda user: EventFactory(owner=user),
    "/me/events/awaiting-decision": lambda user: ApplicationFactory(event__owner=user),
    "/me/favorites": lambda user: FavoriteFactory(user=user),
    "/me/offers": lambda user: ProjectFactory(performer=user),
    "/me/orders": lambda user: OrderFactory(owner=user, target_performer=UserFactory()),
    "/me/pending-reviews": lambda user: CompletedProjectFactory(client=user),
    "/me/projects": lambda user: ProjectFactory(performer=user),
    "/me/received-orders": lambda user: OrderFactory(target_performer=user),
    "/me/saved-searches": lambda user: SavedSearchFactory(user=user),
    "/me/services": lambda user: ServiceFactory(owner=user),
    "/moderation/reports": lambda _user: ReportFactory(),
    "/moderation/suspensions": lambda _user: UserFactory(
        suspended_at=get_current_time(), suspension_reason="Spam"
    ),
    "/notifications": lambda user: NotificationFactory(user=user),
    "/orders": lambda _user: OrderFactory(),
    "/orders/{orderId}/offers": lambda order: OfferFactory(order=order),
    "/services": lambda _user: ServiceFactory(),
    "/users/{userId}/reviews": lambda user: ReviewFactory(subject=user),
}


def fill_list(path_template, user):
    """Give the list ITEM_COUNT items and return its path."""
    parent = PARENT_FACTORIES[path_template](user) if path_template in PARENT_FACTORIES else user
    for _ in range(ITEM_COUNT):
        ITEM_FACTORIES[path_template](parent)
    return re.sub(r"{\w+}", str(parent.id), path_template)


def count_page_statements(client, path, *, limit):
    def fetch_full_page():
        assert len(client.get(path, query_string={"limit": limit}).json["items"]) == limit

    return count_statements(fetch_full_page)


def test_every_paginated_operation_has_an_item_factory():
    paginated_paths = {
        path
        for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
        for operation in operations.values()
        for parameter in operation["parameters"]
        if parameter["name"] == "cursor"
    }

    assert ITEM_FACTORIES.keys() == paginated_paths


@pytest.mark.parametrize("path_template", ITEM_FACTORIES)
def test_statement_count_is_independent_of_page_size(path_template):
    user = UserFactory(is_moderator=True)
    path = fill_list(path_template, user)
    client = create_client(user)
    expected_count = count_page_statements(client, path, limit=1)

    assert count_page_statements(client, path, limit=ITEM_COUNT) == expected_count
