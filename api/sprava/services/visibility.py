"""The filters for blocks, reports, suspensions and listing visibility that all services share."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session, aliased

from sprava.core.clock import get_current_time
from sprava.models.block import Block
from sprava.models.listing import Listing, Visibility
from sprava.models.report import Report
from sprava.models.user import User

_SuspendedUser = aliased(User, name="suspended_users")


class Viewer(Protocol):
    """A User or a ViewerExpression."""

    @property
    def id(self) -> UUID | SQLColumnExpression[UUID]: ...


@dataclass(frozen=True)
class ViewerExpression:
    """A viewer whose id is known only to the database."""

    id: SQLColumnExpression[UUID]


# For a statement that is built once and executed with the parameter `viewer_id`.
BOUND_VIEWER = ViewerExpression(bindparam("viewer_id", type_=Uuid))


def build_unreported_filter(
    viewer: Viewer, target_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose `target_id` has not been reported by `viewer`."""
    return target_id.not_in(select(Report.target_id).where(Report.reporter_id == viewer.id))


def build_unblocked_filter(
    viewer: Viewer, user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose `user_id` neither blocks nor is blocked by `viewer`."""
    return user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer.id),
            select(Block.blocker_id).where(Block.blocked_id == viewer.id),
        )
    )


def build_author_filter(
    viewer: Viewer, author_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match rows whose `author_id` is not suspended, blocked or reported by `viewer`."""
    return and_(
        build_unblocked_filter(viewer, author_id),
        build_unreported_filter(viewer, author_id),
        ~exists().where(_SuspendedUser.id == author_id, _SuspendedUser.suspended_at.is_not(None)),
    )


def build_content_filter(
    viewer: Viewer, *, content_id: SQLColumnExpression[UUID], author_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match content that `viewer` has not reported and whose author is visible."""
    return and_(build_unreported_filter(viewer, content_id), build_author_filter(viewer, author_id))


def build_profile_filter(viewer: Viewer) -> ColumnElement[bool]:
    return and_(
        User.deleted_at.is_(None), User.display_name != "", build_author_filter(viewer, User.id)
    )


def build_readable_listing_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Match the listings that `viewer` may open."""
    return and_(
        Listing.visibility != Visibility.DELETED,
        or_(
            Listing.visibility == Visibility.PUBLIC,
            Listing.visibility == Visibility.UNLISTED,
            Listing.owner_id == viewer.id,
            and_(Listing.visibility == Visibility.PRIVATE, Listing.target_user_id == viewer.id),
        ),
        build_content_filter(viewer, content_id=Listing.id, author_id=Listing.owner_id),
    )


def build_discoverable_listing_filter(viewer: Viewer) -> ColumnElement[bool]:
    """Match the listings that Discover and public profiles show to `viewer`."""
    # Evaluated at execution, so that a statement with this filter can be cached.
    current_time: ColumnElement[datetime] = bindparam(
        "current_time", callable_=get_current_time, unique=True
    )
    return and_(
        Listing.visibility == Visibility.PUBLIC,
        # Also matches NULL. With an OR, PostgreSQL can scan the sort index once for each operand.
        (Listing.expires_at <= current_time).is_not(True),
        build_content_filter(viewer, content_id=Listing.id, author_id=Listing.owner_id),
    )


def is_blocked_pair(session: Session, user: User, other_user: User) -> bool:
    return not session.scalar(select(build_unblocked_filter(user, literal(other_user.id))))
