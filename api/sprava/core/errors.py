import math
from enum import StrEnum
from typing import Self

from sprava.core.i18n import Language, translate_text


class ErrorCode(StrEnum):
    """The machine-readable cause of a refused request."""

    http_status: int

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    MALFORMED_REQUEST = "malformed_request", 400
    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400

    UNAUTHENTICATED = "unauthenticated", 401

    FORBIDDEN = "forbidden", 403
    ROLE_REQUIRED = "role_required", 403
    ONBOARDING_REQUIRED = "onboarding_required", 403
    ACCOUNT_SUSPENDED = "account_suspended", 403

    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405

    INVALID_STATUS = "invalid_status", 409
    OWN_RESOURCE = "own_resource", 409
    ALREADY_EXISTS = "already_exists", 409
    PRICE_CHANGED = "price_changed", 409
    ACTIVE_PROJECT_EXISTS = "active_project_exists", 409
    ACTIVE_BOOKINGS_EXIST = "active_bookings_exist", 409
    EQUIPMENT_UNAVAILABLE = "equipment_unavailable", 409
    QUANTITY_BELOW_RESERVED = "quantity_below_reserved", 409
    RECIPIENT_UNAVAILABLE = "recipient_unavailable", 409
    LIMIT_REACHED = "limit_reached", 409

    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", 415

    INVALID_INPUT = "invalid_input", 422
    INVALID_IMAGE = "invalid_image", 422

    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ApiError(Exception):
    """A refusal that the user sees. `message_key` defaults to `errors.<code>`."""

    def __init__(
        self, code: ErrorCode, message_key: str | None = None, /, **parameters: object
    ) -> None:
        self.code = code
        self.message_key = message_key or f"errors.{code}"
        self.parameters = parameters
        super().__init__(f"{code}: {self.message_key}")

    def render_message(self, language: Language) -> str:
        return translate_text(self.message_key, language, **self.parameters)


class InvalidFieldError(ApiError):
    """Invalid input. `field` is the JSON path of the value, such as `budgetMin` or `photos.2`."""

    def __init__(self, field: str, message_key: str, /, **parameters: object) -> None:
        super().__init__(ErrorCode.INVALID_INPUT, message_key, **parameters)
        self.field = field


class RateLimitError(ApiError):
    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, count=math.ceil(retry_after_seconds / 60))
        self.retry_after_seconds = retry_after_seconds
