"""Rate limits of socket events, which Flask-Limiter does not see."""

import logging
import math
import time
from uuid import UUID

from flask import Flask, current_app
from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from sprava.core.errors import RateLimitError
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import Settings

logger = logging.getLogger(__name__)


def register_event_rate_limiter(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)  # type: ignore[arg-type]
    app.extensions["event_rate_limiter"] = FixedWindowRateLimiter(storage)


def enforce_event_rate_limit(limit: RateLimitItem, *, operation: str, user_id: UUID) -> None:
    """Count one event, and raise RateLimitError above `limit`. Fails open without Redis."""
    limiter: FixedWindowRateLimiter = current_app.extensions["event_rate_limiter"]
    try:
        if limiter.hit(limit, operation, str(user_id)):
            return
        reset_time = limiter.get_window_stats(limit, operation, str(user_id)).reset_time
    except RedisError as error:
        logger.warning("Rate limit of %s not checked: %s", operation, error)
        return
    raise RateLimitError(retry_after_seconds=max(1, math.ceil(reset_time - time.time())))
