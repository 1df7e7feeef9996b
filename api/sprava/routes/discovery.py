from flask import Blueprint

from sprava.core.database import get_session
from sprava.models.order import Order
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.request_context import get_current_user
from sprava.schemas.base import PageQuery
from sprava.schemas.orders import OrderPage
from sprava.services import discovery as discovery_service

blueprint = Blueprint("discovery", __name__)


@blueprint.get("/orders")
@define_endpoint()
def search_orders(query: PageQuery) -> OrderPage:
    user = get_current_user()
    page = discovery_service.search_listings(
        get_session(), Order, viewer=user, page_request=query.page_request
    )
    return OrderPage.build_for_viewer(page, user)
