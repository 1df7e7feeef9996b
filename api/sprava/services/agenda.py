"""The agenda: one dated list across all roles of a user."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy import Date, and_, cast, func, or_, select
from sqlalchemy.orm import Session, joinedload

from sprava.core.clock import MARKET_TIME_ZONE
from sprava.models.application import Application, ApplicationStatus
from sprava.models.booking import CONFIRMED_BOOKING_STATUSES, Booking
from sprava.models.event import Event, EventStatus
from sprava.models.listing import LISTING_SUMMARY_COLUMNS, Listing
from sprava.models.project import Project, ProjectStatus
from sprava.models.reservation import count_days
from sprava.models.user import USER_SUMMARY_COLUMNS, User
from sprava.services.availability import validate_date_range
from sprava.services.booking_queries import select_own_bookings
from sprava.services.projects import select_own_projects
from sprava.services.visibility import build_readable_listing_filter

MAX_AGENDA_DAYS = 400

# The actual date for a returned booking, the agreed one otherwise.
_RETURN_DATE = func.coalesce(
    cast(func.timezone(MARKET_TIME_ZONE.key, Booking.returned_at), Date), Booking.end_date
)


class AgendaEntryKind(StrEnum):
    PROJECT = "project"
    PICK_UP = "pick_up"
    RETURN = "return"
    OWN_EVENT = "own_event"
    APPLICATION = "application"


@dataclass(frozen=True)
class AgendaPeriod:
    """The days from `start_date` to `end_date` in `time_zone`, both inclusive."""

    start_date: date
    end_date: date
    time_zone: ZoneInfo

    @property
    def starts_at(self) -> datetime:
        return datetime.combine(self.start_date, time.min, self.time_zone)

    @property
    def ends_at(self) -> datetime:
        """The exclusive upper bound."""
        return datetime.combine(self.end_date + timedelta(days=1), time.min, self.time_zone)

    def list_dates(self) -> list[date]:
        day_count = count_days(self.start_date, self.end_date)
        return [self.start_date + timedelta(days=offset) for offset in range(day_count)]

    def contains_date(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date

    def convert_to_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()


@dataclass(frozen=True)
class AgendaEntry:
    kind: AgendaEntryKind
    subject: Project | Booking | Event
    title: str
    start_date: date
    end_date: date
    is_job: bool = False
    role: str | None = None

    @property
    def link_path(self) -> str:
        return self.subject.link_path


@dataclass(frozen=True)
class Agenda:
    items: list[AgendaEntry]
    conflict_dates: list[date]


def get_agenda(session: Session, *, user: User, period: AgendaPeriod) -> Agenda:
    validate_date_range(period.start_date, period.end_date, max_day_count=MAX_AGENDA_DAYS)
    pick_ups, returns = _list_booking_entries(session, user, period)
    # The sort is stable, so this is also the order within a day.
    entries = [
        *pick_ups,
        *_list_event_entries(session, user, period),
        *_list_project_entries(session, user, period),
        *returns,
    ]
    entries.sort(key=lambda entry: entry.start_date)
    jobs = [entry for entry in entries if entry.is_job]
    conflict_dates = [day for day in period.list_dates() if _count_entries(jobs, day) > 1]
    return Agenda(items=entries, conflict_dates=conflict_dates)


def _count_entries(entries: list[AgendaEntry], day: date) -> int:
    return sum(entry.start_date <= day <= entry.end_date for entry in entries)


def _list_project_entries(session: Session, user: User, period: AgendaPeriod) -> list[AgendaEntry]:
    projects = session.scalars(
        select_own_projects(user)
        .where(
            Project.status != ProjectStatus.CANCELLED,
            Project.date.between(period.start_date, period.end_date),
        )
        .order_by(Project.created_at)
    )
    return [
        AgendaEntry(
            kind=AgendaEntryKind.PROJECT,
            subject=project,
            title=project.order.title,
            start_date=project.date,
            end_date=project.date,
            is_job=project.performer_id == user.id and project.status is ProjectStatus.ACTIVE,
        )
        for project in projects
        if project.date is not None
    ]


def _list_booking_entries(
    session: Session, user: User, period: AgendaPeriod
) -> tuple[list[AgendaEntry], list[AgendaEntry]]:
    """Return the pick-ups and the returns."""
    rows = session.execute(
        select_own_bookings(user)
        .add_columns(_RETURN_DATE)
        .options(
            joinedload(Booking.equipment).load_only(*LISTING_SUMMARY_COLUMNS),
            joinedload(Booking.equipment).lazyload(Listing.owner),
            joinedload(Booking.owner).load_only(*USER_SUMMARY_COLUMNS),
            joinedload(Booking.renter).load_only(*USER_SUMMARY_COLUMNS),
        )
        .where(
            Booking.status.in_(CONFIRMED_BOOKING_STATUSES),
            or_(
                Booking.start_date.between(period.start_date, period.end_date),
                _RETURN_DATE.between(period.start_date, period.end_date),
            ),
        )
        .order_by(Booking.created_at)
    ).all()
    pick_ups = [
        _build_booking_entry(AgendaEntryKind.PICK_UP, booking, booking.start_date)
        for booking, _ in rows
        if period.contains_date(booking.start_date)
    ]
    returns = [
        _build_booking_entry(AgendaEntryKind.RETURN, booking, return_date)
        for booking, return_date in rows
        if period.contains_date(return_date)
    ]
    return pick_ups, returns


def _build_booking_entry(kind: AgendaEntryKind, booking: Booking, day: date) -> AgendaEntry:
    return AgendaEntry(kind, booking, booking.equipment_name, start_date=day, end_date=day)


def _list_event_entries(session: Session, user: User, period: AgendaPeriod) -> list[AgendaEntry]:
    event_filter = and_(
        Event.status == EventStatus.PUBLISHED,
        Event.starts_at < period.ends_at,
        Event.ends_at > period.starts_at,
        build_readable_listing_filter(user),
    )
    own_events = session.scalars(
        select(Event).where(Event.build_owner_filter(user), event_filter)
    ).all()
    applications = session.scalars(
        select(Application)
        .join(Application.event)
        .where(
            Application.applicant_id == user.id,
            Application.status == ApplicationStatus.ACCEPTED,
            event_filter,
        )
    )
    roles_by_event = {application.event: application.role for application in applications}
    return [
        AgendaEntry(
            kind=AgendaEntryKind.OWN_EVENT if event in own_events else AgendaEntryKind.APPLICATION,
            subject=event,
            title=event.title,
            start_date=period.convert_to_date(event.starts_at),
            # `ends_at` is exclusive: an event that ends at midnight does not occupy the next day.
            end_date=period.convert_to_date(event.ends_at - timedelta.resolution),
            is_job=True,
            role=roles_by_event.get(event),
        )
        for event in sorted([*own_events, *roles_by_event], key=lambda event: event.starts_at)
    ]
