import pytest
from sqlalchemy import select

from callora.audit.models import AuditEvent
from callora.extensions import db
from tests.sync.records import EARLY, LATE, MIDDLE, build_doctor, build_edit

LATEST = "2026-12-01T12:00:00.000Z"


def list_audited_latitudes():
    events = db.session.scalars(select(AuditEvent).filter_by(record_type="doctor").order_by(AuditEvent.id))
    return [event.new_values["position"]["lat"] for event in events]


def build_retag(doctor, lat, edited_at, replaced_tags=()):
    edit = build_edit(doctor, edited_at, lat=lat, lng=77, taggedAt=edited_at)
    return edit | {"replacedTags": list(replaced_tags)}


def build_tag(lat, edited_at):
    return {"lat": lat, "lng": 77, "taggedAt": edited_at, "editedAt": edited_at}


@pytest.fixture
def doctor(rep):
    return rep.store_record("doctors", build_doctor(lat=12, lng=77, updatedAt=EARLY))


def test_each_offline_retag_has_its_own_event(rep, doctor):
    rep.store_record("doctors", build_retag(doctor, 15, LATEST, [build_tag(13, MIDDLE), build_tag(14, LATE)]))

    assert list_audited_latitudes() == [12, 13, 14, 15]


def test_retag_that_is_reverted_offline_is_recorded(rep, doctor):
    rep.store_record("doctors", build_retag(doctor, 12, LATE, [build_tag(13, MIDDLE)]))

    assert list_audited_latitudes() == [12, 13, 12]


def test_repeated_push_adds_no_retag(rep, doctor):
    retag = build_retag(doctor, 14, LATE, [build_tag(13, MIDDLE)])
    rep.store_record("doctors", retag)

    rep.store_record("doctors", retag)

    assert list_audited_latitudes() == [12, 13, 14]


def test_new_doctor_is_inserted_with_its_first_tag(rep):
    doctor = build_doctor(lat=14, lng=77, updatedAt=LATE, replacedTags=[build_tag(13, MIDDLE)])

    rep.store_record("doctors", doctor)

    assert list_audited_latitudes() == [13, 14]


def test_replaced_tag_never_supersedes_the_current_tag(rep, doctor):
    record = rep.store_record("doctors", build_retag(doctor, 14, MIDDLE, [build_tag(13, LATE)]))

    assert (record["lat"], list_audited_latitudes()) == (14, [12, 14])
