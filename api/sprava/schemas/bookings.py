from datetime import date
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, WithJsonSchema, model_validator

from sprava.models.booking import BookingStatus
from sprava.schemas.availability import DayAvailabilityResponse
from sprava.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema, is_viewer
from sprava.schemas.equipment import MAX_QUANTITY, Quantity
from sprava.schemas.listings import ListingSummary
from sprava.schemas.request_fields import MAX_PRICE, CalendarDate
from sprava.schemas.response_fields import Instant, Money
from sprava.schemas.users import UserSummary
from sprava.services.availability import MAX_RESERVATION_DAYS
from sprava.services.booking_queries import BookingDirection

MAX_TOTAL = MAX_PRICE * MAX_QUANTITY * MAX_RESERVATION_DAYS

# Rounded, because a client multiplies in floating point: 99.9 * 3 is 299.70000000000005.
ExpectedTotal = Annotated[
    Decimal,
    Field(ge=0, le=MAX_TOTAL),
    AfterValidator(lambda total: round(total, 2)),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_TOTAL}),
]


class BookingCreateRequest(RequestSchema):
    start_date: CalendarDate
    end_date: CalendarDate
    quantity: Quantity
    expected_total: ExpectedTotal
    event_id: UUID | None = None


class BookingCancelRequest(RequestSchema):
    """`reason` is required for an approved booking and optional for a request."""

    reason: Annotated[str, Field(max_length=500)] | None = None


class BookingListQuery(PageQuery):
    direction: BookingDirection | None = None


class BookingResponse(ResponseSchema):
    """`equipmentName`, `dailyPrice` and `deposit` (per unit) are those at the time of the request.

    `shortage` is the first day on which a request no longer fits, and is null for the renter.
    `eventId` is null for the owner. `isExpired` marks a request that was declined automatically.
    """

    id: UUID
    equipment_id: UUID
    equipment: ListingSummary
    equipment_name: str
    owner_id: UUID
    owner: UserSummary
    renter_id: UUID
    renter: UserSummary
    start_date: date
    end_date: date
    day_count: int = Field(ge=1, le=MAX_RESERVATION_DAYS)
    quantity: int
    daily_price: Money
    deposit: Money
    total: Money
    status: BookingStatus
    is_overdue: bool
    is_expired: bool
    shortage: DayAvailabilityResponse | None
    event_id: UUID | None
    cancel_reason: str | None
    cancelled_by_id: UUID | None
    approved_at: Instant | None
    returned_at: Instant | None
    created_at: Instant
    updated_at: Instant

    @model_validator(mode="after")
    def redact_other_party_fields(self, info: ValidationInfo) -> Self:
        if not is_viewer(self.renter_id, info):
            self.event_id = None
        return self


class BookingPage(PageResponse[BookingResponse]):
    pass
