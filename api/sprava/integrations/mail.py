import email.policy
import smtplib
import ssl
from dataclasses import dataclass, field
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from sprava.core.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10
# The limit of RFC 5322.
MAX_LINE_LENGTH = 998


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


class MailSender(Protocol):
    def send_mail(self, message: MailMessage) -> None:
        """Deliver `message` or raise OSError."""


class SmtpMailSender:
    def send_mail(self, message: MailMessage) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(
                _LongLineMessage(
                    subject=message.subject,
                    recipients=[message.recipient],
                    body=message.text,
                    html=message.html,
                    extra_headers=message.headers,
                )
            )


class _LongLineMessage(Message):
    """At the default line length a header's long URL becomes encoded words, which breaks it."""

    def as_bytes(self) -> bytes:
        policy = email.policy.SMTP.clone(max_line_length=MAX_LINE_LENGTH)
        return self._message().as_bytes(policy=policy)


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


def register_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_default_sender
    Mail(app)
