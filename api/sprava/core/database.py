import logging
from collections.abc import Callable
from contextlib import suppress
from select import POLLIN

from flask import current_app, g
from gevent.monkey import get_original
from psycopg import Connection
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.orm import Session

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_MILLISECONDS = 10_000
_CONNECTION_SETTINGS = (
    f"statement_timeout={STATEMENT_TIMEOUT_MILLISECONDS}",
    "timezone=UTC",
    # Releases the locks of a host that lost power or its network.
    "tcp_keepalives_idle=10",
    "tcp_keepalives_interval=2",
    # JIT compilation takes longer than any statement that a request runs.
    "jit=off",
    # Starting a parallel worker takes longer than the statements of a request.
    "max_parallel_workers_per_gather=0",
    # The default of 4 models a rotating disk and makes the planner avoid indexes.
    "random_page_cost=1.1",
)
_LIBPQ_PARAMETERS = {
    "client_encoding": "UTF8",
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # An unreachable server cannot enforce statement_timeout, so the client needs its own.
    "tcp_user_timeout": STATEMENT_TIMEOUT_MILLISECONDS,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "options": " ".join(f"-c {setting}" for setting in _CONNECTION_SETTINGS),
}
_CALLBACKS_KEY = "after_commit_callbacks"


class CallbackSession(Session):
    """A session that runs the callbacks registered with `run_after_commit`.

    SQLAlchemy's `after_commit` event does not fit: its listeners cannot emit SQL.
    """

    def commit(self) -> None:
        super().commit()
        for callback in self.info.pop(_CALLBACKS_KEY, ()):
            try:
                callback()
            except Exception:
                # The transaction is durable, so the caller must still receive its result.
                logger.exception("After-commit callback failed")

    def rollback(self) -> None:
        self.info.pop(_CALLBACKS_KEY, None)
        super().rollback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` after `session.commit()`; a rollback discards it."""
    session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, pool_size: int) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        # Keeps users' data out of exception messages, and therefore out of the logs.
        hide_parameters=True,
        connect_args=_LIBPQ_PARAMETERS,
    )
    event.listen(engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: Connection, *_pool_objects: object) -> None:
    """Make the pool replace a connection that the server closed, without a `pool_pre_ping` query.

    An idle connection has data to read only if the server has terminated it.
    """
    # gevent's version of `poll` would switch to other greenlets.
    poller = get_original("select", "poll")()
    poller.register(connection, POLLIN)
    if poller.poll(0):
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["database_engine"]
    return engine


def get_session() -> Session:
    """Return the session of the current request, socket event, task or command."""
    if "session" not in g:
        g.session = CallbackSession(get_engine(), expire_on_commit=False)
    session: Session = g.session
    return session


def close_session(_error: BaseException | None = None) -> None:
    if "session" in g:
        # The rollback fails on a lost connection, and that must not replace the response.
        with suppress(OperationalError):
            g.pop("session").close()
