from pathlib import Path

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from callora import models  # noqa: F401
from callora.auth.guard import authenticate_request
from callora.blueprints import BLUEPRINTS
from callora.compression import compress_response
from callora.config import Settings, build_flask_config, load_settings
from callora.engine import register_database, release_connection
from callora.errors import register_error_handlers
from callora.extensions import db, jwt, limiter, mail, migrate
from callora.jobs import register_celery
from callora.json_provider import JsonProvider
from callora.logs.requests import register_request_logging
from callora.mail.transport import MailTransport, SmtpTransport
from callora.registry.service import DatabaseRegistry, Registry
from callora.sync.pull_queue import register_pull_queue
from callora.sync.sockets import register_sockets

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(
    settings: Settings | None = None,
    registry: Registry | None = None,
    mail_transport: MailTransport | None = None,
) -> APIFlask:
    """Create the application. The arguments default to the environment, the database and SMTP."""
    settings = settings or load_settings()
    app = APIFlask(
        "callora",
        title="Callora API",
        version="0.1.0",
        enable_openapi=False,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(build_flask_config(settings))
    app.json = JsonProvider(app)

    register_request_logging(app)
    app.after_request(compress_response)
    register_database(app, settings)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    register_sockets(app, settings)
    register_celery(app, settings)
    app.extensions["registry"] = registry or DatabaseRegistry()
    app.extensions["mail_transport"] = mail_transport or SmtpTransport()
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count, x_host=proxy_count
    )

    register_error_handlers(app)
    register_pull_queue(app)
    app.before_request(authenticate_request)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    # Follows the application-wide hooks of the blueprints, which also query the database.
    app.before_request(release_connection)
    return app
