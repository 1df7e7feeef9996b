from uuid import UUID

from pydantic import Field

from sprava.schemas.base import PageResponse, ResponseSchema
from sprava.schemas.response_fields import Instant
from sprava.schemas.users import UserSummary


class BlockResponse(ResponseSchema):
    id: UUID
    user: UserSummary = Field(validation_alias="blocked")
    created_at: Instant


class BlockPage(PageResponse[BlockResponse]):
    pass
