from datetime import timedelta

import pytest
from sqlalchemy import text, update

from callora.database import get_current_time
from callora.extensions import db
from callora.passwords.models import PasswordLink
from tests.accounts.support import (
    NEW_PASSWORD,
    build_invitation,
    invite_user,
    log_in,
    pull_scope,
    send_concurrently,
    set_password,
    update_user,
)


@pytest.fixture
def invitee(admin_client):
    return invite_user(admin_client)


@pytest.fixture
def token(invitee, transport):
    return transport.receive_token()


def test_invitee_can_sign_in_after_setting_a_password(client, invitee, token):
    set_password(client, token)

    assert log_in(client, invitee.email, NEW_PASSWORD).status_code == 200


def test_acceptance_reaches_the_device_of_the_admin(client, admin_client, token):
    cursor = pull_scope(admin_client).json["cursor"]

    set_password(client, token)

    [user] = pull_scope(admin_client, since=cursor).json["records"]["users"]
    assert user["invitationExpiresAt"] is None


def test_link_works_once(client, token):
    set_password(client, token)

    assert set_password(client, token).status_code == 410


def test_only_one_of_two_concurrent_submissions_succeeds(app, token):
    options = {"data": {"token": token, "password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}}

    status_codes = send_concurrently(*[(app.test_client(), "POST", "/password", options) for _ in range(2)])

    assert status_codes == [200, 410]


def test_opening_the_form_does_not_consume_the_link(client, token):
    client.post("/password", data={"token": token})

    assert set_password(client, token).status_code == 200


def test_expired_link_is_refused(client, token):
    db.session.execute(update(PasswordLink).values(expires_at=get_current_time() - timedelta(seconds=1)))

    assert set_password(client, token).status_code == 410


@pytest.mark.parametrize("signature", ["", ".", ".invalid", ".\u0905\x00"])
def test_link_id_without_its_signature_is_refused(client, token, signature):
    assert set_password(client, token.split(".")[0] + signature).status_code == 410


@pytest.mark.parametrize("table", ["password_links", "outgoing_mails"])
def test_signature_is_not_stored(token, table):
    assert token.split(".")[1] not in db.session.scalar(text(f"SELECT {table}::text FROM {table}"))


@pytest.mark.parametrize(("password", "confirmation"), [("short", "short"), (NEW_PASSWORD, "different")])
def test_invalid_form_sets_no_password(client, invitee, token, password, confirmation):
    response = client.post(
        "/password", data={"token": token, "password": password, "confirmation": confirmation}
    )

    assert (response.status_code, invitee.password_hash) == (422, None)


def test_page_escapes_the_name(client, admin_client, transport):
    invite_user(admin_client, name="<b>Asha</b>")

    response = client.post("/password", data={"token": transport.receive_token()})

    assert "Hello &lt;b&gt;Asha&lt;/b&gt;" in response.text


def test_mail_escapes_the_name(admin_client, transport):
    invite_user(admin_client, name="<b>Asha</b>")

    assert "Hello &lt;b&gt;Asha&lt;/b&gt;" in transport.receive_messages()[0].html


def test_resending_replaces_the_link(client, admin_client, transport, invitee, token):
    admin_client.post(f"/users/{invitee.id}/invitation")

    assert set_password(client, token).status_code == 410
    assert set_password(client, transport.receive_token()).status_code == 200


def test_user_with_a_password_cannot_be_invited_again(admin_client, admin):
    assert admin_client.post(f"/users/{admin.id}/invitation").json["code"] == "not_invited"


def test_corrected_email_replaces_the_unsent_invitation(admin_client, transport, invitee):
    update_user(admin_client, invitee, email="verma@example.com")

    assert [message.recipients for message in transport.receive_messages()] == [["verma@example.com"]]


def test_link_stays_revoked_after_disabling_and_enabling(client, admin_client, invitee, token):
    admin_client.post(f"/users/{invitee.id}/disable")
    admin_client.post(f"/users/{invitee.id}/enable")

    assert set_password(client, token).status_code == 410


def test_enabled_invitee_receives_a_new_link(client, admin_client, transport, invitee):
    admin_client.post(f"/users/{invitee.id}/disable")

    admin_client.post(f"/users/{invitee.id}/enable")

    assert set_password(client, transport.receive_token()).status_code == 200


def test_duplicate_email_ignores_case_and_outer_spaces(admin_client, invitee):
    response = admin_client.post("/users", json=build_invitation(email=f" {invitee.email.upper()} "))

    assert response.json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "asha"), ("email", "a@example.com\nb@example.com"), ("name", " "), ("territoryId", None)],
)
def test_error_names_the_invalid_field(admin_client, field, value):
    response = admin_client.post("/users", json=build_invitation(**{field: value}))

    assert list(response.json["fieldErrors"]) == [field]
