from flask import Response
from pydantic import BaseModel

from sprava.schemas.errors import ErrorResponse


def build_json_response(body: BaseModel | None, status: int) -> Response:
    content = None if body is None else body.model_dump_json()
    return Response(content, status=status, mimetype="application/json")


def build_error_response(error: ErrorResponse) -> Response:
    return build_json_response(error, error.code.http_status)
