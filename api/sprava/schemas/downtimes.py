from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprava.schemas.base import PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.equipment import Quantity
from sprava.schemas.request_fields import SINGLE_LINE, CalendarDate


class DowntimeCreateRequest(RequestSchema):
    start_date: CalendarDate
    end_date: CalendarDate
    quantity: Quantity
    note: Annotated[str, Field(max_length=200), SINGLE_LINE] = ""


class DowntimeResponse(ResponseSchema):
    id: UUID
    equipment_id: UUID
    start_date: date
    end_date: date
    quantity: int
    note: str


class DowntimePage(PageResponse[DowntimeResponse]):
    pass
