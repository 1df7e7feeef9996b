"""What a block, report, moderation decision or account deletion does to applications."""

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session, selectinload

from sprava.models.application import ACTIVE_APPLICATION_STATUSES, Application, ApplicationStatus
from sprava.models.event import Event
from sprava.models.user import User
from sprava.services import applications as application_service
from sprava.services.listing_locks import build_involved_listing_filter
from sprava.services.visibility import build_readable_listing_filter


def withdraw_user_applications(session: Session, applicant: User) -> None:
    _end_applications(session, applicant, Application.applicant_id == applicant.id)


def end_user_applications(session: Session, user: User) -> None:
    _end_applications(session, user, _build_party_filter(user))


def end_applications_between(session: Session, *, blocker: User, blocked_user: User) -> None:
    user_ids = (blocker.id, blocked_user.id)
    _end_applications(
        session, blocker, Application.applicant_id.in_(user_ids), Event.owner_id.in_(user_ids)
    )


def end_hidden_applications(session: Session, user: User) -> None:
    """End the pending applications that `user` can no longer open."""
    _end_applications(
        session,
        user,
        Application.status == ApplicationStatus.PENDING,
        _build_party_filter(user),
        or_(
            ~build_readable_listing_filter(user),
            ~application_service.build_unhidden_application_filter(user),
        ),
    )


def remove_application(session: Session, application: Application) -> None:
    """Erase the note of `application`, and withdraw it if it is active."""
    application_service.lock_application(session, application)
    application.note = ""
    if application.status in ACTIVE_APPLICATION_STATUSES:
        application_service.mark_application_withdrawn(session, application)


def _build_party_filter(user: User) -> ColumnElement[bool]:
    return or_(Application.applicant_id == user.id, Event.owner_id == user.id)


def _end_applications(session: Session, user: User, *conditions: ColumnElement[bool]) -> None:
    """Withdraw the matching applications that `user` sent, and reject those they received."""
    is_involved = build_involved_listing_filter(user.id)
    for application in _lock_active_applications(session, is_involved, *conditions):
        if application.applicant_id == user.id:
            application_service.mark_application_withdrawn(session, application)
        else:
            application_service.mark_application_rejected(session, application)


def _lock_active_applications(
    session: Session, *conditions: ColumnElement[bool]
) -> list[Application]:
    """Lock the active applications to scheduled events that match `conditions`."""
    statement = (
        select(Application)
        .join(Application.event)
        # Planning the default joins would take longer than running the statement.
        .options(selectinload(Application.event), selectinload(Application.applicant))
        .where(Application.status.in_(ACTIVE_APPLICATION_STATUSES), Event.is_scheduled, *conditions)
        # A fixed lock order prevents deadlocks.
        .order_by(Application.event_id)
    )
    applications = session.scalars(statement).all()
    for application in applications:
        application_service.lock_application(session, application)
    return [
        application
        for application in applications
        if application.status in ACTIVE_APPLICATION_STATUSES
    ]
