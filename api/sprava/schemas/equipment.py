from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from sprava.models.category import EquipmentCategory
from sprava.models.listing import ListingType
from sprava.schemas.base import OMITTED, PageResponse, PatchSchema, RequestSchema
from sprava.schemas.cities import CityName
from sprava.schemas.listings import ListingResponse
from sprava.schemas.request_fields import Description, PositivePrice, Price, Title, UploadReference
from sprava.schemas.response_fields import MediaUrl, Money

MAX_QUANTITY = 10_000

Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY)]
EquipmentPhotos = Annotated[list[UploadReference], Field(max_length=8)]


class EquipmentCreateRequest(RequestSchema):
    name: Title
    category: EquipmentCategory
    description: Description = ""
    daily_price: PositivePrice
    deposit: Price = Field(default_factory=Decimal)
    quantity: Quantity = 1
    photos: EquipmentPhotos = Field(default_factory=list)
    city: CityName
    active: bool = True


class EquipmentUpdateRequest(PatchSchema):
    name: Title = OMITTED
    category: EquipmentCategory = OMITTED
    description: Description = OMITTED
    daily_price: PositivePrice = OMITTED
    deposit: Price = OMITTED
    quantity: Quantity = OMITTED
    photos: EquipmentPhotos = OMITTED
    city: CityName = OMITTED
    active: bool = OMITTED


class EquipmentResponse(ListingResponse):
    """`deposit` is per unit."""

    listing_type: Literal[ListingType.EQUIPMENT]
    name: str
    category: EquipmentCategory
    daily_price: Money
    deposit: Money
    quantity: int
    photos: list[MediaUrl]
    active: bool


class EquipmentPage(PageResponse[EquipmentResponse]):
    pass
