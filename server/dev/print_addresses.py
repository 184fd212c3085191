"""Prints the addresses and test logins of `npm run dev` once its servers accept connections."""

import socket
import time
from contextlib import suppress

from dev.accounts import load_accounts

PORTS = {"Preview": 5173, "API": 8000, "Metro": 8081}
POLL_INTERVAL_SECONDS = 0.5


def wait_for_port(port: int) -> None:
    while True:
        with suppress(OSError), socket.create_connection(("localhost", port)):
            return
        time.sleep(POLL_INTERVAL_SECONDS)


def print_addresses() -> None:
    for port in PORTS.values():
        wait_for_port(port)
    addresses = [f"  {name:<8} http://localhost:{port}" for name, port in PORTS.items()]
    logins = [
        f"  {role:<8} {name:<13} {email:<19} {password}" for role, name, email, password in load_accounts()
    ]
    print("", "Callora is running. Ctrl-C stops it.", *addresses, "", "Test logins", *logins, "", sep="\n")


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        print_addresses()
