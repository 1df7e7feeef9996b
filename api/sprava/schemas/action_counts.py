from sprava.schemas.base import ResponseSchema


class ActionCountsResponse(ResponseSchema):
    """`bookings` counts unanswered requests and due returns; `bookingRequests` only the former."""

    orders: int
    offers: int
    applications: int
    projects: int
    bookings: int
    booking_requests: int
