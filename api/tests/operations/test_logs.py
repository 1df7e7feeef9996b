import json
import logging
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import IntegrityError

from sprava.core.logs import JsonFormatter
from sprava.services.outbox import DELIVER_ENTRIES_TASK
from tests.factories.users import UserFactory
from tests.support.api_client import create_client

PROXY_REQUEST_ID = "0123456789abcdef" * 2


@pytest.fixture(autouse=True)
def capture_json_logs(caplog):
    caplog.set_level(logging.INFO)
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield
    caplog.handler.setFormatter(default_formatter)


def test_request_is_logged_under_id_in_response(caplog):
    response = create_client().get("/health/live")

    assert json.loads(caplog.text)["request_id"] == response.headers["X-Request-ID"]


def test_request_id_of_proxy_is_kept():
    response = create_client().get("/health/live", headers={"X-Request-ID": PROXY_REQUEST_ID})

    assert response.headers["X-Request-ID"] == PROXY_REQUEST_ID


def test_request_log_omits_client_input(caplog):
    create_client().get("/media/maria?query=maria", headers={"X-Request-ID": "maria"})

    assert json.loads(caplog.text)["route"] == "/media/<file_name>"
    assert "maria" not in caplog.text


def test_unexpected_error_is_logged_without_url_or_message(app, caplog, monkeypatch):
    failing_view = Mock(side_effect=ValueError("maria"), __qualname__="view", __name__="view")
    monkeypatch.setitem(app.view_functions, "media.download_media", failing_view)

    create_client().get("/media/maria")

    assert "builtins.ValueError" in caplog.text
    assert "maria" not in caplog.text


def test_database_error_is_logged_without_row_values(caplog):
    with pytest.raises(IntegrityError) as raised:
        UserFactory.create_batch(2, email="maria@example.com")

    logging.error("Failed", exc_info=raised.value)

    assert "UniqueViolation" in caplog.text
    assert "maria" not in caplog.text


def test_failed_task_is_logged_without_exception_message(app, caplog):
    app.extensions["celery"].tasks[DELIVER_ENTRIES_TASK].apply(["maria"])

    assert "builtins.ValueError" in caplog.text
    assert "maria" not in caplog.text
