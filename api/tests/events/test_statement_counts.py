from functools import partial

import pytest

from sprava.models.application import ApplicationStatus
from sprava.models.booking import BookingStatus
from tests.factories.events import (
    ApplicationFactory,
    EventFactory,
    create_planned_booking,
    create_planned_project,
)
from tests.support.api_client import create_client
from tests.support.statements import count_statements


def add_item_to_each_list(event):
    day = event.starts_at.date()
    EventFactory(owner=event.owner)
    ApplicationFactory(event=event, status=ApplicationStatus.ACCEPTED)
    ApplicationFactory(applicant=event.owner, status=ApplicationStatus.ACCEPTED)
    create_planned_project(event, date=day)
    create_planned_booking(event, start_date=day, status=BookingStatus.APPROVED)


@pytest.mark.parametrize(
    "path_template",
    [
        "/me/events",
        "/me/events/awaiting-decision",
        "/me/applications",
        "/events/{event_id}/applications",
        "/events/{event_id}/plan",
        "/me/agenda?startDate={day}&endDate={day}&timeZone=UTC",
    ],
)
def test_statement_count_is_independent_of_item_count(event, path_template):
    path = path_template.format(event_id=event.id, day=event.starts_at.date())
    send_request = partial(create_client(event.owner).get, path)
    add_item_to_each_list(event)
    expected_count = count_statements(send_request)

    add_item_to_each_list(event)

    assert count_statements(send_request) == expected_count
