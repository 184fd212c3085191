import pytest

from tests.sync.records import build_call, build_doctor, build_plan, build_sample_line, build_stock_movement


@pytest.fixture
def successor(other_team_rep):
    return other_team_rep


def hand_over_territory(admin, leaver, successor):
    body = {"successorId": successor.user_id, "disablesLeaver": True}
    assert admin.http.post(f"/users/{leaver.user_id}/handover", json=body).status_code == 204


def get_sample_unit_count(admin, holder):
    return admin.http.get(f"/users/{holder.user_id}/summary").json["sampleUnitCount"]


def test_summary_counts_the_sample_units_that_remain(admin, manager, rep):
    manager.store_record("stockMovements", build_stock_movement(repId=rep.user_id, qty=100))
    doctor = rep.store_record("doctors", build_doctor())
    line = build_sample_line(lotNumber="T2611", qty=2)
    rep.store_record("calls", build_call(doctorId=doctor["id"], sampleLines=[line]))

    assert get_sample_unit_count(admin, rep) == 98


def test_negative_lot_balance_does_not_offset_another_lot(admin, manager, rep):
    for fields in [{"lotNumber": "A1", "qty": 10}, {"lotNumber": "B2", "kind": "return", "qty": 4}]:
        manager.store_record("stockMovements", build_stock_movement(repId=rep.user_id, **fields))

    assert get_sample_unit_count(admin, rep) == 10


def test_manager_records_the_return_of_a_disabled_leaver(admin, manager, rep, successor):
    manager.store_record("stockMovements", build_stock_movement(repId=rep.user_id, qty=100))
    hand_over_territory(admin, rep, successor)

    manager.store_record("stockMovements", build_stock_movement(repId=rep.user_id, kind="return", qty=70))

    assert get_sample_unit_count(admin, rep) == 30


def test_unsent_call_reaches_the_successor_after_the_leaver_is_enabled(admin, create_client, rep, successor):
    doctor = rep.store_record("doctors", build_doctor())
    plan = rep.store_record("callPlans", build_plan(doctorId=doctor["id"], date="2099-01-01"))
    hand_over_territory(admin, rep, successor)
    admin.http.post(f"/users/{rep.user_id}/enable")
    rep.http = create_client(rep.user)

    call = rep.store_record("calls", build_call(doctorId=doctor["id"], planId=plan["id"]))

    assert successor.pull_ids("calls") == {call["id"]}


def test_repeated_handover_transfers_a_doctor_that_synced_late(admin, create_client, rep, successor):
    hand_over_territory(admin, rep, successor)
    admin.http.post(f"/users/{rep.user_id}/enable")
    rep.http = create_client(rep.user)
    rep.store_record("doctors", build_doctor())

    hand_over_territory(admin, rep, successor)

    assert successor.pull_record("doctors")["ownerId"] == successor.user_id
