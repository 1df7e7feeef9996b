from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sprava.models.base import Entity


@dataclass(frozen=True)
class DayAvailability:
    date: date
    available_quantity: int


class Reservation(Entity):
    """A claim on `quantity` units of equipment from `start_date` to `end_date`, both inclusive."""

    __abstract__ = True

    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]
    quantity: Mapped[int]

    @property
    def day_count(self) -> int:
        return count_days(self.start_date, self.end_date)


def count_days(start_date: date, end_date: date) -> int:
    return (end_date - start_date).days + 1


def build_reservation_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint("quantity >= 1", name="quantity_positive"),
        CheckConstraint("start_date <= end_date", name="date_range"),
    )
