from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.models.idempotency import IdempotencyRecord
from sprava.models.user import User


def acquire_idempotency_record(
    session: Session, *, user: User, path: str, key: str
) -> IdempotencyRecord:
    """Return the record of `key`; it has a `response_body` if an earlier request succeeded."""
    identity = {"user_id": user.id, "path": path, "key": key}
    # The unique index blocks this insert until a concurrent request with the same key ends.
    session.execute(insert(IdempotencyRecord).values(identity).on_conflict_do_nothing())
    return session.scalars(select(IdempotencyRecord).filter_by(**identity)).one()
