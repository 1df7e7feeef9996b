from flask import Blueprint

from sprava.core.database import get_session
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.request_context import Access
from sprava.schemas.health import HealthResponse
from sprava.services import health as health_service

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_endpoint(access=Access.PUBLIC)
def check_health() -> HealthResponse:
    """Answers 503, naming the dependency, if PostgreSQL or Redis is unreachable."""
    health_service.require_dependencies(get_session())
    return HealthResponse(status="ok")


@blueprint.get("/health/live")
@define_endpoint(access=Access.PUBLIC)
def check_liveness() -> None:
    """Answers without touching a dependency."""
