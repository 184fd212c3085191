import pytest

from tests.factories import create_doctor
from tests.sync.records import (
    LATE,
    MIDDLE,
    build_call,
    build_call_void,
    build_doctor,
    build_edit,
    build_form_answer,
    build_sample_line,
    build_view_event,
    create_id,
)


@pytest.fixture
def doctor(rep):
    return rep.store_record("doctors", build_doctor(name="Dr. Rao"))


def test_submitted_call_is_immutable(rep):
    call = rep.store_record("calls", build_call(note="Original"))

    rep.store_record("calls", call | {"note": "Changed", "sampleLines": [build_sample_line()]})

    stored_call = rep.pull_record("calls")
    assert (stored_call["note"], stored_call["sampleLines"]) == ("Original", [])


@pytest.mark.parametrize(
    ("field", "build_child"),
    [
        ("sampleLines", build_sample_line),
        ("viewEvents", build_view_event),
        ("formAnswers", build_form_answer),
    ],
)
def test_children_keep_their_pushed_order(rep, field, build_child):
    children = [build_child() for _ in range(10)]

    rep.store_record("calls", build_call(**{field: children}))

    assert [child["id"] for child in rep.pull_record("calls")[field]] == [child["id"] for child in children]


def test_view_events_of_a_call_are_pulled_only_inside_it(rep):
    rep.store_record("calls", build_call(viewEvents=[build_view_event()]))

    assert rep.pull_records("viewEvents") == []


def test_call_without_doctor_details_takes_them_from_the_doctor(rep, doctor):
    rep.store_record("calls", build_call(doctorId=doctor["id"]))

    assert rep.pull_record("calls")["doctorName"] == "Dr. Rao"


def test_call_does_not_reveal_an_invisible_doctor(rep, other_team_rep):
    rep.store_record("calls", build_call(doctorId=str(create_doctor(other_team_rep.user).id)))

    assert rep.pull_record("calls")["doctorName"] == "Unknown"


def test_call_is_stored_without_its_doctor_plan_and_collateral(rep):
    call = build_call(doctorId=create_id(), planId=create_id(), viewEvents=[build_view_event()])

    assert rep.push_record("calls", call)["status"] == "accepted"


def test_call_returns_its_deleted_doctor_as_inactive(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, MIDDLE, deletedAt=MIDDLE))
    cursor = manager.pull_page("master")["cursor"]

    rep.store_record("calls", build_call(doctorId=doctor["id"]))

    [pulled_doctor] = manager.pull_page("master", since=cursor)["records"]["doctors"]
    assert (pulled_doctor["deletedAt"], pulled_doctor["active"]) == (None, False)


def test_deleting_a_doctor_with_calls_deactivates_the_doctor(rep, manager, doctor):
    rep.store_record("calls", build_call(doctorId=doctor["id"]))

    record = manager.push_record("doctors", build_edit(doctor, LATE, deletedAt=LATE))["record"]

    assert (record["deletedAt"], record["active"]) == (None, False)


def test_deleted_doctor_is_pulled_as_a_tombstone(rep, manager, doctor):
    rep.store_record("doctors", build_edit(doctor, LATE, deletedAt=LATE))

    assert manager.pull_record("doctors")["deletedAt"] == LATE


def test_call_for_a_moved_doctor_reaches_the_rep_and_the_manager(rep, manager, same_team_rep, doctor):
    move = build_edit(doctor, LATE, ownerId=same_team_rep.user_id, territoryId=same_team_rep.territory_id)
    manager.store_record("doctors", move)

    call = rep.store_record("calls", build_call(doctorId=doctor["id"]))

    assert rep.pull_ids("calls") == manager.pull_ids("calls") == {call["id"]}


def test_call_of_a_reassigned_rep_stays_in_its_territory(rep, same_territory_rep, same_team_rep):
    call = build_call(territoryId=rep.territory_id)
    rep.move_to_territory(same_team_rep.user.territory_id)

    rep.store_record("calls", call)

    assert same_territory_rep.pull_ids("calls") == {call["id"]}
    assert same_team_rep.pull_ids("calls") == set()


def test_call_arrives_after_its_rep_became_an_admin(rep, same_territory_rep):
    call = build_call(territoryId=rep.territory_id)
    rep.move_to_territory(None)
    rep.user.role = "admin"

    rep.store_record("calls", call)

    assert same_territory_rep.pull_ids("calls") == {call["id"]}


def test_void_reaches_the_rep_of_its_call(rep, manager):
    call = rep.store_record("calls", build_call())

    manager.store_record("callVoids", build_call_void(callId=call["id"]))

    void = rep.pull_record("callVoids")
    assert (void["repId"], void["createdBy"]) == (rep.user_id, manager.user_id)
