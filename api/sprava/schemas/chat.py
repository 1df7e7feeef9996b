from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from sprava.core.settings import get_settings
from sprava.models.listing import ListingType
from sprava.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.listings import ListingSummary
from sprava.schemas.media import FormFile
from sprava.schemas.response_fields import Instant
from sprava.schemas.users import UserSummary
from sprava.services.conversations import SendRestriction

# The upper bound of PostgreSQL's INTEGER.
MAX_SEQUENCE = 2**31 - 1

MessageSequence = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
ClientMessageId = Annotated[str, Field(min_length=1, max_length=100)]


class ConversationCreateRequest(RequestSchema):
    participant_id: UUID
    context_type: ListingType | None = None
    context_id: UUID | None = None


class MessageListQuery(PageQuery):
    after: MessageSequence | None = None
    before: MessageSequence | None = None


class PhotoMessageForm(RequestSchema):
    file: FormFile
    client_message_id: ClientMessageId | None = None


class MessageResponse(ResponseSchema):
    """A hidden message has no content. It is listed so that `sequence` has no gap."""

    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    client_message_id: str | None
    text: str
    photo_url: str | None = Field(validation_alias="photo")
    photo_width: int | None
    photo_height: int | None
    is_hidden: bool
    sent_at: Instant = Field(validation_alias="created_at")
    read_by: list[UUID]

    @model_validator(mode="after")
    def resolve_content(self) -> Self:
        if self.is_hidden:
            self.text = ""
            self.photo_url = self.photo_width = self.photo_height = None
        elif self.photo_url:
            self.photo_url = f"{get_settings().public_url}/messages/{self.id}/photo"
        return self


class MessagePage(PageResponse[MessageResponse]):
    pass


class ConversationResponse(ResponseSchema):
    """`participant` is the other user; `readSequence` and `unreadCount` are the viewer's."""

    id: UUID
    participant_ids: list[UUID]
    participant: UserSummary
    context_type: ListingType | None
    context_id: UUID | None
    context: ListingSummary | None
    last_message: MessageResponse | None
    last_message_at: Instant
    last_sequence: int
    read_sequence: int
    participant_read_sequence: int
    unread_count: int
    send_restriction: SendRestriction | None


class ConversationPage(PageResponse[ConversationResponse]):
    pass


class UnreadMessageCountResponse(ResponseSchema):
    unread_count: int
