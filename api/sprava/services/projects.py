"""Projects. Every transition holds the lock of the project's order."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, or_, select, update
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.notification import NotificationKind
from sprava.models.order import OrderStatus
from sprava.models.project import ONGOING_PROJECT_STATUSES, Project, ProjectStatus
from sprava.models.user import User
from sprava.services.entities import fetch_entity, lock_entity
from sprava.services.notifications import notify_user


def get_project(session: Session, *, project_id: UUID, party: User) -> Project:
    return fetch_entity(session, select_own_projects(party).where(Project.id == project_id))


def select_own_projects(party: User) -> Select[Project]:
    return select(Project).where(
        or_(Project.client_id == party.id, Project.performer_id == party.id)
    )


def build_awaiting_confirmation_filter(client: User) -> ColumnElement[bool]:
    return and_(Project.client_id == client.id, Project.status == ProjectStatus.DONE_PENDING)


def list_own_projects(session: Session, *, party: User, page_request: PageRequest) -> Page[Project]:
    priority = case(
        (build_awaiting_confirmation_filter(party), 2),
        (Project.status.in_(ONGOING_PROJECT_STATUSES), 1),
        else_=0,
    )
    statement = select_own_projects(party)
    sort_keys = (priority, Project.created_at, Project.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def mark_project_done(session: Session, *, project_id: UUID, performer: User) -> Project:
    project = _lock_project(session, project_id=project_id, party=performer)
    if project.performer_id != performer.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    _require_status(project, ProjectStatus.ACTIVE)

    project.status = ProjectStatus.DONE_PENDING
    project.marked_done_at = get_current_time()
    _notify_other_party(session, project, performer, NotificationKind.PROJECT_MARKED_DONE)
    return project


def confirm_project(session: Session, *, project_id: UUID, client: User) -> Project:
    project = _lock_project_awaiting_confirmation(session, project_id=project_id, client=client)
    project.status = ProjectStatus.COMPLETED
    project.completed_at = get_current_time()
    project.order.status = OrderStatus.CLOSED
    session.execute(
        update(User)
        .where(User.id == project.performer_id)
        .values(completed_project_count=User.completed_project_count + 1)
    )
    _notify_other_party(session, project, client, NotificationKind.PROJECT_COMPLETED)
    return project


def reopen_project(session: Session, *, project_id: UUID, client: User) -> Project:
    project = _lock_project_awaiting_confirmation(session, project_id=project_id, client=client)
    project.status = ProjectStatus.ACTIVE
    project.marked_done_at = None
    _notify_other_party(session, project, client, NotificationKind.PROJECT_REOPENED)
    return project


def cancel_project(
    session: Session, *, project_id: UUID, party: User, reason: str | None
) -> Project:
    """Cancel the project and reopen its order. `reason` is None for an account deletion."""
    project = _lock_project(session, project_id=project_id, party=party)
    _require_status(project, *ONGOING_PROJECT_STATUSES)

    project.status = ProjectStatus.CANCELLED
    project.cancel_reason = reason
    project.cancelled_by_id = party.id
    project.order.status = OrderStatus.OPEN
    _notify_other_party(session, project, party, NotificationKind.PROJECT_CANCELLED)
    return project


def _lock_project(session: Session, *, project_id: UUID, party: User) -> Project:
    project = get_project(session, project_id=project_id, party=party)
    lock_entity(session, project.order)
    session.refresh(project)
    return project


def _lock_project_awaiting_confirmation(
    session: Session, *, project_id: UUID, client: User
) -> Project:
    project = _lock_project(session, project_id=project_id, party=client)
    if project.client_id != client.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    _require_status(project, ProjectStatus.DONE_PENDING)
    return project


def _require_status(project: Project, *allowed_statuses: ProjectStatus) -> None:
    if project.status not in allowed_statuses:
        raise ApiError(ErrorCode.INVALID_STATUS, f"orders.project_{project.status}")


def _notify_other_party(
    session: Session, project: Project, actor: User, kind: NotificationKind
) -> None:
    recipient = project.get_other_party(actor)
    notify_user(session, recipient, kind, link_path=project.link_path, listing=project.order)
