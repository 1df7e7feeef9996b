from contextlib import ExitStack, closing

import pytest

from tests.factories.chat import ConversationFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_token
from tests.support.server_process import run_server_process
from tests.support.socket_client import SocketClient


@pytest.fixture(scope="session")
def server_port(app, settings):
    with run_server_process(settings) as port:
        yield port


@pytest.fixture(scope="session")
def second_server_port(app, settings):
    with run_server_process(settings) as port:
        yield port


@pytest.fixture
def connect_socket(server_port):
    """A function that connects as `user`, or with the given `auth` value."""
    with ExitStack() as exit_stack:

        def connect(user=None, *, auth=None, port=server_port, headers=None):
            client = SocketClient(port, {"token": create_token(user)} if user else auth, headers)
            return exit_stack.enter_context(closing(client))

        yield connect


@pytest.fixture
def sender():
    return UserFactory()


@pytest.fixture
def recipient():
    return UserFactory()


@pytest.fixture
def conversation(sender, recipient):
    return ConversationFactory(users=[sender, recipient])
