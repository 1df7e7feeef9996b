"""Messages. Appending one holds the lock of its conversation."""

from uuid import UUID

from blinker import Signal
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session, with_expression

from sprava.core.clock import get_current_time
from sprava.core.database import run_after_commit
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.integrations.media_storage import MediaDirectory
from sprava.models.conversation import Conversation, Participant
from sprava.models.message import Message
from sprava.models.user import User
from sprava.services.conversations import (
    build_visible_message_filter,
    get_conversation,
    lock_conversation,
    require_available_recipient,
)
from sprava.services.entities import fetch_entity
from sprava.services.image_files import delete_images
from sprava.services.notifications import notify_message_recipient
from sprava.services.visibility import build_unreported_filter

_SELECT_SENT_MESSAGE = select(Message).where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sender_id == bindparam("sender_id"),
    Message.client_message_id == bindparam("client_message_id"),
)

# Sent after commit. The sender is the Message.
message_created = Signal()
message_removed = Signal()


def get_message(session: Session, *, message_id: UUID, viewer: User) -> Message:
    statement = (
        select(Message)
        .join(Participant, Participant.conversation_id == Message.conversation_id)
        .where(
            Message.id == message_id,
            Participant.user_id == viewer.id,
            build_visible_message_filter(viewer),
        )
    )
    return fetch_entity(session, statement)


def list_messages(
    session: Session,
    *,
    conversation_id: UUID,
    viewer: User,
    after: int | None,
    before: int | None,
    page_request: PageRequest,
) -> Page[Message]:
    """Page forward from `after` if it is given, and otherwise backward from `before` or the end.

    The items of a page are in ascending order of `sequence` in both directions.
    """
    conversation = get_conversation(session, conversation_id=conversation_id, viewer=viewer)
    is_reported = ~build_unreported_filter(viewer, Message.id)
    statement = (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .options(with_expression(Message.is_reported, is_reported))
    )
    if after is not None:
        statement = statement.where(Message.sequence > after)
    if before is not None:
        statement = statement.where(Message.sequence < before)
    page = fetch_page(
        session, statement, page_request, sort_keys=(Message.sequence,), descending=after is None
    )
    return Page(sorted(page.items, key=lambda message: message.sequence), page.next_cursor)


def send_text_message(
    session: Session,
    *,
    conversation_id: UUID,
    sender: User,
    text: str,
    client_message_id: str | None,
) -> Message:
    conversation = lock_conversation(session, conversation_id=conversation_id, viewer=sender)
    if sent_message := find_sent_message(session, conversation, sender, client_message_id):
        return sent_message
    message = Message(sender=sender, text=text, client_message_id=client_message_id)
    append_message(session, conversation, message)
    return message


def find_sent_message(
    session: Session, conversation: Conversation, sender: User, client_message_id: str | None
) -> Message | None:
    """Return the message that an earlier attempt with `client_message_id` stored."""
    if client_message_id is None:
        return None
    parameters = {
        "conversation_id": conversation.id,
        "sender_id": sender.id,
        "client_message_id": client_message_id,
    }
    return session.scalar(_SELECT_SENT_MESSAGE, parameters)


def append_message(session: Session, conversation: Conversation, message: Message) -> None:
    """Store `message` as the last of the locked `conversation`, and announce it after commit."""
    sender = message.sender
    recipient = conversation.get_other_participant(sender).user
    require_available_recipient(session, sender=sender, recipient=recipient)

    conversation.last_sequence += 1
    conversation.last_message_at = get_current_time()
    message.conversation = conversation
    message.sequence = conversation.last_sequence
    message.created_at = conversation.last_message_at
    session.add(message)
    notify_message_recipient(
        session, recipient=recipient, sender=sender, link_path=conversation.link_path
    )
    session.flush()
    run_after_commit(session, lambda: message_created.send(message))


def mark_messages_read(
    session: Session, conversation: Conversation, *, reader: User, sequence: int
) -> int:
    """Advance the read sequence of `reader`, which never decreases, and return its value."""
    read_sequence = func.greatest(
        Participant.read_sequence, min(sequence, conversation.last_sequence)
    )
    return session.scalars(
        update(Participant)
        .where(Participant.conversation_id == conversation.id, Participant.user_id == reader.id)
        .values(read_sequence=read_sequence)
        .returning(Participant.read_sequence)
    ).one()


def remove_message(session: Session, message: Message) -> None:
    """Erase the content of `message` for both participants."""
    if message.photo:
        delete_images(session, MediaDirectory.PRIVATE, [message.photo])
    message.text = ""
    message.photo = message.photo_width = message.photo_height = None
    message.removed_at = get_current_time()
    run_after_commit(session, lambda: message_removed.send(message))
