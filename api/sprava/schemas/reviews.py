from uuid import UUID

from pydantic import Field

from sprava.models.review import MAX_RATING, MIN_RATING, PartyRole
from sprava.models.review_window import EngagementType
from sprava.schemas.base import PageResponse, RequestSchema, ResponseSchema
from sprava.schemas.listings import ListingSummary
from sprava.schemas.response_fields import Instant
from sprava.schemas.users import UserSummary


class ReviewCreateRequest(RequestSchema):
    rating: int = Field(ge=MIN_RATING, le=MAX_RATING, strict=True)
    text: str = Field(default="", max_length=1000)


class ReviewResponse(ResponseSchema):
    """It does not name the order, which can be private.

    Only the author sees a review that is unpublished or removed.
    """

    id: UUID
    author: UserSummary
    subject_id: UUID
    subject_role: PartyRole
    rating: int
    text: str
    created_at: Instant
    published_at: Instant | None
    is_removed: bool


class ReviewPage(PageResponse[ReviewResponse]):
    pass


class ReviewStateResponse(ResponseSchema):
    """`subject` is the other party. `deadline` is null until the project or booking is finished."""

    subject: UserSummary
    can_review: bool
    deadline: Instant | None
    own_review: ReviewResponse | None
    received_review: ReviewResponse | None


class PendingReviewResponse(ResponseSchema):
    """`engagementId` is the id of the project or booking."""

    engagement_type: EngagementType
    engagement_id: UUID
    listing: ListingSummary
    subject: UserSummary
    subject_role: PartyRole
    deadline: Instant


class PendingReviewPage(PageResponse[PendingReviewResponse]):
    pass
