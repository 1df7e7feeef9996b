from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from sprava.models.base import Base


def test_migrations_match_models(session):
    migration_context = MigrationContext.configure(session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []
