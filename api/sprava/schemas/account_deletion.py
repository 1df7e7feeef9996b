from sprava.schemas.base import ResponseSchema


class DeletionSummaryResponse(ResponseSchema):
    """What deleting the account would remove or end."""

    service_count: int
    order_count: int
    event_count: int
    equipment_count: int
    offer_count: int
    application_count: int
    project_count: int
    booking_count: int
