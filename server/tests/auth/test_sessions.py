from datetime import timedelta

from callora.auth.service import create_session, issue_refresh_token
from callora.database import get_current_time
from tests.factories import create_user

PASSWORD = "correct password"


def post_with_token(client, path, token):
    return client.post(path, headers={"Authorization": f"Bearer {token}"})


def test_login_returns_the_user(client):
    user = create_user(password=PASSWORD, role="manager")

    response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert (response.json["user"]["id"], response.json["user"]["role"]) == (str(user.id), "manager")


def test_login_ignores_email_case_and_outer_spaces(client):
    create_user(password=PASSWORD, email="asha@example.com")

    response = client.post("/auth/login", json={"email": " Asha@Example.com ", "password": PASSWORD})

    assert response.status_code == 200


def test_login_rejects_an_incorrect_password(client):
    user = create_user(password=PASSWORD)

    response = client.post("/auth/login", json={"email": user.email, "password": "incorrect"})

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_login_rejects_a_disabled_account(client):
    user = create_user(password=PASSWORD, active=False)

    response = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert (response.status_code, response.json["code"]) == (403, "account_disabled")


def test_login_names_a_missing_field(client):
    response = client.post("/auth/login", json={"email": "asha@example.com"})

    assert list(response.json["fieldErrors"]) == ["password"]


def test_refresh_token_stays_valid_after_use(client):
    token = issue_refresh_token(create_session(create_user()))
    post_with_token(client, "/auth/refresh", token)

    assert post_with_token(client, "/auth/refresh", token).status_code == 200


def test_refresh_token_expires_60_days_after_its_last_use(client):
    session = create_session(create_user())
    session.last_used_at = get_current_time() - timedelta(days=60, minutes=1)

    response = post_with_token(client, "/auth/refresh", issue_refresh_token(session))

    assert response.json["code"] == "session_expired"


def test_refresh_restarts_the_idle_timeout(client):
    session = create_session(create_user())
    session.last_used_at = get_current_time() - timedelta(days=59)

    post_with_token(client, "/auth/refresh", issue_refresh_token(session))

    assert get_current_time() - session.last_used_at < timedelta(days=1)


def test_logout_revokes_the_refresh_token(client):
    token = issue_refresh_token(create_session(create_user()))
    post_with_token(client, "/auth/logout", token)

    assert post_with_token(client, "/auth/refresh", token).json["code"] == "session_expired"
