"""The signed link that turns off a user's digest. It grants nothing else and never expires."""

import hmac
from uuid import UUID

from sqlalchemy.orm import Session

from sprava.core.settings import get_settings
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock
from sprava.services.email_codes import compute_keyed_hash
from sprava.services.notification_preferences import update_preferences


def build_unsubscribe_url(user: User) -> str:
    path = f"/unsubscribe/{user.id}/{_compute_signature(user.id)}"
    return f"{get_settings().public_url}{path}?language={user.language}"


def is_valid_signature(user_id: UUID, signature: str) -> bool:
    return hmac.compare_digest(signature.encode(), _compute_signature(user_id).encode())


def unsubscribe_user(session: Session, *, user_id: UUID) -> None:
    acquire_shared_account_lock(session, user_id)
    user = session.get(User, user_id)
    if user is not None and not user.is_deleted:
        update_preferences(session, user=user, values={"email": False})


def _compute_signature(user_id: UUID) -> str:
    return compute_keyed_hash(f"unsubscribe:{user_id}")
