"""JSON logs without personal data. gunicorn's master imports it, so it imports no dependency."""

import json
import logging
import os
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import uuid4

# The messages of other exceptions can quote user input, such as the row of a failed INSERT.
_EXCEPTIONS_WITH_SAFE_MESSAGE = {
    "builtins.ImportError",
    "kombu.exceptions.OperationalError",
    "psycopg.OperationalError",
    "redis.exceptions.ConnectionError",
    "redis.exceptions.TimeoutError",
    "sqlalchemy.exc.TimeoutError",
}

_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Writes one object per record, including the entries of `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "process": record.process,
            "request_id": get_request_id(),
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_json_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler])
    logging.captureWarnings(True)


def assign_request_id(request_id: str | None = None) -> None:
    """Label the log entries of the current request, socket event or task."""
    _request_id.set(request_id or uuid4().hex)


def get_request_id() -> str | None:
    return _request_id.get()


def _describe_exception(error: BaseException) -> dict[str, object]:
    return {
        "type": _get_qualified_name(type(error)),
        "message": _get_safe_message(error),
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
        "cause": _describe_exception(error.__cause__) if error.__cause__ else None,
    }


def _get_safe_message(error: BaseException) -> str | None:
    if _EXCEPTIONS_WITH_SAFE_MESSAGE.intersection(map(_get_qualified_name, type(error).__mro__)):
        return str(error)
    return os.strerror(error.errno) if isinstance(error, OSError) and error.errno else None


def _get_qualified_name(error_type: type) -> str:
    return f"{error_type.__module__}.{error_type.__qualname__}"
