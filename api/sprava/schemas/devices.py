from uuid import UUID

from pydantic import Field

from sprava.models.device import DevicePlatform
from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.response_fields import Instant


class DeviceRequest(RequestSchema):
    # ASCII only, so that the longest token fits in an entry of the unique index.
    token: str = Field(min_length=1, max_length=2048, pattern=r"^[ -~]+$")
    platform: DevicePlatform


class DeviceResponse(ResponseSchema):
    user_id: UUID
    token: str
    platform: DevicePlatform
    updated_at: Instant
