"""Checks every role against the records of `rep`, with a second team present."""

import pytest

from callora.catalog.models import CatalogEntry
from callora.collateral.models import Collateral
from callora.sync.registry import PUSHED_TYPES
from callora.sync.visibility import list_reader_ids
from tests.factories import save_row
from tests.sync import records
from tests.sync.records import LATE, build_call, build_doctor, build_edit

MANAGERS = {"manager", "director"}
READERS = {"rep", "same_territory_rep", *MANAGERS}
EVERYONE = {*READERS, "same_team_rep", "other_manager", "other_team_rep", "admin"}

EXPECTED_WRITERS = {
    "doctors": READERS,
    "chemists": READERS,
    "callPlans": {"rep", *MANAGERS},
    "geofences": MANAGERS,
    "calls": {"rep"},
    "viewEvents": {"rep"},
    "callVoids": MANAGERS,
    "sampleReviews": MANAGERS,
    "stockMovements": MANAGERS,
    "rcpaEntries": {"rep"},
    "adverseEvents": {"rep"},
}
TYPE_NAMES = [record_type.name for record_type in PUSHED_TYPES]
EDITABLE_TYPE_NAMES = [record_type.name for record_type in PUSHED_TYPES if record_type.is_editable]


@pytest.fixture
def clients(request):
    return {name: request.getfixturevalue(name) for name in EVERYONE}


def build_record_of(rep, type_name):
    if type_name == "callVoids":
        return records.build_call_void(callId=rep.store_record("calls", build_call())["id"])
    if type_name == "sampleReviews":
        return records.build_sample_review(callId=rep.store_record("calls", build_call())["id"])
    if type_name == "stockMovements":
        return records.build_stock_movement(repId=rep.user_id)
    build_record = {
        "doctors": records.build_doctor,
        "chemists": records.build_chemist,
        "callPlans": records.build_plan,
        "geofences": records.build_geofence,
        "calls": records.build_call,
        "viewEvents": records.build_view_event,
        "rcpaEntries": records.build_rcpa_entry,
        "adverseEvents": records.build_adverse_event,
    }[type_name]
    return build_record(
        ownerId=rep.user_id, repId=rep.user_id, createdBy=rep.user.manager_id, territoryId=rep.territory_id
    )


def store_record_of(rep, manager, type_name):
    writer = rep if "rep" in EXPECTED_WRITERS[type_name] else manager
    return writer.store_record(type_name, build_record_of(rep, type_name))


def find_readers(clients, type_name, record_id):
    return {name for name, client in clients.items() if str(record_id) in client.pull_ids(type_name)}


def find_writers(clients, type_name, build_record):
    results = {name: client.push_record(type_name, build_record()) for name, client in clients.items()}
    return {name for name, result in results.items() if result["status"] == "accepted"}


@pytest.mark.parametrize("type_name", TYPE_NAMES)
def test_read_access(clients, rep, manager, other_team_rep, other_manager, type_name):
    record = store_record_of(rep, manager, type_name)
    other_record = store_record_of(other_team_rep, other_manager, type_name)

    assert find_readers(clients, type_name, record["id"]) == READERS
    assert find_readers(clients, type_name, other_record["id"]) == {"other_team_rep", "other_manager"}


@pytest.mark.parametrize("type_name", TYPE_NAMES)
def test_create_access(clients, rep, type_name):
    def build_record():
        return build_record_of(rep, type_name) | {"fieldUpdatedAt": {"deletedAt": LATE}}

    assert find_writers(clients, type_name, build_record) == EXPECTED_WRITERS[type_name]


@pytest.mark.parametrize("type_name", TYPE_NAMES)
def test_update_access(clients, rep, manager, type_name):
    edit = build_edit(store_record_of(rep, manager, type_name), LATE, deletedAt=LATE)

    assert find_writers(clients, type_name, edit.copy) == EXPECTED_WRITERS[type_name]


@pytest.mark.parametrize("type_name", TYPE_NAMES)
def test_push_of_an_invisible_id_reveals_nothing(rep, manager, other_manager, type_name):
    record_id = store_record_of(rep, manager, type_name)["id"]

    result = other_manager.push_record(
        type_name, build_record_of(other_manager, type_name) | {"id": record_id}
    )

    assert (result["code"], set(result)) == ("forbidden", {"type", "id", "status", "code", "message"})


@pytest.mark.parametrize("type_name", EDITABLE_TYPE_NAMES)
def test_push_of_an_invisible_id_overwrites_nothing(rep, manager, other_manager, type_name):
    store_record_of(rep, manager, type_name)
    stored_record = rep.pull_record(type_name)
    fields = {"id": stored_record["id"], "updatedAt": LATE, "deletedAt": LATE}

    other_manager.push_record(type_name, build_record_of(other_manager, type_name) | fields)

    assert rep.pull_record(type_name) == stored_record


def test_user_read_access(clients, rep):
    assert find_readers(clients, "users", rep.user_id) == {*READERS, "admin"}


def test_territory_read_access(clients, rep):
    assert find_readers(clients, "territories", rep.territory_id) == {*READERS, "admin"}


def test_sample_flag_read_access(clients, rep):
    save_row(CatalogEntry, {"kind": "product", "name": "Tensora"}, {"yearly_sample_limit": 1})
    rep.store_record("calls", build_call(sampleLines=[records.build_sample_line(qty=2)]))

    assert find_readers(clients, "sampleFlags", rep.pull_record("sampleFlags")["id"]) == READERS


def test_catalog_read_access(clients):
    entry = save_row(CatalogEntry, {"kind": "product", "name": "Tensora"}, {})

    assert find_readers(clients, "catalogEntries", entry.id) == EVERYONE


@pytest.mark.parametrize(
    ("status", "version", "expected_readers"),
    [("published", 1, EVERYONE), ("archived", 1, EVERYONE), ("draft", 0, set()), ("archived", 0, set())],
)
def test_collateral_read_access(clients, status, version, expected_readers):
    item = save_row(
        Collateral, {"title": "Deck", "type": "presentation"}, {"status": status, "version": version}
    )

    assert find_readers(clients, "collateral", item.id) == expected_readers


@pytest.mark.parametrize("type_name", ["users", "territories", "catalogEntries", "collateral", "sampleFlags"])
def test_read_only_type_cannot_be_pushed(admin, type_name):
    assert admin.push_records(**{type_name: [{"id": admin.user_id, "name": "Changed"}]}) == []


def test_rep_reads_their_own_manager(rep, manager):
    assert rep.pull_ids("users") == {rep.user_id, manager.user_id}


def test_pulled_user_has_no_password_hash(admin):
    assert "passwordHash" not in admin.pull_record("users")


def test_new_doctor_cannot_be_assigned_to_another_team(rep, other_team_rep):
    doctor = build_doctor(ownerId=other_team_rep.user_id, territoryId=other_team_rep.territory_id)

    record = rep.push_record("doctors", doctor)["record"]

    assert (record["ownerId"], record["territoryId"]) == (rep.user_id, rep.territory_id)


def test_call_cannot_be_assigned_to_another_territory(rep, other_team_rep):
    rep.store_record("calls", build_call(territoryId=other_team_rep.territory_id))

    assert rep.pull_record("calls")["territoryId"] == rep.territory_id


def test_event_recipients_are_the_readers(clients, rep):
    reader_ids = list_reader_ids([rep.user.id], [rep.user.territory_id])

    assert {name for name, client in clients.items() if client.user.id in reader_ids} == READERS
