import logging
import math
import time

import sqlalchemy.exc
from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from sprava.core.errors import ApiError, ErrorCode, RateLimitError
from sprava.routes.framework.rate_limits import limiter
from sprava.routes.framework.request_context import get_request_language
from sprava.routes.framework.responses import build_error_response
from sprava.schemas.errors import describe_api_error

logger = logging.getLogger(__name__)

_ERROR_CODES_BY_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RateLimitExceeded, _handle_exceeded_rate_limit)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_failure)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_failure)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _handle_api_error(error: ApiError) -> Response:
    response = build_error_response(describe_api_error(error, get_request_language()))
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _handle_exceeded_rate_limit(_error: RateLimitExceeded) -> Response:
    exceeded_limit = limiter.current_limit
    assert exceeded_limit is not None
    retry_after_seconds = max(1, math.ceil(exceeded_limit.reset_at - time.time()))
    return _handle_api_error(RateLimitError(retry_after_seconds=retry_after_seconds))


def _handle_http_exception(error: HTTPException) -> Response:
    code = _ERROR_CODES_BY_STATUS.get(error.code, ErrorCode.MALFORMED_REQUEST)
    response = _handle_api_error(ApiError(code))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def _handle_database_failure(error: sqlalchemy.exc.SQLAlchemyError) -> Response:
    logger.error("PostgreSQL request failed", exc_info=error)
    return _handle_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE))


def _handle_unexpected_error(error: Exception) -> Response:
    """Flask's own handler logs the URL, which can hold an unsubscribe signature."""
    logger.error("Request failed", exc_info=error)
    return _handle_api_error(ApiError(ErrorCode.INTERNAL_ERROR))
