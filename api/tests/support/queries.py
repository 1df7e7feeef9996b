from sqlalchemy import func, select

from sprava.core.database import close_session, get_engine, get_session
from sprava.models.base import Base
from sprava.models.notification import Notification


def count_rows(model, *conditions):
    return get_session().scalar(select(func.count()).select_from(model).where(*conditions))


def get_notification_kinds(user):
    statement = select(Notification.kind).where(Notification.user_id == user.id)
    return get_session().scalars(statement.order_by(Notification.created_at)).all()


def delete_all_rows():
    close_session()
    with get_engine().begin() as connection:
        tables = reversed(Base.metadata.sorted_tables)
        connection.exec_driver_sql(";".join(f"DELETE FROM {table.name}" for table in tables))
