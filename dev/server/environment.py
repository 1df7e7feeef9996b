"""The development values of the settings. A variable that is already set takes precedence."""

import os
import socket
from contextlib import suppress
from pathlib import Path

DEV_DIRECTORY = Path(__file__).parent.parent
API_DIRECTORY = DEV_DIRECTORY.parent / "api"
DEFAULT_API_PORT = "8000"
# Reserved for documentation by RFC 5737, so it resolves to the default route.
ROUTE_LOOKUP_ADDRESS = ("192.0.2.1", 9)


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", DEFAULT_API_PORT))


def get_data_directory() -> Path:
    """Return the directory of the media files, the received mail and the push log."""
    return Path(os.environ.get("DATA_DIRECTORY", DEV_DIRECTORY / ".data"))


def apply_default_settings() -> None:
    if "PUBLIC_URL" not in os.environ:
        os.environ["PUBLIC_URL"] = f"http://{_get_network_address()}:{get_api_port()}"
    defaults = {
        "DATABASE_URL": "postgresql:///sprava",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "MEDIA_DIRECTORY": str(get_data_directory() / "media"),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": "8025",
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "Sprava <no-reply@example.com>",
        "SUPPORT_EMAIL": "support@example.com",
        "EXPO_PUBLIC_API_PORT": str(get_api_port()),
    }
    os.environ.update(defaults | dict(os.environ))


def _get_network_address() -> str:
    """Return the address under which a phone on the same network reaches this machine."""
    with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as udp_socket, suppress(OSError):
        # Connecting a UDP socket selects the interface and sends no packet.
        udp_socket.connect(ROUTE_LOOKUP_ADDRESS)
        return str(udp_socket.getsockname()[0])
    return "127.0.0.1"
