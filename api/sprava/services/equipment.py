from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.booking import Booking, BookingStatus
from sprava.models.equipment import Equipment
from sprava.models.user import Role, User
from sprava.services import listings as listing_service
from sprava.services.availability import require_sufficient_quantity
from sprava.services.bookings import decline_requested_bookings
from sprava.services.entities import FieldValues, apply_changes
from sprava.services.users import require_role


def create_equipment(session: Session, *, owner: User, values: FieldValues) -> Equipment:
    require_role(owner, Role.RENTAL)
    equipment = Equipment(owner=owner, **values)
    listing_service.save_listing(session, equipment)
    return equipment


def update_equipment(
    session: Session, *, equipment_id: UUID, owner: User, values: FieldValues
) -> Equipment:
    equipment = lock_own_equipment(session, equipment_id=equipment_id, owner=owner)
    changed_names = apply_changes(equipment, values)
    listing_service.save_listing(session, equipment)
    if "quantity" in changed_names:
        require_sufficient_quantity(session, equipment)
    return equipment


def delete_equipment(session: Session, *, equipment_id: UUID, owner: User) -> None:
    equipment = lock_own_equipment(session, equipment_id=equipment_id, owner=owner)
    has_approved_booking = exists().where(
        Booking.equipment_id == equipment.id, Booking.status == BookingStatus.APPROVED
    )
    if session.scalar(select(has_approved_booking)):
        raise ApiError(ErrorCode.ACTIVE_BOOKINGS_EXIST, "rental.active_bookings_exist")
    remove_equipment(session, equipment)


def remove_equipment(session: Session, equipment: Equipment) -> None:
    """Soft-delete the locked `equipment` without checking permissions or approved bookings."""
    decline_requested_bookings(session, equipment)
    listing_service.mark_listing_deleted(equipment)


def lock_own_equipment(session: Session, *, equipment_id: UUID, owner: User) -> Equipment:
    return listing_service.lock_own_listing(
        session, Equipment, listing_id=equipment_id, owner=owner
    )
