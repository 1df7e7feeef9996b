import email.policy
import smtplib
import ssl
from dataclasses import dataclass, field
from typing import Protocol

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


class MailSender(Protocol):
    def send_mail(self, message: MailMessage) -> None:
        """Deliver `message` or raise OSError."""


class SmtpMailSender:
    def send_mail(self, message: MailMessage) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(_LongHeaderMessage(message))


class _LongHeaderMessage(Message):
    """Keeps `MailMessage.headers` unfolded: Flask-Mail splits a long URL into encoded words."""

    def __init__(self, message: MailMessage) -> None:
        super().__init__(
            subject=message.subject,
            recipients=[message.recipient],
            body=message.text,
            html=message.html,
        )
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


def register_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_default_sender
    Mail(app)
