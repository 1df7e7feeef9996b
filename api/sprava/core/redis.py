import logging
from collections.abc import Callable
from typing import TypeVar

from celery.exceptions import OperationalError as BrokerError
from flask import g
from redis import RedisError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1

# Keyword arguments for every redis-py client that a request can wait on.
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}

ResultT = TypeVar("ResultT")


def try_redis_call(function: Callable[[], ResultT]) -> ResultT | None:
    """Return the result of `function`, or None if Redis fails.

    After one failure, the current request, socket event or task skips its remaining calls, so
    that it waits for one timeout only.
    """
    if g.get("has_redis_failed"):
        return None
    try:
        return function()
    except (RedisError, BrokerError) as error:
        logger.warning("Redis call failed: %s", type(error).__name__)
        g.has_redis_failed = True
        return None
