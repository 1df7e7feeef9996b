"""The text and link that the list, the socket event, the push and the digest share."""

from dataclasses import dataclass, field

from sprava.core.i18n import Language, translate_text
from sprava.models.conversation import Conversation
from sprava.models.notification import MODERATION_KINDS, Notification, NotificationKind
from sprava.models.user import User

_KINDS_WITH_AMOUNT = {
    NotificationKind.OFFER_RECEIVED,
    NotificationKind.OFFER_UPDATED,
    NotificationKind.OFFER_ACCEPTED,
    NotificationKind.BOOKING_REQUESTED,
}


@dataclass(frozen=True)
class NotificationContent:
    title: str
    body: str
    link_path: str
    # The users whose names or listing titles are in the text.
    mentioned_user_ids: list[str] = field(default_factory=list)


def build_deep_link(link_path: str) -> str:
    return f"sprava://{link_path}"


def render_notification(notification: Notification, language: Language) -> NotificationContent:
    listing = notification.listing
    return NotificationContent(
        title=_render_title(notification, language),
        body=_render_body(notification, language),
        link_path=notification.link_path,
        mentioned_user_ids=[str(listing.owner_id)] if listing else [],
    )


def render_unread_conversation(
    conversation: Conversation, reader: User, *, message_count: int
) -> NotificationContent:
    sender = conversation.get_other_participant(reader).user
    return NotificationContent(
        title=sender.display_name,
        body=translate_text("digest.message_count", reader.language, count=message_count),
        link_path=conversation.link_path,
        mentioned_user_ids=[str(sender.id)],
    )


def _render_title(notification: Notification, language: Language) -> str:
    title = translate_text(f"notifications.{notification.kind}", language)
    if notification.kind not in _KINDS_WITH_AMOUNT or notification.amount is None:
        return title
    return translate_text(
        "notifications.title_with_amount", language, title=title, amount=notification.amount
    )


def _render_body(notification: Notification, language: Language) -> str:
    if notification.listing is not None:
        return notification.removed_title or notification.listing.title
    if notification.kind in MODERATION_KINDS:
        return translate_text(f"notifications.{notification.kind}_body", language)
    return ""
