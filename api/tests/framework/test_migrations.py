from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.orm import Session

from sprava.core.database import parse_database_url
from sprava.models.base import Base
from sprava.models.report import Report
from tests.support.environment import (
    create_alembic_config,
    get_test_database_url,
    recreate_empty_database,
)


@pytest.fixture
def upgraded_session():
    """A session on the rows of `revision_0001.sql`, after all later migrations."""
    database_url = get_test_database_url("test_migrations")
    config = create_alembic_config(database_url)
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    recreate_empty_database(database_url, encoding="UTF8")
    command.upgrade(config, "0001")
    with engine.begin() as connection:
        connection.exec_driver_sql(Path(__file__).with_name("revision_0001.sql").read_text("utf-8"))
    command.upgrade(config, "head")
    with Session(engine) as session:
        yield session


def test_migrations_match_models(session):
    migration_context = MigrationContext.configure(session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_upgrade_gives_open_report_photos_of_its_target(upgraded_session):
    report = upgraded_session.scalars(select(Report)).one()

    assert report.reported_photos == ["cover.jpg"]
