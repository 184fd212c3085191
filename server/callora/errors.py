"""Gives every error response the shape of `ErrorResponse`."""

from http import HTTPStatus
from typing import Any

import structlog
from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from sqlalchemy import exc

from callora.schemas import ErrorResponse

# A failed or lost connection, a statement timeout, a deadlock, or an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.TimeoutError)
RETRY_AFTER_SECONDS = 5

logger = structlog.get_logger()


class ApiError(Exception):
    """An expected refusal. The app selects the user's text by `code`; `message` is for developers."""

    def __init__(
        self, status_code: int, code: str, message: str, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.field_errors = field_errors


def render_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    return ErrorResponse.model_validate(error).model_dump(by_alias=True, exclude_none=True), error.status_code


def render_http_error(error: HTTPError) -> ResponseReturnValueType:
    status = HTTPStatus(error.status_code)
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        # APIFlask groups field errors by location: json, query or files.
        field_errors = {
            field: messages for group in error.detail.values() for field, messages in group.items()
        }
        api_error = ApiError(status, "invalid_request", "The request failed validation", field_errors)
    else:
        api_error = ApiError(status, status.name.lower(), error.message or status.phrase)
    return (*render_api_error(api_error), error.headers)


def render_transient_database_error(error: Exception) -> tuple[dict[str, Any], int, dict[str, str]]:
    logger.error("database_unavailable", exc_info=error)
    api_error = ApiError(503, "service_unavailable", "The database is unreachable or overloaded")
    return (*render_api_error(api_error), {"Retry-After": str(RETRY_AFTER_SECONDS)})


def register_error_handlers(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = app.config["VALIDATION_ERROR_SCHEMA"] = (
        ErrorResponse.model_json_schema()
    )
    app.register_error_handler(ApiError, render_api_error)
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_class, render_transient_database_error)
    app.error_processor(render_http_error)
