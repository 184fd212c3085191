"""structlog processors that keep request data out of the log."""

import logging
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# Flask and gunicorn format the request path into these messages before they log them.
EVENTS_BY_MESSAGE_PREFIX = {
    "Exception on ": "unhandled_exception",
    "Invalid request from ": "invalid_http_request",
}


def redact_library_message(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    if record.exc_info:
        # record.args may repeat the exception's message, a URL or the arguments of a task.
        event["event"] = record.msg if isinstance(record.msg, str) else "unhandled_exception"
    for prefix, event_name in EVENTS_BY_MESSAGE_PREFIX.items():
        if event["event"].startswith(prefix):
            event["event"] = event_name
    return event


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message of `error`, because it may quote a row, an address or a token."""
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if isinstance(error, OSError):
        description["errno"] = error.errno
    elif isinstance(error, psycopg.Error) and error.sqlstate:
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    elif isinstance(error, psycopg.OperationalError):
        # Without sqlstate this is a connection failure, which names only the host, role and database.
        description["message"] = str(error)
    return description


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(error) for error in errors]


render_exception = structlog.processors.ExceptionRenderer(describe_exception_chain)
