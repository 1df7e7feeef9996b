from datetime import date
from typing import Annotated, Literal
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sprava.core.clock import MARKET_TIME_ZONE
from sprava.schemas.base import RequestSchema, ResponseSchema, build_memoizing_validator
from sprava.schemas.bookings import BookingResponse
from sprava.schemas.events import EventResponse
from sprava.schemas.projects import ProjectResponse
from sprava.schemas.request_fields import CalendarDate
from sprava.services.agenda import AgendaEntryKind
from sprava.services.agenda_statements import AgendaPeriod

_TIME_ZONE_NAMES = available_timezones()


def _validate_time_zone_name(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise PydanticCustomError("time_zone_unknown", "timeZone is not an IANA time zone name")
    return name


class AgendaQuery(RequestSchema):
    """`timeZone` is the IANA name of the zone in which events are assigned to days."""

    start_date: CalendarDate
    end_date: CalendarDate
    time_zone: Annotated[str, AfterValidator(_validate_time_zone_name)] = MARKET_TIME_ZONE.key

    @property
    def period(self) -> AgendaPeriod:
        return AgendaPeriod(self.start_date, self.end_date, ZoneInfo(self.time_zone))


class AgendaEntryResponse(ResponseSchema):
    title: str
    link_path: str
    start_date: date
    end_date: date
    is_job: bool


class AgendaProjectEntry(AgendaEntryResponse):
    kind: Literal[AgendaEntryKind.PROJECT]
    project: Annotated[ProjectResponse, Field(validation_alias="subject")]


class AgendaBookingEntry(AgendaEntryResponse):
    kind: Literal[AgendaEntryKind.PICK_UP, AgendaEntryKind.RETURN]
    booking: Annotated[
        BookingResponse, Field(validation_alias="subject"), build_memoizing_validator()
    ]


class AgendaEventEntry(AgendaEntryResponse):
    kind: Literal[AgendaEntryKind.OWN_EVENT, AgendaEntryKind.APPLICATION]
    event: Annotated[EventResponse, Field(validation_alias="subject")]
    role: str | None


class AgendaResponse(ResponseSchema):
    """An item covers each day from `startDate` to `endDate`; an event can exceed the period.

    `isJob` marks work that the user does: an own event, an accepted application, or an active
    project as its performer. `conflictDates` are the days of the period with two or more jobs.
    """

    items: list[
        Annotated[
            AgendaProjectEntry | AgendaBookingEntry | AgendaEventEntry, Field(discriminator="kind")
        ]
    ]
    conflict_dates: list[date]


class FirstAgendaDateResponse(ResponseSchema):
    """`firstDate` is the first day of the period that has an item, if there is one."""

    first_date: date | None
