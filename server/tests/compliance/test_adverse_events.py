from datetime import timedelta
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import update

from callora.adverse_events.schemas import MAX_TEXT_LENGTH
from callora.adverse_events.tasks import forward_adverse_events
from callora.database import get_current_time
from callora.extensions import db, socketio
from callora.mail.models import OutgoingMail
from callora.sync.events import get_user_room
from tests.sync.records import EARLY, build_adverse_event, create_id

SAFETY_EMAIL = "safety@example.com"


@pytest.fixture(autouse=True)
def safety_email(settings, monkeypatch):
    monkeypatch.setattr(settings, "safety_email", SAFETY_EMAIL)


def push_event(rep, **fields):
    return rep.push_record("adverseEvents", build_adverse_event(**fields))["record"]


def get_unforwarded(admin):
    return admin.http.get("/adverse-events/unforwarded").json


def test_report_with_only_an_id_is_accepted(rep):
    assert rep.push_record("adverseEvents", {"id": create_id()})["status"] == "accepted"


@pytest.mark.parametrize("field", ["patientSex", "patientAgeGroup", "reporterType", "isSerious", "callId"])
def test_invalid_value_is_stored_as_unknown(rep, field):
    assert push_event(rep, **{field: "invalid"})[field] is None


def test_long_description_is_truncated(rep):
    assert len(push_event(rep, description="x" * (MAX_TEXT_LENGTH + 1))["description"]) == MAX_TEXT_LENGTH


def test_name_of_a_reporting_patient_is_not_stored(rep):
    assert push_event(rep, reporterType="patient", reporterName="Ravi Kumar")["reporterName"] == ""


def test_device_cannot_mark_a_report_as_forwarded(rep):
    assert push_event(rep, forwardedAt=EARLY)["forwardedAt"] is None


def test_push_succeeds_while_the_broker_is_unreachable(rep, monkeypatch):
    monkeypatch.setattr(forward_adverse_events, "apply_async", Mock(side_effect=OperationalError))

    assert rep.push_record("adverseEvents", build_adverse_event())["status"] == "accepted"


def test_report_is_mailed_to_the_safety_address(rep, transport):
    push_event(rep, description="Dry cough")

    forward_adverse_events.run()

    [message] = transport.messages
    assert message.recipients == [SAFETY_EMAIL]
    assert "What happened: Dry cough" in message.body


def test_mail_escapes_markup(rep, transport):
    push_event(rep, description="<b>Rash</b>")

    forward_adverse_events.run()

    assert "&lt;b&gt;Rash&lt;/b&gt;" in transport.messages[0].html


def test_repeated_push_is_mailed_once(rep, transport):
    event_id = create_id()

    for _ in range(2):
        push_event(rep, id=event_id)
        forward_adverse_events.run()

    assert len(transport.messages) == 1


def test_forwarding_time_reaches_the_next_pull(rep):
    push_event(rep)
    cursor = rep.pull_page("tx")["cursor"]

    forward_adverse_events.run()

    [event] = rep.pull_page("tx", since=cursor)["records"]["adverseEvents"]
    assert event["forwardedAt"] >= event["receivedAt"]


def test_forwarding_notifies_the_author(rep, monkeypatch):
    push_event(rep)
    monkeypatch.setattr(socketio, "emit", Mock())

    forward_adverse_events.run()

    assert get_user_room(rep.user.id) in socketio.emit.call_args.kwargs["to"]


def test_mail_is_retried_after_a_year_of_failures(rep, transport):
    push_event(rep)
    transport.errors_by_recipient[SAFETY_EMAIL] = ConnectionRefusedError()
    forward_adverse_events.run()
    now = get_current_time()
    db.session.execute(
        update(OutgoingMail).values(
            attempt_count=35_000, created_at=now - timedelta(days=365), next_attempt_at=now
        )
    )
    transport.errors_by_recipient.clear()

    forward_adverse_events.run()

    assert rep.pull_record("adverseEvents")["forwardedAt"] is not None


def test_report_waits_until_an_address_is_configured(rep, transport, settings):
    settings.safety_email = ""
    push_event(rep)
    forward_adverse_events.run()
    settings.safety_email = SAFETY_EMAIL

    forward_adverse_events.run()

    assert [message.recipients for message in transport.messages] == [[SAFETY_EMAIL]]


def test_unsent_mail_goes_to_a_corrected_address(rep, transport, settings):
    transport.errors_by_recipient[SAFETY_EMAIL] = ConnectionRefusedError()
    push_event(rep)
    forward_adverse_events.run()
    settings.safety_email = "corrected@example.com"

    forward_adverse_events.run()

    assert [message.recipients for message in transport.messages] == [["corrected@example.com"]]


def test_admin_is_told_that_no_address_is_configured(admin, settings):
    settings.safety_email = ""

    assert get_unforwarded(admin)["safetyEmail"] is None


def test_admin_sees_a_report_whose_mail_failed(rep, admin, transport):
    transport.errors_by_recipient[SAFETY_EMAIL] = ConnectionRefusedError()
    event = push_event(rep)

    forward_adverse_events.run()

    [item] = get_unforwarded(admin)["items"]
    assert (item["event"]["id"], item["hasFailed"], item["attemptCount"]) == (event["id"], True, 1)


def test_admin_does_not_see_a_forwarded_report(rep, admin):
    push_event(rep)

    forward_adverse_events.run()

    assert get_unforwarded(admin)["items"] == []


def test_manager_cannot_list_unforwarded_reports(manager):
    assert manager.http.get("/adverse-events/unforwarded").status_code == 403
