from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import groupby
from uuid import UUID

from callora.call_plans.models import CallPlan, PlanStatus
from callora.calls.models import Call, CallVoid, SampleLine
from callora.doctors.models import Doctor
from callora.users.models import User
from dev.demo.catalog import SPECIALTIES
from dev.demo.context import DemoContext
from dev.demo.doctors import FEATURED_DOCTOR_NAME
from dev.demo.geography import Position, draw_position_at_distance
from dev.demo.organization import RepProfile
from dev.demo.plans import is_doctor_available

CALL_INTERVAL = timedelta(minutes=45)
SCORE_WEIGHTS = {1: 2, 2: 7, 3: 24, 4: 42, 5: 25}
NOTES_BY_SCORE = {
    1: ["Not interested in {product} for now", "Very short of time; asked us to book ahead"],
    2: [
        "Finds {product} costly for most patients",
        "Happy with the current brand",
        "Full waiting room, kept it brief",
    ],
    3: [
        "Wants to see longer-term data",
        "Asked how {product} compares on price",
        "Says the nearest chemist is often out of {product}",
        "Prefers visits after 4 pm",
    ],
    4: [
        "Will try {product} in two new patients",
        "Asked about evening dosing",
        "Would like patient leaflets in Kannada",
        "Asked for a copy of the {product} study",
    ],
    5: [
        "Now starts most new patients on {product}",
        "Offered to speak at our next evening meeting",
        "Asked us to brief the junior doctors on {product}",
    ],
}
VOID_REASONS = ["Reported against the wrong doctor", "The clinic was closed that day"]


def generate_call_times(
    context: DemoContext, day: date, call_count: int
) -> Iterator[tuple[datetime, datetime]]:
    """Yield check-in and check-out times. Today's calls start earlier and closer, if needed to end by now."""
    elapsed_time = context.current_time - context.build_local_time(day, hour=0)
    interval = min(CALL_INTERVAL, elapsed_time / (call_count + 1))
    usual_start_time = context.build_local_time(day, context.random.uniform(9, 10))
    start_time = min(usual_start_time, context.current_time - interval * call_count)
    for index in range(call_count):
        check_in_at = start_time + interval * (index + context.random.uniform(0, 0.4))
        yield check_in_at, check_in_at + interval * context.random.uniform(0.1, 0.28)


def build_call(context: DemoContext, doctor: Doctor, check_in_at: datetime, check_out_at: datetime) -> Call:
    main_product = doctor.interests[0]
    other_products = [name for name in SPECIALTIES[doctor.specialty].products if name != main_product]
    products = [main_product, *(name for name in other_products if context.draw_boolean(0.3))]
    [score] = context.random.choices(list(SCORE_WEIGHTS), list(SCORE_WEIGHTS.values()))
    note = context.random.choice(NOTES_BY_SCORE[score]).format(product=main_product)
    return Call(
        id=context.create_id(),
        rep_id=doctor.owner_id,
        territory_id=doctor.territory_id,
        doctor_id=doctor.id,
        doctor_name=doctor.name,
        doctor_class=doctor.doctor_class,
        doctor_specialty=doctor.specialty,
        call_date=check_in_at.date(),
        check_in_at=check_in_at,
        check_out_at=check_out_at,
        is_late=check_in_at.date() < context.today and context.draw_boolean(0.025),
        products_discussed=products,
        feedback_score=score,
        note=note if context.draw_boolean(0.65) else "",
        sample_lines=[
            SampleLine(id=context.create_id(), product=product, qty=context.random.choice([2, 4, 5, 6, 10]))
            for product in products
            if context.draw_boolean(score / 10)
        ],
    )


def attach_position(context: DemoContext, call: Call, doctor: Doctor, off_location_rate: float) -> None:
    """Attach a check-in position, except to a late call or a call on an untagged doctor."""
    if call.is_late or doctor.lat is None or doctor.lng is None:
        return
    call.off_location = context.draw_boolean(off_location_rate)
    call.distance_m = (
        context.random.randint(450, 2400) if call.off_location else context.random.randint(5, 90)
    )
    call.accuracy_m = context.random.randint(6, 35)
    call.lat, call.lng = draw_position_at_distance(context, Position(doctor.lat, doctor.lng), call.distance_m)


def build_daily_calls(
    context: DemoContext, profile: RepProfile, doctors: list[Doctor], day: date, plans: list[CallPlan]
) -> list[Call]:
    """Build a call for each completed plan, and on some past days one unplanned call."""
    doctors_by_id = {doctor.id: doctor for doctor in doctors}
    plan_ids = {plan.doctor_id: plan.id for plan in plans}
    route = [doctors_by_id[plan.doctor_id] for plan in plans if plan.status == PlanStatus.DONE]
    if day < context.today and context.draw_boolean(0.35):
        candidates = [
            doctor
            for doctor in doctors
            if doctor.id not in plan_ids and is_doctor_available(context, doctor, day)
        ]
        route.append(context.random.choice(candidates))
    calls = []
    for doctor, times in zip(route, generate_call_times(context, day, len(route)), strict=True):
        call = build_call(context, doctor, *times)
        call.plan_id = plan_ids.get(doctor.id)
        attach_position(context, call, doctor, profile.off_location_rate)
        calls.append(call)
    return calls


def assign_next_visits(context: DemoContext, calls: list[Call], plans: list[CallPlan]) -> None:
    """Set `next_visit` of some calls to the date of the doctor's following plan."""
    plan_dates: dict[UUID, list[date]] = defaultdict(list)
    for plan in plans:
        plan_dates[plan.doctor_id].append(plan.date)
    for call in calls:
        if context.draw_boolean(0.2):
            call.next_visit = next((day for day in plan_dates[call.doctor_id] if day > call.call_date), None)


def build_calls(
    context: DemoContext, profile: RepProfile, doctors: list[Doctor], plans: list[CallPlan]
) -> list[Call]:
    calls = [
        call
        for day, daily_plans in groupby(plans, key=lambda plan: plan.date)
        for call in build_daily_calls(context, profile, doctors, day, list(daily_plans))
    ]
    assign_next_visits(context, calls, plans)
    featured_call = next((call for call in reversed(calls) if call.doctor_name == FEATURED_DOCTOR_NAME), None)
    if featured_call:
        featured_call.feedback_score = 5
        featured_call.note = "Wants the renal subgroup data"
        featured_call.sample_lines = [SampleLine(id=context.create_id(), product="Tensora", qty=10)]
    return calls


def build_call_voids(context: DemoContext, rep: User, calls: list[Call]) -> list[CallVoid]:
    """Void up to two of the off-location calls that the manager has had time to review."""
    reviewed_calls = [
        call
        for call in reversed(calls)
        if call.off_location
        and (context.today - call.call_date).days > 7
        and call.doctor_name != FEATURED_DOCTOR_NAME
    ]
    return [
        CallVoid(
            id=context.create_id(),
            call_id=call.id,
            rep_id=call.rep_id,
            territory_id=call.territory_id,
            created_by=rep.manager_id,
            created_at=call.check_out_at + timedelta(days=1),
            reason=reason,
        )
        for call, reason in zip(reviewed_calls[1::4], VOID_REASONS, strict=False)
    ]
