from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sprava.models.base import Entity

_UUID_JSON_PATH = 'strict $.** ? (@ like_regex "^[0-9a-f-]{36}$")'


class IdempotencyRecord(Entity):
    __tablename__ = "idempotency_records"
    __table_args__ = (
        UniqueConstraint("user_id", "path", "key"),
        Index(None, "created_at"),
        Index(None, "referenced_ids", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    path: Mapped[str]
    key: Mapped[str]
    # NULL only inside the transaction that creates the resource.
    response_body: Mapped[dict[str, Any] | None]
    # The UUIDs at any depth of `response_body`, by which account deletion finds the record.
    referenced_ids: Mapped[list[str] | None] = mapped_column(
        JSONB,
        Computed(f"jsonb_path_query_array(response_body, '{_UUID_JSON_PATH}')", persisted=True),
        deferred=True,
    )
