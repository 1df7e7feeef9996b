"""Removes content without checking permissions.

The caller holds `lock_involved_listings` for the content's author.
"""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sprava.core.i18n import translate_text
from sprava.models.application import Application
from sprava.models.equipment import Equipment
from sprava.models.event import Event
from sprava.models.listing import Listing
from sprava.models.message import Message
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order
from sprava.models.report import Report, ReportDecision, ReportTargetType
from sprava.models.review import Review
from sprava.models.service import Service
from sprava.models.upload import Upload
from sprava.models.user import User
from sprava.services.application_cleanup import remove_application
from sprava.services.equipment import remove_equipment
from sprava.services.events import remove_event
from sprava.services.listings import mark_listing_deleted
from sprava.services.messages import remove_message
from sprava.services.offers import mark_offer_withdrawn
from sprava.services.orders import remove_order
from sprava.services.report_snapshots import list_profile_photos
from sprava.services.reviews import remove_review
from sprava.services.uploads import delete_uploads


def remove_report_target(session: Session, report: Report) -> None:
    match report.target_type:
        case ReportTargetType.USER:
            _remove_reported_photos(session, report)
            _clear_profile(session, report.author)
        case ReportTargetType.OFFER:
            _remove_offer(session, session.get_one(Offer, report.target_id))
        case ReportTargetType.APPLICATION:
            remove_application(session, session.get_one(Application, report.target_id))
        case ReportTargetType.MESSAGE:
            remove_message(session, session.get_one(Message, report.target_id))
        case ReportTargetType.REVIEW:
            remove_review(session, session.get_one(Review, report.target_id))
        case _:
            listing = session.get_one(Listing, report.target_id)
            _remove_reported_photos(session, report)
            # Offers, projects, conversations and notifications keep showing the title.
            listing.title = translate_text("moderation.removed_title", report.author.language)
            remove_listing(session, listing)


def remove_listing(session: Session, listing: Listing) -> None:
    if listing.is_deleted:
        return
    match listing:
        case Service():
            mark_listing_deleted(listing)
        case Order():
            remove_order(session, listing)
        case Event():
            remove_event(session, listing)
        case Equipment():
            remove_equipment(session, listing)


def _clear_profile(session: Session, user: User) -> None:
    """Clear the optional fields. An account cannot work without its name and city."""
    user.bio = None
    user.skills = []
    _remove_photos(session, user, list_profile_photos(user))


def _remove_offer(session: Session, offer: Offer) -> None:
    offer.message = ""
    if offer.status is OfferStatus.PENDING:
        mark_offer_withdrawn(session, offer)


def _remove_reported_photos(session: Session, report: Report) -> None:
    """Include the target's other upheld reports. The author may have replaced the photos since."""
    statement = select(func.unnest(Report.reported_photos)).where(
        Report.target_id == report.target_id, Report.decision == ReportDecision.CONTENT_REMOVED
    )
    _remove_photos(session, report.author, session.scalars(statement).all())


def _remove_photos(session: Session, owner: User, file_names: Sequence[str]) -> None:
    """Delete the uploads `file_names` and every reference of `owner` to them."""
    statement = select(Listing).where(
        Listing.owner_id == owner.id, Listing.photos.overlap(file_names)
    )
    for listing in session.scalars(statement).all():
        listing.photos = [name for name in listing.photos if name not in file_names]
    owner.portfolio = [name for name in owner.portfolio if name not in file_names]
    if owner.avatar in file_names:
        owner.avatar = None
    delete_uploads(session, Upload.file_name.in_(file_names))
