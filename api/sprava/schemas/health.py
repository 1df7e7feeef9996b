from typing import Literal

from sprava.schemas.base import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
