"""Valid request bodies, so that only the actor decides the status."""

from datetime import timedelta

from sprava.core.clock import get_current_date, get_day_start

_FUTURE_DATE = get_current_date() + timedelta(days=7)
_FUTURE_MILLISECONDS = int(get_day_start(_FUTURE_DATE).timestamp() * 1000)

EMAIL = {"email": "maria@example.com"}
UNISSUED_CODE = {**EMAIL, "code": "000000"}
DEVICE = {"token": "device-token", "platform": "ios"}
REASON = {"reason": "Plans changed"}
DATE_RANGE = {"startDate": _FUTURE_DATE.isoformat(), "endDate": _FUTURE_DATE.isoformat()}

ORDER = {"title": "Paint a wall", "category": "repair", "city": "Львів"}
SERVICE = {**ORDER, "price": 100, "priceUnit": "hour"}
EQUIPMENT = {"name": "Tent", "category": "outdoor", "dailyPrice": 100, "city": "Львів"}
EVENT = {
    "title": "Festival",
    "city": "Львів",
    "startsAt": _FUTURE_MILLISECONDS,
    "endsAt": _FUTURE_MILLISECONDS + 3_600_000,
}
OFFER = {"price": 900}
ACCEPTANCE = {"expectedPrice": 1000}
DOWNTIME = {**DATE_RANGE, "quantity": 1}
BOOKING = {**DOWNTIME, "expectedTotal": 100}
REVIEW = {"rating": 5}
SAVED_SEARCH = {"listingType": "order"}
PAUSE = {"active": False}


def build_order_conversation(values):
    return {
        "participantId": values["owner"].id,
        "contextType": "order",
        "contextId": values["orderId"],
    }


def build_offer_report(values):
    return {"targetType": "offer", "targetId": values["offerId"], **REASON}
