from datetime import date
from uuid import UUID

import pytest

from callora.call_plans.models import CallPlan
from tests.factories import create_user, save_row
from tests.sync.records import LATE, MIDDLE, build_doctor, build_edit, build_plan


@pytest.fixture
def plan(rep):
    return rep.store_record("callPlans", build_plan())


@pytest.mark.parametrize("newer_fields", [{"status": "missed"}, {"deletedAt": LATE}])
def test_done_wins_over_a_newer_edit(rep, manager, plan, newer_fields):
    manager.store_record("callPlans", build_edit(plan, LATE, **newer_fields))

    record = rep.push_record("callPlans", build_edit(plan, MIDDLE, status="done"))["record"]

    assert (record["status"], record["deletedAt"]) == ("done", None)


@pytest.mark.parametrize("fields", [{"status": "missed"}, {"deletedAt": LATE}, {"date": "2026-12-09"}])
def test_done_plan_is_final(rep, manager, plan, fields):
    rep.store_record("callPlans", build_edit(plan, MIDDLE, status="done"))

    result = manager.push_record("callPlans", build_edit(plan, LATE, **fields))

    assert result["supersededFields"] == list(fields)


def test_second_plan_for_a_doctor_and_date_is_rejected(rep, plan):
    assert rep.push_record("callPlans", build_plan(doctorId=plan["doctorId"]))["code"] == "duplicate_plan"


def test_removed_plan_can_be_planned_again(rep, plan):
    rep.store_record("callPlans", build_edit(plan, MIDDLE, deletedAt=MIDDLE))

    assert rep.push_record("callPlans", plan | {"updatedAt": LATE})["record"]["deletedAt"] is None


def test_plan_from_a_manager_gets_the_territory_of_its_rep(rep, manager):
    manager.store_record("callPlans", build_plan(repId=rep.user_id, territoryId=manager.territory_id))

    assert rep.pull_record("callPlans")["territoryId"] == rep.territory_id


def test_default_id_equals_the_id_that_devices_derive():
    rep = create_user(id=UUID(int=1))
    fields = {"rep_id": rep.id, "doctor_id": UUID(int=2), "date": date(2026, 12, 1)}

    plan = save_row(CallPlan, {"territory_id": rep.territory_id}, fields)

    assert str(plan.id) == "ae860791-12ea-4e08-a084-1ea80b231a98"


@pytest.mark.parametrize("removal", [{"active": False}, {"deletedAt": LATE}])
@pytest.mark.parametrize(("plan_date", "is_deleted"), [("2026-11-30", False), ("2026-12-01", True)])
def test_doctor_removal_deletes_only_upcoming_plans(rep, same_territory_rep, removal, plan_date, is_deleted):
    doctor = rep.store_record("doctors", build_doctor())
    same_territory_rep.store_record("callPlans", build_plan(doctorId=doctor["id"], date=plan_date))

    rep.store_record("doctors", build_edit(doctor, LATE, **removal))

    assert (same_territory_rep.pull_record("callPlans")["deletedAt"] is not None) == is_deleted


def test_plan_deletion_in_the_push_that_removes_its_doctor_is_accepted(rep):
    doctor = rep.store_record("doctors", build_doctor())
    plan = rep.store_record("callPlans", build_plan(doctorId=doctor["id"], date="2026-12-09"))

    results = rep.push_records(
        doctors=[build_edit(doctor, LATE, active=False)], callPlans=[build_edit(plan, LATE, deletedAt=LATE)]
    )

    assert [result["status"] for result in results] == ["accepted", "accepted"]
