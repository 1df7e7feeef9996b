from factory.alchemy import SQLAlchemyModelFactory

from sprava.core.database import get_session


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session_factory = get_session
        sqlalchemy_session_persistence = "commit"
