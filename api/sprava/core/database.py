import logging
from collections.abc import Callable

from flask import current_app, g
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_MILLISECONDS = 10_000
_CONNECTION_SETTINGS = (
    f"statement_timeout={STATEMENT_TIMEOUT_MILLISECONDS}",
    "timezone=UTC",
    # JIT compilation takes longer than any statement that a request runs.
    "jit=off",
    # The default of 4 models a rotating disk and makes the planner avoid indexes.
    "random_page_cost=1.1",
)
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
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        # Keeps users' data out of exception messages, and therefore out of the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {setting}" for setting in _CONNECTION_SETTINGS),
        },
    )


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
        g.pop("session").close()
