import logging
import re
import time

from flask import Flask, Response, g, request

from sprava.core.logs import assign_request_id, get_request_id

logger = logging.getLogger("sprava.requests")

REQUEST_ID_HEADER = "X-Request-ID"
# The format of nginx's $request_id.
_REQUEST_ID = re.compile("[0-9a-f]{32}")


def register_request_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    assign_request_id(proxy_request_id if _REQUEST_ID.fullmatch(proxy_request_id) else None)
    g.request_start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The URL itself can hold a token or a search query.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request completed", extra={"fields": fields})
    response.headers.set(REQUEST_ID_HEADER, get_request_id())
    return response
