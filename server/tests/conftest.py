import secrets

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade

from callora.app import create_app
from callora.auth.service import create_session, issue_access_token
from callora.config import Settings
from callora.extensions import db
from dev.databases import (
    REDIS_URL,
    build_database_url,
    create_database,
    delete_all_rows,
    delete_redis_namespace,
    drop_database,
    require_services,
)


class IsolatedClient(FlaskClient):
    """Gives each request its own app context and database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            return super().open(*args, **kwargs)


def pytest_configure():
    require_services()


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    run_name = f"callora_test_{secrets.token_hex(4)}"
    create_database(run_name)
    yield Settings(
        database_url=build_database_url(run_name),
        redis_url=REDIS_URL,
        redis_namespace=run_name,
        secret_key=secrets.token_hex(),
        media_directory=tmp_path_factory.mktemp("media"),
        public_url="https://callora.example",
        mail_sender="Callora <no-reply@callora.example>",
        mail_server="127.0.0.1",
    )
    delete_redis_namespace(run_name)
    drop_database(run_name)


@pytest.fixture(scope="session")
def server_environment(settings):
    """The variables that give a subprocess the same settings as `app`."""
    fields = settings.model_dump(exclude_unset=True) | {"secret_key": settings.secret_key.get_secret_value()}
    return {name.upper(): str(value) for name, value in fields.items()}


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        delete_all_rows()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create_authenticated_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_access_token(create_session(user))}"
        return client

    return create_authenticated_client
