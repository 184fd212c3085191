from typing import Any

from celery import Celery, Task
from flask import Flask

from callora.config import Settings


def register_celery(app: Flask, settings: Settings) -> None:
    """Create the Celery application whose tasks run in the context of `app`."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=settings.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_default_queue=settings.redis_namespace,
        task_ignore_result=True,
        task_acks_late=True,
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:"},
    )
    celery.set_default()
    app.extensions["celery"] = celery
