from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, model_validator

from sprava.models.category import WorkCategory
from sprava.models.listing import ListingType
from sprava.models.order import OrderStatus
from sprava.schemas.base import OMITTED, PageResponse, PatchSchema, RequestSchema, is_viewer
from sprava.schemas.cities import CityName
from sprava.schemas.listings import ListingResponse
from sprava.schemas.request_fields import CalendarDate, Description, Price, Title, UploadReference
from sprava.schemas.response_fields import Instant, MediaUrl, Money
from sprava.schemas.users import UserSummary

OrderPhotos = Annotated[list[UploadReference], Field(max_length=6)]


class OrderCreateRequest(RequestSchema):
    title: Title
    category: WorkCategory
    description: Description = ""
    budget_min: Price | None = None
    budget_max: Price | None = None
    city: CityName
    needed_date: CalendarDate | None = None
    photos: OrderPhotos = Field(default_factory=list)
    target_performer_id: UUID | None = None
    event_id: UUID | None = None
    status: Literal[OrderStatus.DRAFT, OrderStatus.OPEN] = OrderStatus.OPEN


class OrderUpdateRequest(PatchSchema):
    title: Title = OMITTED
    category: WorkCategory = OMITTED
    description: Description = OMITTED
    budget_min: Price | None = OMITTED
    budget_max: Price | None = OMITTED
    city: CityName = OMITTED
    needed_date: CalendarDate | None = OMITTED
    photos: OrderPhotos = OMITTED
    event_id: UUID | None = OMITTED


class OrderResponse(ListingResponse):
    """`eventId` and `pendingOfferCount` are null for everyone but the owner."""

    listing_type: Literal[ListingType.ORDER]
    title: str
    category: WorkCategory
    budget_min: Money | None
    budget_max: Money | None
    needed_date: date | None
    photos: list[MediaUrl]
    target_performer_id: UUID | None
    target_performer: UserSummary | None
    status: OrderStatus
    offer_count: int
    owner_offer_count: int = Field(exclude=True)
    pending_offer_count: int | None
    event_id: UUID | None
    updated_at: Instant

    @model_validator(mode="after")
    def resolve_owner_fields(self, info: ValidationInfo) -> Self:
        if is_viewer(self.owner_id, info):
            self.offer_count = self.owner_offer_count
        else:
            self.event_id = None
            self.pending_offer_count = None
        return self


class OrderPage(PageResponse[OrderResponse]):
    pass
