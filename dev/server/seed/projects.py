from decimal import Decimal

from dev.server.seed.context import SeedContext
from dev.server.seed.orders import OfferRecord, OrderRecord, seed_offer, seed_order
from dev.server.seed.reviews import ReviewRecord, seed_review
from sprava.models.offer import OfferStatus
from sprava.models.project import Project, ProjectStatus
from sprava.services.projects import cancel_project, confirm_project, mark_project_done

OFFER_DELAY_DAYS = 0.25
CANCELLATION_DELAY_DAYS = 2


class ProjectRecord(OrderRecord):
    """An order on which the offer of `performer` is accepted. `offers` holds the competing ones."""

    performer: str
    price: Decimal
    needed_day: int
    status: ProjectStatus = ProjectStatus.COMPLETED
    cancel_reason: str | None = None
    client_review: ReviewRecord | None = None
    performer_review: ReviewRecord | None = None


def seed_projects(context: SeedContext) -> None:
    for file_name in ("reviewed_projects.toml", "projects.toml"):
        for key, record in ProjectRecord.load_file(file_name).items():
            project = _start_project(context, record)
            _apply_status(context, project, record)
            context.listings[key] = project.order


def _start_project(context: SeedContext, record: ProjectRecord) -> Project:
    offer_record = OfferRecord(
        performer=record.performer,
        created_day=record.created_day + OFFER_DELAY_DAYS,
        price=record.price,
        status=OfferStatus.ACCEPTED,
    )
    offer = seed_offer(context, seed_order(context, record), offer_record)
    return context.session.get_one(Project, offer.project_id)


def _apply_status(context: SeedContext, project: Project, record: ProjectRecord) -> None:
    session = context.session
    performer = project.performer
    match record.status:
        case ProjectStatus.CANCELLED:
            with context.set_clock(record.created_day + CANCELLATION_DELAY_DAYS):
                cancel_project(
                    session, project_id=project.id, party=performer, reason=record.cancel_reason
                )
        case ProjectStatus.DONE_PENDING:
            with context.set_clock(record.needed_day):
                mark_project_done(session, project_id=project.id, performer=performer)
        case ProjectStatus.COMPLETED:
            with context.set_clock(record.needed_day):
                mark_project_done(session, project_id=project.id, performer=performer)
                confirm_project(session, project_id=project.id, client=project.client)
                seed_review(session, project, project.client, record.client_review)
                seed_review(session, project, performer, record.performer_review)
