from dataclasses import fields
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sprava.models.category import EquipmentCategory, WorkCategory
from sprava.schemas.base import PageQuery, RequestSchema
from sprava.schemas.cities import CityName
from sprava.schemas.request_fields import SINGLE_LINE, CalendarDate, Price
from sprava.services.search_filters import SearchCriteria
from sprava.services.search_statements import SortOrder

_CRITERIA_NAMES = {field.name for field in fields(SearchCriteria)}


class CriteriaSchema(RequestSchema):
    query: Annotated[str, Field(max_length=200), SINGLE_LINE] | None = None
    city: CityName | None = None

    def build_criteria(self) -> SearchCriteria:
        return SearchCriteria(
            **{name: value for name, value in self if name in _CRITERIA_NAMES and value != ""}
        )


class PriceRangeSchema(RequestSchema):
    price_min: Price | None = None
    price_max: Price | None = None


class DateRangeSchema(RequestSchema):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class _ListingSearchQuery(CriteriaSchema, PageQuery):
    owner_id: UUID | None = None


class _PricedListingSearchQuery(_ListingSearchQuery, PriceRangeSchema):
    sort: Literal[
        SortOrder.BEST_MATCH, SortOrder.NEWEST, SortOrder.PRICE_ASC, SortOrder.PRICE_DESC
    ] = SortOrder.BEST_MATCH


class WorkSearchQuery(_PricedListingSearchQuery):
    category: WorkCategory | None = None


class EquipmentSearchQuery(_PricedListingSearchQuery, DateRangeSchema):
    category: EquipmentCategory | None = None


class EventSearchQuery(_ListingSearchQuery, DateRangeSchema):
    is_opportunity: bool | None = None
    sort: Literal[SortOrder.BEST_MATCH, SortOrder.SOONEST, SortOrder.NEWEST] = SortOrder.BEST_MATCH


SearchQuery = WorkSearchQuery | EquipmentSearchQuery | EventSearchQuery
