from datetime import timedelta
from itertools import permutations

import pytest

from callora.database import get_current_time
from tests.factories import create_doctor
from tests.sync.records import (
    EARLY,
    LATE,
    MIDDLE,
    build_doctor,
    build_edit,
    build_rcpa_entry,
    build_rcpa_line,
)


def format_future_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


@pytest.fixture
def doctor(rep):
    return rep.store_record("doctors", build_doctor())


def test_edits_of_different_fields_both_survive(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, LATE, **{"class": "B"}))

    result = rep.push_record("doctors", build_edit(doctor, MIDDLE, lat=12.9))

    assert (result["status"], result["record"]["class"], result["record"]["lat"]) == ("accepted", "B", 12.9)


def test_older_edit_of_a_field_is_superseded(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, LATE, **{"class": "B"}))

    result = rep.push_record("doctors", build_edit(doctor, MIDDLE, clinic="Apex", **{"class": "C"}))

    assert (result["status"], result["supersededFields"]) == ("superseded", ["class"])
    assert (result["record"]["class"], result["record"]["clinic"]) == ("B", "Apex")


def test_older_edit_with_the_stored_value_is_accepted(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, LATE, clinic="Apex"))

    assert rep.push_record("doctors", build_edit(doctor, MIDDLE, clinic="Apex"))["status"] == "accepted"


@pytest.mark.parametrize("edits", list(permutations([(EARLY, "Apex"), (MIDDLE, "City"), (LATE, "Apex")])))
def test_newest_edit_wins_in_any_arrival_order(rep, edits):
    doctor = build_doctor()

    for edited_at, clinic in edits:
        rep.push_record("doctors", build_edit(doctor, edited_at, clinic=clinic))

    assert rep.pull_record("doctors")["clinic"] == "Apex"


def test_record_without_changed_fields_merges_by_each_field_time(rep, manager, doctor):
    manager.store_record("doctors", build_edit(doctor, MIDDLE, clinic="Apex", phone="1"))
    fields = {"clinic": "City", "phone": "2", "updatedAt": LATE, "fieldUpdatedAt": {"clinic": EARLY}}

    record = rep.push_record("doctors", doctor | fields)["record"]

    assert (record["clinic"], record["phone"]) == ("Apex", "2")


def test_omitted_field_keeps_its_value(rep, doctor):
    rep.store_record("doctors", build_edit(doctor, MIDDLE, phone="1"))

    assert rep.push_record("doctors", doctor | {"updatedAt": LATE})["record"]["phone"] == "1"


def test_edit_from_a_clock_a_year_ahead_is_rejected(rep, doctor):
    result = rep.push_record("doctors", build_edit(doctor, format_future_time(days=365), clinic="Apex"))

    assert result["code"] == "clock_ahead"


def test_future_field_time_is_rejected(rep):
    doctor = build_doctor(fieldUpdatedAt={"name": format_future_time(days=1)})

    assert rep.push_record("doctors", doctor)["code"] == "clock_ahead"


def test_edit_less_than_a_minute_ahead_is_accepted(rep):
    doctor = build_doctor(updatedAt=format_future_time(seconds=50))

    assert rep.push_record("doctors", doctor)["status"] == "accepted"


def test_correct_clock_wins_after_an_edit_from_a_clock_ahead(rep, manager, doctor):
    rep.push_record("doctors", build_edit(doctor, format_future_time(days=365), clinic="Apex"))

    result = manager.push_record("doctors", build_edit(doctor, LATE, clinic="City"))

    assert result["record"]["clinic"] == "City"


def test_rep_edits_of_manager_fields_are_ignored(rep, same_territory_rep, doctor):
    edit = build_edit(doctor, LATE, ownerId=same_territory_rep.user_id, monthlyCallTarget=9)

    record = rep.push_record("doctors", edit)["record"]

    assert (record["ownerId"], record["monthlyCallTarget"]) == (rep.user_id, None)


def test_rep_cannot_set_the_call_target_of_a_new_doctor(rep):
    result = rep.push_record("doctors", build_doctor(monthlyCallTarget=9))

    assert result["record"]["monthlyCallTarget"] is None


def test_manager_sets_owner_territory_and_call_target(manager, same_team_rep, doctor):
    fields = {
        "ownerId": same_team_rep.user_id,
        "territoryId": same_team_rep.territory_id,
        "monthlyCallTarget": 4,
    }

    manager.store_record("doctors", build_edit(doctor, LATE, **fields))

    assert fields.items() <= same_team_rep.pull_record("doctors").items()


def test_manager_cannot_move_a_doctor_to_another_team(manager, other_team_rep, doctor):
    edit = build_edit(doctor, LATE, ownerId=other_team_rep.user_id, territoryId=other_team_rep.territory_id)

    manager.push_record("doctors", edit)

    assert other_team_rep.pull_records("doctors") == []


def test_newer_rcpa_lines_replace_all_stored_lines(rep):
    kept_line = build_rcpa_line(brand="Tensora")
    entry = rep.store_record("rcpaEntries", build_rcpa_entry(lines=[kept_line, build_rcpa_line()]))

    rep.store_record(
        "rcpaEntries", build_edit(entry, LATE, lines=[build_rcpa_line(brand="Pressol"), kept_line])
    )

    assert [line["brand"] for line in rep.pull_record("rcpaEntries")["lines"]] == ["Pressol", "Tensora"]


def test_older_rcpa_lines_are_superseded_as_one_field(rep):
    entry = rep.store_record("rcpaEntries", build_rcpa_entry(lines=[build_rcpa_line()], updatedAt=LATE))

    result = rep.push_record("rcpaEntries", build_edit(entry, MIDDLE, lines=[]))

    assert (result["supersededFields"], len(result["record"]["lines"])) == (["lines"], 1)


def test_rcpa_entry_takes_the_name_of_its_new_doctor(rep):
    entry = rep.store_record("rcpaEntries", build_rcpa_entry(doctorName="Dr. Shah"))
    doctor = create_doctor(rep.user, name="Dr. Rao")

    result = rep.push_record("rcpaEntries", build_edit(entry, LATE, doctorId=str(doctor.id)))

    assert result["record"]["doctorName"] == "Dr. Rao"


def test_stored_value_wins_a_tie(rep, manager):
    doctor = rep.store_record("doctors", build_doctor())
    manager.store_record("doctors", build_edit(doctor, LATE, clinic="Apex"))

    result = rep.push_record("doctors", build_edit(doctor, LATE, clinic="Lakeview"))

    assert (result["status"], result["record"]["clinic"]) == ("superseded", "Apex")
