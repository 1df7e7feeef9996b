from flask import Blueprint, Response

from sprava.core.settings import get_settings
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.pages import get_page_language, render_page
from sprava.routes.framework.request_context import Access
from sprava.schemas.support import SupportResponse

blueprint = Blueprint("legal", __name__)


@blueprint.get("/support")
@define_endpoint(access=Access.PUBLIC)
def get_support() -> SupportResponse:
    return SupportResponse(email=get_settings().support_email)


@blueprint.get("/legal/<any(terms, privacy, support):page_name>")
def show_legal_page(page_name: str) -> Response:
    return render_page(f"pages/legal/{get_page_language()}/{page_name}.html")
