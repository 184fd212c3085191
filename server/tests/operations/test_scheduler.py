from importlib import import_module
from pathlib import Path

import pytest

from callora.collateral.tasks import process_upload


@pytest.fixture
def celery(app):
    """The Celery application after the imports that a worker runs at start-up."""
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    return celery


def test_every_scheduled_task_succeeds_on_an_empty_database(celery):
    states = {name: celery.tasks[name].apply().state for name in celery.conf.beat_schedule}

    assert set(states.values()) == {"SUCCESS"}, states


def test_every_task_without_arguments_is_scheduled(app, celery):
    for path in Path(app.root_path).glob("*/tasks.py"):
        import_module(f"callora.{path.parent.name}.tasks")

    task_names = {name for name in celery.tasks if name.startswith("callora.")} - {process_upload.name}

    assert {entry["task"] for entry in celery.conf.beat_schedule.values()} == task_names
