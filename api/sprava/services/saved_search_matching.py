"""Notifies users of the new listings that match their saved searches."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.models.listing import Listing
from sprava.models.notification import Notification, NotificationKind
from sprava.models.saved_search import MatchingJob, SavedSearch
from sprava.models.user import User
from sprava.services.notifications import notify_users
from sprava.services.retention import NOTIFICATION_LIFETIME
from sprava.services.search_filters import build_search_filters
from sprava.services.visibility import ViewerExpression, build_discoverable_listing_filter

RECIPIENT_BATCH_SIZE = 1000


def lock_next_job(session: Session) -> MatchingJob | None:
    """Lock the oldest job that no other worker holds."""
    statement = select(MatchingJob).order_by(MatchingJob.created_at).limit(1)
    return session.scalar(statement.with_for_update(skip_locked=True))


def process_job_batch(session: Session, job: MatchingJob) -> None:
    """Notify the next batch of recipients. The last batch deletes `job`."""
    listing = job.listing
    recipients = find_recipients(session, listing, limit=RECIPIENT_BATCH_SIZE)
    notify_users(
        session,
        recipients,
        NotificationKind.SAVED_SEARCH_MATCHED,
        link_path=listing.link_path,
        listing=listing,
        deduplication_key=str(listing.id),
    )
    if len(recipients) < RECIPIENT_BATCH_SIZE:
        session.delete(job)


def find_recipients(session: Session, listing: Listing, *, limit: int) -> Sequence[User]:
    """Return the users who would find `listing` with a saved search and have not been notified."""
    get_column = partial(getattr, SavedSearch)
    filters = build_search_filters(listing.listing_type, get_column)
    matching_user_ids = (
        select(SavedSearch.user_id)
        .join_from(type(listing), SavedSearch, SavedSearch.listing_type == listing.listing_type)
        .where(
            Listing.id == listing.id,
            # The notifications that record who knows an older listing may have been deleted.
            Listing.created_at > get_current_time() - NOTIFICATION_LIFETIME,
            SavedSearch.active,
            SavedSearch.user_id != listing.owner_id,
            # An edit does not make a listing new to a search that was saved after its creation.
            SavedSearch.created_at <= listing.created_at,
            *(or_(get_column(name).is_(None), condition) for name, condition in filters.items()),
            build_discoverable_listing_filter(ViewerExpression(SavedSearch.user_id)),
        )
    )
    is_notified = exists().where(
        Notification.user_id == User.id,
        Notification.kind == NotificationKind.SAVED_SEARCH_MATCHED,
        Notification.deduplication_key == str(listing.id),
    )
    statement = select(User).where(
        User.id.in_(matching_user_ids),
        User.deleted_at.is_(None),
        User.suspended_at.is_(None),
        ~is_notified,
    )
    # A fixed order keeps two jobs of one listing from deadlocking on the deduplication key.
    return session.scalars(statement.order_by(User.id).limit(limit)).all()
