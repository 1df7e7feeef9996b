from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sprava.models.base import Entity
from sprava.models.user import User


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    ACCOUNT_DELETION = "account_deletion"


class EmailCode(Entity):
    """A one-time code. The address and the code are stored as keyed hashes."""

    __tablename__ = "email_codes"

    email_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    purpose: Mapped[CodePurpose]
    remaining_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
