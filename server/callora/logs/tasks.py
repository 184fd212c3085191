"""Logs each Celery task under the ID of the request that enqueued it."""

from typing import Any

import structlog
from celery import current_task, signals
from structlog.contextvars import bind_contextvars, get_contextvars, unbind_contextvars

logger = structlog.get_logger()


def attach_request_id(headers: dict[str, Any], **_: Any) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


def bind_task_context(task_id: str, **_: Any) -> None:
    request_id = getattr(current_task.request, "request_id", None)
    bind_contextvars(task=current_task.name, task_id=task_id, request_id=request_id)


def log_task_retry(reason: BaseException, **_: Any) -> None:
    logger.warning("task_retry_scheduled", exc_info=reason)


def log_task_result(state: str, **_: Any) -> None:
    logger.info("task_finished", state=state)
    unbind_contextvars("task", "task_id", "request_id")


def register_task_logging() -> None:
    signals.before_task_publish.connect(attach_request_id)
    signals.task_prerun.connect(bind_task_context)
    signals.task_retry.connect(log_task_retry)
    signals.task_postrun.connect(log_task_result)
