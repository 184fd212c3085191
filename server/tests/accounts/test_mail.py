from datetime import timedelta

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from callora.database import get_current_time
from callora.extensions import db
from callora.mail.delivery import claim_due_mail, mail_sent
from callora.mail.models import OutgoingMail
from callora.mail.tasks import delete_expired_mail, send_due_mail
from tests.accounts.support import invite_user


@pytest.fixture
def failed_mail(mail, transport):
    transport.errors_by_recipient[mail.recipient] = ConnectionRefusedError()
    transport.receive_messages()
    transport.errors_by_recipient.clear()
    return mail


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
