import datetime

from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.request_fields import CalendarDate


class AvailabilityQuery(RequestSchema):
    start_date: CalendarDate
    end_date: CalendarDate


class DayAvailabilityResponse(ResponseSchema):
    date: datetime.date
    available_quantity: int


class AvailabilityResponse(ResponseSchema):
    """`days` holds every day from `startDate` to `endDate`, both inclusive."""

    quantity: int
    days: list[DayAvailabilityResponse]
