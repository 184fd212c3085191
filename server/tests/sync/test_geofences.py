import pytest

from tests.sync.records import LATE, MIDDLE, build_doctor, build_edit, build_geofence


@pytest.fixture
def doctor(rep):
    return rep.store_record("doctors", build_doctor())


@pytest.fixture
def geofence(rep, doctor):
    return build_geofence(doctorId=doctor["id"], territoryId=rep.territory_id)


@pytest.fixture
def reassignment(doctor, same_team_rep):
    return build_edit(doctor, LATE, ownerId=same_team_rep.user_id, territoryId=same_team_rep.territory_id)


def test_geofence_moves_with_its_doctor(director, manager, same_team_rep, geofence, reassignment):
    director.store_record("geofences", geofence)

    manager.store_record("doctors", reassignment)

    assert same_team_rep.pull_ids("geofences") == {geofence["id"]}


def test_geofence_pushed_after_a_move_has_the_new_territory(manager, same_team_rep, geofence, reassignment):
    manager.store_record("doctors", reassignment)

    manager.store_record("geofences", geofence)

    assert same_team_rep.pull_ids("geofences") == {geofence["id"]}


def test_changing_the_doctor_changes_the_territory(manager, same_team_rep, geofence):
    other_doctor = same_team_rep.store_record("doctors", build_doctor())
    manager.store_record("geofences", geofence)

    manager.store_record("geofences", build_edit(geofence, LATE, doctorId=other_doctor["id"]))

    assert same_team_rep.pull_ids("geofences") == {geofence["id"]}


def test_superseded_center_edit_keeps_the_doctors_territory(manager, rep, doctor, geofence):
    manager.store_record("geofences", geofence)
    manager.store_record("geofences", build_edit(geofence, LATE, doctorId=doctor["id"]))

    older_edit = build_edit(geofence, MIDDLE, doctorId=None, territoryId=manager.territory_id)
    manager.push_record("geofences", older_edit)

    assert rep.pull_ids("geofences") == {geofence["id"]}


def test_geofence_of_a_deleted_doctor_can_change_territory(manager, same_team_rep, doctor, geofence):
    manager.store_record("geofences", geofence)
    manager.store_record("doctors", build_edit(doctor, MIDDLE, deletedAt=MIDDLE))

    manager.store_record("geofences", build_edit(geofence, LATE, territoryId=same_team_rep.territory_id))

    assert same_team_rep.pull_ids("geofences") == {geofence["id"]}


def test_unreadable_doctor_does_not_decide_the_territory(other_manager, rep, geofence):
    other_manager.store_record("geofences", geofence)

    assert rep.pull_ids("geofences") == set()


def test_geofence_of_another_team_does_not_move(
    manager, other_manager, same_team_rep, geofence, reassignment
):
    other_manager.store_record("geofences", geofence)

    manager.store_record("doctors", reassignment)

    assert same_team_rep.pull_ids("geofences") == set()


@pytest.mark.parametrize(
    ("radius_m", "expected_status"), [(100, "accepted"), (5000, "accepted"), (5001, "rejected")]
)
def test_radius_limits(manager, radius_m, expected_status):
    assert manager.push_record("geofences", build_geofence(radiusM=radius_m))["status"] == expected_status
