from collections.abc import Sequence

from flask import render_template

from sprava.core.i18n import translate_text
from sprava.core.settings import get_settings
from sprava.integrations.mail import MailMessage
from sprava.models.user import User
from sprava.services.notification_content import NotificationContent
from sprava.services.unsubscribe import build_unsubscribe_url

MAX_LISTED_ITEM_COUNT = 10


def build_digest_mail(user: User, items: Sequence[NotificationContent]) -> MailMessage:
    assert user.email is not None

    def translate_key(key: str, **parameters: object) -> str:
        return translate_text(key, user.language, **parameters)

    def build_open_url(link_path: str) -> str:
        # Mail clients remove `sprava://` links, so the mail links to a page that holds one.
        return f"{get_settings().public_url}/open/{link_path}?language={user.language}"

    subject = translate_key("digest.subject", count=len(items))
    unsubscribe_url = build_unsubscribe_url(user)
    context = {
        "language": user.language,
        "translate": translate_key,
        "build_open_url": build_open_url,
        "items": items[:MAX_LISTED_ITEM_COUNT],
        "omitted_count": len(items[MAX_LISTED_ITEM_COUNT:]),
        "unsubscribe_url": unsubscribe_url,
    }
    return MailMessage(
        recipient=user.email,
        subject=subject,
        text=render_template("mail/digest.txt", **context),
        html=render_template("mail/digest.html", **context),
        headers={
            # One-click unsubscribe (RFC 8058).
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            # Suppresses out-of-office replies (RFC 3834).
            "Auto-Submitted": "auto-generated",
        },
    )
