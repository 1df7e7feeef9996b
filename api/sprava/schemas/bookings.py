from datetime import date
from typing import Self
from uuid import UUID

from pydantic import ValidationInfo, model_validator

from sprava.models.booking import BookingStatus
from sprava.schemas.base import PageResponse, ResponseSchema, is_viewer
from sprava.schemas.listings import ListingSummary
from sprava.schemas.response_fields import Instant, Money
from sprava.schemas.users import UserSummary


class BookingResponse(ResponseSchema):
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
    day_count: int
    quantity: int
    daily_price: Money
    deposit: Money
    total: Money
    status: BookingStatus
    is_overdue: bool
    is_expired: bool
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
