"""Applications. Every change to an application holds the lock of its event."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, or_, select, update
from sqlalchemy.orm import Session, contains_eager

from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.application import ACTIVE_APPLICATION_STATUSES, Application, ApplicationStatus
from sprava.models.event import Event, EventStatus
from sprava.models.notification import NotificationKind, NotificationSource
from sprava.models.user import User
from sprava.services import listings as listing_service
from sprava.services.entities import fetch_entity, lock_entity
from sprava.services.notifications import notify_user, notify_users
from sprava.services.visibility import (
    ViewerExpression,
    build_content_filter,
    build_unreported_filter,
)


def list_event_applications(
    session: Session,
    *,
    event_id: UUID,
    viewer: User,
    role: str | None,
    status: ApplicationStatus | None,
    page_request: PageRequest,
) -> Page[Application]:
    """List all applications for the organizer, and only their own for any other `viewer`."""
    event = listing_service.get_listing(session, Event, listing_id=event_id, viewer=viewer)
    statement = select_visible_applications(viewer).where(Application.event_id == event.id)
    if role is not None:
        statement = statement.where(Application.role == role)
    if status is not None:
        statement = statement.where(Application.status == status)
    priority = case(
        (Application.status == ApplicationStatus.PENDING, 3),
        (Application.status == ApplicationStatus.ACCEPTED, 2),
        (Application.status == ApplicationStatus.REJECTED, 1),
        else_=0,
    )
    sort_keys = (priority, Application.created_at, Application.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def list_own_applications(
    session: Session, *, applicant: User, page_request: PageRequest
) -> Page[Application]:
    statement = (
        select(Application)
        .join(Application.event)
        .where(
            Application.applicant_id == applicant.id,
            or_(
                Application.status == ApplicationStatus.ACCEPTED,
                build_unreported_filter(applicant, Application.event_id),
            ),
        )
    )
    is_current = and_(Application.status.in_(ACTIVE_APPLICATION_STATUSES), Event.is_scheduled)
    sort_keys = (case((is_current, 1), else_=0), Application.created_at, Application.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def select_visible_applications(viewer: User) -> Select[Application]:
    return (
        select(Application)
        .join(Application.event)
        .options(contains_eager(Application.event))
        .where(
            or_(Application.applicant_id == viewer.id, Event.owner_id == viewer.id),
            build_unhidden_application_filter(viewer),
        )
    )


def build_unhidden_application_filter(viewer: User) -> ColumnElement[bool]:
    return build_content_filter(
        viewer, content_id=Application.id, author_id=Application.applicant_id
    )


def build_awaiting_decision_filter(organizer: User) -> ColumnElement[bool]:
    """Match the pending applications that `organizer` can still accept."""
    return and_(
        Application.status == ApplicationStatus.PENDING,
        Application.event_id.in_(
            select(Event.id).where(Event.build_owner_filter(organizer), Event.is_scheduled)
        ),
        build_unhidden_application_filter(organizer),
    )


def create_application(
    session: Session, *, event_id: UUID, applicant: User, note: str, role: str | None
) -> Application:
    event = listing_service.lock_listing(session, Event, listing_id=event_id, viewer=applicant)
    if event.owner_id == applicant.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "events.application_to_own_event")
    require_scheduled_event(event)
    if not event.is_opportunity:
        raise ApiError(ErrorCode.INVALID_STATUS, "events.not_opportunity")
    _reject_duplicate_application(session, event, applicant)
    if role is not None and role not in event.roles_wanted:
        raise InvalidFieldError("role", "events.role_not_listed")

    application = Application(event=event, applicant=applicant, note=note, role=role)
    session.add(application)
    update_application_counts(session, event)
    source = _build_notification_source(application)
    _notify_organizer(session, event, NotificationKind.APPLICATION_RECEIVED, source)
    return application


def accept_application(session: Session, *, application_id: UUID, organizer: User) -> Application:
    application = _lock_pending_application(session, application_id, organizer)
    require_scheduled_event(application.event)
    _set_status(session, application, ApplicationStatus.ACCEPTED)
    _notify_applicant(session, application, NotificationKind.APPLICATION_ACCEPTED)
    return application


def reject_application(session: Session, *, application_id: UUID, organizer: User) -> Application:
    application = _lock_pending_application(session, application_id, organizer)
    mark_application_rejected(session, application)
    return application


def withdraw_application(session: Session, *, application_id: UUID, applicant: User) -> Application:
    application = _get_application(session, application_id, applicant)
    if application.applicant_id != applicant.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    lock_application(session, application)
    _require_status(application, *ACTIVE_APPLICATION_STATUSES)
    require_scheduled_event(application.event)
    mark_application_withdrawn(session, application)
    return application


def require_scheduled_event(event: Event) -> None:
    if event.status is EventStatus.CANCELLED:
        raise ApiError(ErrorCode.INVALID_STATUS, "events.cancelled")
    if not event.is_scheduled:
        raise ApiError(ErrorCode.INVALID_STATUS, "events.ended")


def lock_application(session: Session, application: Application) -> None:
    lock_entity(session, application.event)
    session.refresh(application)


def mark_application_rejected(session: Session, application: Application) -> None:
    """Reject the active `application` of a locked event."""
    _set_status(session, application, ApplicationStatus.REJECTED)
    _notify_applicant(session, application, NotificationKind.APPLICATION_REJECTED)


def mark_application_withdrawn(session: Session, application: Application) -> None:
    """Withdraw the active `application` of a locked event."""
    # Without a source, the organizer learns of an ended agreement even after a block or a report.
    was_accepted = application.status is ApplicationStatus.ACCEPTED
    source = None if was_accepted else _build_notification_source(application)
    _set_status(session, application, ApplicationStatus.WITHDRAWN)
    _notify_organizer(session, application.event, NotificationKind.APPLICATION_WITHDRAWN, source)


def reject_pending_applications(session: Session, event: Event) -> None:
    """Send no APPLICATION_REJECTED: the locked `event` is cancelled or over."""
    session.execute(
        update(Application)
        .where(Application.event_id == event.id, Application.status == ApplicationStatus.PENDING)
        .values(status=ApplicationStatus.REJECTED)
    )
    event.pending_application_count = 0


def update_application_counts(session: Session, event: Event) -> None:
    """Recount the applications of the locked `event`."""
    event.application_count, event.pending_application_count = session.execute(
        select(
            func.count().filter(Application.status != ApplicationStatus.WITHDRAWN),
            func.count().filter(Application.status == ApplicationStatus.PENDING),
        ).where(Application.event_id == event.id, build_unhidden_application_filter(event.owner))
    ).one()


def notify_active_applicants(session: Session, event: Event, kind: NotificationKind) -> None:
    """Notify the accepted applicants, and the pending ones from whom `event` is not hidden."""
    is_event_visible = build_content_filter(
        ViewerExpression(User.id), content_id=Event.id, author_id=Event.owner_id
    )
    applicants = session.scalars(
        select(User)
        .join(Application)
        .join(Application.event)
        .where(
            Application.event_id == event.id,
            Application.status.in_(ACTIVE_APPLICATION_STATUSES),
            or_(Application.status == ApplicationStatus.ACCEPTED, is_event_visible),
        )
    ).all()
    notify_users(session, applicants, kind, link_path=event.link_path, listing=event)


def _notify_applicant(session: Session, application: Application, kind: NotificationKind) -> None:
    event = application.event
    notify_user(session, application.applicant, kind, link_path=event.link_path, listing=event)


def _build_notification_source(application: Application) -> NotificationSource:
    return NotificationSource(actor_id=application.applicant_id, content_id=application.id)


def _notify_organizer(
    session: Session, event: Event, kind: NotificationKind, source: NotificationSource | None
) -> None:
    link_path = f"{event.link_path}/applications"
    notify_user(session, event.owner, kind, link_path=link_path, listing=event, source=source)


def _get_application(session: Session, application_id: UUID, viewer: User) -> Application:
    statement = select_visible_applications(viewer).where(Application.id == application_id)
    return fetch_entity(session, statement)


def _lock_pending_application(
    session: Session, application_id: UUID, organizer: User
) -> Application:
    application = _get_application(session, application_id, organizer)
    if application.event.owner_id != organizer.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    lock_application(session, application)
    _require_status(application, ApplicationStatus.PENDING)
    return application


def _reject_duplicate_application(session: Session, event: Event, applicant: User) -> None:
    statement = select(Application.id).where(
        Application.event_id == event.id,
        Application.applicant_id == applicant.id,
        Application.status != ApplicationStatus.WITHDRAWN,
    )
    if session.scalar(statement) is not None:
        raise ApiError(ErrorCode.ALREADY_EXISTS, "events.already_applied")


def _require_status(application: Application, *allowed_statuses: ApplicationStatus) -> None:
    if application.status not in allowed_statuses:
        raise ApiError(ErrorCode.INVALID_STATUS, f"events.application_{application.status}")


def _set_status(session: Session, application: Application, status: ApplicationStatus) -> None:
    application.status = status
    update_application_counts(session, application.event)
