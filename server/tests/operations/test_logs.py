import json
import subprocess
from uuid import uuid4

import pytest
from sqlalchemy import text
from structlog.contextvars import bound_contextvars

from callora.collateral.tasks import process_upload
from callora.extensions import db
from tests.processes import run_process
from tests.sync.records import build_doctor


def read_request_events(log_path, response):
    lines = log_path.read_text().splitlines()
    return [json.loads(line) for line in lines if response.headers["X-Request-Id"] in line]


@pytest.fixture
def failing_doctor_insert():
    """Makes PostgreSQL raise an error whose detail quotes the inserted row."""
    db.session.execute(text("ALTER TABLE doctors ADD CONSTRAINT always_fails CHECK (false)"))
    db.session.commit()
    yield
    db.session.execute(text("ALTER TABLE doctors DROP CONSTRAINT always_fails"))
    db.session.commit()


@pytest.fixture(scope="module")
def failed_task_events(app, server_environment):
    """The events that a production worker logs for one failing task."""
    queue = uuid4().hex
    with bound_contextvars(request_id="enqueuing-request"):
        process_upload.apply_async(["confidential argument"], queue=queue)
    command = f"celery --quiet --app callora.worker worker --pool solo --without-mingle --queues {queue}"
    with run_process(command, server_environment, stderr=subprocess.PIPE) as process:
        events = (json.loads(line) for line in process.stderr if b'"task_id"' in line)
        return [next(events), next(events)]


def test_request_is_logged_with_its_route_status_and_user(api, log_path, rep, token):
    response = api.send_request("GET", "/sync/pull?scope=master", token=token)

    [event] = read_request_events(log_path, response)

    assert (event["route"], event["status_code"], event["user_id"]) == ("/sync/pull", 200, str(rep.id))


def test_request_id_of_the_proxy_is_kept(client):
    response = client.get("/sync/pull", headers={"X-Request-Id": "proxy-request-1"})

    assert response.headers["X-Request-Id"] == "proxy-request-1"


def test_malformed_request_id_is_replaced(client):
    response = client.get("/sync/pull", headers={"X-Request-Id": "two words"})

    assert response.headers["X-Request-Id"].isalnum()


@pytest.mark.parametrize(
    "path",
    ["/registry/confidential", "/unknown/confidential", "/sync/pull?since=confidential"],
)
def test_path_and_query_are_not_logged(api, log_path, token, path):
    api.send_request("GET", path, token=token)

    assert "confidential" not in log_path.read_text()


def test_malformed_request_line_is_not_logged(api, log_path):
    api.send_request("GET / confidential", "/")

    assert "confidential" not in log_path.read_text()


def test_token_is_not_logged(api, log_path, token):
    api.send_request("GET", "/sync/pull?scope=master", token=token)

    assert token not in log_path.read_text()


def test_credentials_are_not_logged(api, log_path):
    api.send_request("POST", "/auth/login", {"email": "confidential@example.com", "password": "confidential"})

    assert "confidential" not in log_path.read_text()


def test_row_in_a_database_error_is_not_logged(api, log_path, token, failing_doctor_insert):
    api.send_request("POST", "/sync/push", {"doctors": [build_doctor(name="confidential")]}, token)

    assert "confidential" not in log_path.read_text()


def test_database_error_is_logged_with_its_constraint(api, log_path, token, failing_doctor_insert):
    response = api.send_request("POST", "/sync/push", {"doctors": [build_doctor()]}, token)

    cause = read_request_events(log_path, response)[0]["exception"][-1]

    assert (cause["type"], cause["constraint"]) == ("psycopg.errors.CheckViolation", "always_fails")


def test_task_is_logged_with_the_id_of_the_enqueuing_request(failed_task_events):
    assert {event["request_id"] for event in failed_task_events} == {"enqueuing-request"}


def test_arguments_of_a_failed_task_are_not_logged(failed_task_events):
    assert "confidential" not in json.dumps(failed_task_events)
