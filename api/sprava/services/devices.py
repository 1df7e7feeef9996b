from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from sprava.core.clock import get_current_time
from sprava.core.errors import ApiError, ErrorCode
from sprava.models.auth import AuthSession
from sprava.models.device import Device, DevicePlatform


def register_device(
    session: Session, *, auth_session_id: UUID, token: str, platform: DevicePlatform
) -> Device:
    """Make `token` the only token of the auth session, taking it from any other session."""
    _lock_auth_session(session, auth_session_id)
    session.execute(
        delete(Device).where(Device.auth_session_id == auth_session_id, Device.token != token)
    )
    values = {
        "auth_session_id": auth_session_id,
        "platform": platform,
        "updated_at": get_current_time(),
    }
    return session.scalars(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
        .returning(Device)
    ).one()


def list_active_devices(session: Session, *, user_id: UUID) -> Sequence[Device]:
    return session.scalars(
        select(Device)
        .join(Device.auth_session)
        .options(contains_eager(Device.auth_session))
        .where(AuthSession.user_id == user_id, AuthSession.expires_at > get_current_time())
        .order_by(Device.created_at)
    ).all()


def _lock_auth_session(session: Session, auth_session_id: UUID) -> None:
    """Raise UNAUTHENTICATED if a concurrent request has revoked the auth session."""
    statement = select(AuthSession.id).where(AuthSession.id == auth_session_id)
    if session.scalar(statement.with_for_update()) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
