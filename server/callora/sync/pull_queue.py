"""Limits the concurrent pulls of a process.

A publish makes every connected device pull at once. Without a limit, each push would wait behind those
pulls for a database connection, and then share the CPU with them while it holds the sync lock.
"""

from flask import Flask, g, request
from gevent.lock import BoundedSemaphore

from callora.errors import ApiError
from callora.sync.pull import begin_snapshot

MAX_CONCURRENT_PULL_COUNT = 2
# Shorter than the devices' request timeout.
QUEUE_TIMEOUT_SECONDS = 25

# threading's semaphore moves an overtaken waiter to the end of its queue. gevent's keeps the order.
pull_semaphore = BoundedSemaphore(MAX_CONCURRENT_PULL_COUNT)


def start_pull() -> None:
    if request.endpoint != "sync.pull_changes":
        return
    g.holds_pull_semaphore = pull_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS)
    if not g.holds_pull_semaphore:
        raise ApiError(503, "service_unavailable", f"The pull was queued for {QUEUE_TIMEOUT_SECONDS} s")
    begin_snapshot()


def finish_pull(_error: BaseException | None) -> None:
    if g.pop("holds_pull_semaphore", False):
        pull_semaphore.release()


def register_pull_queue(app: Flask) -> None:
    """Call this before registering the authentication hook, which takes a database connection."""
    app.before_request(start_pull)
    app.teardown_request(finish_pull)
