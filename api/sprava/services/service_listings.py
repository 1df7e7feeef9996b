"""The listings in which performers offer their services."""

from uuid import UUID

from sqlalchemy.orm import Session

from sprava.models.service import Service
from sprava.models.user import Role, User
from sprava.services import listings as listing_service
from sprava.services.entities import FieldValues, apply_changes
from sprava.services.users import require_role


def create_service(session: Session, *, owner: User, values: FieldValues) -> Service:
    require_role(owner, Role.PERFORMER)
    service = Service(owner=owner, **values)
    listing_service.save_listing(session, service)
    return service


def update_service(
    session: Session, *, service_id: UUID, owner: User, values: FieldValues
) -> Service:
    service = listing_service.lock_own_listing(session, Service, listing_id=service_id, owner=owner)
    apply_changes(service, values)
    listing_service.save_listing(session, service)
    return service


def delete_service(session: Session, *, service_id: UUID, owner: User) -> None:
    service = listing_service.lock_own_listing(session, Service, listing_id=service_id, owner=owner)
    listing_service.mark_listing_deleted(service)
