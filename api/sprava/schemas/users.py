from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprava.core.i18n import Language
from sprava.models.user import Role
from sprava.schemas.base import OMITTED, PatchSchema, ResponseSchema
from sprava.schemas.cities import CityName
from sprava.schemas.request_fields import SINGLE_LINE, UploadReference
from sprava.schemas.response_fields import Instant, MediaUrl

Skill = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]


class UserSummary(ResponseSchema):
    """What any signed-in user may see of another."""

    id: UUID
    display_name: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar")
    city: str
    rating: float | None
    review_count: int
    completed_project_count: int
    completed_rental_count: int
    is_deleted: bool
    created_at: Instant


class ProfileResponse(UserSummary):
    """The listing counts include only what Discover shows to the viewer."""

    bio: str | None
    roles: list[Role]
    skills: list[str]
    portfolio: list[MediaUrl]
    service_count: int
    event_count: int
    equipment_count: int


class AccountResponse(ResponseSchema):
    """The signed-in user. It extends no public schema, so it cannot be returned as one."""

    id: UUID
    auth_id: Annotated[str, Field(validation_alias="email")]
    email: str
    display_name: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar")
    bio: str | None
    city: str
    language: Language
    roles: list[Role]
    skills: list[str]
    portfolio: list[MediaUrl]
    rating: float | None
    review_count: int
    completed_project_count: int
    completed_rental_count: int
    is_onboarded: bool
    is_moderator: bool
    created_at: Instant


class AccountUpdateRequest(PatchSchema):
    display_name: Annotated[str, Field(min_length=2, max_length=50), SINGLE_LINE] = OMITTED
    avatar: Annotated[UploadReference | None, Field(alias="avatarUrl")] = OMITTED
    bio: Annotated[str, Field(max_length=1000)] | None = OMITTED
    city: CityName = OMITTED
    language: Language = OMITTED
    roles: Annotated[list[Role], Field(max_length=len(Role))] = OMITTED
    skills: Annotated[list[Skill], Field(max_length=20)] = OMITTED
    portfolio: Annotated[list[UploadReference], Field(max_length=24)] = OMITTED
