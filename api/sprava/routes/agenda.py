from flask import Blueprint

from sprava.core.database import get_session
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.request_context import get_current_user
from sprava.schemas.agenda import AgendaQuery, AgendaResponse, FirstAgendaDateResponse
from sprava.services import agenda as agenda_service

blueprint = Blueprint("agenda", __name__)


@blueprint.get("/me/agenda")
@define_endpoint()
def get_agenda(query: AgendaQuery) -> AgendaResponse:
    user = get_current_user()
    agenda = agenda_service.get_agenda(get_session(), user=user, period=query.period)
    return AgendaResponse.build_for_viewer(agenda, user)


@blueprint.get("/me/agenda/first-date")
@define_endpoint()
def get_first_agenda_date(query: AgendaQuery) -> FirstAgendaDateResponse:
    first_date = agenda_service.find_first_date(
        get_session(), user=get_current_user(), period=query.period
    )
    return FirstAgendaDateResponse(first_date=first_date)
