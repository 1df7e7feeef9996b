from typing import Annotated
from uuid import UUID

from pydantic import Field

from sprava.models.application import ApplicationStatus
from sprava.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.events import EventRole, EventSummary
from sprava.schemas.response_fields import Instant
from sprava.schemas.users import UserSummary


class ApplicationCreateRequest(RequestSchema):
    note: Annotated[str, Field(max_length=500)] = ""
    role: EventRole | None = None


class ApplicationListQuery(PageQuery):
    role: EventRole | None = None
    status: ApplicationStatus | None = None


class ApplicationResponse(ResponseSchema):
    id: UUID
    event_id: UUID
    event: EventSummary
    organizer: UserSummary
    applicant_id: UUID
    applicant: UserSummary
    note: str
    role: str | None
    status: ApplicationStatus
    created_at: Instant


class ApplicationPage(PageResponse[ApplicationResponse]):
    pass
