import pytest

from tests.factories.events import EventFactory


@pytest.fixture
def event():
    return EventFactory()
