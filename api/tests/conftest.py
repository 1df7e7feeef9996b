from dataclasses import replace

import pytest
from redis import Redis

from sprava.app import create_app
from sprava.core.database import close_session, get_engine, get_session
from sprava.core.settings import Settings
from sprava.integrations.registry import create_production_integrations
from sprava.models.base import Base
from tests.support.api_client import IsolatedClient
from tests.support.environment import get_test_database_url, get_test_redis_url, recreate_database
from tests.support.senders import RecordingSender


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    return Settings(
        database_url=get_test_database_url(),
        database_pool_size=20,
        redis_url=get_test_redis_url(),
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
        close_session()
        with get_engine().begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())
