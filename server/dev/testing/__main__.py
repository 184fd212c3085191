"""Runs a server with its own database, Redis namespace, media directory and port.

Prints its addresses as one line of JSON. Stops and deletes its data when standard input closes.
"""

import argparse
import json
import os
import secrets
import signal
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager, suppress

from dev.databases import (
    REDIS_URL,
    build_database_url,
    create_database,
    delete_redis_namespace,
    drop_database,
    require_services,
)

API_COMMAND = "gunicorn dev.testing.app:create_test_app() --timeout 0 --log-level warning"
WORKER_COMMAND = (
    "celery --quiet --app dev.worker worker --pool solo --without-gossip --without-mingle --without-heartbeat"
)


@contextmanager
def run_module(command: str, environment: dict[str, str], pass_fds: Sequence[int] = ()) -> Iterator[None]:
    process = subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        env=os.environ | environment,
        stdin=subprocess.DEVNULL,
        stdout=sys.stderr,
        pass_fds=pass_fds,
        start_new_session=True,
    )
    try:
        yield
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def run_test_server(has_worker: bool) -> None:
    require_services()
    run_name = f"callora_test_{secrets.token_hex(4)}"
    with ExitStack() as stack:
        create_database(run_name)
        stack.callback(drop_database, run_name)
        stack.callback(delete_redis_namespace, run_name)
        environment = {
            "DATABASE_URL": build_database_url(run_name),
            "REDIS_URL": REDIS_URL,
            "REDIS_NAMESPACE": run_name,
            "SECRET_KEY": secrets.token_hex(),
            "MEDIA_DIRECTORY": stack.enter_context(tempfile.TemporaryDirectory(prefix=run_name)),
        }
        # Requests wait in the socket's backlog until gunicorn has started, so clients need not poll.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            environment["PUBLIC_URL"] = url
            descriptor = listener.fileno()
            stack.enter_context(
                run_module(f"{API_COMMAND} --bind fd://{descriptor}", environment, [descriptor])
            )
        if has_worker:
            stack.enter_context(run_module(WORKER_COMMAND, environment))
        print(json.dumps({"url": url, "environment": environment}), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--worker", action="store_true", help="also run a Celery worker")
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        run_test_server(has_worker=parser.parse_args().worker)
