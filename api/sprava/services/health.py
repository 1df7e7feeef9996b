from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import get_settings


def require_dependencies(session: Session) -> None:
    reachability = {"PostgreSQL": _is_database_reachable(session), "Redis": _is_redis_reachable()}
    failed_names = [name for name, is_reachable in reachability.items() if not is_reachable]
    if failed_names:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "errors.dependency_unreachable",
            names=", ".join(failed_names),
        )


def _is_database_reachable(session: Session) -> bool:
    try:
        session.execute(select(1))
    except SQLAlchemyError:
        return False
    return True


def _is_redis_reachable() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            redis.ping()
    except RedisError:
        return False
    return True
