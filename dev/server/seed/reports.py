from uuid import UUID

from dev.server.seed.context import SeedContext
from dev.server.seed.records import Record
from sprava.models.report import ReportTargetType
from sprava.services.reports import create_report


class ReportRecord(Record):
    reporter: str
    created_day: float
    target_type: ReportTargetType
    target: str
    reason: str


def seed_reports(context: SeedContext) -> None:
    for record in ReportRecord.load_file("reports.toml").values():
        with context.set_clock(record.created_day):
            create_report(
                context.session,
                reporter=context.users[record.reporter],
                target_type=record.target_type,
                target_id=_get_target_id(context, record),
                reason=record.reason,
            )


def _get_target_id(context: SeedContext, record: ReportRecord) -> UUID:
    match record.target_type:
        case ReportTargetType.USER:
            return context.users[record.target].id
        case ReportTargetType.MESSAGE:
            return context.last_messages[record.target].id
        case _:
            return context.listings[record.target].id
