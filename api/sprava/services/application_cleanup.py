"""Changes to applications that account deletion, blocking and moderation make unchecked."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from sprava.models.application import ACTIVE_APPLICATION_STATUSES, Application
from sprava.models.event import Event
from sprava.models.user import User
from sprava.services import applications as application_service
from sprava.services.entities import lock_entity


def withdraw_user_applications(session: Session, applicant: User) -> None:
    for application in _lock_active_applications(session, Application.applicant_id == applicant.id):
        application_service.mark_application_withdrawn(session, application)


def end_applications_between(session: Session, *, blocker: User, blocked_user: User) -> None:
    """Withdraw what `blocker` sent to `blocked_user`, and reject what `blocker` received."""
    user_ids = (blocker.id, blocked_user.id)
    applications = _lock_active_applications(
        session, Application.applicant_id.in_(user_ids), Event.owner_id.in_(user_ids)
    )
    for application in applications:
        if application.applicant_id == blocker.id:
            application_service.mark_application_withdrawn(session, application)
        else:
            application_service.mark_application_rejected(session, application)


def remove_application(session: Session, application: Application) -> None:
    """Erase the note of `application`, and withdraw it if it is active."""
    application_service.lock_application(session, application)
    application.note = ""
    if application.status in ACTIVE_APPLICATION_STATUSES:
        application_service.mark_application_withdrawn(session, application)


def refresh_application_counts(session: Session, user: User) -> None:
    """Recount the applications that `user` sent or received, after their visibility changed."""
    event_ids = (
        select(Application.event_id)
        .join(Application.event)
        .where(Event.owner_id == user.id)
        .union(select(Application.event_id).where(Application.applicant_id == user.id))
    )
    statement = select(Event).where(Event.id.in_(event_ids)).order_by(Event.id)
    for event in session.scalars(statement).all():
        lock_entity(session, event)
        application_service.update_application_counts(session, event)


def _lock_active_applications(
    session: Session, *conditions: ColumnElement[bool]
) -> list[Application]:
    """Lock the active applications to scheduled events that match `conditions`."""
    statement = (
        select(Application)
        .join(Application.event)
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
