import datetime
from uuid import UUID

from sprava.models.project import ProjectStatus
from sprava.schemas.base import PageResponse, ResponseSchema
from sprava.schemas.listings import ListingSummary
from sprava.schemas.response_fields import Instant, Money
from sprava.schemas.users import UserSummary


class ProjectResponse(ResponseSchema):
    id: UUID
    order_id: UUID
    order: ListingSummary
    offer_id: UUID
    client_id: UUID
    client: UserSummary
    performer_id: UUID
    performer: UserSummary
    price: Money
    date: datetime.date | None
    status: ProjectStatus
    cancel_reason: str | None
    cancelled_by_id: UUID | None
    marked_done_at: Instant | None
    completed_at: Instant | None
    created_at: Instant
    updated_at: Instant


class ProjectPage(PageResponse[ProjectResponse]):
    pass
