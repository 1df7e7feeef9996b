from uuid import UUID

from sprava.models.report import ReportTargetType
from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.request_fields import Reason
from sprava.schemas.response_fields import Instant


class ReportCreateRequest(RequestSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: Reason


class ReportResponse(ResponseSchema):
    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: str
    created_at: Instant
