from sqlalchemy import event

from sprava.core.database import get_engine


def count_statements(call):
    """Return the number of SQL statements that `call` executes."""
    statements = []

    def record_statement(**arguments):
        statements.append(arguments["statement"])

    event.listen(get_engine(), "before_cursor_execute", record_statement, named=True)
    try:
        call()
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)
