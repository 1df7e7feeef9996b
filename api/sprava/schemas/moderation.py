from uuid import UUID

from pydantic import Field, computed_field

from sprava.core.settings import get_settings
from sprava.models.report import ReportDecision, ReportTargetType
from sprava.schemas.base import PageQuery, PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.request_fields import Reason
from sprava.schemas.response_fields import Instant, MediaUrl
from sprava.schemas.users import UserSummary
from sprava.services.moderation import ReportStatus


class ModerationReportQuery(PageQuery):
    status: ReportStatus = ReportStatus.OPEN


class ModerationReportResponse(ResponseSchema):
    """A report as a moderator sees it. The snapshot is the target at the time of the report."""

    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: str
    reporter: UserSummary
    author: UserSummary
    is_author_suspended: bool
    snapshot_author_name: str
    snapshot_title: str | None
    snapshot_text: str
    snapshot_photos: list[str] = Field(exclude=True)
    decision: ReportDecision | None
    decided_at: Instant | None
    moderator: UserSummary | None
    suspension_reason: str | None
    suspension_lifted_at: Instant | None
    created_at: Instant

    @computed_field  # type: ignore[prop-decorator]
    @property
    def snapshot_photo_urls(self) -> list[str]:
        """Each URL requires a moderator's bearer token."""
        report_url = f"{get_settings().public_url}/moderation/reports/{self.id}"
        return [f"{report_url}/photos/{index}" for index in range(len(self.snapshot_photos))]


class ModerationReportPage(PageResponse[ModerationReportResponse]):
    pass


class SuspensionRequest(RequestSchema):
    reason: Reason


class SuspendedUserResponse(ResponseSchema):
    id: UUID
    display_name: str
    avatar_url: MediaUrl | None = Field(validation_alias="avatar")
    city: str
    suspended_at: Instant
    suspension_reason: str


class SuspendedUserPage(PageResponse[SuspendedUserResponse]):
    pass
