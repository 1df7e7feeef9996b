from pydantic import Field, ValidationError
from pydantic_core import ErrorDetails

from sprava.core.errors import ApiError, ErrorCode, InvalidFieldError
from sprava.core.i18n import Language, load_catalog, translate_text
from sprava.schemas.base import ResponseSchema


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = Field(default=None, exclude_if=lambda fields: fields is None)


def describe_api_error(error: ApiError, language: Language) -> ErrorResponse:
    message = error.render_message(language)
    fields = {error.field: message} if isinstance(error, InvalidFieldError) else None
    return ErrorResponse(code=error.code, message=message, fields=fields)


def describe_validation_error(error: ValidationError, language: Language) -> ErrorResponse:
    """Describe the failed validation of a request schema."""
    error_details = error.errors(include_url=False, include_input=False)
    if error_details[0]["type"] == "json_invalid":
        return describe_api_error(ApiError(ErrorCode.MALFORMED_REQUEST), language)
    fields = {
        ".".join(map(str, details["loc"])): _translate_error_details(details, language)
        for details in error_details
    }
    message = translate_text("errors.invalid_input", language)
    return ErrorResponse(code=ErrorCode.INVALID_INPUT, message=message, fields=fields)


def _translate_error_details(details: ErrorDetails, language: Language) -> str:
    """Render the entry of `validation.json` that is named after the Pydantic error type."""
    message_key = f"validation.{details['type']}"
    if message_key not in load_catalog(language):
        return translate_text("validation.invalid", language)
    constraints = details.get("ctx", {})
    count = constraints.get("min_length", constraints.get("max_length"))
    return translate_text(message_key, language, count=count, **constraints)
