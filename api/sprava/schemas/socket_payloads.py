from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.chat import ClientMessageId, MessageResponse, MessageSequence
from sprava.schemas.errors import ErrorResponse


class SocketAuthRequest(RequestSchema):
    """The `auth` option of the connection."""

    token: Annotated[str, Field(max_length=1000)]


class MessageSendRequest(RequestSchema):
    """`message:send`, from the client."""

    conversation_id: UUID
    text: Annotated[str, Field(min_length=1, max_length=2000)]
    client_message_id: ClientMessageId | None = None


class MessageReadRequest(RequestSchema):
    """`message:read`, from the client."""

    conversation_id: UUID
    sequence: MessageSequence


class TypingRequest(RequestSchema):
    """`conversation:typing`, from the client."""

    conversation_id: UUID


class MessageAcknowledgement(ResponseSchema):
    """The acknowledgement of a stored `message:send`."""

    message: MessageResponse


class ErrorAcknowledgement(ResponseSchema):
    """The acknowledgement of any refused event."""

    error: ErrorResponse


class MessageReadEvent(ResponseSchema):
    """`message:read`, from the server to both participants. `userId` is the reader."""

    conversation_id: UUID
    user_id: UUID
    sequence: int


class TypingEvent(ResponseSchema):
    """`conversation:typing`, from the server to the other participant."""

    conversation_id: UUID


class ConversationChangedEvent(ResponseSchema):
    """`conversation:changed`, from the server to both participants, who then fetch it again."""

    conversation_id: UUID


# Added to the OpenAPI components, from which the app's socket types are generated.
SOCKET_PAYLOAD_SCHEMAS: tuple[type[BaseModel], ...] = (
    SocketAuthRequest,
    MessageSendRequest,
    MessageReadRequest,
    TypingRequest,
    MessageAcknowledgement,
    ErrorAcknowledgement,
    MessageReadEvent,
    TypingEvent,
    ConversationChangedEvent,
)
