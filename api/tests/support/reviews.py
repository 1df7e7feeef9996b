from datetime import timedelta
from functools import partial

from sprava.core.clock import get_current_time
from tests.factories.reviews import CompletedProjectFactory
from tests.support.api_client import create_client


def create_project_completed_ago(**duration):
    return CompletedProjectFactory(completed_at=get_current_time() - timedelta(**duration))


def prepare_review_request(engagement, author, **fields):
    """Return a function that posts the review of `author` for a project or booking."""
    path = f"/{engagement.link_path}/reviews"
    return partial(create_client(author).post, path, json={"rating": 5, **fields})


def write_review(engagement, author, **fields):
    return prepare_review_request(engagement, author, **fields)()


def get_review_state(engagement, viewer):
    return create_client(viewer).get(f"/{engagement.link_path}/reviews").json
