from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MARKET_TIME_ZONE = ZoneInfo("Europe/Kyiv")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    """Return today's date in MARKET_TIME_ZONE."""
    return datetime.now(MARKET_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, MARKET_TIME_ZONE)


def get_day_end(day: date) -> datetime:
    """Return the exclusive upper bound of `day` in MARKET_TIME_ZONE."""
    return get_day_start(day + timedelta(days=1))
