"""The checks that stop a misconfigured process with a one-line message."""

import sys
from typing import NoReturn, TypeVar

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from sprava.core.database import create_database_engine
from sprava.core.settings import DatabaseSettings

# gunicorn stops on this status of a worker, and restarts the worker on any other.
BOOT_ERROR_EXIT_STATUS = 3

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        _abort_startup("; ".join(map(_describe_invalid_setting, error.errors())))


def require_utf8_database(database_url: str) -> None:
    """An unreachable database passes, so that a process can start during an outage."""
    engine = create_database_engine(database_url, pool_size=1)
    try:
        with engine.connect() as connection:
            encoding = connection.scalar(text("SHOW server_encoding"))
    except OperationalError:
        return
    finally:
        engine.dispose()
    if encoding != "UTF8":
        _abort_startup(f"the database of DATABASE_URL has encoding {encoding}, expected UTF8")


def _describe_invalid_setting(details: ErrorDetails) -> str:
    name = str(details["loc"][0]).upper()
    return f"{name} is not set" if details["type"] == "missing" else f"{name}: {details['msg']}"


def _abort_startup(reason: str) -> NoReturn:
    print(f"Cannot start: {reason}", file=sys.stderr)
    sys.exit(BOOT_ERROR_EXIT_STATUS)
