from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.models.report import Report, ReportTargetType
from sprava.models.user import User
from sprava.services.entities import fetch_entity
from sprava.services.image_files import copy_to_private_directory
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.proposal_cleanup import end_hidden_proposals, refresh_proposal_counts
from sprava.services.report_snapshots import Snapshot, take_snapshot


def create_report(
    session: Session, *, reporter: User, target_type: ReportTargetType, target_id: UUID, reason: str
) -> Report:
    """Report a target that `reporter` can see, or return their earlier report of it."""
    identity = {"reporter_id": reporter.id, "target_type": target_type, "target_id": target_id}
    statement = select(Report).filter_by(**identity)
    if earlier_report := session.scalar(statement):
        return earlier_report

    snapshot = take_snapshot(session, target_type=target_type, target_id=target_id, viewer=reporter)
    if snapshot.author.id == reporter.id:
        raise ApiError(ErrorCode.OWN_RESOURCE, "moderation.own_report")

    photo_copies = _copy_photos(session, snapshot)
    lock_involved_listings(session, reporter)
    session.execute(
        insert(Report)
        .values(
            **identity,
            reason=reason,
            author_id=snapshot.author.id,
            snapshot_author_name=snapshot.author.display_name,
            snapshot_title=snapshot.title,
            snapshot_text=snapshot.text,
            snapshot_photos=photo_copies,
            reported_photos=snapshot.photos,
        )
        .on_conflict_do_nothing()
    )
    end_hidden_proposals(session, reporter)
    refresh_proposal_counts(session, reporter.id, snapshot.author.id)
    return fetch_entity(session, statement)


def _copy_photos(session: Session, snapshot: Snapshot) -> list[str]:
    copy_names = []
    for file_name in snapshot.photos:
        # A concurrent account deletion or moderation decision can delete the file.
        with suppress(FileNotFoundError):
            copy_names.append(
                copy_to_private_directory(session, snapshot.photo_directory, file_name)
            )
    return copy_names
