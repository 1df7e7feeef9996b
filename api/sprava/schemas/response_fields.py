"""Field types shared by response schemas."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator

from sprava.core.settings import get_settings


def _convert_to_epoch_milliseconds(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)


def _build_media_url(file_name: str) -> str:
    return f"{get_settings().public_url}/media/{file_name}"


# A datetime on the model, epoch milliseconds in JSON.
Instant = Annotated[int, BeforeValidator(_convert_to_epoch_milliseconds)]

# A Decimal on the model, a number in JSON.
Money = float

# An `Upload.file_name` on the model, an absolute URL in JSON.
MediaUrl = Annotated[str, AfterValidator(_build_media_url)]
