import pytest

from tests.factories.chat import ConversationFactory
from tests.factories.users import UserFactory
from tests.support.server_process import run_server_process


@pytest.fixture(scope="session")
def second_server_port(app, settings):
    with run_server_process(settings) as port:
        yield port


@pytest.fixture
def sender():
    return UserFactory()


@pytest.fixture
def recipient():
    return UserFactory()


@pytest.fixture
def conversation(sender, recipient):
    return ConversationFactory(users=[sender, recipient])
