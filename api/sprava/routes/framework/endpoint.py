import logging
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, get_type_hints

from flask import Response, abort, request
from pydantic import BaseModel, ValidationError

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.limits import MAX_MULTIPART_BODY_BYTES
from sprava.routes.framework.contract import EndpointContract, contracts_by_view
from sprava.routes.framework.idempotency import find_previous_response
from sprava.routes.framework.rate_limits import limiter
from sprava.routes.framework.request_context import Access, authorize_request, get_request_language
from sprava.routes.framework.responses import build_error_response, build_json_response
from sprava.routes.framework.transactions import release_database_connection
from sprava.schemas.errors import describe_validation_error

logger = logging.getLogger(__name__)

View = Callable[..., BaseModel | Response | None]


def define_endpoint(
    *,
    access: Access = Access.ONBOARDED,
    creates_resource: bool = False,
    error_statuses: tuple[int, ...] = (),
    rate_limit: str | None = None,
) -> Callable[[View], Callable[..., Response]]:
    """Authorize, validate and serialize around a view, as its type annotations declare.

    The parameters `query`, `body` and `form` receive the validated query string, JSON body and
    multipart form. A view that returns None answers 204.

    Args:
        access: Who may call the endpoint.
        creates_resource: Answer 201 and honor `Idempotency-Key`. The view must commit with
            `commit_created_resource`.
        error_statuses: The statuses of the errors that the view's service raises.
        rate_limit: A Flask-Limiter limit per user, or per IP address if `access` is PUBLIC.
    """

    def decorate_view(view: View) -> Callable[..., Response]:
        type_hints = get_type_hints(view)
        contract = EndpointContract(
            access=access,
            query_schema=type_hints.get("query"),
            body_schema=type_hints.get("body"),
            form_schema=type_hints.get("form"),
            return_type=type_hints["return"],
            success_status=_get_success_status(type_hints["return"], creates_resource),
            error_statuses=error_statuses,
            is_idempotent=creates_resource,
            is_rate_limited=rate_limit is not None,
        )
        limited_view = limiter.limit(rate_limit)(view) if rate_limit else view

        @wraps(view)
        def handle_request(**path_arguments: Any) -> Response:
            authorize_request(access)
            input_arguments = _parse_input(contract)
            if creates_resource and (previous_response := find_previous_response()):
                return previous_response
            result = limited_view(**path_arguments, **input_arguments)
            if isinstance(result, Response):
                return result
            return build_json_response(result, contract.success_status)

        contracts_by_view[handle_request] = contract
        return handle_request

    return decorate_view


def _get_success_status(return_type: type, creates_resource: bool) -> HTTPStatus:
    if creates_resource:
        return HTTPStatus.CREATED
    return HTTPStatus.NO_CONTENT if return_type is NoneType else HTTPStatus.OK


def _parse_input(contract: EndpointContract) -> dict[str, BaseModel]:
    arguments = {}
    try:
        if contract.query_schema:
            arguments["query"] = contract.query_schema.model_validate(_read_query())
        if contract.body_schema:
            arguments["body"] = contract.body_schema.model_validate_json(_read_json_body())
        if contract.form_schema:
            arguments["form"] = contract.form_schema.model_validate(_read_multipart_form())
    except ValidationError as error:
        abort(build_error_response(describe_validation_error(error, get_request_language())))
    return arguments


def _read_query() -> dict[str, str]:
    """Return the query parameters; a blank one counts as omitted."""
    return {name: value for name, value in request.args.items() if value.strip()}


def _read_json_body() -> bytes:
    if not request.is_json:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE)
    return request.get_data()


def _read_multipart_form() -> dict[str, object]:
    if request.mimetype != "multipart/form-data":
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE)
    request.max_content_length = MAX_MULTIPART_BODY_BYTES
    # A phone on a slow network can take minutes to send the body.
    with release_database_connection():
        try:
            return {**request.form.to_dict(), **request.files.to_dict()}
        except OSError as error:
            logger.exception("Spooling the request body to a temporary file failed")
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "media.storage_unavailable") from error
