"""The event plan: the people and equipment that an organizer gathers for one event."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.application import Application, ApplicationStatus
from sprava.models.booking import (
    CONFIRMED_BOOKING_STATUSES,
    ONGOING_BOOKING_STATUSES,
    Booking,
    BookingStatus,
)
from sprava.models.event import Event
from sprava.models.notification import NotificationKind
from sprava.models.order import Order, OrderStatus
from sprava.models.project import ONGOING_PROJECT_STATUSES, Project, ProjectStatus
from sprava.models.user import User
from sprava.services import listings as listing_service
from sprava.services.applications import select_visible_applications
from sprava.services.notifications import notify_user


@dataclass(frozen=True)
class PlannedOrder:
    order: Order
    # The order's project that is not cancelled.
    project: Project | None


@dataclass(frozen=True)
class EventPlan:
    event: Event
    applications: Sequence[Application]
    orders: Sequence[PlannedOrder]
    bookings: Sequence[Booking]

    @property
    def confirmed_count(self) -> int:
        return len(self.applications) + len(self._projects) + len(self._confirmed_bookings)

    @property
    def total_count(self) -> int:
        unassigned_order_count = sum(
            item.order.status in (OrderStatus.DRAFT, OrderStatus.OPEN) for item in self.orders
        )
        return self.confirmed_count + unassigned_order_count + len(self._requested_bookings)

    @property
    def agreed_cost(self) -> Decimal:
        project_prices = [project.price for project in self._projects]
        booking_totals = [booking.total for booking in self._confirmed_bookings]
        return sum(project_prices + booking_totals, Decimal(0))

    @property
    def pending_cost(self) -> Decimal:
        return sum((booking.total for booking in self._requested_bookings), Decimal(0))

    @property
    def _projects(self) -> list[Project]:
        return [item.project for item in self.orders if item.project]

    @property
    def _confirmed_bookings(self) -> list[Booking]:
        return [
            booking for booking in self.bookings if booking.status in CONFIRMED_BOOKING_STATUSES
        ]

    @property
    def _requested_bookings(self) -> list[Booking]:
        return [booking for booking in self.bookings if booking.status is BookingStatus.REQUESTED]


def get_event_plan(session: Session, *, event_id: UUID, organizer: User) -> EventPlan:
    event = listing_service.get_listing(session, Event, listing_id=event_id, viewer=organizer)
    if event.owner_id != organizer.id:
        raise ApiError(ErrorCode.FORBIDDEN)
    accepted_applications = session.scalars(
        select_visible_applications(organizer)
        .where(Application.event_id == event.id, Application.status == ApplicationStatus.ACCEPTED)
        .order_by(Application.created_at)
    ).all()
    return EventPlan(
        event=event,
        applications=accepted_applications,
        orders=_list_planned_orders(session, event),
        bookings=_list_planned_bookings(session, event),
    )


def notify_suppliers(
    session: Session,
    event: Event,
    *,
    project_kind: NotificationKind,
    booking_kind: NotificationKind,
) -> None:
    """Notify the other party of each ongoing project and booking in the plan of `event`.

    The plan is private, so a notification refers to the order or equipment, never to `event`.
    """
    for item in _list_planned_orders(session, event):
        project = item.project
        if project and project.status in ONGOING_PROJECT_STATUSES:
            notify_user(
                session,
                project.performer,
                project_kind,
                link_path=project.link_path,
                listing=project.order,
            )
    for booking in _list_planned_bookings(session, event):
        if booking.status in ONGOING_BOOKING_STATUSES:
            notify_user(
                session,
                booking.owner,
                booking_kind,
                link_path=booking.link_path,
                listing=booking.equipment,
            )


def detach_plan_items(session: Session, event: Event) -> None:
    """Clear the references to `event`. The caller holds `lock_involved_listings` for its owner."""
    for order in session.scalars(select(Order).where(Order.event_id == event.id)).all():
        order.event_id = None
    for booking in _list_planned_bookings(session, event):
        booking.event_id = None


def _list_planned_orders(session: Session, event: Event) -> list[PlannedOrder]:
    orders = session.scalars(
        select(Order).where(Order.event_id == event.id).order_by(Order.created_at)
    ).all()
    projects = session.scalars(
        select(Project)
        .join(Project.order)
        .where(Order.event_id == event.id, Project.status != ProjectStatus.CANCELLED)
    )
    projects_by_order_id = {project.order_id: project for project in projects}
    return [
        PlannedOrder(order, projects_by_order_id.get(order.id))
        for order in orders
        # A completed project remains a cost of the event after its order is deleted.
        if not order.is_deleted or order.id in projects_by_order_id
    ]


def _list_planned_bookings(session: Session, event: Event) -> Sequence[Booking]:
    statement = select(Booking).where(Booking.event_id == event.id).order_by(Booking.created_at)
    return session.scalars(statement).all()
