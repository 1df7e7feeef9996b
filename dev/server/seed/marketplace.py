"""Fills an empty database by replaying the records in `data/` through the real services."""

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from dev.server.seed.bookings import seed_bookings
from dev.server.seed.context import SeedContext
from dev.server.seed.conversations import seed_conversations
from dev.server.seed.discovery import seed_favorites, seed_saved_searches
from dev.server.seed.equipment import seed_downtimes, seed_equipment
from dev.server.seed.events import seed_events
from dev.server.seed.orders import seed_orders
from dev.server.seed.projects import seed_projects
from dev.server.seed.reports import seed_reports
from dev.server.seed.reviews import publish_due_reviews
from dev.server.seed.services import seed_services
from dev.server.seed.users import seed_users
from sprava.models.digest_trigger import DigestTrigger
from sprava.models.notification import Notification
from sprava.models.outbox import OutboxEntry

MAX_UNREAD_NOTIFICATION_AGE_DAYS = 0.9


def seed_marketplace(session: Session) -> None:
    """Seed in one transaction, so that an interrupted run leaves the database empty."""
    # A plain Session runs no after-commit callbacks, which would enqueue a task per notification.
    with Session(session.connection()) as seed_session:
        context = SeedContext(seed_session)
        _seed_records(context)
        _mark_old_notifications_read(context)
        _discard_pending_deliveries(seed_session)
    session.commit()


def _seed_records(context: SeedContext) -> None:
    seed_users(context)
    seed_services(context)
    seed_equipment(context)
    seed_events(context)
    seed_orders(context)
    seed_projects(context)
    seed_bookings(context)
    seed_downtimes(context)
    publish_due_reviews(context.session)
    seed_conversations(context)
    seed_favorites(context)
    seed_saved_searches(context)
    seed_reports(context)


def _mark_old_notifications_read(context: SeedContext) -> None:
    context.session.execute(
        update(Notification)
        .where(Notification.created_at < context.get_time(-MAX_UNREAD_NOTIFICATION_AGE_DAYS))
        .values(read_at=Notification.created_at)
    )


def _discard_pending_deliveries(session: Session) -> None:
    """Without this, the worker would send mail for the whole history on its first start."""
    session.execute(delete(OutboxEntry))
    session.execute(delete(DigestTrigger))
