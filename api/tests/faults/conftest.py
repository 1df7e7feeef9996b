from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.faults.deployment import Deployment

MEASUREMENTS = pytest.StashKey[list]()


@pytest.fixture(autouse=True)
def session():
    """Replaces the fixture that connects to the servers of the other tests."""


@pytest.fixture(scope="session")
def deployment():
    # The PostgreSQL user cannot enter pytest's own temporary directories.
    with TemporaryDirectory(prefix="sprava-faults-") as directory, ExitStack() as exit_stack:
        yield Deployment(Path(directory), exit_stack)


@pytest.fixture(scope="session")
def report_measurement(pytestconfig):
    return pytestconfig.stash.setdefault(MEASUREMENTS, []).append


def pytest_terminal_summary(terminalreporter, config):
    terminalreporter.section("measurements")
    for line in config.stash.get(MEASUREMENTS, []):
        terminalreporter.line(line)
