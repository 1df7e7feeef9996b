from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.user import Role, User
from sprava.services.entities import FieldValues, apply_changes, fetch_entity
from sprava.services.uploads import require_own_uploads
from sprava.services.visibility import build_profile_filter


def get_visible_user(session: Session, *, user_id: UUID, viewer: User) -> User:
    return fetch_entity(
        session, select(User).where(User.id == user_id, build_profile_filter(viewer))
    )


def update_profile(session: Session, *, user: User, values: FieldValues) -> User:
    changed_names = apply_changes(user, values)
    user.roles = [role.value for role in Role if role is Role.CLIENT or role in user.roles]
    if "avatar" in changed_names and user.avatar:
        require_own_uploads(session, owner=user, file_names=[user.avatar], field="avatarUrl")
    if "portfolio" in changed_names:
        require_own_uploads(session, owner=user, file_names=user.portfolio, field="portfolio")
    return user


def require_role(user: User, role: Role) -> None:
    if role not in user.roles:
        raise ApiError(ErrorCode.ROLE_REQUIRED, f"errors.{role}_role_required")
