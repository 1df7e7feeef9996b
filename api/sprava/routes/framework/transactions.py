from collections.abc import Iterator
from contextlib import contextmanager

from flask import abort, g

from sprava.core.database import get_session
from sprava.routes.framework.idempotency import find_previous_response
from sprava.routes.framework.request_context import Access, authorize_request


@contextmanager
def release_database_connection() -> Iterator[None]:
    """Roll back, so that slow work holds neither a pooled connection nor a lock.

    Afterwards the request takes its account lock and its idempotency key again.
    """
    get_session().rollback()
    yield
    authorize_request(Access.SIGNED_IN)
    if g.pop("idempotency_record", None) and (previous_response := find_previous_response()):
        abort(previous_response)
