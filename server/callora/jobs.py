from datetime import timedelta
from typing import Any

import structlog
from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from callora.config import REDIS_TIMEOUT_OPTIONS, Settings
from callora.logs.tasks import register_task_logging

PERIODIC_TASK_INTERVALS = {
    "callora.adverse_events.tasks.forward_adverse_events": timedelta(minutes=1),
    "callora.auth.tasks.delete_expired_sessions": timedelta(hours=1),
    "callora.collateral.tasks.remove_abandoned_uploads": timedelta(hours=1),
    "callora.collateral.tasks.requeue_lost_uploads": timedelta(minutes=1),
    "callora.mail.tasks.delete_expired_mail": timedelta(hours=1),
    "callora.mail.tasks.send_due_mail": timedelta(seconds=30),
}

logger = structlog.get_logger()


def enqueue_job(task: "Task[Any, None]", *arguments: str) -> None:
    """Tolerate an unreachable broker. A periodic task must recover the work of `task` from the database."""
    try:
        task.apply_async(arguments, retry=False)
    except OperationalError:
        logger.warning("job_not_enqueued", task_name=task.name)


def register_celery(app: Flask, settings: Settings) -> None:
    """Create the Celery application whose tasks run in the context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        imports=sorted({name.rpartition(".")[0] for name in PERIODIC_TASK_INTERVALS}),
        task_default_queue=settings.redis_namespace,
        task_ignore_result=True,
        task_acks_late=True,
        # By default, a worker exits after 100 failed attempts to reconnect.
        broker_connection_max_retries=None,
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in PERIODIC_TASK_INTERVALS.items()
        },
        # max_retries makes a request fail fast when the broker is down. Workers have their own retry loop.
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
    celery.set_default()
    register_task_logging()
    app.extensions["celery"] = celery
