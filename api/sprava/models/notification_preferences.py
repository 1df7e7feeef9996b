from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Base
from sprava.models.notification import MODERATION_KINDS, NotificationKind
from sprava.models.user import User


class NotificationPreferences(Base):
    """The switches for push and mail. A user without a row has all of them on."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    messages: Mapped[bool] = mapped_column(default=True)
    offers: Mapped[bool] = mapped_column(default=True)
    bookings: Mapped[bool] = mapped_column(default=True)
    events: Mapped[bool] = mapped_column(default=True)
    email: Mapped[bool] = mapped_column(default=True)
    last_digest_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()

    def allows_kind(self, kind: NotificationKind) -> bool:
        # A saved search has a switch of its own, and a moderation decision cannot be muted.
        if kind in (NotificationKind.SAVED_SEARCH_MATCHED, *MODERATION_KINDS):
            return True
        switches_by_prefix = {
            "order": self.offers,
            "offer": self.offers,
            "project": self.offers,
            "booking": self.bookings,
            "application": self.events,
            "event": self.events,
        }
        return switches_by_prefix[kind.prefix]
