from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sprava.core.clock import get_current_time
from sprava.models.base import Entity

DIGEST_DELAY = timedelta(minutes=15)


class DigestTrigger(Entity):
    """A request to check at `due_at` whether a notification or chat message is still unread.

    The check deletes the row, so its cost follows recent activity, not the number of users.
    Writers only insert, so transactions that notify the same users never wait for each other.
    """

    __tablename__ = "digest_triggers"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # NULL for a chat message.
    notification_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    due_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + DIGEST_DELAY, index=True
    )
