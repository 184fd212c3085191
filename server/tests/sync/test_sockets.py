"""Sockets connect to a gunicorn process. Events start in the test process and travel through Redis."""

import json
from threading import Event

import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis
from simple_websocket import Client
from simple_websocket import ConnectionError as HandshakeError

from callora.auth.service import create_session, issue_access_token, issue_refresh_token, revoke_session
from callora.sync.events import disconnect_user, emit_sync_to_affected, emit_sync_to_all
from callora.sync.scope import Scope
from tests.collateral.api import RATING_FIELD, AdminApi, get_url
from tests.factories import create_doctor, create_territory, create_user
from tests.processes import run_api
from tests.sync.records import EARLY, LATE, build_call, build_doctor, build_edit

TIMEOUT_SECONDS = 20

# Socket.IO packets, each inside an Engine.IO message.
CONNECT = "40"
DISCONNECT = "41"
CONNECT_ERROR = "44"
MASTER_EVENT = '42["sync",{"scope":"master"}]'
TX_EVENT = '42["sync",{"scope":"tx"}]'


@pytest.fixture(scope="module")
def server_address(app, server_environment):
    with run_api(server_environment) as api:
        yield api.address


@pytest.fixture
def open_socket(server_address):
    websockets = []

    def send_handshake(auth, headers=None):
        url = f"ws://{server_address}/socket.io/?EIO=4&transport=websocket"
        websocket = Client.connect(url, headers=headers)
        websockets.append(websocket)
        websocket.send(CONNECT + json.dumps(auth))
        # Skips Engine.IO's open packet. The client may hold it back until more data arrives.
        websocket.receive(TIMEOUT_SECONDS)
        return websocket, websocket.receive(TIMEOUT_SECONDS)

    yield send_handshake
    for websocket in websockets:
        if websocket.connected:
            websocket.close()


@pytest.fixture
def connect_user(open_socket):
    def open_authenticated_socket(user):
        websocket, reply = open_socket(create_auth(user))
        assert reply.startswith(CONNECT)
        return websocket

    return open_authenticated_socket


def create_auth(user):
    return {"token": issue_access_token(create_session(user))}


def read_refusal_code(reply):
    return json.loads(reply.removeprefix(CONNECT_ERROR))["message"]


def has_received_tx_event(websocket):
    """Broadcast a master event. Events keep their order, so an earlier tx event arrives before it."""
    emit_sync_to_all(Scope.MASTER)
    return websocket.receive(TIMEOUT_SECONDS) != MASTER_EVENT


@pytest.mark.parametrize("auth", [{}, {"token": "malformed"}, {"token": 5}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    _, reply = open_socket(auth)

    assert read_refusal_code(reply) == "invalid_token"


def test_socket_with_a_refresh_token_is_refused(open_socket):
    _, reply = open_socket({"token": issue_refresh_token(create_session(create_user()))})

    assert read_refusal_code(reply) == "invalid_token"


def test_socket_of_a_revoked_session_is_refused(open_socket):
    session = create_session(create_user())
    revoke_session(session)

    _, reply = open_socket({"token": issue_access_token(session)})

    assert read_refusal_code(reply) == "session_expired"


def test_socket_of_a_disabled_user_is_refused(open_socket):
    _, reply = open_socket(create_auth(create_user(active=False)))

    assert read_refusal_code(reply) == "account_disabled"


def test_public_origin_of_the_api_is_accepted_behind_a_proxy(open_socket):
    headers = {
        "Origin": "https://api.example.com",
        "X-Forwarded-Proto": "https",
        "X-Forwarded-Host": "api.example.com",
    }

    _, reply = open_socket(create_auth(create_user()), headers)

    assert reply.startswith(CONNECT)


def test_foreign_origin_is_refused(open_socket):
    with pytest.raises(HandshakeError):
        open_socket(create_auth(create_user()), {"Origin": "https://other.example.com"})


def test_pushed_call_notifies_the_manager(connect_user, rep, manager):
    websocket = connect_user(manager.user)

    rep.store_record("calls", build_call())

    assert websocket.receive(TIMEOUT_SECONDS) == TX_EVENT


def test_pushed_call_does_not_notify_another_territory(connect_user, rep, same_team_rep):
    websocket = connect_user(same_team_rep.user)

    rep.store_record("calls", build_call())

    assert not has_received_tx_event(websocket)


def test_rejected_push_notifies_nobody(connect_user, rep, manager):
    websocket = connect_user(manager.user)

    rep.push_record("calls", build_call(repId=manager.user_id))

    assert not has_received_tx_event(websocket)


def test_event_without_recipients_is_not_broadcast(connect_user, rep):
    websocket = connect_user(rep.user)

    emit_sync_to_affected(Scope.TX, territory_ids=[create_territory().id])

    assert not has_received_tx_event(websocket)


def test_moved_doctor_notifies_the_previous_territory(connect_user, rep, manager):
    doctor = build_doctor(id=str(create_doctor(rep.user, updated_at=EARLY).id))
    websocket = connect_user(rep.user)

    manager.store_record(
        "doctors", build_edit(doctor, LATE, ownerId=manager.user_id, territoryId=manager.territory_id)
    )

    assert websocket.receive(TIMEOUT_SECONDS) == MASTER_EVENT


def test_publish_on_one_gunicorn_process_reaches_a_socket_on_another(
    connect_user, server_environment, admin, rep
):
    form = AdminApi(admin.http).post_form([RATING_FIELD]).json
    admin_token = create_auth(admin.user)["token"]
    with run_api(server_environment) as other_api:
        # Waits for the start, during which an open socket could receive a ping.
        other_api.send_request("GET", "/health/live")
        websocket = connect_user(rep.user)

        other_api.send_request("POST", get_url(form, "/publish"), token=admin_token)

        assert websocket.receive(TIMEOUT_SECONDS) == MASTER_EVENT


def test_disconnect_user_closes_each_socket_in_another_process(connect_user, rep):
    websockets = [connect_user(rep.user), connect_user(rep.user)]

    disconnect_user(rep.user.id)

    assert [websocket.receive(TIMEOUT_SECONDS) for websocket in websockets] == [DISCONNECT, DISCONNECT]


def test_push_answers_while_redis_is_unresponsive(rep, monkeypatch):
    push_answered, publish_failed = Event(), Event()

    def block_publish(*_):
        push_answered.wait(TIMEOUT_SECONDS)
        publish_failed.set()
        raise RedisConnectionError

    monkeypatch.setattr(Redis, "publish", block_publish)

    rep.store_record("calls", build_call())

    assert not publish_failed.is_set()
    push_answered.set()
    assert publish_failed.wait(TIMEOUT_SECONDS)
