from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Numeric, case, cast, extract, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.application import Application
from sprava.models.event import Event, EventStatus
from sprava.models.notification import NotificationKind
from sprava.models.user import Role, User
from sprava.services import applications as application_service
from sprava.services import listings as listing_service
from sprava.services.entities import FieldValues, apply_changes
from sprava.services.event_plans import detach_plan_items, notify_suppliers
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.uploads import require_own_upload
from sprava.services.users import require_role

MAX_EVENT_DURATION = timedelta(days=365)

# A change to any of these attributes moves the event.
_TIME_AND_LOCATION_NAMES = {"starts_at", "ends_at", "city", "venue"}


def list_own_events(session: Session, *, organizer: User, page_request: PageRequest) -> Page[Event]:
    """List scheduled events soonest first, then ended and cancelled ones latest first."""
    start_seconds = cast(extract("epoch", Event.starts_at), Numeric)
    priority_keys = (
        case((Event.is_scheduled, 1), else_=0),
        case((Event.is_scheduled, -start_seconds), else_=start_seconds),
    )
    return listing_service.list_own_listings(
        session, Event, owner=organizer, page_request=page_request, priority_keys=priority_keys
    )


def list_events_awaiting_decision(
    session: Session, *, organizer: User, page_request: PageRequest
) -> Page[Event]:
    """List the events with applications that `organizer` can still accept, soonest first."""
    event_ids = select(Application.event_id).where(
        application_service.build_awaiting_decision_filter(organizer)
    )
    statement = select(Event).where(Event.id.in_(event_ids))
    sort_keys = (Event.starts_at, Event.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=False)


def create_event(session: Session, *, organizer: User, values: FieldValues) -> Event:
    require_role(organizer, Role.ORGANIZER)
    event = Event(owner=organizer, status=EventStatus.PUBLISHED, **values)
    _validate_event(session, event, changed_names=set(values))
    listing_service.save_listing(session, event)
    return event


def update_event(
    session: Session, *, event_id: UUID, organizer: User, values: FieldValues
) -> Event:
    event = listing_service.lock_own_listing(session, Event, listing_id=event_id, owner=organizer)
    if event.status is EventStatus.CANCELLED:
        raise ApiError(ErrorCode.INVALID_STATUS, "events.cancelled")

    changed_names = apply_changes(event, values)
    _validate_event(session, event, changed_names=changed_names)
    listing_service.save_listing(session, event)
    if event.is_scheduled and changed_names & _TIME_AND_LOCATION_NAMES:
        application_service.notify_active_applicants(session, event, NotificationKind.EVENT_MOVED)
        notify_suppliers(
            session,
            event,
            project_kind=NotificationKind.PROJECT_EVENT_MOVED,
            booking_kind=NotificationKind.BOOKING_EVENT_MOVED,
        )
    return event


def cancel_event(session: Session, *, event_id: UUID, organizer: User, reason: str) -> Event:
    event = listing_service.lock_own_listing(session, Event, listing_id=event_id, owner=organizer)
    application_service.require_scheduled_event(event)
    event.cancel_reason = reason
    _mark_event_cancelled(session, event)
    application_service.reject_pending_applications(session, event)
    return event


def delete_event(session: Session, *, event_id: UUID, organizer: User) -> None:
    lock_involved_listings(session, organizer)
    event = listing_service.lock_own_listing(session, Event, listing_id=event_id, owner=organizer)
    remove_event(session, event)


def remove_event(session: Session, event: Event) -> None:
    """Soft-delete `event` without checking permissions, cancelling it if scheduled.

    The caller holds `lock_involved_listings` for its owner.
    """
    if event.is_scheduled:
        _mark_event_cancelled(session, event)
    application_service.reject_pending_applications(session, event)
    detach_plan_items(session, event)
    listing_service.mark_listing_deleted(event)


def _validate_event(session: Session, event: Event, *, changed_names: set[str]) -> None:
    if "starts_at" in changed_names:
        _reject_past_time(event.starts_at, field="startsAt")
    if event.ends_at <= event.starts_at:
        raise InvalidFieldError("endsAt", "validation.end_before_start")
    if "ends_at" in changed_names:
        _reject_past_time(event.ends_at, field="endsAt")
    if event.ends_at - event.starts_at > MAX_EVENT_DURATION:
        raise InvalidFieldError("endsAt", "events.duration_too_long")
    if "cover" in changed_names:
        require_own_upload(session, owner=event.owner, file_name=event.cover, field="coverUrl")


def _reject_past_time(instant: datetime, *, field: str) -> None:
    # Time pickers have no seconds, so the current minute counts as the present.
    if instant < get_current_time().replace(second=0, microsecond=0):
        raise InvalidFieldError(field, "events.time_in_past")


def _mark_event_cancelled(session: Session, event: Event) -> None:
    event.status = EventStatus.CANCELLED
    application_service.notify_active_applicants(session, event, NotificationKind.EVENT_CANCELLED)
    notify_suppliers(
        session,
        event,
        project_kind=NotificationKind.PROJECT_EVENT_CANCELLED,
        booking_kind=NotificationKind.BOOKING_EVENT_CANCELLED,
    )
