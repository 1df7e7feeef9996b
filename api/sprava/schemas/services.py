from typing import Annotated, Literal

from pydantic import Field

from sprava.models.category import WorkCategory
from sprava.models.listing import ListingType
from sprava.models.service import PriceUnit
from sprava.schemas.base import OMITTED, PageResponse, PatchSchema, RequestSchema
from sprava.schemas.cities import CityName
from sprava.schemas.listings import ListingResponse
from sprava.schemas.request_fields import Description, Price, Title, UploadReference
from sprava.schemas.response_fields import MediaUrl, Money

ServicePhotos = Annotated[list[UploadReference], Field(max_length=8)]


class ServiceCreateRequest(RequestSchema):
    title: Title
    category: WorkCategory
    description: Description = ""
    price: Price
    price_unit: PriceUnit
    city: CityName
    photos: ServicePhotos = Field(default_factory=list)
    active: bool = True


class ServiceUpdateRequest(PatchSchema):
    title: Title = OMITTED
    category: WorkCategory = OMITTED
    description: Description = OMITTED
    price: Price = OMITTED
    price_unit: PriceUnit = OMITTED
    city: CityName = OMITTED
    photos: ServicePhotos = OMITTED
    active: bool = OMITTED


class ServiceResponse(ListingResponse):
    """A `price` of 0 means that the price is negotiable."""

    listing_type: Literal[ListingType.SERVICE]
    title: str
    category: WorkCategory
    price: Money
    price_unit: PriceUnit
    photos: list[MediaUrl]
    active: bool


class ServicePage(PageResponse[ServiceResponse]):
    pass
