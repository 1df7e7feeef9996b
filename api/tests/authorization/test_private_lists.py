"""These lists answer 200 to every user, so only their items show whether access is limited."""

import pytest

from tests.authorization import scenarios
from tests.factories.users import UserFactory
from tests.support.api_client import create_client


@pytest.mark.parametrize(
    ("path", "scenario", "party"),
    [
        ("/conversations", scenarios.create_conversation, "recipient"),
        ("/events/{eventId}/applications", scenarios.create_application, "organizer"),
        ("/me/applications", scenarios.create_application, "applicant"),
        ("/me/blocks", scenarios.create_block, "blocker"),
        ("/me/bookings", scenarios.create_booking, "renter"),
        ("/me/equipment", scenarios.create_equipment, "owner"),
        ("/me/events", scenarios.create_event, "organizer"),
        ("/me/events/awaiting-decision", scenarios.create_application, "organizer"),
        ("/me/favorites", scenarios.create_favorite, "owner"),
        ("/me/offers", scenarios.create_offer, "performer"),
        ("/me/orders", scenarios.create_draft_order, "owner"),
        ("/me/pending-reviews", scenarios.create_completed_project, "client"),
        ("/me/projects", scenarios.create_project, "client"),
        ("/me/received-orders", scenarios.create_private_order, "target"),
        ("/me/saved-searches", scenarios.create_saved_search, "owner"),
        ("/me/services", scenarios.create_service, "owner"),
        ("/notifications", scenarios.create_notification, "owner"),
        ("/orders/{orderId}/offers", scenarios.create_offer, "client"),
    ],
)
def test_item_is_listed_only_for_its_party(path, scenario, party):
    values = scenario()
    url = path.format_map(values)

    assert len(create_client(values[party]).get(url).json["items"]) == 1
    assert create_client(UserFactory()).get(url).json["items"] == []
