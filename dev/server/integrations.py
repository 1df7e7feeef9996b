import json
from dataclasses import asdict, replace
from pathlib import Path
from urllib.parse import quote

from dev.server.environment import get_data_directory
from dev.server.logins import TEST_LOGIN_CODE, TEST_LOGIN_EMAILS
from sprava.integrations.push import LogPushSender, PushMessage
from sprava.integrations.registry import (
    Integrations,
    create_production_integrations,
    generate_random_code,
)


def get_push_log_path(device_token: str) -> Path:
    return get_data_directory() / "push" / f"{quote(device_token, safe='')}.jsonl"


class FilePushSender(LogPushSender):
    """Also appends each push to its device's file, which the app's fake push service polls."""

    def send_push(self, message: PushMessage) -> None:
        super().send_push(message)
        log_path = get_push_log_path(message.device_token)
        log_path.parent.mkdir(parents=True, exist_ok=True)
        with log_path.open("a") as log_file:
            log_file.write(f"{json.dumps(asdict(message))}\n")


def generate_code(email: str) -> str:
    return TEST_LOGIN_CODE if email in TEST_LOGIN_EMAILS else generate_random_code(email)


def create_development_integrations() -> Integrations:
    return replace(
        create_production_integrations(), push_sender=FilePushSender(), generate_code=generate_code
    )
