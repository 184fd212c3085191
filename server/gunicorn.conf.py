"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the number of processes."""

import gc
import signal

worker_class = "gevent"
# Each open socket of a device counts as a connection.
worker_connections = 4000
# psycopg blocks the whole process if it is imported before gevent has patched the standard library.
preload_app = False
# Exceeds the usual idle timeout of proxies, 60 s, so that none reuses a connection that is being closed.
keepalive = 75
graceful_timeout = 20
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # The master handles SIGINT and sends one SIGQUIT. A second signal interrupts the worker's exit.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # A full collection pauses the worker for over 150 ms, during which a push may hold the sync lock.
    # These calls exclude the loaded modules from it, and make it rare.
    gc.freeze()
    gc.set_threshold(10_000)
