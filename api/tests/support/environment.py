"""The PostgreSQL and Redis databases of the tests, on the servers that the environment names."""

import os
from pathlib import Path
from urllib.parse import urlsplit

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from sprava.core.database import parse_database_url

API_DIRECTORY = Path(__file__).parents[2]


def get_test_database_url(suffix: str) -> str:
    url = parse_database_url(os.environ.get("DATABASE_URL", "postgresql:///sprava"))
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def get_test_redis_url(database_index: int) -> str:
    url = urlsplit(os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"))
    return url._replace(path=f"/{database_index}").geturl()


def create_alembic_config(database_url: str) -> Config:
    return Config(API_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def recreate_database(database_url: str) -> None:
    recreate_empty_database(database_url, encoding="UTF8")
    command.upgrade(create_alembic_config(database_url), "head")


def recreate_empty_database(database_url: str, *, encoding: str) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
        # The C locale has no case mapping for Cyrillic, so no test can come to depend on one.
        connection.execute(
            text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING '{encoding}' LOCALE 'C'")
        )
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
