"""Photo messages. Their files are in the private media directory."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.integrations.media_storage import MediaDirectory
from sprava.models.message import Message
from sprava.models.user import User
from sprava.services.conversations import lock_conversation
from sprava.services.image_conversion import ProcessedImage
from sprava.services.image_files import store_image
from sprava.services.messages import append_message, find_sent_message, get_message, remove_message


def send_photo_message(
    session: Session,
    *,
    conversation_id: UUID,
    sender: User,
    image: ProcessedImage,
    client_message_id: str | None,
) -> Message:
    conversation = lock_conversation(session, conversation_id=conversation_id, viewer=sender)
    if sent_message := find_sent_message(session, conversation, sender, client_message_id):
        return sent_message
    message = Message(sender=sender, text="", client_message_id=client_message_id)
    append_message(session, conversation, message)
    # Stored last, so that a refused message leaves no file.
    message.photo = store_image(session, MediaDirectory.PRIVATE, image)
    message.photo_width, message.photo_height = image.width, image.height
    return message


def get_photo_file_name(session: Session, *, message_id: UUID, viewer: User) -> str:
    message = get_message(session, message_id=message_id, viewer=viewer)
    if message.photo is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return message.photo


def erase_sent_photos(session: Session, sender: User) -> None:
    statement = select(Message).where(Message.sender_id == sender.id, Message.photo.is_not(None))
    for message in session.scalars(statement).all():
        remove_message(session, message)
