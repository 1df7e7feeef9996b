from datetime import timedelta

from sprava.core.clock import get_current_time
from sprava.models.application import ApplicationStatus
from tests.factories.events import ApplicationFactory, EventFactory
from tests.support.api_client import create_client, get_item_ids


def list_event_ids(user):
    return get_item_ids(create_client(user).get("/me/events/awaiting-decision"))


def test_events_with_pending_applications_are_listed_soonest_first():
    event = EventFactory()
    later_event = EventFactory(owner=event.owner, starts_at=event.ends_at)
    ApplicationFactory(event=later_event)
    ApplicationFactory.create_batch(2, event=event)

    assert list_event_ids(event.owner) == [str(event.id), str(later_event.id)]


def test_event_without_pending_application_is_not_listed():
    application = ApplicationFactory(status=ApplicationStatus.ACCEPTED)

    assert list_event_ids(application.event.owner) == []


def test_ended_event_is_not_listed():
    event = EventFactory(starts_at=get_current_time() - timedelta(days=9))
    ApplicationFactory(event=event)

    assert list_event_ids(event.owner) == []


def test_event_is_not_listed_for_its_applicant():
    application = ApplicationFactory()

    assert list_event_ids(application.applicant) == []
