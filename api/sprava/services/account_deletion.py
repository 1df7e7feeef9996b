"""Ends everything that an account takes part in. `data_erasure` then erases its data."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import Session

from sprava.core.clock import get_current_date
from sprava.models.application import ACTIVE_APPLICATION_STATUSES, Application
from sprava.models.booking import ONGOING_BOOKING_STATUSES, Booking, BookingStatus
from sprava.models.event import Event
from sprava.models.listing import Listing, ListingType
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import OrderStatus
from sprava.models.project import ONGOING_PROJECT_STATUSES, Project
from sprava.models.user import User
from sprava.services import data_erasure
from sprava.services.account_locks import acquire_exclusive_account_lock
from sprava.services.application_cleanup import withdraw_user_applications
from sprava.services.auth_sessions import find_user_by_email
from sprava.services.booking_queries import select_own_bookings
from sprava.services.bookings import mark_booking_cancelled
from sprava.services.content_removal import remove_listing
from sprava.services.conversations import announce_restriction_change
from sprava.services.entities import lock_entity
from sprava.services.listing_locks import lock_involved_listings
from sprava.services.projects import cancel_project, select_own_projects
from sprava.services.proposal_cleanup import end_pending_proposals


@dataclass(frozen=True)
class DeletionSummary:
    service_count: int
    order_count: int
    event_count: int
    equipment_count: int
    offer_count: int
    application_count: int
    project_count: int
    booking_count: int


def get_deletion_summary(session: Session, user: User) -> DeletionSummary:
    def count_rows(statement: Select[Any]) -> int:
        return session.scalars(select(func.count()).select_from(statement.subquery())).one()

    counts_by_type = (
        _select_listings(user)
        .with_only_columns(Listing.listing_type, func.count())
        .group_by(Listing.listing_type)
    )
    listing_counts = dict(session.execute(counts_by_type).all())
    offers = select(Offer).filter_by(performer_id=user.id, status=OfferStatus.PENDING)
    applications = (
        select(Application)
        # Joining the entity would also read `listings`.
        .join(Event.__table__)
        .where(
            Application.applicant_id == user.id,
            Application.status.in_(ACTIVE_APPLICATION_STATUSES),
            Event.is_scheduled,
        )
    )
    bookings = _select_cancellable_bookings(user)
    # Counted separately, the incoming bookings need only their index.
    incoming_booking_count = count_rows(bookings.filter_by(owner_id=user.id))
    outgoing_booking_count = count_rows(bookings.filter_by(renter_id=user.id))
    return DeletionSummary(
        service_count=listing_counts.get(ListingType.SERVICE, 0),
        order_count=listing_counts.get(ListingType.ORDER, 0),
        event_count=listing_counts.get(ListingType.EVENT, 0),
        equipment_count=listing_counts.get(ListingType.EQUIPMENT, 0),
        offer_count=count_rows(offers),
        application_count=count_rows(applications),
        project_count=count_rows(_select_ongoing_projects(user)),
        booking_count=incoming_booking_count + outgoing_booking_count,
    )


def delete_account(session: Session, user_id: UUID) -> None:
    """Delete the account if it still exists. `session` must not hold its shared account lock."""
    acquire_exclusive_account_lock(session, user_id)
    user = session.get_one(User, user_id, populate_existing=True)
    if user.is_deleted:
        return
    lock_involved_listings(session, user)
    # Reviews are written under the row locks of their parties.
    lock_entity(session, user)

    # First, because the notifications below quote listing titles.
    data_erasure.erase_content(session, user)

    for project in session.scalars(_select_ongoing_projects(user)).all():
        cancel_project(session, project_id=project.id, party=user, reason=None)
        # Left open, a private order would be announced as declined below.
        if project.order.target_performer_id == user.id:
            project.order.status = OrderStatus.CLOSED
    end_pending_proposals(session, user)
    for booking in session.scalars(_select_cancellable_bookings(user)).all():
        mark_booking_cancelled(session, booking, party=user, reason=None)
    withdraw_user_applications(session, user)
    for listing in session.scalars(_select_listings(user)).all():
        remove_listing(session, listing)

    data_erasure.erase_account(session, user)
    announce_restriction_change(session, user)


def delete_account_by_email(session: Session, email: str) -> bool:
    """Delete the account of the verified `email`, and return whether there was one."""
    user = find_user_by_email(session, email)
    if user is not None:
        delete_account(session, user.id)
    return user is not None


def _select_listings(owner: User) -> Select[Listing]:
    return select(Listing).where(Listing.owner_id == owner.id, Listing.deleted_at.is_(None))


def _select_ongoing_projects(party: User) -> Select[Project]:
    return select_own_projects(party).where(Project.status.in_(ONGOING_PROJECT_STATUSES))


def _select_cancellable_bookings(party: User) -> Select[Booking]:
    """Exclude equipment that `party` has picked up: its owner still has to record the return."""
    is_picked_up = and_(
        Booking.renter_id == party.id,
        Booking.status == BookingStatus.APPROVED,
        Booking.start_date <= get_current_date(),
    )
    return select_own_bookings(party).where(
        Booking.status.in_(ONGOING_BOOKING_STATUSES), ~is_picked_up
    )
