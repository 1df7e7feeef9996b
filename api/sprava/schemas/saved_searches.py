from datetime import date
from uuid import UUID

from sprava.models.category import EquipmentCategory, WorkCategory
from sprava.models.listing import ListingType
from sprava.schemas.base import PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.discovery import CriteriaSchema, DateRangeSchema, PriceRangeSchema
from sprava.schemas.response_fields import Instant, Money


class SavedSearchCreateRequest(CriteriaSchema, PriceRangeSchema, DateRangeSchema):
    """Takes the filters that the Discover list of `listingType` takes."""

    listing_type: ListingType
    category: WorkCategory | EquipmentCategory | None = None
    is_opportunity: bool | None = None


class SavedSearchUpdateRequest(RequestSchema):
    active: bool


class SavedSearchResponse(ResponseSchema):
    id: UUID
    listing_type: ListingType
    query: str | None
    category: WorkCategory | EquipmentCategory | None
    city: str | None
    price_min: Money | None
    price_max: Money | None
    start_date: date | None
    end_date: date | None
    is_opportunity: bool | None
    active: bool
    created_at: Instant


class SavedSearchPage(PageResponse[SavedSearchResponse]):
    pass
