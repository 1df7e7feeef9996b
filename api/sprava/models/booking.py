from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.core.clock import get_current_date, get_current_time
from sprava.models.equipment import Equipment
from sprava.models.reservation import DayAvailability, Reservation, build_reservation_constraints
from sprava.models.user import User


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    RETURNED = "returned"


ONGOING_BOOKING_STATUSES = (BookingStatus.REQUESTED, BookingStatus.APPROVED)
CONFIRMED_BOOKING_STATUSES = (BookingStatus.APPROVED, BookingStatus.RETURNED)


class Booking(Reservation):
    __tablename__ = "bookings"
    __allow_unmapped__ = True
    __table_args__ = (
        *build_reservation_constraints(),
        CheckConstraint("owner_id <> renter_id", name="distinct_parties"),
        # Covers the availability calculation, which then reads no table row.
        Index(
            "ix_bookings_availability",
            "equipment_id",
            "status",
            "end_date",
            "start_date",
            "quantity",
        ),
        # Covers the counts of an owner's bookings.
        Index("ix_bookings_owner", "owner_id", "status", "start_date", "end_date", "renter_id"),
        Index(None, "cancelled_by_id", postgresql_where=text("cancelled_by_id IS NOT NULL")),
        Index("ix_bookings_requested", "start_date", postgresql_where=text("status = 'requested'")),
        Index("ix_bookings_approved", "end_date", postgresql_where=text("status = 'approved'")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    renter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The renter's event whose plan includes this booking.
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("listings.id"), index=True)

    # Copied from the equipment at the time of the request. `deposit` is per unit.
    equipment_name: Mapped[str]
    daily_price: Mapped[Decimal]
    deposit: Mapped[Decimal]
    total: Mapped[Decimal]

    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.REQUESTED)
    # True if the request was declined automatically after `start_date`.
    is_expired: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[str | None]
    cancelled_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    approved_at: Mapped[datetime | None]
    returned_at: Mapped[datetime | None]
    overdue_notified_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    equipment: Mapped[Equipment] = relationship(
        foreign_keys="Booking.equipment_id", lazy="joined", innerjoin=True
    )
    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="joined", innerjoin=True)
    renter: Mapped[User] = relationship(foreign_keys=renter_id, lazy="joined", innerjoin=True)

    # The first day on which a request does not fit. Not stored: `load_shortages` sets it.
    shortage: DayAvailability | None = None

    @property
    def has_started(self) -> bool:
        return self.start_date <= get_current_date()

    @property
    def is_overdue(self) -> bool:
        return self.status is BookingStatus.APPROVED and self.end_date < get_current_date()

    @property
    def link_path(self) -> str:
        return f"bookings/{self.id}"

    def get_other_party(self, party: User) -> User:
        return self.renter if party.id == self.owner_id else self.owner
