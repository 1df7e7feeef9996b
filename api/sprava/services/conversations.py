"""Access to conversations, and the rules on who may write to whom."""

from collections.abc import Sequence
from enum import StrEnum
from functools import cache, partial
from uuid import UUID

from blinker import Signal
from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload, lazyload

from sprava.core.database import run_after_commit
from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.models.application import Application
from sprava.models.block import Block
from sprava.models.booking import Booking
from sprava.models.conversation import Conversation, Participant
from sprava.models.listing import Listing, ListingType
from sprava.models.message import Message
from sprava.models.offer import Offer
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock
from sprava.services.entities import fetch_entity
from sprava.services.visibility import (
    BOUND_VIEWER,
    Viewer,
    build_readable_listing_filter,
    build_unreported_filter,
)

_SENDER_ID = bindparam("sender_id", type_=Uuid)
_RECIPIENT_IDS = bindparam("recipient_ids", type_=Uuid, expanding=True)
_SELECT_BLOCKS = select(Block.blocker_id, Block.blocked_id).where(
    or_(
        and_(Block.blocker_id == _SENDER_ID, Block.blocked_id.in_(_RECIPIENT_IDS)),
        and_(Block.blocked_id == _SENDER_ID, Block.blocker_id.in_(_RECIPIENT_IDS)),
    )
)

# Sent after commit. The sender is the Conversation whose SendRestriction may have changed.
conversation_changed = Signal()


class SendRestriction(StrEnum):
    """Why the viewer cannot write to another user."""

    DELETED = "deleted"
    # The viewer has blocked the user, and can undo that.
    BLOCKED = "blocked"
    # The user is suspended or has blocked the viewer; the viewer must not learn which.
    UNAVAILABLE = "unavailable"


def select_own_conversations(viewer: Viewer) -> Select[Conversation]:
    return select(Conversation).join(Participant).where(Participant.user_id == viewer.id)


def get_conversation(session: Session, *, conversation_id: UUID, viewer: User) -> Conversation:
    statement = _select_conversation()
    return fetch_entity(session, statement, conversation_id=conversation_id, viewer_id=viewer.id)


def lock_conversation(session: Session, *, conversation_id: UUID, viewer: User) -> Conversation:
    statement = _select_conversation_for_update()
    return fetch_entity(session, statement, conversation_id=conversation_id, viewer_id=viewer.id)


def open_conversation(
    session: Session,
    *,
    viewer: User,
    participant_id: UUID,
    context_type: ListingType | None,
    context_id: UUID | None,
) -> Conversation:
    """Return the conversation of the pair and context, creating it if there is none."""
    if participant_id == viewer.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "chat.own_conversation")
    acquire_shared_account_lock(session, participant_id)
    other_user = fetch_entity(session, select(User).where(User.id == participant_id))
    context = _get_context(session, context_type, context_id)
    lower_user_id, higher_user_id = sorted((viewer.id, other_user.id))
    key = {
        "lower_user_id": lower_user_id,
        "higher_user_id": higher_user_id,
        "context_id": context_id,
    }
    statement = select(Conversation).filter_by(**key)
    if conversation := session.scalar(statement):
        return conversation

    require_available_recipient(session, sender=viewer, recipient=other_user)
    if context:
        _require_shared_context(session, context, viewer, other_user)
    # A concurrent request can insert the same key first.
    conversation_id = session.scalar(
        insert(Conversation).values(key).on_conflict_do_nothing().returning(Conversation.id)
    )
    if conversation_id:
        session.add_all(
            Participant(conversation_id=conversation_id, user=user) for user in (viewer, other_user)
        )
    return fetch_entity(session, statement)


