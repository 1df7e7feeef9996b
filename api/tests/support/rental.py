"""Helpers for tests/rental, where today is June 1, 2027 and a day is a day of that month."""

from datetime import date, timedelta

from sprava.models.booking import BookingStatus
from tests.factories.equipment import BookingFactory
from tests.factories.users import UserFactory
from tests.support.api_client import create_client


def get_june_date(day):
    """Days outside 1-30 continue into the adjacent months: 0 is May 31."""
    return date(2027, 5, 31) + timedelta(days=day)


def build_dates(start_day, end_day):
    return {"start_date": get_june_date(start_day), "end_date": get_june_date(end_day)}


def build_json_dates(start_day, end_day):
    return {"startDate": str(get_june_date(start_day)), "endDate": str(get_june_date(end_day))}


def create_request(start_day, end_day, **attributes):
    return BookingFactory(**build_dates(start_day, end_day), **attributes)


def create_approved_booking(start_day, end_day, **attributes):
    return create_request(start_day, end_day, status=BookingStatus.APPROVED, **attributes)


def post_booking(equipment, start_day=10, end_day=12, *, quantity=1, renter=None, **fields):
    total = float(equipment.daily_price * quantity * (end_day - start_day + 1))
    body = {**build_json_dates(start_day, end_day), "quantity": quantity, "expectedTotal": total}
    client = create_client(renter or UserFactory())
    return client.post(f"/equipment/{equipment.id}/bookings", json=body | fields)


def post_action(booking, party, action, *, reason="Plans changed"):
    client = create_client(getattr(booking, party))
    return client.post(f"/bookings/{booking.id}/{action}", json={"reason": reason})


def get_calendar(equipment, start_day, end_day):
    return create_client(UserFactory()).get(
        f"/equipment/{equipment.id}/availability", query_string=build_json_dates(start_day, end_day)
    )


def get_available_quantities(equipment, start_day, end_day):
    days = get_calendar(equipment, start_day, end_day).json["days"]
    return [day["availableQuantity"] for day in days]
