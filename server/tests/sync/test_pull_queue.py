from contextvars import copy_context
from threading import BoundedSemaphore

import gevent
import pytest

from callora.sync import pull_queue
from tests.sync.records import build_call


@pytest.fixture
def semaphore(monkeypatch):
    monkeypatch.setattr(pull_queue, "QUEUE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(pull_queue, "pull_semaphore", BoundedSemaphore(1))
    return pull_queue.pull_semaphore


def test_queued_pull_is_refused_after_the_timeout(semaphore, rep):
    with semaphore:
        response = rep.http.get("/sync/pull?scope=tx")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_push_does_not_wait_for_running_pulls(semaphore, rep):
    with semaphore:
        assert rep.push_record("calls", build_call())["status"] == "accepted"


def test_refused_pull_releases_the_semaphore(semaphore, client, rep):
    client.get("/sync/pull?scope=tx")

    assert rep.http.get("/sync/pull?scope=tx").status_code == 200


def test_pull_starts_after_the_running_push(monkeypatch, rep):
    monkeypatch.setattr(pull_queue, "PUSH_WAIT_TIMEOUT_SECONDS", 30)
    pull = gevent.spawn(copy_context().run, rep.pull_page, "tx")

    with pull_queue.delay_pulls():
        gevent.idle()
        call = rep.store_record("calls", build_call())

    assert [record["id"] for record in pull.get(timeout=10)["records"]["calls"]] == [call["id"]]


def test_pull_starts_during_a_push_after_the_timeout(rep):
    with pull_queue.delay_pulls():
        assert rep.http.get("/sync/pull?scope=tx").status_code == 200
