"""Limits the concurrent pulls of a process, and gives pushes priority over them.

A publish makes every connected device pull at once. Without a limit, each push would wait behind those
pulls for a database connection, and then share the CPU with them while it holds the sync lock.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, g, request
from gevent.event import Event
from gevent.lock import BoundedSemaphore

from callora.errors import ApiError
from callora.sync.pull import begin_snapshot

MAX_CONCURRENT_PULL_COUNT = 2
# Shorter than the devices' request timeout.
QUEUE_TIMEOUT_SECONDS = 25
# Bounds the wait for pushes, which may themselves be waiting for another writer.
PUSH_WAIT_TIMEOUT_SECONDS = 0.1

# threading's semaphore moves an overtaken waiter to the end of its queue. gevent's keeps the order.
pull_semaphore = BoundedSemaphore(MAX_CONCURRENT_PULL_COUNT)
running_pushes: set[object] = set()
pushes_finished = Event()


@contextmanager
def delay_pulls() -> Iterator[None]:
    """Keep queued pulls from starting, for at most PUSH_WAIT_TIMEOUT_SECONDS each."""
    push = object()
    running_pushes.add(push)
    pushes_finished.clear()
    try:
        yield
    finally:
        running_pushes.remove(push)
        if not running_pushes:
            pushes_finished.set()


def start_pull() -> None:
    if request.endpoint != "sync.pull_changes":
        return
    g.holds_pull_semaphore = pull_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS)
    if not g.holds_pull_semaphore:
        raise ApiError(503, "service_unavailable", f"The pull was queued for {QUEUE_TIMEOUT_SECONDS} s")
    if running_pushes:
        pushes_finished.wait(PUSH_WAIT_TIMEOUT_SECONDS)
    begin_snapshot()


def finish_pull(_error: BaseException | None) -> None:
    if g.pop("holds_pull_semaphore", False):
        pull_semaphore.release()


def register_pull_queue(app: Flask) -> None:
    """Call this before registering the authentication hook, which takes a database connection."""
    app.before_request(start_pull)
    app.teardown_request(finish_pull)
