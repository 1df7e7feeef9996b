"""A readers-writer lock per account, held until the transaction ends.

A transaction takes it before any row lock and never upgrades it, which rules out deadlocks.
"""

from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.orm import Session

_ACQUIRE_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(bindparam("key", type_=BigInteger)))


def acquire_shared_account_lock(session: Session, user_id: UUID) -> None:
    """Wait for a running deletion or suspension of the account, and delay a later one."""
    session.execute(_ACQUIRE_SHARED_LOCK, {"key": _compute_lock_key(user_id)})


def acquire_exclusive_account_lock(session: Session, user_id: UUID) -> None:
    """Wait for the running writes of the account, and delay those that start later."""
    session.execute(select(func.pg_advisory_xact_lock(_compute_lock_key(user_id))))
    # Holders run one at a time: two of them can reach the same rows in different orders.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("accounts", 0))))


def acquire_user_pair_lock(session: Session, user_id: UUID, other_user_id: UUID) -> None:
    """Serialize the writes of two users that have no common row to lock."""
    lock_name = f"{min(user_id, other_user_id)} {max(user_id, other_user_id)}"
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_name, 0))))


def _compute_lock_key(user_id: UUID) -> int:
    return int.from_bytes(user_id.bytes[8:], signed=True)
