from flask import Blueprint

from sprava.core.cities import load_cities
from sprava.core.database import get_session
from sprava.core.pagination import Page
from sprava.models.equipment import Equipment
from sprava.models.event import Event
from sprava.models.order import Order
from sprava.models.service import Service
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.request_context import Access, get_current_user
from sprava.schemas.cities import CityPage
from sprava.schemas.discovery import (
    EquipmentSearchQuery,
    EventSearchQuery,
    SearchQuery,
    WorkSearchQuery,
)
from sprava.schemas.equipment import EquipmentPage
from sprava.schemas.events import EventPage
from sprava.schemas.orders import OrderPage
from sprava.schemas.services import ServicePage
from sprava.services import discovery as discovery_service
from sprava.services.listings import ListingT

blueprint = Blueprint("discovery", __name__)


@blueprint.get("/services")
@define_endpoint()
def search_services(query: WorkSearchQuery) -> ServicePage:
    """List active services. Without `query`, `best_match` is `newest`."""
    return ServicePage.build_for_viewer(_search_listings(Service, query), get_current_user())


@blueprint.get("/orders")
@define_endpoint()
def search_orders(query: WorkSearchQuery) -> OrderPage:
    """List open public orders. Without `query`, `best_match` is `newest`."""
    return OrderPage.build_for_viewer(_search_listings(Order, query), get_current_user())


@blueprint.get("/events")
@define_endpoint()
def search_events(query: EventSearchQuery) -> EventPage:
    """List events that overlap the dates. Without `query`, `best_match` is `soonest`."""
    return EventPage.build_for_viewer(_search_listings(Event, query), get_current_user())


@blueprint.get("/equipment")
@define_endpoint()
def search_equipment(query: EquipmentSearchQuery) -> EquipmentPage:
    """List equipment that is free on the dates. Without `query`, `best_match` is `newest`."""
    return EquipmentPage.build_for_viewer(_search_listings(Equipment, query), get_current_user())


@blueprint.get("/cities")
@define_endpoint(access=Access.SIGNED_IN)
def list_cities() -> CityPage:
    """List all known cities on one page, in the order in which to suggest them."""
    return CityPage.model_validate(Page(items=list(load_cities()), next_cursor=None))


def _search_listings(model: type[ListingT], query: SearchQuery) -> Page[ListingT]:
    return discovery_service.search_listings(
        get_session(),
        model,
        query.build_criteria(),
        viewer=get_current_user(),
        owner_id=query.owner_id,
        sort_order=query.sort,
        page_request=query.page_request,
    )
