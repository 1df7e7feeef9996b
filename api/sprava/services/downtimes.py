from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_date
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.downtime import Downtime
from sprava.models.equipment import Equipment
from sprava.models.user import User
from sprava.services.availability import require_available_units, validate_reservation_dates
from sprava.services.entities import FieldValues, fetch_entity
from sprava.services.equipment import lock_own_equipment
from sprava.services.listings import get_listing


def list_downtimes(
    session: Session, *, equipment_id: UUID, owner: User, page_request: PageRequest
) -> Page[Downtime]:
    """List the downtimes that have not ended, soonest first."""
    equipment = get_listing(session, Equipment, listing_id=equipment_id, viewer=owner)
    if equipment.owner_id != owner.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    statement = select(Downtime).where(
        Downtime.equipment_id == equipment.id, Downtime.end_date >= get_current_date()
    )
    sort_keys = (Downtime.start_date, Downtime.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=False)


def create_downtime(
    session: Session, *, equipment_id: UUID, owner: User, values: FieldValues
) -> Downtime:
    equipment = lock_own_equipment(session, equipment_id=equipment_id, owner=owner)
    downtime = Downtime(equipment=equipment, **values)
    validate_reservation_dates(downtime)
    require_available_units(session, equipment, downtime)
    session.add(downtime)
    session.flush()
    return downtime


def delete_downtime(
    session: Session, *, equipment_id: UUID, downtime_id: UUID, owner: User
) -> None:
    equipment = lock_own_equipment(session, equipment_id=equipment_id, owner=owner)
    statement = select(Downtime).where(
        Downtime.id == downtime_id, Downtime.equipment_id == equipment.id
    )
    session.delete(fetch_entity(session, statement))
