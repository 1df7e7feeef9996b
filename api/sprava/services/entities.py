"""Loading, locking and updating of any entity."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, literal, select
from sqlalchemy.orm import Session, object_mapper

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.base import Entity

EntityT = TypeVar("EntityT", bound=Entity)

# Validated request values, keyed by model attribute name.
FieldValues = Mapping[str, Any]


def fetch_entity(session: Session, statement: Select[EntityT], **parameters: object) -> EntityT:
    """Return the row that `statement` selects with the bound `parameters`, or raise NOT_FOUND."""
    entity = session.scalar(statement, parameters)
    if entity is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return entity


def list_entities(session: Session, model: type[EntityT], ids: Sequence[UUID]) -> Sequence[EntityT]:
    if not ids:
        return []
    # One array parameter, because a statement takes at most 65,535 parameters.
    return session.scalars(select(model).where(model.id == any_(literal(ids, ARRAY(Uuid))))).all()


def lock_entity(session: Session, entity: Entity) -> None:
    """Lock the row of `entity` until the transaction ends, and reload its attributes."""
    id_column = object_mapper(entity).primary_key[0]
    session.flush()
    # Lock first: under READ COMMITTED only the next statement sees the previous holder's writes.
    session.execute(select(id_column).where(id_column == entity.id).with_for_update(key_share=True))
    session.refresh(entity)


def apply_changes(entity: object, values: FieldValues) -> set[str]:
    """Assign `values` to `entity` and return the names of the attributes that changed."""
    changed_names = {name for name, value in values.items() if getattr(entity, name) != value}
    for name in changed_names:
        setattr(entity, name, values[name])
    return changed_names
