import logging
from dataclasses import dataclass
from typing import Protocol

logger = logging.getLogger("sprava.push")


@dataclass(frozen=True)
class PushMessage:
    user_id: str
    device_token: str
    platform: str
    kind: str
    title: str
    body: str
    link: str


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None:
        """Deliver `message` or raise OSError."""


class LogPushSender:
    """Writes the push log. It omits the device token and the text, which are personal data."""

    def send_push(self, message: PushMessage) -> None:
        logger.info(
            "Push user_id=%s platform=%s kind=%s link=%s",
            message.user_id,
            message.platform,
            message.kind,
            message.link,
        )
