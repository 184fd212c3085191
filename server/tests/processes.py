"""Runs the production entry points as subprocesses."""

import json
import os
import socket
import subprocess
import sys
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from pathlib import Path

from werkzeug import Response

SERVER_DIRECTORY = Path(__file__).parent.parent
# Includes the start of the process.
RESPONSE_TIMEOUT_SECONDS = 60


class ApiProcess:
    def __init__(self, address):
        self.address = address

    def send_request(self, method, path, body=None, token=None, headers=None):
        headers = (headers or {}) | ({"Authorization": f"Bearer {token}"} if token else {})
        with closing(HTTPConnection(self.address, timeout=RESPONSE_TIMEOUT_SECONDS)) as connection:
            connection.request(method, path, json.dumps(body) if isinstance(body, dict) else body, headers)
            response = connection.getresponse()
            return Response(response.read(), response.status, response.getheaders())


@contextmanager
def run_process(command, environment, **options):
    arguments = [sys.executable, "-m", *command.split()]
    with subprocess.Popen(
        arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment, **options
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(environment, log_file=None):
    """Requests wait in the listener's backlog until gunicorn has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = (
            f"gunicorn callora.wsgi:app --workers=1 --graceful-timeout=1 --bind=fd://{listener.fileno()}"
        )
        with run_process(command, environment, pass_fds=[listener.fileno()], stderr=log_file):
            yield ApiProcess(f"127.0.0.1:{listener.getsockname()[1]}")
