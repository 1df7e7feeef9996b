from dev.server.seed.context import SeedContext
from dev.server.seed.images import load_image
from dev.server.seed.records import Record
from sprava.models.conversation import Conversation
from sprava.models.message import Message
from sprava.services.conversations import open_conversation
from sprava.services.message_photos import send_photo_message
from sprava.services.messages import mark_messages_read, send_text_message

MESSAGE_INTERVAL_DAYS = 0.002


class MessageRecord(Record):
    sender: str
    text: str = ""
    photo: str | None = None


class ConversationRecord(Record):
    recipient: str
    created_day: float
    messages: tuple[MessageRecord, ...]
    listing: str | None = None
    unread_count: int = 0


def seed_conversations(context: SeedContext) -> None:
    for key, record in ConversationRecord.load_file("conversations.toml").items():
        conversation = _start_conversation(context, record)
        for index, message_record in enumerate(record.messages):
            with context.set_clock(record.created_day + index * MESSAGE_INTERVAL_DAYS):
                context.last_messages[key] = _send_message(context, conversation, message_record)
        read_sequence = conversation.last_sequence - record.unread_count
        for participant in conversation.participants:
            mark_messages_read(
                context.session, conversation, reader=participant.user, sequence=read_sequence
            )


def _start_conversation(context: SeedContext, record: ConversationRecord) -> Conversation:
    listing = context.listings[record.listing] if record.listing else None
    with context.set_clock(record.created_day):
        return open_conversation(
            context.session,
            viewer=context.users[record.messages[0].sender],
            participant_id=context.users[record.recipient].id,
            context_type=listing.listing_type if listing else None,
            context_id=listing.id if listing else None,
        )


def _send_message(
    context: SeedContext, conversation: Conversation, record: MessageRecord
) -> Message:
    sender = context.users[record.sender]
    if record.photo:
        return send_photo_message(
            context.session,
            conversation_id=conversation.id,
            sender=sender,
            image=load_image(record.photo),
            client_message_id=None,
        )
    return send_text_message(
        context.session,
        conversation_id=conversation.id,
        sender=sender,
        text=record.text,
        client_message_id=None,
    )
