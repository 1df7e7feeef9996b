from typing import Annotated
from uuid import UUID

from pydantic import Discriminator, Tag

from sprava.models.listing import ListingType
from sprava.schemas.base import PageResponse, ResponseSchema
from sprava.schemas.equipment import EquipmentResponse
from sprava.schemas.events import EventResponse
from sprava.schemas.orders import OrderResponse
from sprava.schemas.services import ServiceResponse

# A discriminator given by name would reach the OpenAPI document in snake case.
AnyListingResponse = Annotated[
    Annotated[ServiceResponse, Tag(ListingType.SERVICE)]
    | Annotated[OrderResponse, Tag(ListingType.ORDER)]
    | Annotated[EventResponse, Tag(ListingType.EVENT)]
    | Annotated[EquipmentResponse, Tag(ListingType.EQUIPMENT)],
    Discriminator(lambda listing: listing.listing_type),
]


class FavoritePage(PageResponse[AnyListingResponse]):
    pass


class FavoriteIdsResponse(ResponseSchema):
    listing_ids: list[UUID]
