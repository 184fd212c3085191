"""The production entry point of gunicorn and the Flask CLI."""

from callora.app import create_app
from callora.logs.config import configure_logging

configure_logging()
app = create_app()
