"""The agenda: one dated list across all roles of a user."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ScalarSelect,
    Select,
    SQLColumnExpression,
    case,
    func,
    select,
)
from sqlalchemy.orm import Session, joinedload

from sprava.models.booking import Booking
from sprava.models.event import Event
from sprava.models.listing import LISTING_SUMMARY_COLUMNS, Listing
from sprava.models.project import Project, ProjectStatus
from sprava.models.user import USER_SUMMARY_COLUMNS, User
from sprava.services.agenda_statements import (
    RETURN_DATE,
    AgendaPeriod,
    select_applications,
    select_bookings,
    select_own_events,
    select_projects,
)
from sprava.services.availability import validate_date_range

MAX_AGENDA_DAYS = 400


class AgendaEntryKind(StrEnum):
    PROJECT = "project"
    PICK_UP = "pick_up"
    RETURN = "return"
    OWN_EVENT = "own_event"
    APPLICATION = "application"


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


def find_first_date(session: Session, *, user: User, period: AgendaPeriod) -> date | None:
    """Return the first day of `period` that has an entry, without loading the entries."""
    validate_date_range(period.start_date, period.end_date, max_day_count=MAX_AGENDA_DAYS)
    booking_date = case(
        (Booking.start_date >= period.start_date, Booking.start_date), else_=RETURN_DATE
    )
    statement = select(
        func.least(
            _select_minimum(select_projects(user, period), Project.date),
            _select_minimum(select_bookings(user, period), booking_date),
        ),
        func.least(
            _select_minimum(select_own_events(user, period), Event.starts_at),
            _select_minimum(select_applications(user, period), Event.starts_at),
        ),
    )
    first_date, first_event_time = session.execute(statement).one()
    dates: list[date] = [first_date] if first_date else []
    if first_event_time:
        dates.append(period.convert_to_date(max(first_event_time, period.starts_at)))
    return min(dates, default=None)


def _select_minimum(statement: Select[Any], column: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    return statement.with_only_columns(
        func.min(column), maintain_column_froms=True
    ).scalar_subquery()


def _count_entries(entries: list[AgendaEntry], day: date) -> int:
    return sum(entry.start_date <= day <= entry.end_date for entry in entries)


def _list_project_entries(session: Session, user: User, period: AgendaPeriod) -> list[AgendaEntry]:
    projects = session.scalars(select_projects(user, period).order_by(Project.created_at))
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
        select_bookings(user, period)
        .add_columns(RETURN_DATE)
        .options(
            joinedload(Booking.equipment).load_only(*LISTING_SUMMARY_COLUMNS),
            joinedload(Booking.equipment).lazyload(Listing.owner),
            joinedload(Booking.owner).load_only(*USER_SUMMARY_COLUMNS),
            joinedload(Booking.renter).load_only(*USER_SUMMARY_COLUMNS),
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
    own_events = session.scalars(select_own_events(user, period)).all()
    applications = session.scalars(select_applications(user, period))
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
