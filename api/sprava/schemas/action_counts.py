from sprava.schemas.base import ResponseSchema


class ActionCountsResponse(ResponseSchema):
    """`bookings` counts unanswered requests and due returns."""

    orders: int
    offers: int
    applications: int
    projects: int
    bookings: int
