"""Reads the target of a report as its reporter sees it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.integrations.media_storage import MediaDirectory
from sprava.models.application import Application
from sprava.models.event import Event
from sprava.models.listing import Listing, ListingType
from sprava.models.report import ReportTargetType
from sprava.models.user import User
from sprava.services.applications import select_visible_applications
from sprava.services.entities import fetch_entity
from sprava.services.listings import get_listing
from sprava.services.messages import get_message
from sprava.services.offers import get_offer
from sprava.services.reviews import get_review
from sprava.services.users import get_visible_user


@dataclass(frozen=True)
class Snapshot:
    author: User
    text: str
    # The title of the listing that the target is or responds to.
    title: str | None = None
    photos: Sequence[str] = ()
    photo_directory: MediaDirectory = MediaDirectory.PUBLIC


def take_snapshot(
    session: Session, *, target_type: ReportTargetType, target_id: UUID, viewer: User
) -> Snapshot:
    """Return the content of the target, or raise NOT_FOUND if `viewer` cannot see it."""
    match target_type:
        case ReportTargetType.USER:
            return _describe_profile(get_visible_user(session, user_id=target_id, viewer=viewer))
        case ReportTargetType.OFFER:
            offer = get_offer(session, offer_id=target_id, viewer=viewer)
            return Snapshot(offer.performer, offer.message, title=offer.order.title)
        case ReportTargetType.APPLICATION:
            statement = select_visible_applications(viewer).where(Application.id == target_id)
            application = fetch_entity(session, statement)
            return Snapshot(application.applicant, application.note, title=application.event.title)
        case ReportTargetType.MESSAGE:
            message = get_message(session, message_id=target_id, viewer=viewer)
            photos = [message.photo] if message.photo else []
            return Snapshot(
                message.sender, message.text, photos=photos, photo_directory=MediaDirectory.PRIVATE
            )
        case ReportTargetType.REVIEW:
            review = get_review(session, review_id=target_id, viewer=viewer)
            return Snapshot(review.author, _join_paragraphs("★" * review.rating, review.text))
        case _:
            listing = get_listing(session, Listing, listing_id=target_id, viewer=viewer)
            if listing.listing_type is not ListingType(target_type):
                raise ApiError(ErrorCode.NOT_FOUND)
            return _describe_listing(listing)


def _describe_profile(user: User) -> Snapshot:
    text = _join_paragraphs(user.bio, ", ".join(user.skills), user.city)
    return Snapshot(user, text, photos=list_profile_photos(user))


def list_profile_photos(user: User) -> list[str]:
    return [user.avatar, *user.portfolio] if user.avatar else user.portfolio


def _describe_listing(listing: Listing) -> Snapshot:
    text = _join_paragraphs(listing.description, listing.city)
    if isinstance(listing, Event):
        text = _join_paragraphs(text, listing.venue, ", ".join(listing.roles_wanted))
    return Snapshot(listing.owner, text, title=listing.title, photos=listing.photos)


def _join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
