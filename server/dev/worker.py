"""The Celery application of development and test runs: `celery --app dev.worker worker`."""

from dev.app import create_dev_app

celery = create_dev_app().extensions["celery"]
