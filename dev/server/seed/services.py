from decimal import Decimal

from dev.server.seed.context import SeedContext
from dev.server.seed.records import ListingRecord
from sprava.models.category import WorkCategory
from sprava.models.service import PriceUnit
from sprava.services.service_listings import create_service


class ServiceRecord(ListingRecord):
    category: WorkCategory
    price: Decimal
    price_unit: PriceUnit
    active: bool = True


def seed_services(context: SeedContext) -> None:
    for key, record in ServiceRecord.load_file("services.toml").items():
        values = context.build_listing_values(record) | record.model_dump(
            include={"category", "price", "price_unit", "active"}
        )
        with context.set_clock(record.created_day):
            context.listings[key] = create_service(
                context.session, owner=context.users[record.owner], values=values
            )
