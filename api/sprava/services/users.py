from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Session, undefer_group, with_expression

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.listing import Listing, ListingType
from sprava.models.user import PROFILE_COLUMN_GROUP, Role, User
from sprava.services.entities import FieldValues, apply_changes, fetch_entity
from sprava.services.uploads import require_own_upload, require_own_uploads
from sprava.services.visibility import build_discoverable_listing_filter, build_profile_filter


def get_visible_user(session: Session, *, user_id: UUID, viewer: User) -> User:
    return fetch_entity(
        session, select(User).where(User.id == user_id, build_profile_filter(viewer))
    )


def get_profile(session: Session, *, user_id: UUID, viewer: User) -> User:
    """Return a visible user with the counts of the listings that `viewer` can discover."""
    statement = (
        select(User)
        .where(User.id == user_id, build_profile_filter(viewer))
        .options(
            undefer_group(PROFILE_COLUMN_GROUP),
            with_expression(User.service_count, _count_listings(ListingType.SERVICE, viewer)),
            with_expression(User.event_count, _count_listings(ListingType.EVENT, viewer)),
            with_expression(User.equipment_count, _count_listings(ListingType.EQUIPMENT, viewer)),
        )
        # The session already holds `viewer`, without the counts.
        .execution_options(populate_existing=True)
    )
    return fetch_entity(session, statement)


def update_profile(session: Session, *, user: User, values: FieldValues) -> User:
    changed_names = apply_changes(user, values)
    user.roles = [role.value for role in Role if role is Role.CLIENT or role in user.roles]
    if "avatar" in changed_names:
        require_own_upload(session, owner=user, file_name=user.avatar, field="avatarUrl")
    if "portfolio" in changed_names:
        require_own_uploads(session, owner=user, file_names=user.portfolio, field="portfolio")
    return user


def require_role(user: User, role: Role) -> None:
    if role not in user.roles:
        raise ApiError(ErrorCode.ROLE_REQUIRED, f"errors.{role}_role_required")


def _count_listings(listing_type: ListingType, viewer: User) -> ScalarSelect[int]:
    return (
        select(func.count(Listing.id))
        .where(
            Listing.owner_id == User.id,
            Listing.listing_type == listing_type,
            build_discoverable_listing_filter(viewer),
        )
        .scalar_subquery()
    )
