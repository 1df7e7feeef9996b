"""Reminders of what is due tomorrow, and of work that awaits confirmation."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from sprava.core.clock import (
    MARKET_TIME_ZONE,
    get_current_date,
    get_current_time,
    get_day_end,
    get_day_start,
)
from sprava.core.pagination import ItemT, PageRequest, SortKey, fetch_page
from sprava.models.application import Application, ApplicationStatus
from sprava.models.booking import Booking, BookingStatus
from sprava.models.event import Event
from sprava.models.listing import Listing
from sprava.models.notification import NotificationKind
from sprava.models.project import Project, ProjectStatus
from sprava.models.user import User
from sprava.services.notifications import notify_user

# Hours of the day in MARKET_TIME_ZONE.
REMINDER_HOURS = range(10, 21)
CONFIRMATION_DELAY = timedelta(days=3)
# Keeps abandoned projects out of every later run.
MAX_CONFIRMATION_AGE = timedelta(days=30)
BATCH_SIZE = 500


@dataclass(frozen=True)
class Reminder:
    kind: NotificationKind
    recipients: Sequence[User]
    link_path: str
    listing: Listing
    # Part of the deduplication key, so that a rescheduled subject gets a new reminder.
    occurrence: date | None


def is_reminder_hour() -> bool:
    return get_current_time().astimezone(MARKET_TIME_ZONE).hour in REMINDER_HOURS


def iterate_due_reminders(session: Session) -> Iterator[Reminder]:
    """Yield today's reminders, sent or not. The caller may commit between items."""
    tomorrow = get_current_date() + timedelta(days=1)
    yield from _iterate_project_reminders(session, tomorrow)
    yield from _iterate_booking_reminders(session, tomorrow)
    yield from _iterate_event_reminders(session, tomorrow)
    yield from _iterate_confirmation_reminders(session)


def send_reminder(session: Session, reminder: Reminder) -> None:
    for recipient in reminder.recipients:
        notify_user(
            session,
            recipient,
            reminder.kind,
            link_path=reminder.link_path,
            listing=reminder.listing,
            deduplication_key=f"{reminder.link_path}:{reminder.occurrence}",
        )


def _iterate_project_reminders(session: Session, day: date) -> Iterator[Reminder]:
    kind = NotificationKind.PROJECT_REMINDER
    statement = select(Project).where(Project.status == ProjectStatus.ACTIVE, Project.date == day)
    for project in _iterate_rows(session, statement, Project.id):
        parties = (project.client, project.performer)
        yield Reminder(kind, parties, project.link_path, project.order, day)


def _iterate_booking_reminders(session: Session, day: date) -> Iterator[Reminder]:
    """A one-day booking gets only the pick-up reminder."""
    statement = select(Booking).where(
        Booking.status == BookingStatus.APPROVED,
        or_(Booking.start_date == day, Booking.end_date == day),
    )
    for booking in _iterate_rows(session, statement, Booking.id):
        kind = (
            NotificationKind.BOOKING_PICK_UP_REMINDER
            if booking.start_date == day
            else NotificationKind.BOOKING_RETURN_REMINDER
        )
        parties = (booking.renter, booking.owner)
        yield Reminder(kind, parties, booking.link_path, booking.equipment, day)


def _iterate_event_reminders(session: Session, day: date) -> Iterator[Reminder]:
    statement = select(Event).where(
        Event.is_scheduled,
        Event.deleted_at.is_(None),
        Event.owner.has(User.suspended_at.is_(None)),
        Event.starts_at >= get_day_start(day),
        Event.starts_at < get_day_end(day),
    )
    for event in _iterate_rows(session, statement, Event.id):
        recipients = (event.owner, *_list_accepted_applicants(session, event))
        yield Reminder(NotificationKind.EVENT_REMINDER, recipients, event.link_path, event, day)


def _iterate_confirmation_reminders(session: Session) -> Iterator[Reminder]:
    kind = NotificationKind.PROJECT_CONFIRMATION_REMINDER
    now = get_current_time()
    statement = select(Project).where(
        Project.status == ProjectStatus.DONE_PENDING,
        Project.marked_done_at.between(now - MAX_CONFIRMATION_AGE, now - CONFIRMATION_DELAY),
    )
    for project in _iterate_rows(session, statement, Project.id):
        yield Reminder(
            kind, [project.client], project.link_path, project.order, project.marked_done_at
        )


def _list_accepted_applicants(session: Session, event: Event) -> Sequence[User]:
    return session.scalars(
        select(User)
        .join(Application, Application.applicant_id == User.id)
        .where(Application.event_id == event.id, Application.status == ApplicationStatus.ACCEPTED)
    ).all()


def _iterate_rows(session: Session, statement: Select[ItemT], sort_key: SortKey) -> Iterator[ItemT]:
    """Read `statement` in batches. Unlike a server-side cursor, this survives a commit."""
    cursor = None
    while True:
        page_request = PageRequest(cursor=cursor, limit=BATCH_SIZE)
        page = fetch_page(session, statement, page_request, sort_keys=[sort_key], descending=False)
        yield from page.items
        if page.next_cursor is None:
            return
        cursor = page.next_cursor
