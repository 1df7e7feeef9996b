from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.models.notification_preferences import NotificationPreferences
from sprava.models.user import User
from sprava.services.entities import FieldValues, apply_changes


def get_preferences(session: Session, *, user_id: UUID) -> NotificationPreferences:
    """Return the stored preferences, or unsaved defaults."""
    return session.get(NotificationPreferences, user_id) or NotificationPreferences(
        user_id=user_id, messages=True, offers=True, bookings=True, events=True, email=True
    )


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
