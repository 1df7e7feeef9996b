"""Rate limits of socket events, which Flask-Limiter does not see."""

import math
import time
from uuid import UUID

from flask import Flask, current_app
from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from sprava.core.errors import RateLimitError
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS, try_redis_call
from sprava.core.settings import Settings


def register_event_rate_limiter(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)  # type: ignore[arg-type]
    app.extensions["event_rate_limiter"] = FixedWindowRateLimiter(storage)


def enforce_event_rate_limit(limit: RateLimitItem, *, operation: str, user_id: UUID) -> None:
    """Count one event, and raise RateLimitError above `limit`. Fails open without Redis."""
    limiter: FixedWindowRateLimiter = current_app.extensions["event_rate_limiter"]

    def count_event() -> None:
        if not limiter.hit(limit, operation, str(user_id)):
            reset_time = limiter.get_window_stats(limit, operation, str(user_id)).reset_time
            raise RateLimitError(retry_after_seconds=max(1, math.ceil(reset_time - time.time())))

    try_redis_call(count_event)
