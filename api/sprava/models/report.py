from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sprava.models.base import Entity


class ReportTargetType(StrEnum):
    USER = "user"
    SERVICE = "service"
    ORDER = "order"
    EVENT = "event"
    EQUIPMENT = "equipment"
    OFFER = "offer"
    APPLICATION = "application"
    MESSAGE = "message"
    REVIEW = "review"


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "target_id"),)

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[str]
