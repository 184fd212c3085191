import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from callora.extensions import db
from callora.sync.registry import PUSHED_TYPES
from tests.sync.records import (
    EARLY,
    LATE,
    MIDDLE,
    build_adverse_event,
    build_call,
    build_call_void,
    build_chemist,
    build_doctor,
    build_edit,
    build_geofence,
    build_plan,
    build_rcpa_entry,
    build_rcpa_line,
    build_sample_line,
    build_sample_review,
    build_stock_movement,
    build_view_event,
)


def build_request_with_every_type(manager):
    call = build_call(sampleLines=[build_sample_line()], viewEvents=[build_view_event()])
    return {
        "doctors": [build_doctor()],
        "chemists": [build_chemist(updatedAt=None)],
        "callPlans": [build_plan()],
        "geofences": [build_geofence()],
        "calls": [call],
        "viewEvents": [build_view_event()],
        "callVoids": [build_call_void(callId=call["id"])],
        "rcpaEntries": [build_rcpa_entry(lines=[build_rcpa_line()])],
        "stockMovements": [build_stock_movement(repId=manager.user_id)],
        "adverseEvents": [build_adverse_event()],
        "sampleReviews": [build_sample_review(callId=call["id"])],
    }


def test_empty_push_has_no_results(rep):
    assert rep.push_records() == []


def test_repeated_push_is_accepted(manager):
    request = build_request_with_every_type(manager)
    manager.push_records(**request)

    results = manager.push_records(**request)

    assert [result["status"] for result in results] == ["accepted"] * len(request)


@pytest.mark.parametrize("scope", ["master", "tx"])
def test_repeated_push_changes_nothing(manager, scope):
    request = build_request_with_every_type(manager)
    manager.push_records(**request)
    cursor = manager.pull_page(scope)["cursor"]

    manager.push_records(**request)

    assert manager.pull_page(scope, since=cursor)["records"] == {}


def test_one_invalid_record_among_fifty_is_rejected_alone(rep):
    calls = [build_call() for _ in range(49)]
    invalid_call = build_call(feedbackScore=6)

    results = rep.push_records(calls=[*calls[:20], invalid_call, *calls[20:]])

    assert [result["id"] for result in results if result["status"] == "rejected"] == [invalid_call["id"]]
    assert rep.pull_ids("calls") == {call["id"] for call in calls}


@pytest.mark.parametrize(
    ("type_name", "record", "expected_field"),
    [
        ("calls", build_call(checkOutAt=EARLY), "checkOutAt"),
        ("calls", build_call(productsDiscussed=[]), "productsDiscussed"),
        ("calls", build_call(feedbackScore=0), "feedbackScore"),
        ("calls", build_call(sampleLines=[build_sample_line(qty=1000)]), "sampleLines.0.qty"),
        ("calls", build_call(status="draft"), "status"),
        ("calls", build_call(note="x" * 4001), "note"),
        ("calls", build_call(checkInAt="0001-01-01T00:00:00+14:00"), "checkInAt"),
        ("doctors", build_doctor(name="x" * 201), "name"),
        ("doctors", build_doctor(lat=float("nan")), "lat"),
        ("doctors", "not an object", "record"),
        ("geofences", build_geofence(radiusM=99), "radiusM"),
        ("viewEvents", build_view_event(callId=build_call()["id"]), "callId"),
    ],
)
def test_rejection_names_the_invalid_field(manager, type_name, record, expected_field):
    result = manager.push_record(type_name, record)

    assert (result["code"], list(result["fieldErrors"])) == ("invalid_record", [expected_field])


def test_rejected_edit_returns_the_stored_record(rep):
    doctor = rep.store_record("doctors", build_doctor(name="Dr. Rao"))

    result = rep.push_record("doctors", build_edit(doctor, LATE, name=""))

    assert (result["status"], result["record"]["name"]) == ("rejected", "Dr. Rao")


def test_request_with_more_than_200_records_is_refused(rep):
    body = {"doctors": [build_doctor()], "calls": [build_call() for _ in range(200)]}

    response = rep.http.post("/sync/push", json=body)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("note", "expected_note"),
    [("a\x00b\ud83dc", "abc"), ("डॉ. \U0001f600 '\"\\%s\n\u2028", "डॉ. \U0001f600 '\"\\%s\n\u2028")],
    ids=["unstorable", "storable"],
)
def test_no_character_fails_a_record(rep, note, expected_note):
    rep.store_record("calls", build_call(note=note))

    assert rep.pull_record("calls")["note"] == expected_note


def test_two_copies_of_a_record_in_one_request_both_merge(rep):
    doctor = rep.store_record("doctors", build_doctor())

    rep.push_records(doctors=[build_edit(doctor, MIDDLE, clinic="Apex"), build_edit(doctor, LATE, phone="1")])

    stored_doctor = rep.pull_record("doctors")
    assert (stored_doctor["clinic"], stored_doctor["phone"]) == ("Apex", "1")


def test_colliding_child_id_fails_only_its_record(rep, other_team_rep):
    line = build_sample_line()
    other_team_rep.store_record("calls", build_call(sampleLines=[line]))
    valid_call = build_call()

    results = rep.push_records(calls=[build_call(sampleLines=[line]), valid_call])

    assert results[0]["code"] == "id_conflict"
    assert rep.pull_ids("calls") == {valid_call["id"]}


@pytest.fixture
def unstorable_doctor():
    """Return a doctor that passes validation and violates a check constraint."""
    db.session.execute(text("ALTER TABLE doctors ADD CONSTRAINT ck_test CHECK (name <> 'Unstorable')"))
    db.session.commit()
    yield build_doctor(name="Unstorable")
    db.session.execute(text("ALTER TABLE doctors DROP CONSTRAINT ck_test"))
    db.session.commit()


def test_record_that_the_database_refuses_is_rejected_alone(rep, unstorable_doctor):
    results = rep.push_records(doctors=[unstorable_doctor, build_doctor()])

    assert [result["status"] for result in results] == ["rejected", "accepted"]


texts = st.text(st.characters() | st.sampled_from("\x00\ud800"), max_size=5)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts | st.uuids().map(str),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(texts, values, max_size=2),
    max_leaves=3,
)


@settings(max_examples=40, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
@given(value=json_values)
def test_any_value_in_any_field_gets_a_result(manager, value):
    request = {
        record_type.name: [
            build_request_with_every_type(manager)[record_type.name][0] | {alias: value}
            for alias in [*record_type.aliases.values(), "changedFields", "replacedTags"]
        ]
        for record_type in PUSHED_TYPES
    }

    assert len(manager.push_records(**request)) == sum(map(len, request.values()))
