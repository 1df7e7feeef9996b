"""iCalendar files (RFC 5545) for the phone's calendar."""

import re
from dataclasses import dataclass
from datetime import UTC, date, timedelta

import icalendar

from sprava.core.cities import localize_city
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.i18n import Language, translate_text
from sprava.models.booking import Booking, BookingStatus
from sprava.models.event import Event, EventStatus
from sprava.models.project import Project, ProjectStatus
from sprava.services.notification_content import build_deep_link

_PRODUCT_ID = "-//Sprava//Sprava//EN"
# RFC 5545 forbids these in text, and icalendar does not remove them.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")

_CALENDAR_STATUS_BY_BOOKING_STATUS = {
    BookingStatus.REQUESTED: icalendar.STATUS.TENTATIVE,
    BookingStatus.APPROVED: icalendar.STATUS.CONFIRMED,
    BookingStatus.RETURNED: icalendar.STATUS.CONFIRMED,
    BookingStatus.DECLINED: icalendar.STATUS.CANCELLED,
    BookingStatus.CANCELLED: icalendar.STATUS.CANCELLED,
}


@dataclass(frozen=True)
class CalendarFile:
    file_name: str
    content: str


def build_event_calendar_file(event: Event, language: Language) -> CalendarFile:
    city = localize_city(event.city, language)
    is_cancelled = event.status is EventStatus.CANCELLED
    return _build_calendar_file(
        event,
        summary=event.title,
        description=event.description,
        location=f"{event.venue}, {city}" if event.venue else city,
        # Unlike a local time, UTC is unambiguous during a clock change.
        start=event.starts_at.astimezone(UTC),
        end=event.ends_at.astimezone(UTC),
        status=icalendar.STATUS.CANCELLED if is_cancelled else icalendar.STATUS.CONFIRMED,
    )


def build_project_calendar_file(project: Project, language: Language) -> CalendarFile:
    if project.date is None:
        raise ApiError(ErrorCode.INVALID_STATUS, "calendar.project_without_date")
    is_cancelled = project.status is ProjectStatus.CANCELLED
    return _build_calendar_file(
        project,
        summary=project.order.title,
        description=translate_text("calendar.project_description", language, price=project.price),
        location=localize_city(project.order.city, language),
        start=project.date,
        end=project.date + timedelta(days=1),
        status=icalendar.STATUS.CANCELLED if is_cancelled else icalendar.STATUS.CONFIRMED,
    )


def build_booking_calendar_file(booking: Booking, language: Language) -> CalendarFile:
    return _build_calendar_file(
        booking,
        summary=translate_text(
            "calendar.booking_summary",
            language,
            name=booking.equipment_name,
            quantity=booking.quantity,
        ),
        description=translate_text(
            "calendar.booking_description",
            language,
            start_date=booking.start_date,
            end_date=booking.end_date,
            total=booking.total,
        ),
        location=localize_city(booking.equipment.city, language),
        start=booking.start_date,
        end=booking.end_date + timedelta(days=1),
        status=_CALENDAR_STATUS_BY_BOOKING_STATUS[booking.status],
    )


def _build_calendar_file(
    subject: Event | Project | Booking,
    *,
    summary: str,
    description: str,
    location: str,
    start: date,
    end: date,
    status: icalendar.STATUS,
) -> CalendarFile:
    """`start` and the exclusive `end` are dates for an all-day entry, datetimes otherwise."""
    link = build_deep_link(subject.link_path)
    component = icalendar.Event.new(
        # With a stable UID and an increasing SEQUENCE, a second import updates the first.
        uid=subject.id,
        sequence=max(int((subject.updated_at - subject.created_at).total_seconds()), 0),
        summary=_sanitize_text(summary),
        description=_sanitize_text(f"{description}\n\n{link}".lstrip()),
        location=_sanitize_text(location),
        start=start,
        end=end,
        status=status,
        url=link,
    )
    calendar = icalendar.Calendar.new(prodid=_PRODUCT_ID, subcomponents=[component])
    return CalendarFile(f"sprava-{start:%Y-%m-%d}.ics", calendar.to_ical().decode())


def _sanitize_text(text: str) -> str:
    # icalendar converts a backslash followed by "N" to a line break instead of escaping it.
    return _CONTROL_CHARACTERS.sub("", text).replace("\\N", "\\\N{WORD JOINER}N")
