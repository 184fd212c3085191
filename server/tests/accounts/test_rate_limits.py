import json
import os
import subprocess
import sys
from pathlib import Path

import pytest
from redis import Redis

from callora.auth import service
from tests.accounts.support import NEW_PASSWORD, PASSWORD, log_in, request_reset, set_password
from tests.factories import create_user

ACCOUNT_LIMIT = 10
ADDRESS_LIMIT = 300
RESET_ADDRESS_LIMIT = 100

SEND_REQUESTS_SCRIPT = """
import json, sys
from callora.app import create_app
client = create_app().test_client()
print(json.dumps([client.post(**request).status_code for request in json.load(sys.stdin)]))
"""


@pytest.fixture
def user():
    return create_user(password=PASSWORD)


@pytest.fixture
def send_in_new_process(app, server_environment):
    """The extensions are global, so an application with other settings needs a process of its own."""

    def send_requests(requests, **variables):
        output = subprocess.check_output(
            [sys.executable, "-c", SEND_REQUESTS_SCRIPT],
            input=json.dumps(requests).encode(),
            cwd=Path(app.root_path).parent,
            env=os.environ | server_environment | variables,
        )
        return json.loads(output.splitlines()[-1])

    return send_requests


def fail_logins(client, email, attempt_count=ACCOUNT_LIMIT):
    for _ in range(attempt_count):
        assert log_in(client, email, "incorrect").status_code == 401


def build_login(user, password=PASSWORD):
    return {"path": "/auth/login", "json": {"email": user.email, "password": password}}


def test_account_limit_ignores_email_case_and_outer_spaces(client, user):
    fail_logins(client, f" {user.email.upper()}")

    assert log_in(client, user.email).json["code"] == "too_many_requests"


def test_limited_account_does_not_block_a_colleague(client, user):
    fail_logins(client, create_user(password=PASSWORD).email)

    assert log_in(client, user.email).status_code == 200


def test_successful_login_clears_the_attempts(client, user):
    fail_logins(client, user.email, ACCOUNT_LIMIT - 1)
    log_in(client, user.email)

    assert log_in(client, user.email).status_code == 200


def test_reset_clears_the_attempts(client, transport, user):
    fail_logins(client, user.email)
    request_reset(client, user.email)

    set_password(client, transport.receive_token())

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_address_limit_counts_failures_across_accounts(client, user, monkeypatch):
    # The factory's hash has one iteration.
    monkeypatch.setattr(service, "get_dummy_password_hash", lambda fast_hash=user.password_hash: fast_hash)
    client.environ_base["REMOTE_ADDR"] = "192.0.2.1"
    for index in range(ADDRESS_LIMIT):
        fail_logins(client, f"{index}@example.com", 1)

    assert log_in(client, user.email).status_code == 429


def test_reset_limit_also_applies_to_an_unknown_account(client):
    status_codes = [request_reset(client, "limited@example.com").status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


def test_redis_keys_hold_no_email(client, settings, user):
    fail_logins(client, user.email, 1)

    with Redis.from_url(settings.redis_url) as redis:
        assert redis.keys(f"*{settings.redis_namespace}*{user.email}*") == []


def test_processes_share_the_counters(client, send_in_new_process, user):
    fail_logins(client, user.email)

    assert send_in_new_process([build_login(user)]) == [429]


def test_logins_fall_back_to_memory_while_redis_is_down(send_in_new_process, closed_port, user):
    requests = [build_login(user)] + [build_login(user, "incorrect")] * (ACCOUNT_LIMIT + 1)

    status_codes = send_in_new_process(requests, REDIS_URL=f"redis://127.0.0.1:{closed_port}")

    assert status_codes == [200, *[401] * ACCOUNT_LIMIT, 429]


def test_address_is_the_entry_that_the_trusted_proxy_appended(send_in_new_process):
    forwarded_values = [f"192.0.2.{index}, 198.51.100.1" for index in range(RESET_ADDRESS_LIMIT + 1)]
    requests = [
        {
            "path": "/auth/password-reset",
            "json": {"email": f"{index}@example.com"},
            "headers": {"X-Forwarded-For": value},
        }
        for index, value in enumerate([*forwarded_values, "198.51.100.2"])
    ]

    assert send_in_new_process(requests, TRUSTED_PROXY_COUNT="1")[-3:] == [204, 429, 204]
