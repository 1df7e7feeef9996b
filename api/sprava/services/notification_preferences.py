from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.models.notification_preferences import NotificationPreferences
from sprava.models.user import User
from sprava.services.entities import FieldValues, apply_changes

_SELECT_PREFERENCES = select(NotificationPreferences).where(
    NotificationPreferences.user_id.in_(bindparam("user_ids"))
)


def get_preferences(session: Session, *, user: User) -> NotificationPreferences:
    return get_preferences_by_user_id(session, [user.id])[user.id]


def get_preferences_by_user_id(
    session: Session, user_ids: Sequence[UUID]
) -> dict[UUID, NotificationPreferences]:
    """Return the stored preferences of each user, or unsaved defaults."""
    rows = session.scalars(_SELECT_PREFERENCES, {"user_ids": user_ids})
    stored_rows = {row.user_id: row for row in rows}
    return {
        user_id: stored_rows.get(user_id) or _build_default_preferences(user_id)
        for user_id in user_ids
    }


def lock_preferences(session: Session, *, user: User) -> NotificationPreferences:
    """Lock the preferences row of `user`, creating it if it is missing."""
    session.execute(
        insert(NotificationPreferences).values(user_id=user.id).on_conflict_do_nothing()
    )
    return session.get_one(
        NotificationPreferences, user.id, with_for_update=True, populate_existing=True
    )


def update_preferences(
    session: Session, *, user: User, values: FieldValues
) -> NotificationPreferences:
    preferences = lock_preferences(session, user=user)
    apply_changes(preferences, values)
    return preferences


def _build_default_preferences(user_id: UUID) -> NotificationPreferences:
    return NotificationPreferences(
        user_id=user_id, messages=True, offers=True, bookings=True, events=True, email=True
    )
