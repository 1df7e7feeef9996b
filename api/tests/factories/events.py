from datetime import UTC, datetime, timedelta

import factory

from sprava.core.clock import get_current_time
from sprava.models.application import Application, ApplicationStatus
from sprava.models.event import Event, EventStatus
from tests.factories.base import ModelFactory
from tests.factories.equipment import BookingFactory
from tests.factories.listings import ListingFactory
from tests.factories.orders import ProjectFactory
from tests.factories.users import UserFactory


class EventFactory(ListingFactory):
    """A published opportunity that starts in 30 days and lasts 4 hours."""

    class Meta:
        model = Event

    class Params:
        ended = factory.Trait(starts_at=datetime(2020, 6, 19, 11, tzinfo=UTC))

    status = EventStatus.PUBLISHED
    starts_at = factory.LazyFunction(
        lambda: get_current_time().replace(microsecond=0) + timedelta(days=30)
    )
    ends_at = factory.LazyAttribute(lambda event: event.starts_at + timedelta(hours=4))
    is_opportunity = True


class ApplicationFactory(ModelFactory):
    class Meta:
        model = Application

    event = factory.SubFactory(EventFactory)
    applicant = factory.SubFactory(UserFactory)
    note = ""
    status = ApplicationStatus.PENDING

    @factory.post_generation
    def update_event_counts(self, _create, _extracted):
        self.event.application_count += self.status is not ApplicationStatus.WITHDRAWN
        self.event.pending_application_count += self.status is ApplicationStatus.PENDING


def create_planned_project(event, **fields):
    return ProjectFactory(client=event.owner, order__event_id=event.id, **fields)


def create_planned_booking(event, **fields):
    return BookingFactory(renter=event.owner, event_id=event.id, **fields)
