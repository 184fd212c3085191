"""The production entry point of the Celery worker and scheduler."""

from typing import Any

from celery import signals

from callora import wsgi

celery = wsgi.app.extensions["celery"]


@signals.setup_logging.connect
def keep_logging_config(**_: Any) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
