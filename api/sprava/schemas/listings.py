from uuid import UUID

from pydantic import Field

from sprava.models.category import EquipmentCategory, WorkCategory
from sprava.models.listing import ListingType
from sprava.schemas.base import ResponseSchema
from sprava.schemas.response_fields import Instant, MediaUrl
from sprava.schemas.users import UserSummary


class ListingSummary(ResponseSchema):
    """A reference to a listing from another resource; it outlives the listing's deletion."""

    id: UUID
    listing_type: ListingType
    title: str
    category: WorkCategory | EquipmentCategory | None
    city: str
    cover_url: MediaUrl | None = Field(validation_alias="cover")
    is_deleted: bool


class ListingResponse(ResponseSchema):
    """The fields that the responses of all listing types share."""

    id: UUID
    owner_id: UUID
    owner: UserSummary
    description: str
    city: str
    created_at: Instant
