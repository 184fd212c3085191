import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from sqlalchemy import make_url


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with suppress(ConnectionError), self.server.connect_to_target() as target:
            peers = {self.request: target, target: self.request}
            while True:
                for source in select.select(list(peers), [], [])[0]:
                    data = source.recv(65536)
                    self.server.forwarding_enabled.wait()
                    if not data or self.server.closes_connections:
                        return
                    peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """Simulates an outage of the service at `target_url` for the clients that connect to `url`."""

    daemon_threads = True

    def __init__(self, target_url, default_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(target_url)
        self.target_host = url.query.get("host") or url.host or "localhost"
        self.target_port = url.port or default_port
        proxy_url = url.difference_update_query(["host"]).set(host="127.0.0.1", port=self.server_address[1])
        self.url = proxy_url.render_as_string(hide_password=False)
        self.forwarding_enabled = Event()
        self.end_outage()

    def connect_to_target(self):
        """A `target_host` that is a path names the directory of PostgreSQL's Unix socket."""
        if not self.target_host.startswith("/"):
            return socket.create_connection((self.target_host, self.target_port))
        target = socket.socket(socket.AF_UNIX)
        target.connect(f"{self.target_host}/.s.PGSQL.{self.target_port}")
        return target

    def start_outage(self, mode):
        self.closes_connections = True
        if mode == "unresponsive":
            self.forwarding_enabled.clear()

    def end_outage(self):
        self.closes_connections = False
        self.forwarding_enabled.set()


@contextmanager
def run_proxy(target_url, default_port):
    with TcpProxy(target_url, default_port) as proxy:
        Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()
