from io import BytesIO

import pytest
from sqlalchemy import select
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from callora.auth.service import create_session, issue_access_token
from callora.calls.models import Call
from callora.extensions import db
from callora.mail.models import OutgoingMail
from callora.sync.lock import acquire_sync_lock
from tests.collateral.files import build_image_deck
from tests.factories import create_user
from tests.sync.records import build_call

PULL_PATH = "/sync/pull?scope=master"

for_each_outage_mode = pytest.mark.parametrize("mode", ["disconnected", "unresponsive"])


@for_each_outage_mode
def test_request_answers_503_without_postgresql(api, database_proxy, token, mode):
    database_proxy.start_outage(mode)

    response = api.send_request("GET", PULL_PATH, token=token)

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


@for_each_outage_mode
def test_first_request_after_a_postgresql_outage_succeeds(api, database_proxy, token, mode):
    database_proxy.start_outage(mode)
    api.send_request("GET", PULL_PATH, token=token)

    database_proxy.end_outage()

    assert api.send_request("GET", PULL_PATH, token=token).status_code == 200


def test_readiness_fails_without_postgresql(api, database_proxy):
    database_proxy.start_outage("disconnected")

    assert api.send_request("GET", "/health/ready").status_code == 503


def test_liveness_passes_without_postgresql(api, database_proxy):
    database_proxy.start_outage("disconnected")

    assert api.send_request("GET", "/health/live").status_code == 204


def test_statement_that_exceeds_the_timeout_answers_503(api, token):
    acquire_sync_lock()

    assert api.send_request("POST", "/sync/push", {"calls": [build_call()]}, token).status_code == 503


def test_readiness_reports_available_redis(api):
    assert api.send_request("GET", "/health/ready").json == {"isRedisAvailable": True}


@for_each_outage_mode
def test_readiness_passes_without_redis(api, redis_proxy, mode):
    redis_proxy.start_outage(mode)

    response = api.send_request("GET", "/health/ready")

    assert (response.status_code, response.json) == (200, {"isRedisAvailable": False})


@for_each_outage_mode
def test_push_commits_without_redis(api, redis_proxy, token, mode):
    redis_proxy.start_outage(mode)

    [result] = api.send_request("POST", "/sync/push", {"calls": [build_call()]}, token).json["results"]

    assert result["id"] == str(db.session.scalar(select(Call.id)))


@for_each_outage_mode
def test_upload_is_stored_without_redis(api, redis_proxy, mode):
    admin_token = issue_access_token(create_session(create_user(role="admin")))
    file = FileStorage(BytesIO(build_image_deck()), "deck.zip")
    boundary, body = encode_multipart({"file": file, "title": "Core story", "type": "presentation"})
    headers = {"Content-Type": f"multipart/form-data; boundary={boundary}"}
    redis_proxy.start_outage(mode)

    response = api.send_request("POST", "/collateral", body, admin_token, headers)

    assert response.json["processingState"] == "processing"


@for_each_outage_mode
def test_mail_is_stored_without_redis(api, redis_proxy, rep, mode):
    redis_proxy.start_outage(mode)

    response = api.send_request("POST", "/auth/password-reset", {"email": rep.email})

    assert (response.status_code, db.session.scalar(select(OutgoingMail.recipient))) == (204, rep.email)


@for_each_outage_mode
def test_login_succeeds_without_redis(api, redis_proxy, rep, mode):
    credentials = {"email": rep.email, "password": "correct password"}
    redis_proxy.start_outage(mode)

    assert api.send_request("POST", "/auth/login", credentials).status_code == 200
