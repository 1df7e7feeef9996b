"""A local SMTP server that prints each subject and keeps each recipient's newest mail."""

from email import message_from_bytes, policy
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.server.environment import get_data_directory


def get_mail_path(recipient: str) -> Path:
    return get_data_directory() / "mail" / f"{quote(recipient, safe='@')}.eml"


class MailHandler:
    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        subject = message_from_bytes(content, policy=policy.default)["Subject"]
        for recipient in envelope.rcpt_tos:
            mail_path = get_mail_path(recipient)
            mail_path.parent.mkdir(parents=True, exist_ok=True)
            mail_path.write_bytes(content)
            print(f"Mail to {recipient}: {subject}", flush=True)
        return "250 OK"


def create_mail_server(port: int) -> Controller:
    return Controller(MailHandler(), hostname="127.0.0.1", port=port, server_hostname="localhost")
