from sqlalchemy import Index
from sqlalchemy.orm import Mapped, relationship

from sprava.models.equipment import Equipment
from sprava.models.reservation import Reservation, build_reservation_constraints


class Downtime(Reservation):
    """Units that the owner has taken out of service."""

    __tablename__ = "downtimes"
    __table_args__ = (*build_reservation_constraints(), Index(None, "equipment_id", "end_date"))

    note: Mapped[str]

    equipment: Mapped[Equipment] = relationship()
