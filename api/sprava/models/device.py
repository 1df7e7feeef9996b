from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.core.clock import get_current_time
from sprava.models.auth import AuthSession
from sprava.models.base import Entity


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Entity):
    """The push token of one auth session. Revoking the session deletes the row."""

    __tablename__ = "devices"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    auth_session: Mapped[AuthSession] = relationship()

    @property
    def user_id(self) -> UUID:
        return self.auth_session.user_id
