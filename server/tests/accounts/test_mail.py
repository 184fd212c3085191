import email
import email.policy
import socket
from datetime import timedelta
from queue import Queue

import pytest
from aiosmtpd.controller import Controller
from kombu.exceptions import OperationalError
from sqlalchemy import select

from callora.database import get_current_time
from callora.extensions import db
from callora.mail.delivery import claim_due_mail, mail_sent
from callora.mail.models import OutgoingMail
from callora.mail.tasks import delete_expired_mail, send_due_mail
from callora.mail.transport import SmtpTransport
from dev.testing.__main__ import WORKER_COMMAND, run_module
from tests.accounts.support import TIMEOUT_SECONDS, extract_token, invite_user, set_password


class QueueHandler:
    def __init__(self):
        self.messages = Queue()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.put(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server():
    # Controller needs its port before it starts.
    with socket.create_server(("127.0.0.1", 0)) as reservation:
        port = reservation.getsockname()[1]
    controller = Controller(QueueHandler(), hostname="127.0.0.1", port=port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mail(admin_client):
    invite_user(admin_client)
    return db.session.scalars(select(OutgoingMail)).one()


@pytest.fixture
def failed_mail(mail, transport):
    transport.errors_by_recipient[mail.recipient] = ConnectionRefusedError()
    transport.receive_messages()
    transport.errors_by_recipient.clear()
    return mail


def test_real_worker_delivers_a_working_link_over_smtp(admin_client, client, server_environment, smtp_server):
    variables = {"MAIL_SERVER": "127.0.0.1", "MAIL_PORT": str(smtp_server.port), "MAIL_SECURITY": "none"}
    command = WORKER_COMMAND.replace("dev.worker", "callora.worker")
    with run_module(command, server_environment | variables):
        invite_user(admin_client, name="\u0906\u0936\u093e Verma")
        message = smtp_server.handler.messages.get(timeout=TIMEOUT_SECONDS)

    token = extract_token(message.get_body(["plain"]).get_content())
    assert (message["To"], set_password(client, token).status_code) == ("asha@example.com", 200)


def test_default_settings_refuse_a_server_without_tls(app, mail, smtp_server, monkeypatch):
    monkeypatch.setitem(app.extensions, "mail_transport", SmtpTransport())
    monkeypatch.setattr(app.extensions["mail"], "server", "127.0.0.1")
    monkeypatch.setattr(app.extensions["mail"], "port", smtp_server.port)

    send_due_mail.run()

    assert (mail.sent_at, mail.last_error) == (None, "SMTPNotSupportedError")


def test_periodic_run_sends_mail_after_a_broker_outage(admin_client, transport, monkeypatch):
    def refuse_job(*_arguments, **_options):
        raise OperationalError

    monkeypatch.setattr(send_due_mail, "apply_async", refuse_job)

    invite_user(admin_client)

    assert len(transport.receive_messages()) == 1


def test_sent_mail_is_not_sent_again(mail, transport):
    transport.receive_messages()
    mail.next_attempt_at = get_current_time()

    assert len(transport.receive_messages()) == 1


def test_mail_claimed_by_another_worker_is_skipped(mail, transport):
    claim_due_mail()

    assert transport.receive_messages() == []


def test_failed_mail_waits_for_its_retry_delay(failed_mail, transport):
    assert transport.receive_messages() == []


def test_failed_mail_is_sent_when_its_retry_is_due(failed_mail, transport):
    failed_mail.next_attempt_at -= timedelta(seconds=15)

    assert len(transport.receive_messages()) == 1


def test_failed_mail_does_not_block_later_mail(admin_client, mail, transport):
    transport.errors_by_recipient[mail.recipient] = ValueError()
    invite_user(admin_client, email="ravi@example.com")

    assert [message.recipients for message in transport.receive_messages()] == [["ravi@example.com"]]


def test_summary_reports_undelivered_mail(admin_client, transport):
    user = invite_user(admin_client)
    transport.errors_by_recipient[user.email] = ConnectionRefusedError()
    transport.receive_messages()

    assert admin_client.get(f"/users/{user.id}/summary").json["hasUndeliveredMail"]


def test_signal_reports_the_time_of_sending(mail, transport):
    times = []

    with mail_sent.connected_to(lambda sent_mail: times.append(sent_mail.sent_at)):
        transport.receive_messages()

    assert times == [mail.sent_at]


def test_cleanup_deletes_mail_30_days_after_its_expiry(mail):
    mail.expires_at = get_current_time() - timedelta(days=31)

    delete_expired_mail.run()

    assert db.session.scalars(select(OutgoingMail)).all() == []
