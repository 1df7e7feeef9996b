from sprava.schemas.applications import ApplicationResponse
from sprava.schemas.base import ResponseSchema
from sprava.schemas.bookings import BookingResponse
from sprava.schemas.events import EventResponse
from sprava.schemas.orders import OrderResponse
from sprava.schemas.projects import ProjectResponse
from sprava.schemas.response_fields import Money


class PlannedOrderResponse(ResponseSchema):
    """`project` is the order's project that is not cancelled."""

    order: OrderResponse
    project: ProjectResponse | None


class EventPlanResponse(ResponseSchema):
    """`applications` holds the accepted ones.

    `confirmedCount` and `agreedCost` cover those, projects, and approved or returned bookings.
    `totalCount` adds draft and open orders and requested bookings. `pendingCost` is the total of
    the requested bookings.
    """

    event: EventResponse
    applications: list[ApplicationResponse]
    orders: list[PlannedOrderResponse]
    bookings: list[BookingResponse]
    confirmed_count: int
    total_count: int
    agreed_cost: Money
    pending_cost: Money