def get_send_restrictions(
    session: Session, *, sender: User, recipients: Sequence[User]
) -> dict[UUID, SendRestriction]:
    """Return, by user id, the restriction of each recipient whom `sender` cannot write to."""
    recipient_ids = [recipient.id for recipient in recipients]
    blocks = session.execute(
        _SELECT_BLOCKS, {"sender_id": sender.id, "recipient_ids": recipient_ids}
    ).all()

    restrictions = {}
    for recipient in recipients:
        if recipient.is_deleted:
            restrictions[recipient.id] = SendRestriction.DELETED
        elif (sender.id, recipient.id) in blocks:
            restrictions[recipient.id] = SendRestriction.BLOCKED
        elif (recipient.id, sender.id) in blocks or not recipient.is_active:
            restrictions[recipient.id] = SendRestriction.UNAVAILABLE
    return restrictions


def require_available_recipient(session: Session, *, sender: User, recipient: User) -> None:
    restrictions = get_send_restrictions(session, sender=sender, recipients=[recipient])
    if restriction := restrictions.get(recipient.id):
        raise ApiError(ErrorCode.RECIPIENT_UNAVAILABLE, f"chat.recipient_{restriction}")


def announce_restriction_change(
    session: Session, user: User, other_user_id: UUID | None = None
) -> None:
    """Signal each conversation of `user` with `other_user_id`, or with anyone."""
    statement = (
        select_own_conversations(user)
        # A conversation without messages is known only to the user who opened it.
        .where(Conversation.last_sequence > 0)
        .options(lazyload(Conversation.participants))
    )
    if other_user_id:
        statement = statement.where(
            or_(
                Conversation.lower_user_id == other_user_id,
                Conversation.higher_user_id == other_user_id,
            )
        )
    for conversation in session.scalars(statement):
        run_after_commit(session, partial(conversation_changed.send, conversation))


def build_visible_message_filter(viewer: User) -> ColumnElement[bool]:
    """Match the messages that are neither removed nor reported by `viewer`."""
    return and_(Message.removed_at.is_(None), build_unreported_filter(viewer, Message.id))


def build_unread_message_filter(user: User) -> ColumnElement[bool]:
    """Match the messages that `user` has yet to read, joining Message to Participant."""
    return and_(
        Participant.user_id == user.id,
        Message.conversation_id == Participant.conversation_id,
        Message.sequence > Participant.read_sequence,
        Message.sender_id != user.id,
        build_visible_message_filter(user),
    )


@cache
def _select_conversation() -> Select[Conversation]:
    return (
        select_own_conversations(BOUND_VIEWER)
        .where(Conversation.id == bindparam("conversation_id"))
        .options(joinedload(Conversation.participants, innerjoin=True))
    )


@cache
def _select_conversation_for_update() -> Select[Conversation]:
    statement = _select_conversation().with_for_update(of=Conversation, key_share=True)
    return statement.execution_options(populate_existing=True)


def _get_context(
    session: Session, context_type: ListingType | None, context_id: UUID | None
) -> Listing | None:
    if context_type is None and context_id is None:
        return None
    if context_type is None or context_id is None:
        raise InvalidFieldError(
            "contextId" if context_type else "contextType", "validation.missing"
        )
    return fetch_entity(
        session,
        select(Listing).where(Listing.id == context_id, Listing.listing_type == context_type),
    )


def _require_shared_context(
    session: Session, context: Listing, viewer: User, other_user: User
) -> None:
    """Raise NOT_FOUND unless both users have access to `context`."""
    fetch_entity(
        session,
        select(Listing).where(
            Listing.id == context.id,
            _build_context_access_filter(viewer),
            _build_context_access_filter(other_user),
        ),
    )


def _build_context_access_filter(user: User) -> ColumnElement[bool]:
    """Offers, bookings and applications outlive their listing, and keep showing its summary."""
    return or_(
        build_readable_listing_filter(user),
        Listing.owner_id == user.id,
        exists().where(Offer.order_id == Listing.id, Offer.performer_id == user.id),
        exists().where(Booking.equipment_id == Listing.id, Booking.renter_id == user.id),
        exists().where(Application.event_id == Listing.id, Application.applicant_id == user.id),
    )
