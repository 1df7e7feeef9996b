from decimal import Decimal

from dev.server.seed.context import SeedContext
from dev.server.seed.records import ListingRecord, Record
from sprava.models.category import EquipmentCategory
from sprava.services.downtimes import create_downtime
from sprava.services.equipment import create_equipment


class EquipmentRecord(ListingRecord):
    category: EquipmentCategory
    daily_price: Decimal
    deposit: Decimal
    quantity: int
    active: bool = True


class DowntimeRecord(Record):
    equipment: str
    start_day: int
    end_day: int
    quantity: int
    note: str


def seed_equipment(context: SeedContext) -> None:
    for key, record in EquipmentRecord.load_file("equipment.toml").items():
        values = context.build_listing_values(record) | record.model_dump(
            include={"category", "daily_price", "deposit", "quantity", "active"}
        )
        with context.set_clock(record.created_day):
            context.listings[key] = create_equipment(
                context.session, owner=context.users[record.owner], values=values
            )


def seed_downtimes(context: SeedContext) -> None:
    for record in DowntimeRecord.load_file("downtimes.toml").values():
        equipment = context.listings[record.equipment]
        values = {
            "start_date": context.get_date(record.start_day),
            "end_date": context.get_date(record.end_day),
            "quantity": record.quantity,
            "note": record.note,
        }
        create_downtime(
            context.session, equipment_id=equipment.id, owner=equipment.owner, values=values
        )
