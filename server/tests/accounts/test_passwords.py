import logging

import pytest

from callora.database import get_current_time
from callora.passwords.links import list_links
from tests.accounts.support import (
    NEW_PASSWORD,
    PASSWORD,
    log_in,
    pull_scope,
    request_reset,
    set_password,
    update_user,
)
from tests.factories import create_user


@pytest.fixture
def user():
    return create_user(password=PASSWORD)


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return client.put(
        "/auth/password", json={"currentPassword": current_password, "newPassword": new_password}
    )


def test_reset_answers_the_same_for_known_and_unknown_addresses(client, user):
    responses = [request_reset(client, email) for email in (user.email, "unknown@example.com")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "fields", [{"password": PASSWORD, "active": False}, {"invitation_expires_at": get_current_time()}]
)
def test_account_without_access_receives_no_reset_link(client, transport, fields):
    request_reset(client, create_user(**fields).email)

    assert transport.receive_messages() == []


def test_link_ignores_the_host_header(client, transport, user):
    request_reset(client, user.email, headers={"Host": "other.example"})

    assert "\nhttps://callora.example/password#" in transport.receive_messages()[0].body


def test_reset_revokes_every_session(client, create_client, transport, user):
    signed_in_client = create_client(user)
    request_reset(client, user.email)

    set_password(client, transport.receive_token())

    assert pull_scope(signed_in_client).json["code"] == "session_expired"


def test_reset_logs_no_token_password_or_email(client, transport, user, caplog, capsys):
    with caplog.at_level(logging.INFO):
        request_reset(client, user.email)
        token = transport.receive_token()
        set_password(client, token)

    log = caplog.text + capsys.readouterr().out
    assert "/password" in log
    assert [secret for secret in (token, NEW_PASSWORD, user.email) if secret in log] == []


def test_change_replaces_the_password(client, create_client, user):
    change_password(create_client(user))

    assert [log_in(client, user.email, text).status_code for text in (PASSWORD, NEW_PASSWORD)] == [401, 200]


def test_change_revokes_only_the_other_sessions(create_client, user):
    clients = [create_client(user), create_client(user)]

    change_password(clients[0])

    assert [pull_scope(client).status_code for client in clients] == [200, 401]


def test_change_revokes_a_reset_link(client, create_client, transport, user):
    request_reset(client, user.email)
    token = transport.receive_token()

    change_password(create_client(user))

    assert set_password(client, token).status_code == 410


def test_change_requires_the_current_password(create_client, user):
    assert change_password(create_client(user), "incorrect").json["code"] == "incorrect_password"


def test_change_refuses_a_short_password(create_client, user):
    response = change_password(create_client(user), new_password="x" * 9)

    assert list(response.json["fieldErrors"]) == ["newPassword"]


def test_reset_link_expires_after_one_hour(client, user):
    request_reset(client, user.email)

    [link] = list_links(user)
    assert (link.expires_at - get_current_time()).total_seconds() == pytest.approx(3600, abs=60)


def test_email_change_revokes_a_reset_link(client, admin_client, transport, user):
    request_reset(client, user.email)
    token = transport.receive_token()

    update_user(admin_client, user, email="new-address@example.com")

    assert set_password(client, token).status_code == 410
