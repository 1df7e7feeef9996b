"""Erases the personal data of a deleted account. The privacy policy lists what remains."""

import re

from sqlalchemy import cast, delete, exists, or_, select, union_all, update
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_time
from sprava.core.i18n import translate_text
from sprava.core.text_analysis import split_words
from sprava.models.application import Application
from sprava.models.auth import EmailCode
from sprava.models.block import Block
from sprava.models.booking import Booking
from sprava.models.digest_trigger import DigestTrigger
from sprava.models.downtime import Downtime
from sprava.models.event import Event
from sprava.models.favorite import Favorite
from sprava.models.idempotency import IdempotencyRecord
from sprava.models.listing import Listing, ListingType, Visibility
from sprava.models.notification import Notification
from sprava.models.notification_preferences import NotificationPreferences
from sprava.models.offer import Offer
from sprava.models.outbox import OutboxEntry
from sprava.models.project import Project
from sprava.models.report import Report
from sprava.models.review import Review
from sprava.models.saved_search import SavedSearch
from sprava.models.search_word import SearchWord
from sprava.models.upload import Upload
from sprava.models.user import User
from sprava.services.auth_sessions import revoke_all_auth_sessions
from sprava.services.email_codes import compute_keyed_hash
from sprava.services.message_photos import erase_sent_photos
from sprava.services.uploads import delete_uploads

# A shorter word of a display name is an initial or a preposition.
_NAME_WORD_PATTERN = re.compile(r"[\w'’]{3,}")


def erase_content(session: Session, user: User) -> None:
    """Erase what `user` wrote and uploaded, except message text and the titles of listings."""
    _erase_listing_content(session, user)
    _erase_search_words(session, user)
    for statement in (
        update(Offer).filter_by(performer_id=user.id).values(message=""),
        update(Application).filter_by(applicant_id=user.id).values(note=""),
        update(Project).filter_by(cancelled_by_id=user.id).values(cancel_reason=None),
        update(Booking).filter_by(cancelled_by_id=user.id).values(cancel_reason=None),
        update(Review).filter_by(author_id=user.id).values(text=""),
        update(Review).filter_by(subject_id=user.id).values(text=""),
        delete(OutboxEntry).where(OutboxEntry.mentioned_user_ids.contains([str(user.id)])),
    ):
        session.execute(statement)
    for booking in session.scalars(select(Booking).filter_by(owner_id=user.id)):
        booking.equipment_name = _redact_title(booking.equipment_name, booking.equipment)
    for report in session.scalars(select(Report).filter_by(reporter_id=user.id)):
        report.reason = _redact_identity(report.reason, user)

    erase_sent_photos(session, user)
    delete_uploads(session, Upload.owner_id == user.id)


def erase_account(session: Session, user: User) -> None:
    """Anonymize the row of `user`, which others' records reference, and delete their own rows."""
    email = user.email
    assert email is not None
    # A sign-in locks its code before the user's row, so the same order applies here.
    session.execute(delete(EmailCode).filter_by(email_hash=compute_keyed_hash(email)))

    _anonymize_user(user)
    # Changing the unique `email` waits for every transaction that has inserted a reference to
    # the user, so the statements below see those rows.
    session.flush()

    revoke_all_auth_sessions(session, user)
    for model in (
        DigestTrigger,
        Favorite,
        IdempotencyRecord,
        Notification,
        NotificationPreferences,
        OutboxEntry,
        SavedSearch,
    ):
        session.execute(delete(model).filter_by(user_id=user.id))
    for statement in (
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id)),
        update(Notification).filter_by(actor_id=user.id).values(actor_id=None),
        # A queued one-time code has no `user_id`.
        delete(OutboxEntry).where(OutboxEntry.payload["recipient"].astext == email),
        # The stored responses of other users embed this user's name and photos.
        delete(IdempotencyRecord).where(IdempotencyRecord.referenced_ids.contains([str(user.id)])),
    ):
        session.execute(statement)


def _erase_listing_content(session: Session, owner: User) -> None:
    """Keep each title, by which the other parties recognize their projects and bookings."""
    for listing in session.scalars(select(Listing).filter_by(owner_id=owner.id)).all():
        listing.title = _redact_title(listing.title, listing)
        listing.city = _redact_identity(listing.city, owner)
        listing.description = ""
        listing.photos = []
        if isinstance(listing, Event):
            listing.venue = None
            listing.roles_wanted = []
            listing.cancel_reason = None
    listing_ids = select(Listing.id).filter_by(owner_id=owner.id)
    session.execute(delete(Downtime).where(Downtime.equipment_id.in_(listing_ids)))


def _erase_search_words(session: Session, user: User) -> None:
    """Delete the words of the name and the address that no public listing contains."""
    words = split_words(f"{user.display_name} {user.email}")
    for stem in set(session.scalars(select(SearchWord.stem).where(SearchWord.word.in_(words)))):
        if not _is_stem_in_use(session, stem):
            session.execute(delete(SearchWord).filter_by(stem=stem))


def _is_stem_in_use(session: Session, stem: str) -> bool:
    has_stem = Listing.search_terms.bool_op("@@")(cast(f"'{stem}'", TSQUERY))
    statement = select(Listing.id).where(Listing.visibility == Visibility.PUBLIC, has_stem)
    matches = union_all(*(statement.filter_by(listing_type=value) for value in ListingType))
    # Without MATERIALIZED, EXISTS would scan the table instead of each type's text index.
    return bool(session.scalar(select(exists(matches.cte().prefix_with("MATERIALIZED").select()))))


def _redact_title(title: str, listing: Listing) -> str:
    """Use the category name if `title` consists of the owner's name, as a company's can."""
    redacted_title = _redact_identity(title, listing.owner)
    if listing.category and not split_words(redacted_title):
        return translate_text(f"categories.{listing.category}", listing.owner.language)
    return redacted_title


def _redact_identity(text: str, user: User) -> str:
    """Replace the address of `user`, their display name and each word of it with an ellipsis."""
    assert user.email is not None
    name_words = _NAME_WORD_PATTERN.findall(user.display_name)
    alternatives = "|".join(map(re.escape, [user.email, user.display_name, *name_words]))
    return re.sub(rf"(?<!\w)(?:{alternatives})(?!\w)", "…", text, flags=re.IGNORECASE)


def _anonymize_user(user: User) -> None:
    user.deleted_at = get_current_time()
    user.email = None
    user.display_name = ""
    user.city = ""
    user.bio = None
    user.skills = []
    user.avatar = None
    user.portfolio = []
    user.roles = []
    user.rating = None
    user.review_count = 0
    user.completed_project_count = 0
    user.completed_rental_count = 0
    user.is_moderator = False
    user.suspension_reason = None
