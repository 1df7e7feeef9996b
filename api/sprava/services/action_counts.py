"""The number of items that await the user's action, per segment of the Orders tab."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from sprava.models.application import Application
from sprava.models.base import Entity
from sprava.models.booking import Booking
from sprava.models.order import Order
from sprava.models.project import Project
from sprava.models.user import User
from sprava.services.applications import build_awaiting_decision_filter
from sprava.services.booking_queries import (
    build_awaiting_answer_filter,
    build_awaiting_return_filter,
)
from sprava.services.orders import build_received_order_filter
from sprava.services.projects import build_awaiting_confirmation_filter


@dataclass(frozen=True)
class ActionCounts:
    orders: int
    offers: int
    applications: int
    projects: int
    bookings: int


def get_action_counts(session: Session, *, user: User) -> ActionCounts:
    request_count = _count_rows(session, Booking, build_awaiting_answer_filter(user))
    due_return_count = _count_rows(session, Booking, build_awaiting_return_filter(user))
    return ActionCounts(
        orders=_count_rows(
            session, Order, Order.build_owner_filter(user), Order.pending_offer_count > 0
        ),
        offers=_count_rows(session, Order, build_received_order_filter(user)),
        applications=_count_rows(session, Application, build_awaiting_decision_filter(user)),
        projects=_count_rows(session, Project, build_awaiting_confirmation_filter(user)),
        bookings=request_count + due_return_count,
    )


def _count_rows(session: Session, model: type[Entity], *conditions: ColumnElement[bool]) -> int:
    return session.scalars(select(func.count()).select_from(model).where(*conditions)).one()
