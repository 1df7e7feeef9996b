"""Conversations as one of their participants sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Session, immediateload, selectinload

from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.conversation import Conversation, Participant
from sprava.models.listing import Listing, ListingType
from sprava.models.message import Message
from sprava.models.report import Report
from sprava.models.user import User
from sprava.services.conversations import (
    SendRestriction,
    build_unread_message_filter,
    build_visible_message_filter,
    get_send_restrictions,
    select_own_conversations,
)


@dataclass(frozen=True)
class ConversationSummary:
    id: UUID
    participant_ids: list[UUID]
    participant: User
    context_type: ListingType | None
    context_id: UUID | None
    context: Listing | None
    last_message: Message | None
    last_message_at: datetime
    last_sequence: int
    read_sequence: int
    participant_read_sequence: int
    unread_count: int
    send_restriction: SendRestriction | None


def list_summaries(
    session: Session, *, viewer: User, page_request: PageRequest
) -> Page[ConversationSummary]:
    """List the conversations that have a message, the most recently active first."""
    statement = (
        select_own_conversations(viewer)
        .where(Conversation.last_sequence > 0)
        .options(selectinload(Conversation.context))
    )
    sort_keys = (Conversation.last_message_at, Conversation.id)
    page = fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)
    return Page(_build_summaries(session, page.items, viewer), page.next_cursor)


def build_summary(
    session: Session, conversation: Conversation, *, viewer: User
) -> ConversationSummary:
    return _build_summaries(session, [conversation], viewer)[0]


def count_unread_messages(session: Session, *, user: User) -> int:
    total_count = func.sum(_select_unread_count(user))
    total = session.scalar(select(total_count).where(Participant.user_id == user.id))
    return int(total or 0)


def _build_summaries(
    session: Session, conversations: Sequence[Conversation], viewer: User
) -> list[ConversationSummary]:
    conversation_ids = [conversation.id for conversation in conversations]
    others = [conversation.get_other_participant(viewer) for conversation in conversations]
    last_messages = _fetch_last_messages(session, conversation_ids, viewer)
    unread_counts = _fetch_unread_counts(session, conversation_ids, viewer)
    reported_ids = _fetch_reported_context_ids(session, conversations, viewer)
    restrictions = get_send_restrictions(
        session, sender=viewer, recipients=[other.user for other in others]
    )
    return [
        ConversationSummary(
            id=conversation.id,
            participant_ids=conversation.participant_ids,
            participant=other.user,
            context_type=conversation.context.listing_type if conversation.context else None,
            context_id=conversation.context_id,
            context=None if conversation.context_id in reported_ids else conversation.context,
            last_message=last_messages.get(conversation.id),
            last_message_at=conversation.last_message_at,
            last_sequence=conversation.last_sequence,
            read_sequence=conversation.get_participant(viewer).read_sequence,
            participant_read_sequence=other.read_sequence,
            unread_count=unread_counts[conversation.id],
            send_restriction=restrictions.get(other.user_id),
        )
        for conversation, other in zip(conversations, others, strict=True)
    ]


def _fetch_last_messages(
    session: Session, conversation_ids: list[UUID], viewer: User
) -> dict[UUID, Message]:
    last_message_id = (
        select(Message.id)
        .where(Message.conversation_id == Conversation.id, build_visible_message_filter(viewer))
        .order_by(Message.sequence.desc())
        .limit(1)
        .correlate(Conversation)
        .scalar_subquery()
    )
    last_message_ids = select(last_message_id).where(Conversation.id.in_(conversation_ids))
    messages = session.scalars(
        select(Message)
        .where(Message.id.in_(last_message_ids))
        # Loaded from the identity map, which would drop the conversations before a lazy load.
        .options(immediateload(Message.conversation))
    )
    return {message.conversation_id: message for message in messages}


def _fetch_reported_context_ids(
    session: Session, conversations: Sequence[Conversation], viewer: User
) -> set[UUID]:
    context_ids = [conversation.context_id for conversation in conversations]
    statement = select(Report.target_id).where(
        Report.reporter_id == viewer.id, Report.target_id.in_(context_ids)
    )
    return set(session.scalars(statement))


def _fetch_unread_counts(
    session: Session, conversation_ids: list[UUID], viewer: User
) -> dict[UUID, int]:
    statement = select(Participant.conversation_id, _select_unread_count(viewer)).where(
        Participant.conversation_id.in_(conversation_ids), Participant.user_id == viewer.id
    )
    return dict(session.execute(statement).all())


def _select_unread_count(user: User) -> ScalarSelect[int]:
    """A subquery per Participant is an index range scan; a join may read all messages."""
    return (
        select(func.count(Message.id))
        .where(build_unread_message_filter(user))
        .correlate(Participant)
        .scalar_subquery()
    )
