import re
import secrets
import time

import structlog
from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

logger = structlog.get_logger()


def bind_request_id() -> None:
    """Use the proxy's request ID if it is well-formed, otherwise a new one."""
    received_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else secrets.token_hex(8)
    g.request_start_time = time.perf_counter()
    clear_contextvars()
    bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    is_successful_probe = request.blueprint == "health" and response.status_code < 400
    if not is_successful_probe:
        logger.info(
            "request_finished",
            method=request.method,
            # The path and the query may hold a password token or a doctor's registry ID.
            route=request.url_rule.rule if request.url_rule else None,
            status_code=response.status_code,
            duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
        )
    return response


def register_request_logging(app: Flask) -> None:
    """Call this before registering any other hook, because a hook that refuses a request skips the rest."""
    app.before_request(bind_request_id)
    app.after_request(log_response)
