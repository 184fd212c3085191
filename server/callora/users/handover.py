"""Transfers a leaver's work to a successor. Calls and audits keep their author and stay in the territory."""

from collections.abc import Collection
from operator import itemgetter

from sqlalchemy import select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from callora.call_plans.models import CallPlan, PlanStatus
from callora.call_plans.sync import CALL_PLANS
from callora.chemists.models import Chemist
from callora.database import get_current_time
from callora.doctors.models import Doctor
from callora.doctors.sync import DOCTORS
from callora.errors import ApiError
from callora.extensions import db
from callora.sync.departures import record_departure
from callora.sync.merge import Row
from callora.sync.storage import build_server_change, load_rows, store_changes
from callora.users.models import User
from callora.users.rules import list_reporting_line
from callora.users.service import reassign_reports, set_territory


def transfer_assignment(leaver: User, successor: User) -> None:
    # A manager above the leaver already reads the territory, and keeps their own assignment.
    if successor.id not in list_reporting_line(leaver.id):
        set_territory(successor, leaver.territory_id)
        if leaver.manager_id or leaver.id in list_reporting_line(successor.id):
            successor.manager_id = leaver.manager_id
    reassign_reports(leaver, successor.id)


def transfer_customers(leaver: User, successor: User) -> None:
    doctor_ids = db.session.scalars(select(Doctor.id).where(Doctor.owner_id == leaver.id)).all()
    doctors = load_rows(DOCTORS, doctor_ids).values()
    store_changes(DOCTORS, [build_server_change(DOCTORS, row, {"owner_id": successor.id}) for row in doctors])
    # Devices cannot edit a chemist's owner, so the field has no edit time to merge.
    db.session.execute(update(Chemist).where(Chemist.owner_id == leaver.id).values(owner_id=successor.id))


def restore_deleted_plans(successor: User, transferred_plans: Collection[Row]) -> None:
    """Restore the tombstones of `successor` that occupy the ID of a transferred plan."""
    get_key = itemgetter("doctor_id", "date")
    statement = select(CallPlan.id).where(
        CallPlan.rep_id == successor.id,
        tuple_(CallPlan.doctor_id, CallPlan.date).in_([get_key(row) for row in transferred_plans]),
    )
    rows = load_rows(CALL_PLANS, db.session.scalars(statement).all()).values()
    existing_keys = {get_key(row) for row in rows if row["deleted_at"] is None}
    tombstones = [row for row in rows if get_key(row) not in existing_keys]
    values = {"deleted_at": None, "status": PlanStatus.PLANNED}
    store_changes(CALL_PLANS, [build_server_change(CALL_PLANS, row, values) for row in tombstones])


def transfer_upcoming_plans(leaver: User, successor: User) -> None:
    """Replace each plan with a new one, because a plan's ID is derived from its representative."""
    now = get_current_time()
    statement = select(CallPlan.id).where(
        CallPlan.rep_id == leaver.id,
        CallPlan.date >= now.date(),
        CallPlan.status == PlanStatus.PLANNED,
        CallPlan.deleted_at.is_(None),
    )
    plans = load_rows(CALL_PLANS, db.session.scalars(statement).all()).values()
    if not plans:
        return
    store_changes(CALL_PLANS, [build_server_change(CALL_PLANS, row, {"deleted_at": now}) for row in plans])
    restore_deleted_plans(successor, plans)
    copied_fields = ("territory_id", "doctor_id", "date", "sort_order")
    new_plans = [{"rep_id": successor.id} | {field: row[field] for field in copied_fields} for row in plans]
    db.session.execute(insert(CallPlan).on_conflict_do_nothing(), new_plans)


def hand_over_territory(leaver: User, successor: User) -> None:
    """The caller holds the sync lock and commits."""
    is_eligible = successor.id != leaver.id and successor.active and successor.role == leaver.role
    if leaver.territory_id is None or not is_eligible:
        message = f"successorId {successor.id} must be another active user with the leaver's non-admin role"
        raise ApiError(409, "invalid_successor", message)
    transfer_assignment(leaver, successor)
    transfer_customers(leaver, successor)
    transfer_upcoming_plans(leaver, successor)
    record_departure([leaver.territory_id])
