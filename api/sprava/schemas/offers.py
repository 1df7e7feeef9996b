from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprava.models.offer import OfferStatus
from sprava.models.project import ProjectStatus
from sprava.schemas.base import (
    OMITTED,
    PageQuery,
    PageResponse,
    PatchSchema,
    RequestSchema,
    ResponseSchema,
)
from sprava.schemas.listings import ListingSummary
from sprava.schemas.request_fields import CalendarDate, PositivePrice
from sprava.schemas.response_fields import Instant, Money
from sprava.schemas.users import UserSummary
from sprava.services.offers import OfferSort

OfferMessage = Annotated[str, Field(max_length=1000)]


class OfferCreateRequest(RequestSchema):
    price: PositivePrice
    message: OfferMessage = ""
    proposed_date: CalendarDate | None = None


class OfferUpdateRequest(PatchSchema):
    price: PositivePrice = OMITTED
    message: OfferMessage = OMITTED
    proposed_date: CalendarDate | None = OMITTED


class OfferAcceptRequest(RequestSchema):
    expected_price: PositivePrice


class OfferListQuery(PageQuery):
    sort: OfferSort = OfferSort.PRICE


class OfferResponse(ResponseSchema):
    id: UUID
    order_id: UUID
    order: ListingSummary
    client: UserSummary
    performer_id: UUID
    performer: UserSummary
    price: Money
    message: str
    proposed_date: date | None
    status: OfferStatus
    project_id: UUID | None
    project_status: ProjectStatus | None
    created_at: Instant


class OfferPage(PageResponse[OfferResponse]):
    pass
