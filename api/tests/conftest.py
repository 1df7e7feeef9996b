from contextlib import ExitStack, closing
from dataclasses import replace

import pytest
from redis import Redis

from sprava.app import create_app
from sprava.core.database import get_session
from sprava.core.settings import Settings
from sprava.integrations.registry import create_production_integrations
from tests.support.api_client import IsolatedClient, create_token
from tests.support.environment import get_test_database_url, get_test_redis_url, recreate_database
from tests.support.queries import delete_all_rows
from tests.support.senders import RecordingSender
from tests.support.server_process import run_server_process
from tests.support.socket_client import SocketClient

# One per pytest-xdist worker.
REDIS_DATABASE_INDEXES = (13, 14)


@pytest.fixture(scope="session")
def settings(tmp_path_factory, worker_id):
    worker_index = 0 if worker_id == "master" else int(worker_id.removeprefix("gw"))
    return Settings(
        database_url=get_test_database_url(f"test_{worker_index}"),
        database_pool_size=20,
        redis_url=get_test_redis_url(REDIS_DATABASE_INDEXES[worker_index]),
        secret_key="test-secret-key-of-at-least-32-bytes",
        public_url="http://localhost",
        media_directory=tmp_path_factory.mktemp("media"),
        mail_server="127.0.0.1",
        mail_port=2525,
        mail_use_tls=False,
        mail_default_sender="Sprava <no-reply@example.com>",
        support_email="support@example.com",
    )


@pytest.fixture(scope="session")
def app(settings):
    recreate_database(settings.database_url)
    app = create_app(settings, create_production_integrations())
    app.test_client_class = IsolatedClient
    return app


@pytest.fixture(scope="session")
def redis(settings):
    with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture
def mail_sender():
    return RecordingSender()


@pytest.fixture
def push_sender():
    return RecordingSender()


@pytest.fixture(autouse=True)
def session(app, redis, mail_sender, push_sender):
    """The test's own session. Tests commit for real, and all rows are deleted afterwards."""
    app.extensions["integrations"] = replace(
        create_production_integrations(), mail_sender=mail_sender, push_sender=push_sender
    )
    redis.flushdb()
    with app.app_context():
        yield get_session()
        delete_all_rows()


@pytest.fixture(scope="session")
def server_port(app, settings):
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
