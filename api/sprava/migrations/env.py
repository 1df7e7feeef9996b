from alembic import context
from sqlalchemy import Connection, NullPool, create_engine

from sprava.core.database import parse_database_url
from sprava.core.modules import import_submodules
from sprava.core.settings import DatabaseSettings
from sprava.core.startup import load_settings, require_utf8_database
from sprava.models.base import Base


def run_migrations(connection: Connection) -> None:
    import_submodules("sprava.models")
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
require_utf8_database(database_url)
with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    run_migrations(connection)
