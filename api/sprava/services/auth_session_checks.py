from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.models.auth import AuthSession


def find_invalid_auth_session_ids(session: Session, auth_session_ids: set[UUID]) -> set[UUID]:
    """Return the members of `auth_session_ids` that are revoked or expired."""
    valid_ids = session.scalars(
        select(AuthSession.id).where(
            AuthSession.id.in_(auth_session_ids), AuthSession.expires_at > get_current_time()
        )
    )
    return auth_session_ids.difference(valid_ids)
