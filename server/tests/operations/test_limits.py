from io import BytesIO

import pytest
from flask_migrate import upgrade
from sqlalchemy import Engine, event

from callora.config import DEFAULT_MAX_BODY_BYTES
from callora.extensions import db
from callora.sync.routes import MAX_PUSH_BODY_BYTES
from tests.factories import create_user


def test_body_over_the_default_limit_is_refused(client):
    assert client.post("/auth/login", data=b" " * (DEFAULT_MAX_BODY_BYTES + 1)).status_code == 413


def test_push_at_its_limit_is_accepted(create_client, rep):
    assert create_client(rep).post("/sync/push", data=b"{}".ljust(MAX_PUSH_BODY_BYTES)).status_code == 200


def test_push_over_its_limit_is_refused(create_client, rep):
    assert create_client(rep).post("/sync/push", data=b"{}".ljust(MAX_PUSH_BODY_BYTES + 1)).status_code == 413


def test_deeply_nested_json_is_refused(client):
    assert client.post("/auth/login", data="[" * 100_000).status_code == 400


@pytest.mark.parametrize("path", ["/sync/push", "/collateral"])
def test_request_holds_no_connection_while_its_body_is_read(create_client, path):
    connection_counts = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(db.engine.pool.checkedout())
            return super().readinto(buffer)

    create_client(create_user(role="admin")).post(
        path, input_stream=ObservedBody(b"{}"), content_type="multipart/form-data; boundary=part"
    )

    assert connection_counts == {0}


def test_migrations_have_no_statement_timeout():
    timeouts = []

    @event.listens_for(Engine, "begin", once=True)
    def record_timeout(connection):
        timeouts.extend(connection.connection.execute("SHOW statement_timeout").fetchone())

    upgrade()

    assert timeouts == ["0"]
