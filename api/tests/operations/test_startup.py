import subprocess
import sys

import pytest

from tests.support.environment import API_DIRECTORY, get_test_database_url, recreate_empty_database
from tests.support.server_process import build_environment

GUNICORN = ["gunicorn", "--bind=127.0.0.1:0"]
CELERY = ["celery", "--app=sprava.worker", "worker"]
ALEMBIC = ["alembic", "upgrade", "head"]


@pytest.fixture
def start_process(settings):
    def run_command(command, **variables):
        return subprocess.run(
            [sys.executable, "-m", *command],
            cwd=API_DIRECTORY,
            env=build_environment(settings) | variables,
            capture_output=True,
            text=True,
            timeout=120,
        )

    return run_command


@pytest.mark.parametrize("command", [GUNICORN, CELERY], ids=["gunicorn", "celery"])
def test_missing_settings_are_named(start_process, command):
    result = start_process(command, SECRET_KEY="", MAIL_PORT="")

    assert "Cannot start: SECRET_KEY is not set; MAIL_PORT is not set\n" in result.stderr


def test_invalid_setting_is_named_without_its_value(start_process):
    result = start_process(ALEMBIC, DATABASE_URL="mysql://user:password@127.0.0.1/sprava")

    assert result.stderr.startswith("Cannot start: DATABASE_URL: ")
    assert "password" not in result.stderr


@pytest.mark.parametrize("command", [GUNICORN, ALEMBIC], ids=["gunicorn", "alembic"])
def test_database_must_be_utf8(start_process, command):
    database_url = get_test_database_url("test_ascii")
    recreate_empty_database(database_url, encoding="SQL_ASCII")

    result = start_process(command, DATABASE_URL=database_url)

    assert "has encoding SQL_ASCII, expected UTF8" in result.stderr
