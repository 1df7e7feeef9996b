from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.core.clock import get_current_time
from sprava.models.base import Base, Entity
from sprava.models.listing import Listing
from sprava.models.user import User


class Participant(Base):
    """One user's state in a conversation."""

    __tablename__ = "participants"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # The highest `Message.sequence` that the user has read.
    read_sequence: Mapped[int] = mapped_column(default=0)
    # The highest `Message.sequence` that an email digest has covered.
    emailed_sequence: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Conversation(Entity):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("lower_user_id < higher_user_id", name="ordered_users"),
        UniqueConstraint(
            "lower_user_id", "higher_user_id", "context_id", postgresql_nulls_not_distinct=True
        ),
    )

    # The sorted participant ids, so that PostgreSQL enforces one row per pair and context.
    lower_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    higher_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    context_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id"))
    # Until the first message, `last_sequence` is 0 and `last_message_at` is the creation time.
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)

    context: Mapped[Listing | None] = relationship()
    participants: Mapped[list[Participant]] = relationship(
        lazy="selectin", order_by=Participant.user_id
    )

    @property
    def participant_ids(self) -> list[UUID]:
        return [self.lower_user_id, self.higher_user_id]

    @property
    def link_path(self) -> str:
        return f"conversations/{self.id}"

    def get_participant(self, user: User) -> Participant:
        return next(item for item in self.participants if item.user_id == user.id)

    def get_other_participant(self, user: User) -> Participant:
        return next(item for item in self.participants if item.user_id != user.id)
