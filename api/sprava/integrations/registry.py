"""The server's replaceable parts, which an entry point passes to `create_app`."""

import secrets
from collections.abc import Callable
from dataclasses import dataclass

from flask import current_app

from sprava.integrations.mail import MailSender, SmtpMailSender
from sprava.integrations.push import LogPushSender, PushSender


@dataclass(frozen=True)
class Integrations:
    mail_sender: MailSender
    push_sender: PushSender
    # Takes the email address and returns six digits.
    generate_code: Callable[[str], str]


def generate_random_code(_email: str) -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def create_production_integrations() -> Integrations:
    return Integrations(
        mail_sender=SmtpMailSender(),
        push_sender=LogPushSender(),
        generate_code=generate_random_code,
    )


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
