"""Compares every use of the availability calculation with a plain day-by-day count."""

from contextlib import contextmanager
from dataclasses import dataclass

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import select

from sprava.core.errors import ApiError
from sprava.models.booking import BookingStatus
from sprava.models.equipment import Equipment
from sprava.models.reservation import DayAvailability
from sprava.services import availability
from tests.factories.equipment import BookingFactory, DowntimeFactory, EquipmentFactory
from tests.support.rental import build_dates, get_june_date

SEED = 2027
LAST_DAY = 20


@dataclass(frozen=True)
class Interval:
    start_day: int
    day_count: int
    quantity: int

    @property
    def days(self):
        return range(self.start_day, self.start_day + self.day_count)

    @property
    def dates(self):
        return build_dates(self.days[0], self.days[-1])

    def build_row(self, factory, **attributes):
        return factory.build(quantity=self.quantity, **self.dates, **attributes)


@dataclass(frozen=True)
class Inventory:
    quantity: int
    bookings: list[tuple[Interval, BookingStatus]]
    downtimes: list[Interval]

    def count_available_units(self, day):
        approved = [item for item, status in self.bookings if status is BookingStatus.APPROVED]
        reservations = approved + self.downtimes
        return self.quantity - sum(item.quantity for item in reservations if day in item.days)

    def list_days(self, days):
        return [
            DayAvailability(get_june_date(day), self.count_available_units(day)) for day in days
        ]

    def find_shortage(self, interval):
        days = self.list_days(interval.days)
        return next((day for day in days if day.available_quantity < interval.quantity), None)


intervals = st.builds(Interval, st.integers(-3, 12), st.integers(1, 8), st.integers(1, 3))
statuses = st.just(BookingStatus.APPROVED) | st.sampled_from(BookingStatus)
inventories = st.builds(
    Inventory,
    quantity=st.integers(1, 8),
    bookings=st.lists(st.tuples(intervals, statuses), max_size=10),
    downtimes=st.lists(intervals, max_size=3),
)

# The examples of a test can share its `session`, because `store_inventory` rolls each one back.
property_settings = settings(
    max_examples=60,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@contextmanager
def store_inventory(session, inventory):
    equipment = EquipmentFactory.build(quantity=inventory.quantity)
    session.add(equipment)
    for interval, status in inventory.bookings:
        session.add(interval.build_row(BookingFactory, equipment=equipment, status=status))
    for interval in inventory.downtimes:
        session.add(interval.build_row(DowntimeFactory, equipment=equipment))
    session.flush()
    try:
        yield equipment
    finally:
        session.rollback()


def capture_refusal(check, *arguments):
    """Return the date and the unit count that the refusal names, or None if `check` passes."""
    try:
        check(*arguments)
    except ApiError as error:
        return error.parameters["date"], error.parameters["count"]
    return None


@seed(SEED)
@property_settings
@given(inventory=inventories, interval=intervals)
def test_calendar_matches_daily_count(session, inventory, interval):
    with store_inventory(session, inventory) as equipment:
        calendar = availability.get_availability(session, equipment, **interval.dates)

    assert calendar.days == [
        DayAvailability(day.date, max(0, day.available_quantity))
        for day in inventory.list_days(interval.days)
    ]


@seed(SEED)
@property_settings
@given(inventory=inventories, interval=intervals)
def test_reservation_refusal_matches_daily_count(session, inventory, interval):
    shortage = inventory.find_shortage(interval)

    with store_inventory(session, inventory) as equipment:
        request = interval.build_row(BookingFactory, equipment=equipment)
        refusal = capture_refusal(availability.require_available_units, session, equipment, request)

    assert refusal == (shortage and (shortage.date, shortage.available_quantity))


@seed(SEED)
@property_settings
@given(inventory=inventories)
def test_quantity_refusal_matches_daily_count(session, inventory):
    shortage = inventory.find_shortage(Interval(start_day=1, day_count=LAST_DAY, quantity=0))

    with store_inventory(session, inventory) as equipment:
        refusal = capture_refusal(availability.require_sufficient_quantity, session, equipment)

    assert refusal == (
        shortage and (shortage.date, inventory.quantity - shortage.available_quantity)
    )


@seed(SEED)
@property_settings
@given(inventory=inventories, request_intervals=st.lists(intervals, min_size=1, max_size=4))
def test_request_shortages_match_daily_count(session, inventory, request_intervals):
    with store_inventory(session, inventory) as equipment:
        requests = [
            item.build_row(BookingFactory, equipment=equipment) for item in request_intervals
        ]
        session.add_all(requests)
        session.flush()
        availability.load_shortages(session, requests)
        shortages = [request.shortage for request in requests]

    assert shortages == [inventory.find_shortage(item) for item in request_intervals]


@seed(SEED)
@property_settings
@given(inventory=inventories, interval=intervals)
def test_discover_filter_matches_daily_count(session, inventory, interval):
    is_available = availability.build_available_equipment_filter(**interval.dates)

    with store_inventory(session, inventory):
        is_listed = session.scalar(select(Equipment).where(is_available)) is not None

    assert is_listed == all(inventory.count_available_units(day) > 0 for day in interval.days)
