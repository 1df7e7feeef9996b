from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, model_validator

from sprava.models.event import EventStatus
from sprava.models.listing import ListingType
from sprava.schemas.base import OMITTED, PageResponse, PatchSchema, RequestSchema, is_viewer
from sprava.schemas.cities import CityName
from sprava.schemas.listings import ListingResponse, ListingSummary
from sprava.schemas.request_fields import (
    SINGLE_LINE,
    Description,
    InstantInput,
    Title,
    UploadReference,
)
from sprava.schemas.response_fields import Instant, MediaUrl


def _remove_duplicate_roles(roles: list[str]) -> list[str]:
    roles_by_key: dict[str, str] = {}
    for role in roles:
        roles_by_key.setdefault(role.casefold(), role)
    return list(roles_by_key.values())


EventRole = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
EventRoles = Annotated[
    list[EventRole], Field(max_length=20), AfterValidator(_remove_duplicate_roles)
]
OptionalVenue = Annotated[
    Annotated[str, Field(max_length=120), SINGLE_LINE] | None,
    AfterValidator(lambda venue: venue or None),
]
OptionalCover = Annotated[UploadReference | None, Field(alias="coverUrl")]


class EventCreateRequest(RequestSchema):
    title: Title
    description: Description = ""
    city: CityName
    venue: OptionalVenue = None
    starts_at: InstantInput
    ends_at: InstantInput
    cover: OptionalCover = None
    is_opportunity: bool = False
    roles_wanted: EventRoles = Field(default_factory=list)


class EventUpdateRequest(PatchSchema):
    title: Title = OMITTED
    description: Description = OMITTED
    city: CityName = OMITTED
    venue: OptionalVenue = OMITTED
    starts_at: InstantInput = OMITTED
    ends_at: InstantInput = OMITTED
    cover: OptionalCover = OMITTED
    is_opportunity: bool = OMITTED
    roles_wanted: EventRoles = OMITTED


class EventSummary(ListingSummary):
    venue: str | None
    starts_at: Instant
    ends_at: Instant
    status: EventStatus


class EventResponse(ListingResponse):
    """`applicationCount` and `pendingApplicationCount` are null for everyone but the organizer."""

    listing_type: Literal[ListingType.EVENT]
    organizer_id: Annotated[UUID, Field(validation_alias="owner_id")]
    title: str
    venue: str | None
    starts_at: Instant
    ends_at: Instant
    cover_url: MediaUrl | None = Field(validation_alias="cover")
    is_opportunity: bool
    roles_wanted: list[str]
    status: EventStatus
    cancel_reason: str | None
    application_count: int | None
    pending_application_count: int | None
    is_scheduled: bool = Field(exclude=True)

    @model_validator(mode="after")
    def resolve_organizer_fields(self, info: ValidationInfo) -> Self:
        if not is_viewer(self.organizer_id, info):
            self.application_count = None
            self.pending_application_count = None
        elif not self.is_scheduled:
            # The remaining applications can no longer be accepted.
            self.pending_application_count = 0
        return self


class EventPage(PageResponse[EventResponse]):
    pass
