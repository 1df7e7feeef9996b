from functools import partial

from celery import Celery
from flask import current_app
from sqlalchemy.orm import Session

from sprava.core.database import run_after_commit
from sprava.core.redis import try_redis_call


def enqueue_task_after_commit(session: Session, task_name: str, *arguments: str) -> None:
    """Enqueue `task_name` once `session` commits.

    Publishing is best effort: the work must also be reachable by a periodic sweep.
    """
    celery: Celery = current_app.extensions["celery"]
    publish_task = partial(celery.send_task, task_name, arguments)
    run_after_commit(session, lambda: try_redis_call(publish_task))
