"""Sends mail to a local aiosmtpd server."""

import email
import email.policy
import socket
import ssl
import subprocess
from contextlib import ExitStack
from queue import Queue

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from callora.mail.tasks import send_due_mail
from callora.mail.transport import SmtpTransport
from dev.testing.__main__ import WORKER_COMMAND, run_module
from tests.accounts.support import TIMEOUT_SECONDS, extract_token, invite_user, set_password

HOST = "127.0.0.1"
USERNAME = "callora"
PASSWORD = "smtp password"
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    f" -subj /CN={HOST} -addext subjectAltName=IP:{HOST}"
)


class QueueHandler:
    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.put(envelope.content)
        return "250 OK"

    def receive_body(self):
        content = self.messages.get(timeout=TIMEOUT_SECONDS)
        return (
            email.message_from_bytes(content, policy=email.policy.default).get_body(["plain"]).get_content()
        )


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """The server's context. The client trusts its certificate."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def smtp_settings(app, transport, monkeypatch):
    """Replaces the fake transport, and returns a function that sets attributes of Flask-Mail's state."""

    def set_attributes(**attributes):
        for name, value in attributes.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)

    monkeypatch.setitem(app.extensions, "mail_transport", SmtpTransport())
    return set_attributes


@pytest.fixture
def start_server(smtp_settings):
    def start_controller(**options):
        # Controller needs its port before it starts.
        with socket.create_server((HOST, 0)) as reservation:
            port = reservation.getsockname()[1]
        controller = Controller(QueueHandler(), HOST, port, ready_timeout=TIMEOUT_SECONDS, **options)
        controller.start()
        stack.callback(controller.stop)
        smtp_settings(server=HOST, port=port)
        return controller

    with ExitStack() as stack:
        yield start_controller


@pytest.fixture
def starttls_server(start_server, tls_context, smtp_settings):
    smtp_settings(username=USERNAME, password=PASSWORD)
    return start_server(
        tls_context=tls_context, require_starttls=True, auth_required=True, authenticator=authenticate_client
    )


def test_worker_delivers_a_working_link_with_starttls_and_a_login(
    admin_client, client, server_environment, starttls_server
):
    variables = {
        "MAIL_SERVER": HOST,
        "MAIL_PORT": str(starttls_server.port),
        "MAIL_USERNAME": USERNAME,
        "MAIL_PASSWORD": PASSWORD,
    }
    with run_module(WORKER_COMMAND.replace("dev.worker", "callora.worker"), server_environment | variables):
        invite_user(admin_client)
        body = starttls_server.handler.receive_body()

    assert set_password(client, extract_token(body)).status_code == 200


def test_mail_is_sent_with_implicit_tls(mail, start_server, tls_context, smtp_settings):
    start_server(ssl_context=tls_context)
    smtp_settings(use_tls=False, use_ssl=True)

    send_due_mail.run()

    assert mail.sent_at is not None


def test_incorrect_password_fails_the_attempt(mail, starttls_server, smtp_settings):
    smtp_settings(password="incorrect")

    send_due_mail.run()

    assert (mail.sent_at, mail.last_error) == (None, "SMTPAuthenticationError")


def test_untrusted_certificate_is_refused(mail, starttls_server, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    send_due_mail.run()

    assert (mail.sent_at, mail.last_error) == (None, "SSLCertVerificationError")


def test_default_settings_refuse_a_server_without_tls(mail, start_server):
    start_server()

    send_due_mail.run()

    assert (mail.sent_at, mail.last_error) == (None, "SMTPNotSupportedError")


def test_paragraph_above_the_smtp_line_limit_arrives_unchanged(mail, starttls_server):
    paragraph = "\u0906\u0936\u093e" * 1000
    mail.template = "adverse_event"
    mail.context = {"rows": [["What happened", paragraph]]}

    send_due_mail.run()

    assert mail.last_error is None
    assert paragraph in starttls_server.handler.receive_body()
