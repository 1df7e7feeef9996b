"""The rows that belong to a user's agenda in a period."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, Select, and_, cast, func, or_, select

from sprava.core.clock import MARKET_TIME_ZONE
from sprava.models.application import Application, ApplicationStatus
from sprava.models.booking import CONFIRMED_BOOKING_STATUSES, Booking
from sprava.models.event import Event, EventStatus
from sprava.models.project import Project, ProjectStatus
from sprava.models.reservation import count_days
from sprava.models.user import User
from sprava.services.booking_queries import select_own_bookings
from sprava.services.projects import select_own_projects
from sprava.services.visibility import build_readable_listing_filter

# The actual date for a returned booking, the agreed one otherwise.
RETURN_DATE = func.coalesce(
    cast(func.timezone(MARKET_TIME_ZONE.key, Booking.returned_at), Date), Booking.end_date
)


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


def select_projects(user: User, period: AgendaPeriod) -> Select[Project]:
    return select_own_projects(user).where(
        Project.status != ProjectStatus.CANCELLED,
        Project.date.between(period.start_date, period.end_date),
    )


def select_bookings(user: User, period: AgendaPeriod) -> Select[Booking]:
    return select_own_bookings(user).where(
        Booking.status.in_(CONFIRMED_BOOKING_STATUSES),
        or_(
            Booking.start_date.between(period.start_date, period.end_date),
            RETURN_DATE.between(period.start_date, period.end_date),
        ),
    )


def select_own_events(user: User, period: AgendaPeriod) -> Select[Event]:
    return select(Event).where(Event.build_owner_filter(user), _build_event_filter(user, period))


def select_applications(user: User, period: AgendaPeriod) -> Select[Application]:
    return (
        select(Application)
        .join(Application.event)
        .where(
            Application.applicant_id == user.id,
            Application.status == ApplicationStatus.ACCEPTED,
            _build_event_filter(user, period),
        )
    )


def _build_event_filter(user: User, period: AgendaPeriod) -> ColumnElement[bool]:
    return and_(
        Event.status == EventStatus.PUBLISHED,
        Event.starts_at < period.ends_at,
        Event.ends_at > period.starts_at,
        build_readable_listing_filter(user),
    )
