import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from sqlalchemy import make_url


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with suppress(ConnectionError), socket.create_connection(self.server.target_address) as target:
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
        self.target_address = (url.host or "localhost", url.port or default_port)
        self.url = url.set(host="127.0.0.1", port=self.server_address[1]).render_as_string(
            hide_password=False
        )
        self.forwarding_enabled = Event()
        self.end_outage()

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
