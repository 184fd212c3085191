import pytest

from tests.factories import create_territory
from tests.sync.records import LATE, build_call, build_doctor, build_edit, build_geofence


def test_first_sync_is_not_a_reset(rep):
    assert rep.pull_page("master")["isReset"] is False


def test_malformed_cursor_resets_the_pull(rep):
    assert rep.pull_page("master", since="2026-12-01")["isReset"] is True


def test_ordinary_edit_does_not_reset_the_pull(rep, manager):
    doctor = rep.store_record("doctors", build_doctor())
    cursor = rep.pull_page("master")["cursor"]

    manager.store_record("doctors", build_edit(doctor, LATE, clinic="Apex"))

    assert rep.pull_page("master", since=cursor)["isReset"] is False


@pytest.mark.parametrize(
    ("type_name", "build_record"), [("doctors", build_doctor), ("geofences", build_geofence)]
)
def test_record_leaving_the_territory_resets_master(rep, manager, type_name, build_record):
    record = manager.store_record(type_name, build_record(territoryId=rep.territory_id))
    cursor = rep.pull_page("master")["cursor"]

    manager.store_record(type_name, build_edit(record, LATE, territoryId=manager.territory_id))

    page = rep.pull_page("master", since=cursor)
    assert (page["isReset"], set(page["records"])) == (True, {"users", "territories"})


def test_losing_ownership_in_another_territory_resets_master(rep, manager):
    doctor = manager.store_record(
        "doctors", build_doctor(ownerId=rep.user_id, territoryId=manager.territory_id)
    )
    cursor = rep.pull_page("master")["cursor"]

    manager.store_record("doctors", build_edit(doctor, LATE, ownerId=manager.user_id))

    assert rep.pull_page("master", since=cursor)["isReset"] is True


@pytest.mark.parametrize(("scope", "is_reset_expected"), [("master", True), ("tx", False)])
def test_user_leaving_the_territory_resets_only_master(rep, same_territory_rep, scope, is_reset_expected):
    cursor = rep.pull_page(scope)["cursor"]

    same_territory_rep.move_to_territory(create_territory().id)

    assert rep.pull_page(scope, since=cursor)["isReset"] is is_reset_expected


def test_successor_receives_the_older_calls_of_the_territory(rep, same_team_rep):
    rep.store_record("calls", build_call())
    cursor = same_team_rep.pull_page("tx")["cursor"]

    same_team_rep.move_to_territory(rep.user.territory_id)

    page = same_team_rep.pull_page("tx", since=cursor)
    assert (page["isReset"], len(page["records"]["calls"])) == (True, 1)


def test_rep_leaving_the_team_resets_the_manager(rep, manager, other_manager):
    rep.store_record("calls", build_call())
    cursor = manager.pull_page("tx")["cursor"]

    rep.user.manager_id = other_manager.user.id

    page = manager.pull_page("tx", since=cursor)
    assert (page["isReset"], page["records"]) == (True, {})


def test_role_change_resets_the_pull(rep):
    cursor = rep.pull_page("tx")["cursor"]

    rep.user.role = "manager"

    assert rep.pull_page("tx", since=cursor)["isReset"] is True


def test_only_the_first_page_of_a_reset_is_marked(rep):
    first_page = rep.pull_page("master", since="outdated", limit=1)

    assert rep.pull_page("master", since=first_page["cursor"])["isReset"] is False
