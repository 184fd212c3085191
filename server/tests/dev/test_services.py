import socket

import pytest

from dev import databases


@pytest.fixture
def closed_port():
    """A port that is bound, so no other process can take it, and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture(params=[("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")], ids=["postgresql", "redis"])
def unreachable_setting(request, monkeypatch, closed_port):
    name, scheme = request.param
    monkeypatch.setattr(databases, name, f"{scheme}://user:secret@127.0.0.1:{closed_port}/0")
    return name


def test_an_unreachable_service_names_its_setting(unreachable_setting):
    with pytest.raises(SystemExit, match=f"start it, or set {unreachable_setting}"):
        databases.require_services()


@pytest.mark.usefixtures("unreachable_setting")
def test_the_message_masks_the_password():
    with pytest.raises(SystemExit, match=r"user:\*\*\*@"):
        databases.require_services()
