from decimal import Decimal

from dev.server.seed.context import SeedContext
from dev.server.seed.records import ListingRecord, Record
from sprava.models.category import WorkCategory
from sprava.models.offer import Offer, OfferStatus
from sprava.models.order import Order, OrderStatus
from sprava.services.offers import accept_offer, create_offer, decline_offer, withdraw_offer
from sprava.services.orders import create_order

DECISION_DELAY_DAYS = 0.5


class OfferRecord(Record):
    performer: str
    created_day: float
    price: Decimal
    message: str = ""
    proposed_day: int | None = None
    status: OfferStatus = OfferStatus.PENDING


class OrderRecord(ListingRecord):
    category: WorkCategory
    budget_min: Decimal | None = None
    budget_max: Decimal | None = None
    needed_day: int | None = None
    target_performer: str | None = None
    event: str | None = None
    is_draft: bool = False
    offers: tuple[OfferRecord, ...] = ()


def seed_orders(context: SeedContext) -> None:
    for key, record in OrderRecord.load_file("orders.toml").items():
        context.listings[key] = seed_order(context, record)


def seed_order(context: SeedContext, record: OrderRecord) -> Order:
    target_id = context.users[record.target_performer].id if record.target_performer else None
    values = context.build_listing_values(record) | {
        "category": record.category,
        "budget_min": record.budget_min,
        "budget_max": record.budget_max,
        "needed_date": context.get_optional_date(record.needed_day),
        "target_performer_id": target_id,
        "event_id": context.get_optional_listing_id(record.event),
        "status": OrderStatus.DRAFT if record.is_draft else OrderStatus.OPEN,
    }
    with context.set_clock(record.created_day):
        order = create_order(context.session, owner=context.users[record.owner], values=values)
    for offer_record in record.offers:
        seed_offer(context, order, offer_record)
    return order


def seed_offer(context: SeedContext, order: Order, record: OfferRecord) -> Offer:
    session = context.session
    performer = context.users[record.performer]
    values = {
        "price": record.price,
        "message": record.message,
        "proposed_date": context.get_optional_date(record.proposed_day),
    }
    with context.set_clock(record.created_day):
        offer = create_offer(session, order_id=order.id, performer=performer, values=values)
    with context.set_clock(record.created_day + DECISION_DELAY_DAYS):
        match record.status:
            case OfferStatus.ACCEPTED:
                accept_offer(
                    session, offer_id=offer.id, client=order.owner, expected_price=offer.price
                )
            case OfferStatus.DECLINED:
                decline_offer(session, offer_id=offer.id, client=order.owner)
            case OfferStatus.WITHDRAWN:
                withdraw_offer(session, offer_id=offer.id, performer=performer)
    return offer
