"""After a restore, devices push the records that they pulled before it."""

from itertools import permutations

import pytest

from callora.extensions import db
from callora.sync.registry import PUSHED_TYPES
from tests.sync.records import (
    LATE,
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
    build_view_event,
)


@pytest.fixture
def rotate_database_id(app):
    def run_command():
        app.test_cli_runner().invoke(args=["sync", "rotate-database-id"], catch_exceptions=False)

    return run_command


def delete_pushed_records():
    for record_type in PUSHED_TYPES:
        for mapping in [*record_type.children, record_type]:
            db.session.execute(mapping.table.delete())


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync/pull?scope=tx"), ("POST", "/sync/push")])
def test_outdated_database_id_is_refused_with_the_new_one(rep, rotate_database_id, method, path):
    headers = {"X-Database-Id": rep.pull_page("tx")["databaseId"]}
    rotate_database_id()

    response = rep.http.open(path, method=method, headers=headers, json={})

    assert (response.status_code, response.json["code"]) == (409, "database_changed")
    assert response.json["databaseId"] == rep.pull_page("tx")["databaseId"]


def test_current_database_id_is_accepted(rep):
    headers = {"X-Database-Id": rep.pull_page("tx")["databaseId"]}

    assert rep.http.post("/sync/push", headers=headers, json={}).status_code == 200


def test_versions_keep_rising_after_a_rotation(rep, rotate_database_id):
    cursor = rep.pull_page("master")["cursor"]
    rotate_database_id()

    rep.store_record("doctors", build_doctor())

    assert list(rep.pull_page("master", since=cursor)["records"]) == ["doctors"]


def test_rep_returns_their_records_unchanged(rep):
    rep.push_records(
        doctors=[build_doctor(ownerId=rep.user_id)],
        chemists=[build_chemist()],
        callPlans=[build_plan(status="done")],
        calls=[build_call(sampleLines=[build_sample_line()], viewEvents=[build_view_event()])],
        viewEvents=[build_view_event()],
        rcpaEntries=[build_rcpa_entry(lines=[build_rcpa_line()])],
    )
    device_records = rep.pull_all_records()
    delete_pushed_records()

    rep.push_records(**device_records)

    assert rep.pull_all_records() == device_records


@pytest.mark.parametrize(
    ("type_name", "record", "author_name", "sender_name"),
    [
        ("doctors", build_doctor(), "rep", "same_territory_rep"),
        ("doctors", build_doctor(), "rep", "manager"),
        ("chemists", build_chemist(), "rep", "same_territory_rep"),
        ("callPlans", build_plan(), "rep", "manager"),
        ("geofences", build_geofence(), "manager", "director"),
    ],
)
def test_record_returned_by_another_user_is_unchanged(request, type_name, record, author_name, sender_name):
    author, sender = map(request.getfixturevalue, [author_name, sender_name])
    author.store_record(type_name, record)
    device_record = sender.pull_record(type_name)
    delete_pushed_records()

    sender.store_record(type_name, device_record)

    assert author.pull_record(type_name) == device_record


def test_returned_doctor_of_another_team_is_forbidden(rep, other_team_rep):
    rep.store_record("doctors", build_doctor())
    device_record = rep.pull_record("doctors")
    delete_pushed_records()

    assert other_team_rep.push_record("doctors", device_record)["code"] == "forbidden"


@pytest.mark.parametrize("push_order", list(permutations(range(3))))
def test_reassignment_and_call_target_return_in_any_order(rep, manager, same_team_rep, push_order):
    doctor = rep.store_record("doctors", build_doctor())
    outdated_copy = rep.pull_record("doctors")
    fields = {
        "ownerId": same_team_rep.user_id,
        "territoryId": same_team_rep.territory_id,
        "monthlyCallTarget": 4,
    }
    manager.store_record("doctors", build_edit(doctor, LATE, **fields))
    current_copy = manager.pull_record("doctors")
    pushes = [(rep, outdated_copy), (manager, current_copy), (same_team_rep, current_copy)]
    delete_pushed_records()

    for client, record in (pushes[index] for index in push_order):
        client.push_record("doctors", record)

    assert manager.pull_record("doctors") == current_copy


def test_void_can_return_before_its_call(rep, manager):
    call = rep.store_record("calls", build_call())
    manager.store_record("callVoids", build_call_void(callId=call["id"]))
    void = manager.pull_record("callVoids")
    delete_pushed_records()

    manager.store_record("callVoids", void)

    assert rep.pull_record("callVoids") == void
