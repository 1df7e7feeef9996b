from datetime import datetime, time, timedelta

from dev.server.seed.context import SeedContext
from dev.server.seed.records import ListingRecord, Record
from sprava.core.clock import MARKET_TIME_ZONE
from sprava.models.application import ApplicationStatus
from sprava.models.event import Event
from sprava.services.applications import (
    accept_application,
    create_application,
    reject_application,
    withdraw_application,
)
from sprava.services.events import cancel_event, create_event

DECISION_DELAY_DAYS = 1


class ApplicationRecord(Record):
    applicant: str
    created_day: float
    role: str
    note: str
    status: ApplicationStatus = ApplicationStatus.PENDING


class EventRecord(ListingRecord):
    start_day: int
    start_time: time
    duration_hours: float
    venue: str | None = None
    roles_wanted: tuple[str, ...] = ()
    applications: tuple[ApplicationRecord, ...] = ()
    cancel_reason: str | None = None


def seed_events(context: SeedContext) -> None:
    for key, record in EventRecord.load_file("events.toml").items():
        event = context.listings[key] = _seed_event(context, record)
        for application_record in record.applications:
            _seed_application(context, event, application_record)
        if record.cancel_reason:
            cancel_event(
                context.session,
                event_id=event.id,
                organizer=event.owner,
                reason=record.cancel_reason,
            )


def _seed_event(context: SeedContext, record: EventRecord) -> Event:
    start_date = context.get_date(record.start_day)
    starts_at = datetime.combine(start_date, record.start_time, MARKET_TIME_ZONE)
    values = context.build_listing_values(record) | {
        "venue": record.venue,
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=record.duration_hours),
        "is_opportunity": bool(record.roles_wanted),
        "roles_wanted": list(record.roles_wanted),
    }
    with context.set_clock(record.created_day):
        return create_event(context.session, organizer=context.users[record.owner], values=values)


def _seed_application(context: SeedContext, event: Event, record: ApplicationRecord) -> None:
    session = context.session
    applicant = context.users[record.applicant]
    with context.set_clock(record.created_day):
        application = create_application(
            session, event_id=event.id, applicant=applicant, note=record.note, role=record.role
        )
    with context.set_clock(record.created_day + DECISION_DELAY_DAYS):
        match record.status:
            case ApplicationStatus.ACCEPTED:
                accept_application(session, application_id=application.id, organizer=event.owner)
            case ApplicationStatus.REJECTED:
                reject_application(session, application_id=application.id, organizer=event.owner)
            case ApplicationStatus.WITHDRAWN:
                withdraw_application(session, application_id=application.id, applicant=applicant)
