from datetime import datetime
from itertools import chain
from random import Random

import pytest

from callora.call_plans.models import PlanStatus
from callora.users.models import User
from dev.demo.calls import build_calls
from dev.demo.context import DemoContext
from dev.demo.doctors import FEATURED_DOCTOR_NAME, build_doctors
from dev.demo.names import generate_doctor_names
from dev.demo.organization import FEATURED_PROFILE
from dev.demo.plans import build_plans

CURRENT_TIMES = {
    "weekday noon": "2027-01-12T12:00:00+05:30",
    "saturday night": "2027-01-09T23:59:00-08:00",
    "sunday just after midnight": "2027-08-01T00:00:20+05:30",
}


@pytest.fixture(scope="module", params=CURRENT_TIMES)
def context(request):
    return DemoContext(datetime.fromisoformat(CURRENT_TIMES[request.param]), Random(1))


@pytest.fixture(scope="module")
def doctors_by_locality(context):
    return build_doctors(context, User(), FEATURED_PROFILE, generate_doctor_names(context))


@pytest.fixture(scope="module")
def doctors(doctors_by_locality):
    return list(chain(*doctors_by_locality.values()))


@pytest.fixture(scope="module")
def plans(context, doctors_by_locality):
    return build_plans(context, FEATURED_PROFILE, doctors_by_locality)


@pytest.fixture(scope="module")
def calls(context, doctors, plans):
    return build_calls(context, FEATURED_PROFILE, doctors, plans)


def test_today_has_completed_and_pending_plans(context, plans):
    statuses = [plan.status for plan in plans if plan.date == context.today]

    assert statuses == [PlanStatus.DONE] * 3 + [PlanStatus.PLANNED] * 5


def test_the_previous_working_day_has_no_missed_plan(context, plans):
    previous_date = max(plan.date for plan in plans if plan.date < context.today)

    assert {plan.status for plan in plans if plan.date == previous_date} == {PlanStatus.DONE}


def test_the_featured_doctor_is_the_next_call(doctors, plans):
    next_plan = next(plan for plan in plans if plan.status == PlanStatus.PLANNED)

    assert [doctor.name for doctor in doctors if doctor.id == next_plan.doctor_id] == [FEATURED_DOCTOR_NAME]


def test_no_call_ends_in_the_future(context, calls):
    assert max(call.check_out_at for call in calls) <= context.current_time


def test_every_completed_plan_has_a_call_on_its_date(plans, calls):
    completed_plan_keys = {(plan.doctor_id, plan.date) for plan in plans if plan.status == PlanStatus.DONE}

    assert completed_plan_keys <= {(call.doctor_id, call.call_date) for call in calls}


def test_every_call_ends_after_it_starts(calls):
    assert all(call.check_in_at < call.check_out_at for call in calls)
