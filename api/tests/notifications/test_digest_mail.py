import email.policy
import re
import socket
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from sprava.core.i18n import Language
from sprava.integrations.mail import SmtpMailSender
from sprava.services.digest_mail import build_digest_mail
from sprava.services.notification_content import NotificationContent
from sprava.services.unsubscribe import build_unsubscribe_url
from tests.factories.users import UserFactory


def build_mail(*, user=None, item_count=1, body="Wedding"):
    item = NotificationContent(title="New offer", body=body, link_path="notifications")
    return build_digest_mail(user or UserFactory(), [item] * item_count)


@pytest.fixture
def raw_mails(app, settings, monkeypatch):
    """Run a local SMTP server and yield the bytes of the messages that it receives."""
    contents = []

    async def store_message(_server, _session, envelope):
        contents.append(envelope.content)
        return "250 OK"

    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    monkeypatch.setitem(app.extensions, "settings", settings.model_copy(update={"mail_port": port}))
    controller = Controller(SimpleNamespace(handle_DATA=store_message), "127.0.0.1", port)
    controller.start()
    yield contents
    controller.stop()


@pytest.mark.parametrize(
    ("item_count", "expected_subject"),
    [
        (1, "У вас 1 непрочитане сповіщення в Sprava"),
        (3, "У вас 3 непрочитані сповіщення в Sprava"),
        (11, "У вас 11 непрочитаних сповіщень у Sprava"),
    ],
)
def test_subject_follows_language_and_count(item_count, expected_subject):
    mail = build_mail(user=UserFactory(language=Language.UK), item_count=item_count)

    assert mail.subject == expected_subject


@pytest.mark.parametrize("part", ["text", "html"])
def test_part_links_to_item(part):
    assert "http://localhost/open/notifications?language=en" in getattr(build_mail(), part)


@pytest.mark.parametrize("part", ["text", "html"])
def test_part_links_to_unsubscribe_page(part):
    user = UserFactory()

    assert build_unsubscribe_url(user) in getattr(build_mail(user=user), part)


def test_long_list_is_truncated_to_ten_items():
    text = build_mail(item_count=13).text

    assert text.count("New offer") == 10
    assert "And 3 more in the app" in text


@pytest.mark.parametrize(
    ("part", "expected_text"), [("html", "&lt;b&gt;R&amp;B {0}"), ("text", "<b>R&B {0}")]
)
def test_listing_title_stays_text(part, expected_text):
    assert expected_text in getattr(build_mail(body="<b>R&B {0}"), part)


def test_one_click_headers_reach_smtp_server_unencoded(raw_mails):
    user = UserFactory()

    SmtpMailSender().send_mail(build_mail(user=user))

    headers = email.message_from_bytes(raw_mails[0], policy=email.policy.compat32)
    assert headers["List-Unsubscribe"].strip() == f"<{build_unsubscribe_url(user)}>"
    assert headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_ukrainian_subject_survives_smtp(raw_mails):
    mail = build_mail(user=UserFactory(language=Language.UK))

    SmtpMailSender().send_mail(mail)

    headers = email.message_from_bytes(raw_mails[0], policy=email.policy.default)
    assert headers["Subject"] == mail.subject


def test_longest_digest_fits_smtp_line_limit(raw_mails):
    SmtpMailSender().send_mail(build_mail(item_count=11, body="&" * 80))

    assert max(map(len, raw_mails[0].splitlines())) <= 998


def test_encoded_words_of_subject_fit_rfc_2047_limit(raw_mails):
    SmtpMailSender().send_mail(build_mail(user=UserFactory(language=Language.UK)))

    assert max(map(len, re.findall(rb"=\?utf-8\?\S+", raw_mails[0]))) <= 75
