"""The production entry point of gunicorn and the Flask CLI."""

import sys

from gunicorn.arbiter import Arbiter

from callora.app import create_app
from callora.config import SettingsError
from callora.logs.config import configure_logging

configure_logging()
try:
    app = create_app()
except SettingsError as error:
    print(error, file=sys.stderr)
    # After an ordinary exit status, gunicorn would restart this process indefinitely.
    sys.exit(Arbiter.APP_LOAD_ERROR)
