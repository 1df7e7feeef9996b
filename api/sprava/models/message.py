from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from sprava.models.base import Entity
from sprava.models.conversation import Conversation
from sprava.models.user import User


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("sequence > 0", name="sequence_positive"),
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "conversation_id", "client_message_id"),
        Index("ix_messages_photo", "photo", postgresql_where=column("photo").is_not(None)),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 within the conversation, without gaps and in commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[str | None]
    # Empty in a photo message.
    text: Mapped[str]
    # A file name in the private media directory.
    photo: Mapped[str | None]
    photo_width: Mapped[int | None]
    photo_height: Mapped[int | None]
    # A removed message keeps its row, so that `sequence` has no gap.
    removed_at: Mapped[datetime | None]

    # Whether the viewer has reported the message; None unless the query had a viewer.
    is_reported: Mapped[bool | None] = query_expression()

    conversation: Mapped[Conversation] = relationship()
    sender: Mapped[User] = relationship()

    @property
    def is_hidden(self) -> bool:
        return self.removed_at is not None or bool(self.is_reported)

    @property
    def read_by(self) -> list[UUID]:
        return [
            participant.user_id
            for participant in self.conversation.participants
            if participant.user_id == self.sender_id or participant.read_sequence >= self.sequence
        ]
