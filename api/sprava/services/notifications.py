from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sprava.models.listing import Listing
from sprava.models.notification import Notification, NotificationKind
from sprava.models.user import User


def notify_user(
    session: Session,
    recipient: User,
    kind: NotificationKind,
    *,
    link_path: str,
    listing: Listing | None,
    amount: Decimal | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Notify `recipient`, at most once per `kind` and non-null `deduplication_key`."""
    if recipient.is_deleted:
        return
    session.execute(
        insert(Notification)
        .values(
            user_id=recipient.id,
            kind=kind,
            link_path=link_path,
            listing_id=listing.id if listing else None,
            amount=amount,
            deduplication_key=deduplication_key,
        )
        .on_conflict_do_nothing()
    )
