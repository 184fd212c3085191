import socket

import pytest
from sqlalchemy import select

from callora.extensions import db
from callora.mail.models import OutgoingMail
from tests.accounts.support import FakeTransport, invite_user
from tests.factories import create_user


@pytest.fixture(autouse=True)
def transport(app, monkeypatch):
    transport = FakeTransport()
    monkeypatch.setitem(app.extensions, "mail_transport", transport)
    return transport


@pytest.fixture
def admin():
    return create_user(role="admin", name="Leela Thomas", password="admin password")


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def mail(admin_client):
    invite_user(admin_client)
    return db.session.scalars(select(OutgoingMail)).one()


@pytest.fixture
def closed_port():
    """Reserves a local port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
