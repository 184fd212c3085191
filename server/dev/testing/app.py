"""The development app, with unauthenticated test routes mounted at /__test__."""

from typing import Any

import orjson
from flask import Flask, Response, request
from flask_migrate import upgrade
from sqlalchemy import func, select
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from callora.extensions import db
from dev.app import create_dev_app
from dev.testing.commands import COMMANDS

# The sync lock has key 1.
MIGRATION_LOCK_KEY = 2


def create_control_app(app: Flask) -> Flask:
    """Create a separate application, so that the guards and rate limits of `app` do not apply to it."""
    control_app = Flask(__name__)

    @control_app.post("/<command_name>")
    def run_command(command_name: str) -> Response:
        arguments = request.get_json()
        with app.app_context():
            return Response(orjson.dumps(COMMANDS[command_name](*arguments)), mimetype="application/json")

    @control_app.errorhandler(Exception)
    def render_error(error: Exception) -> tuple[dict[str, Any], int]:
        return {"message": repr(error)}, 500

    return control_app


def create_test_app() -> DispatcherMiddleware:
    app = create_dev_app()
    with app.app_context():
        # Lets one gunicorn process migrate at a time. The end of the context releases the lock.
        db.session.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        upgrade()
    return DispatcherMiddleware(app, {"/__test__": create_control_app(app)})
