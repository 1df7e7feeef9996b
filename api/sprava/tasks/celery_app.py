from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from typing import TypeVar

from celery import Celery
from celery.schedules import crontab
from flask import Flask

from sprava.core.clock import MARKET_TIME_ZONE
from sprava.core.modules import import_submodules
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import Settings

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
        broker_connection_max_retries=None,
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


def _bind_app_context(app: Flask, function: TaskFunction) -> TaskFunction:
    @wraps(function)
    def run_task(*arguments: str) -> None:
        with app.app_context():
            function(*arguments)

    return run_task
