from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sprava.core.clock import get_current_time
from sprava.models.base import Entity

DEFAULT_ENTRY_LIFETIME = timedelta(days=1)


class OutboxChannel(StrEnum):
    MAIL = "mail"
    PUSH = "push"


class OutboxEntry(Entity):
    """A mail or push awaiting delivery. Delivery or expiry deletes the row."""

    __tablename__ = "outbox_entries"
    __table_args__ = (Index(None, "channel", "expires_at", "next_attempt_at"),)

    channel: Mapped[OutboxChannel]
    # NULL for a one-time code, whose address may have no account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The users whose names or listing titles are in `payload`, for account deletion.
    mentioned_user_ids: Mapped[list[str]] = mapped_column(default=list)
    payload: Mapped[dict[str, Any]]
    # The devices that a retry of this push skips.
    delivered_device_ids: Mapped[list[str]] = mapped_column(default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + DEFAULT_ENTRY_LIFETIME
    )
