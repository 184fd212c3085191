from datetime import timedelta

import pytest
from sqlalchemy import select

from callora.call_plans.models import CallPlan
from callora.chemists.models import Chemist
from callora.database import get_current_time
from callora.extensions import db
from tests.accounts.support import pull_scope
from tests.factories import create_call, create_doctor, create_user, save_row


@pytest.fixture
def leaver():
    return create_user(manager_id=create_user(role="manager").id)


@pytest.fixture
def successor():
    return create_user()


@pytest.fixture
def send_handover(admin_client):
    def send_request(leaver, successor, disables_leaver=True):
        body = {"successorId": successor.id, "disablesLeaver": disables_leaver}
        return admin_client.post(f"/users/{leaver.id}/handover", json=body)

    return send_request


def create_plan(rep, doctor, day_offset):
    fields = {"rep_id": rep.id, "territory_id": rep.territory_id, "doctor_id": doctor.id}
    return save_row(CallPlan, fields, {"date": get_current_time().date() + timedelta(days=day_offset)})


def list_plan_rep_ids():
    statement = select(CallPlan.rep_id).where(CallPlan.deleted_at.is_(None)).order_by(CallPlan.date)
    return db.session.scalars(statement).all()


def test_successor_owns_the_doctors_and_chemists(send_handover, admin_client, leaver, successor):
    create_doctor(leaver)
    save_row(Chemist, {"owner_id": leaver.id, "territory_id": leaver.territory_id}, {"name": "City Pharmacy"})

    send_handover(leaver, successor)

    summary = admin_client.get(f"/users/{successor.id}/summary").json
    assert (summary["doctorCount"], summary["chemistCount"]) == (1, 1)


def test_successor_pulls_the_history_with_its_author(send_handover, create_client, leaver, successor):
    create_call(leaver, create_doctor(leaver))
    client = create_client(successor)
    cursor = pull_scope(client, "tx").json["cursor"]

    send_handover(leaver, successor)

    [call] = pull_scope(client, "tx", cursor).json["records"]["calls"]
    assert call["repId"] == str(leaver.id)


def test_successor_reports_to_the_manager_of_the_leaver(send_handover, leaver, successor):
    send_handover(leaver, successor)

    assert successor.manager_id == leaver.manager_id


def test_only_upcoming_plans_move(send_handover, leaver, successor):
    doctor = create_doctor(leaver)
    for day_offset in (-1, 1, 2):
        create_plan(leaver, doctor, day_offset)

    send_handover(leaver, successor)

    assert list_plan_rep_ids() == [leaver.id, successor.id, successor.id]


def test_completed_plan_of_today_stays_with_the_leaver(send_handover, leaver, successor):
    create_plan(leaver, create_doctor(leaver), 0).status = "done"

    send_handover(leaver, successor)

    assert list_plan_rep_ids() == [leaver.id]


def test_plan_that_the_successor_already_has_is_not_duplicated(send_handover, leaver, successor):
    doctor = create_doctor(leaver)
    for rep in (leaver, successor):
        create_plan(rep, doctor, 1)

    send_handover(leaver, successor)

    assert list_plan_rep_ids() == [successor.id]


def test_plan_moves_although_the_successor_once_deleted_it(send_handover, leaver, successor):
    doctor = create_doctor(leaver)
    create_plan(successor, doctor, 1).deleted_at = get_current_time()
    create_plan(leaver, doctor, 1)

    send_handover(leaver, successor)

    assert list_plan_rep_ids() == [successor.id]


@pytest.mark.parametrize("disables_leaver", [True, False])
def test_leaver_is_disabled_on_request(send_handover, leaver, successor, disables_leaver):
    send_handover(leaver, successor, disables_leaver)

    assert leaver.active is not disables_leaver


def test_successor_below_the_leaver_forms_no_cycle(send_handover):
    leaver = create_user(role="manager")
    report = create_user(role="manager", manager_id=leaver.id)
    successor = create_user(role="manager", manager_id=report.id)

    send_handover(leaver, successor)

    assert (report.manager_id, successor.manager_id) == (successor.id, None)


def test_successor_above_the_leaver_forms_no_cycle(send_handover):
    successor = create_user(role="manager")
    leaver = create_user(role="manager", manager_id=successor.id)
    report = create_user(manager_id=leaver.id)

    send_handover(leaver, successor)

    assert (report.manager_id, successor.manager_id) == (successor.id, None)


@pytest.mark.parametrize("fields", [{"active": False}, {"role": "admin"}, {"role": "manager"}])
def test_ineligible_successor_is_refused(send_handover, leaver, fields):
    assert send_handover(leaver, create_user(**fields)).json["code"] == "invalid_successor"


def test_leaver_cannot_be_their_own_successor(send_handover, leaver):
    assert send_handover(leaver, leaver).json["code"] == "invalid_successor"
