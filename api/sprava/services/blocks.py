from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.pagination import Page, PageRequest, fetch_page
from sprava.models.block import Block
from sprava.models.user import User
from sprava.services.account_locks import acquire_shared_account_lock, acquire_user_pair_lock
from sprava.services.application_cleanup import end_applications_between
from sprava.services.conversations import announce_restriction_change
from sprava.services.entities import fetch_entity
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.proposal_cleanup import end_pending_proposals, refresh_proposal_counts


def list_blocks(session: Session, *, blocker: User, page_request: PageRequest) -> Page[Block]:
    statement = (
        select(Block).where(Block.blocker_id == blocker.id).options(joinedload(Block.blocked))
    )
    sort_keys = (Block.created_at, Block.id)
    return fetch_page(session, statement, page_request, sort_keys=sort_keys, descending=True)


def block_user(session: Session, *, user_id: UUID, blocker: User) -> None:
    """Block `user_id`, even if a report or that user's own block already hides them."""
    if user_id == blocker.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "moderation.own_block")
    acquire_shared_account_lock(session, user_id)
    acquire_user_pair_lock(session, blocker.id, user_id)
    blocked_user = fetch_entity(
        session, select(User).where(User.id == user_id, User.deleted_at.is_(None))
    )

    lock_involved_listings(session, blocker, blocked_user)
    session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=user_id).on_conflict_do_nothing()
    )
    end_pending_proposals(session, blocker, other_user=blocked_user)
    end_applications_between(session, blocker=blocker, blocked_user=blocked_user)
    refresh_proposal_counts(session, blocker.id, user_id)
    announce_restriction_change(session, blocker, user_id)


def unblock_user(session: Session, *, user_id: UUID, blocker: User) -> None:
    lock_involved_listings(session, blocker)
    statement = delete(Block).filter_by(blocker_id=blocker.id, blocked_id=user_id)
    if session.scalar(statement.returning(Block.id)):
        refresh_proposal_counts(session, blocker.id, user_id)
        announce_restriction_change(session, blocker, user_id)
