from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from typing import TypeVar

from celery import Celery, signals
from celery.exceptions import TaskError
from celery.schedules import crontab
from celery.utils.log import get_multiprocessing_logger
from flask import Flask

from sprava.core.clock import MARKET_TIME_ZONE
from sprava.core.logs import assign_request_id
from sprava.core.modules import import_submodules
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import Settings

WORKER_SOCKET_TIMEOUT_SECONDS = 10
TASK_TIME_LIMIT = timedelta(minutes=30)

TaskFunction = Callable[..., None]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)
Schedule = timedelta | crontab


@dataclass(frozen=True)
class _TaskDefinition:
    name: str
    function: TaskFunction
    schedule: Schedule | None


_task_definitions: list[_TaskDefinition] = []


def define_task(
    name: str, *, schedule: Schedule | None = None
) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register an idempotent function as the Celery task `name`; beat runs it on `schedule`."""

    def register_function(function: TaskFunctionT) -> TaskFunctionT:
        _task_definitions.append(_TaskDefinition(name, function, schedule))
        return function

    return register_function


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    celery = Celery(app.name, broker=settings.redis_url)
    celery.conf.update(
        timezone=MARKET_TIME_ZONE.key,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # A request must not wait for an unresponsive Redis; the sweeps pick up unpublished work.
        task_publish_retry=False,
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        # With the default of 10, requests queue for a connection while Redis is unresponsive.
        broker_pool_limit=100,
    )
    import_submodules("sprava.tasks")
    for definition in _task_definitions:
        task = celery.task(name=definition.name, shared=False)(
            _bind_app_context(app, definition.function)
        )
        if definition.schedule:
            celery.conf.beat_schedule[task.name] = {
                "task": task.name,
                "schedule": definition.schedule,
            }
    return celery


def configure_worker(app: Flask) -> Celery:
    """Return the Celery app of `app`, configured for a worker or beat process."""
    celery: Celery = app.extensions["celery"]
    celery.conf.update(
        # Celery defaults to the CPU count, but a single process would let mail delay every task.
        worker_concurrency=4,
        task_time_limit=TASK_TIME_LIMIT.total_seconds(),
        broker_connection_max_retries=None,
        broker_transport_options={
            **celery.conf.broker_transport_options,
            # The worker's BRPOP blocks for one second, which is the whole timeout of a request.
            "socket_timeout": WORKER_SOCKET_TIMEOUT_SECONDS,
            # With it, kombu crashes a worker that loses Redis while it holds a task. Without it,
            # a killed worker's tasks are not redelivered, and their next scheduled run takes over.
            "ack_emulation": False,
        },
    )
    signals.setup_logging.connect(_keep_logging_configuration)
    return celery


def _keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the entry point's log handlers unless `setup_logging` has a receiver."""
    # The process pool's logger bypasses those handlers by default.
    pool_logger = get_multiprocessing_logger()
    assert pool_logger is not None
    pool_logger.propagate = True


def _bind_app_context(app: Flask, function: TaskFunction) -> TaskFunction:
    @wraps(function)
    def run_task(*arguments: str) -> None:
        assign_request_id()
        with app.app_context():
            try:
                function(*arguments)
            except Exception as error:
                # Celery logs the exception's message, which can quote user input.
                raise TaskError(type(error).__name__) from error

    return run_task
