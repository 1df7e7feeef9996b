import email.policy
import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass, field
from email.utils import make_msgid
from typing import Protocol
from urllib.parse import urlsplit

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from sprava.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10
# 998 is the line length limit of RFC 5322.
_LONG_LINE_POLICY = email.policy.SMTP.clone(max_line_length=998)


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


class MailRejectedError(Exception):
    """The mail server is reachable, but refused this message."""


class MailSender(Protocol):
    def send_mail(self, message: MailMessage) -> None:
        """Deliver `message`, or raise MailRejectedError, or OSError during an outage."""


class SmtpMailSender:
    def send_mail(self, message: MailMessage) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            try:
                connection.send(_LongHeaderMessage(message))
            except (smtplib.SMTPRecipientsRefused, smtplib.SMTPDataError) as error:
                raise MailRejectedError from error


class _LongHeaderMessage(Message):
    """Keeps `MailMessage.headers` unfolded: Flask-Mail splits a long URL into encoded words."""

    def __init__(self, message: MailMessage) -> None:
        super().__init__(
            subject=message.subject,
            recipients=[message.recipient],
            body=message.text,
            html=message.html,
        )
        # The default ends in the machine's internal host name.
        self.msgId = make_msgid(domain=urlsplit(get_settings().public_url).hostname)
        self._header_lines = [
            _LONG_LINE_POLICY.fold_binary(name, value) for name, value in message.headers.items()
        ]

    def as_bytes(self) -> bytes:
        return b"".join(self._header_lines) + super().as_bytes()


class _VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *_exception_info: object) -> None:
        """Ignore a failed QUIT: the server has accepted the mail, so a retry would duplicate it."""
        assert self.host is not None
        with suppress(OSError):
            self.host.quit()


def register_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_default_sender
    Mail(app)
