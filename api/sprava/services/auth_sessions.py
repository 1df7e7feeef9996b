from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from blinker import Signal
from pydantic import SecretStr
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, delete, literal, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.database import run_after_commit
from sprava.core.errors import ApiError, ErrorCode
from sprava.core.i18n import Language
from sprava.core.settings import get_settings
from sprava.models.auth import AuthSession
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock

AUTH_SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

_SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        AuthSession.expires_at > bindparam("now", callable_=get_current_time),
    )
)

# Sent after commit. The sender is the list of revoked `AuthSession.id` values.
auth_sessions_revoked = Signal()


@dataclass(frozen=True)
class Identity:
    """The bearer of a valid token."""

    auth_session_id: UUID
    user: User


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def create_auth_session(session: Session, *, email: str, language: Language) -> AuthSession:
    """Sign in the owner of the verified `email`, registering a new user if there is none."""
    user = find_user_by_email(session, email)
    if user is None:
        user = User(email=email, language=language)
    if user.suspended_at is not None:
        raise ApiError(
            ErrorCode.ACCOUNT_SUSPENDED,
            reason=user.suspension_reason,
            support_email=get_settings().support_email,
        )
    auth_session = AuthSession(user=user, expires_at=get_current_time() + AUTH_SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def issue_token(auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, _load_signing_key(get_settings().secret_key), TOKEN_ALGORITHM)


def authenticate_token(session: Session, token: str, *, for_write: bool = False) -> Identity:
    """Check `token` and its auth session. `for_write` takes the shared account lock first."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(get_settings().secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from error
    if for_write:
        acquire_shared_account_lock(session, UUID(claims["sub"]))
    auth_session_id = UUID(claims["sid"])
    return Identity(auth_session_id, get_authenticated_user(session, auth_session_id))


def get_authenticated_user(session: Session, auth_session_id: UUID) -> User:
    """Raise UNAUTHENTICATED unless the auth session is valid and its user is active."""
    user = session.scalar(_SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None or not user.is_active:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return user


def find_invalid_auth_session_ids(session: Session, auth_session_ids: set[UUID]) -> set[UUID]:
    """Return the members of `auth_session_ids` that are revoked or expired."""
    valid_ids = session.scalars(
        select(AuthSession.id).where(
            # Compiling thousands of separate parameters would pause every socket of the process.
            AuthSession.id == any_(literal(list(auth_session_ids), ARRAY(Uuid))),
            AuthSession.expires_at > get_current_time(),
        )
    )
    return auth_session_ids.difference(valid_ids)


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    _revoke_matching_sessions(session, AuthSession.id == auth_session_id)


def revoke_all_auth_sessions(session: Session, user: User) -> None:
    _revoke_matching_sessions(session, AuthSession.user_id == user.id)


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _revoke_matching_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    revoked_ids = session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.id)
    ).all()
    run_after_commit(session, lambda: auth_sessions_revoked.send(revoked_ids))
