"""Field types shared by request schemas."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field, GetPydanticSchema, WithJsonSchema
from pydantic_core import PydanticCustomError, core_schema

MAX_PRICE = 10_000_000
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MAX_EPOCH_MILLISECONDS = (MAX_DATE - _EPOCH.date()) // timedelta(milliseconds=1)


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


def _normalize_email(email: str) -> str:
    try:
        # Flask-Mail cannot send to a non-ASCII local part.
        result = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("email_invalid", "email is not a valid address") from error
    return f"{result.ascii_local_part}@{result.ascii_domain}".lower()


def _parse_epoch_milliseconds(milliseconds: int) -> datetime:
    return _EPOCH + timedelta(milliseconds=milliseconds)


def _extract_file_name(media_url: str) -> str:
    return media_url.rpartition("/")[2]


# Place it after a field's length constraints, so that they apply to the collapsed text.
SINGLE_LINE = BeforeValidator(_collapse_whitespace)

Title = Annotated[str, Field(min_length=3, max_length=80), SINGLE_LINE]
Description = Annotated[str, Field(max_length=3000)]
Reason = Annotated[str, Field(min_length=1, max_length=500)]
Email = Annotated[str, Field(max_length=254), AfterValidator(_normalize_email)]
OneTimeCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]

Price = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PRICE, decimal_places=2),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_PRICE}),
]
PositivePrice = Annotated[
    Decimal,
    Field(gt=0, le=MAX_PRICE, decimal_places=2),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_PRICE}),
]

CalendarDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]

# Epoch milliseconds in JSON, an aware datetime after validation.
InstantInput = Annotated[
    datetime,
    GetPydanticSchema(
        lambda _type, _handler: core_schema.int_schema(ge=0, le=_MAX_EPOCH_MILLISECONDS)
    ),
    AfterValidator(_parse_epoch_milliseconds),
]

# A URL from `POST /media` in JSON, its `Upload.file_name` after validation.
UploadReference = Annotated[
    str, Field(min_length=1, max_length=500), AfterValidator(_extract_file_name)
]
