from uuid import UUID

from flask import Blueprint

from sprava.core.database import get_session
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.request_context import get_current_user
from sprava.schemas.users import ProfileResponse
from sprava.services import users as user_service

blueprint = Blueprint("users", __name__)


@blueprint.get("/users/<uuid:user_id>")
@define_endpoint(error_statuses=(404,))
def get_profile(user_id: UUID) -> ProfileResponse:
    user = user_service.get_profile(get_session(), user_id=user_id, viewer=get_current_user())
    return ProfileResponse.model_validate(user)
