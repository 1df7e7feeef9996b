from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sprava.models.base import Entity


class IdempotencyRecord(Entity):
    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("user_id", "path", "key"), Index(None, "created_at"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    path: Mapped[str]
    key: Mapped[str]
    # NULL only inside the transaction that creates the resource.
    response_body: Mapped[dict[str, Any] | None]
