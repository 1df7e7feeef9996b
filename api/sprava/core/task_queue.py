from celery import Celery
from flask import current_app
from sqlalchemy.orm import Session

from sprava.core.database import run_after_commit


def enqueue_task_after_commit(session: Session, task_name: str, *arguments: str) -> None:
    """Enqueue `task_name` once `session` commits.

    Publishing is best effort: the work must also be reachable by a periodic sweep.
    """
    celery: Celery = current_app.extensions["celery"]
    run_after_commit(session, lambda: celery.send_task(task_name, arguments))
