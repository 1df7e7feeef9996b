from flask import Flask, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from sprava.core.redis import REDIS_TIMEOUT_OPTIONS
from sprava.core.settings import Settings
from sprava.routes.framework.request_context import get_current_user


def _get_rate_limit_key() -> str:
    return str(get_current_user().id) if "identity" in g else get_remote_address()


limiter = Limiter(
    _get_rate_limit_key,
    in_memory_fallback_enabled=True,
    # Only the first failing request switches to the fallback; concurrent ones would raise.
    swallow_errors=True,
)


def register_rate_limiter(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    limiter.init_app(app)
