import pytest

from callora.catalog.models import CatalogEntry
from tests.factories import create_territory, save_row
from tests.sync.records import build_call, build_call_void, build_sample_line, build_stock_movement, create_id
from tests.sync.statements import capture_statements

DOCTOR_ID = create_id()


def set_yearly_limit(qty):
    save_row(CatalogEntry, {"kind": "product", "name": "Tensora"}, {"yearly_sample_limit": qty})


def build_sample_call(qty, lot_number=None, product="Tensora", **fields):
    line = build_sample_line(product=product, qty=qty, lotNumber=lot_number)
    return build_call(doctorId=DOCTOR_ID, sampleLines=[line]) | fields


def give_samples(client, qty, **fields):
    return client.store_record("calls", build_sample_call(qty, **fields))["id"]


def store_movement(manager, rep, qty, **fields):
    movement = build_stock_movement(repId=rep.user_id, lotNumber="T1", qty=qty, **fields)
    return manager.store_record("stockMovements", movement)["id"]


def pull_flagged_call_ids(client):
    return {flag["callId"] for flag in client.pull_records("sampleFlags")}


def test_movement_records_its_manager(manager, rep):
    store_movement(manager, rep, 10)

    assert rep.pull_record("stockMovements")["createdBy"] == manager.user_id


def test_movement_in_another_managers_name_is_rejected(manager, director, rep):
    movement = build_stock_movement(repId=rep.user_id, createdBy=director.user_id)

    assert manager.push_record("stockMovements", movement)["code"] == "forbidden"


def test_shared_territory_does_not_allow_an_issue_to_another_team(create_sync_client, rep):
    manager = create_sync_client(role="manager", territory_id=rep.user.territory_id)

    result = manager.push_record("stockMovements", build_stock_movement(repId=rep.user_id))

    assert result["code"] == "forbidden"


@pytest.mark.parametrize(
    ("field", "value"),
    [("qty", 0), ("qty", 100_000), ("lotNumber", " "), ("expiryDate", None), ("kind", "transfer")],
)
def test_invalid_movement_names_its_field(manager, rep, field, value):
    movement = build_stock_movement(repId=rep.user_id, **{field: value})

    assert list(manager.push_record("stockMovements", movement)["fieldErrors"]) == [field]


def test_rep_keeps_every_record_of_the_balance_in_a_new_territory(manager, rep):
    store_movement(manager, rep, 10)
    manager.store_record("callVoids", build_call_void(callId=give_samples(rep, 4, lot_number="T1")))
    type_names = ["stockMovements", "calls", "callVoids"]
    expected_records = [rep.pull_record(type_name) for type_name in type_names]

    rep.move_to_territory(create_territory().id)

    assert [rep.pull_record(type_name) for type_name in type_names] == expected_records


def test_calls_that_reach_the_yearly_limit_are_not_flagged(manager, rep, same_territory_rep):
    set_yearly_limit(10)
    give_samples(rep, 6)
    give_samples(same_territory_rep, 4)

    assert pull_flagged_call_ids(manager) == set()


def test_both_calls_that_exceed_the_yearly_limit_are_flagged(manager, rep, same_territory_rep):
    set_yearly_limit(10)
    give_samples(rep, 2)

    expected_ids = {give_samples(rep, 6), give_samples(same_territory_rep, 6)}

    assert pull_flagged_call_ids(manager) == expected_ids


def test_flag_states_the_limit_and_the_total(manager, rep):
    set_yearly_limit(10)
    give_samples(rep, 12)

    flag = manager.pull_record("sampleFlags")

    assert (flag["kind"], flag["allowedQty"], flag["givenQty"]) == ("yearly_limit", 10, 12)


@pytest.mark.parametrize(
    "fields", [{"callDate": "2025-12-31"}, {"doctorId": create_id()}, {"product": "Glycora"}], ids="".join
)
def test_yearly_limit_applies_per_year_doctor_and_product(manager, rep, fields):
    set_yearly_limit(10)
    give_samples(rep, 6, **fields)
    give_samples(rep, 6)

    assert pull_flagged_call_ids(manager) == set()


def test_voided_call_does_not_count(manager, rep):
    set_yearly_limit(10)
    manager.store_record("callVoids", build_call_void(callId=give_samples(rep, 6)))
    give_samples(rep, 6)

    assert pull_flagged_call_ids(manager) == set()


def test_new_limit_does_not_flag_the_whole_history(manager, rep):
    first_id = give_samples(rep, 20)
    give_samples(rep, 20)
    set_yearly_limit(10)
    give_samples(rep, 1)

    assert first_id not in pull_flagged_call_ids(manager)


def test_call_is_flagged_once_for_a_limit(manager, rep):
    set_yearly_limit(10)
    for _ in range(3):
        give_samples(rep, 6)

    assert len(manager.pull_records("sampleFlags")) == 3


def test_each_team_reads_only_the_flag_of_its_own_call(manager, rep, other_manager, other_team_rep):
    set_yearly_limit(10)

    expected_ids = [{give_samples(rep, 6)}, {give_samples(other_team_rep, 6)}]

    assert [pull_flagged_call_ids(manager), pull_flagged_call_ids(other_manager)] == expected_ids


def test_both_calls_that_exceed_a_lot_are_flagged(manager, rep):
    store_movement(manager, rep, 10)

    expected_ids = {give_samples(rep, 6, lot_number="T1"), give_samples(rep, 6, lot_number="T1")}

    assert pull_flagged_call_ids(manager) == expected_ids


def test_each_rep_has_a_separate_balance_of_a_lot(manager, rep, same_territory_rep):
    for client in [rep, same_territory_rep]:
        store_movement(manager, client, 10)
        give_samples(client, 10, lot_number="T1")

    assert pull_flagged_call_ids(manager) == set()


def test_return_above_the_balance_flags_the_last_call(manager, rep):
    store_movement(manager, rep, 10)
    give_samples(rep, 2, lot_number="T1")
    last_id = give_samples(rep, 4, lot_number="T1")

    store_movement(manager, rep, 8, kind="return")

    assert pull_flagged_call_ids(manager) == {last_id}


def test_call_that_arrives_before_its_issue_is_not_flagged(manager, rep):
    give_samples(rep, 6, lot_number="T1")
    store_movement(manager, rep, 10)

    assert pull_flagged_call_ids(manager) == set()


def test_query_count_does_not_grow_with_the_flagged_calls(manager, rep):
    set_yearly_limit(1)
    store_movement(manager, rep, 1)

    def count_push_statements(call_count):
        calls = [build_sample_call(2, "T1", doctorId=create_id()) for _ in range(call_count)]
        return len(capture_statements(lambda: rep.push_records(calls=calls)))

    assert count_push_statements(30) == count_push_statements(1)
