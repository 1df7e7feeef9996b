from http import HTTPStatus
from typing import TypeVar

from flask import Response, g, make_response, request
from pydantic import BaseModel
from sqlalchemy.orm import Session

from sprava.core.database import get_session
from sprava.core.errors import InvalidFieldError
from sprava.routes.framework.request_context import get_current_user
from sprava.services.idempotency import acquire_idempotency_record

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_KEY_LENGTH = 200

ResourceT = TypeVar("ResourceT", bound=BaseModel)


def find_previous_response() -> Response | None:
    """Return the response to an earlier successful request with the same idempotency key."""
    key = request.headers.get(IDEMPOTENCY_HEADER)
    if not key:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise InvalidFieldError(IDEMPOTENCY_HEADER, "validation.invalid")

    record = acquire_idempotency_record(
        get_session(), user=get_current_user(), path=request.path, key=key
    )
    if record.response_body is not None:
        return make_response(record.response_body, HTTPStatus.CREATED)
    g.idempotency_record = record
    return None


def commit_created_resource(session: Session, resource: ResourceT) -> ResourceT:
    """Commit, storing `resource` under the request's idempotency key in the same transaction."""
    if "idempotency_record" in g:
        g.idempotency_record.response_body = resource.model_dump(mode="json")
    session.commit()
    return resource
