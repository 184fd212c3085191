from datetime import date, timedelta
from itertools import chain, cycle

from callora.call_plans.models import CallPlan, PlanStatus
from callora.doctors.models import Doctor, DoctorClass
from dev.demo.context import HISTORY_DAY_COUNT, DemoContext
from dev.demo.doctors import FEATURED_ROUTE
from dev.demo.geography import Locality
from dev.demo.organization import FEATURED_PROFILE, RepProfile

FUTURE_DAY_COUNT = 14
SATURDAY, SUNDAY = 5, 6
CALL_INTERVAL_DAYS = {DoctorClass.A: 8, DoctorClass.B: 18, DoctorClass.C: 42}
DAYS_SINCE_DEACTIVATION = 40
# Covers the previous working day, whose missed plans would add an alert to the featured rep's Home screen.
FULLY_COMPLETED_DAY_COUNT = 2


def list_working_days(context: DemoContext) -> list[date]:
    """Return Mondays to Saturdays, and today even if it is a Sunday."""
    days = (
        context.today + timedelta(days=offset) for offset in range(-HISTORY_DAY_COUNT, FUTURE_DAY_COUNT + 1)
    )
    return [day for day in days if day.weekday() != SUNDAY or day == context.today]


def is_doctor_available(context: DemoContext, doctor: Doctor, day: date) -> bool:
    was_active = doctor.active or (context.today - day).days > DAYS_SINCE_DEACTIVATION
    return was_active and doctor.updated_at.date() < day


def draw_plan_count(context: DemoContext, profile: RepProfile, day: date) -> int:
    plan_count = profile.daily_plan_count + context.random.randint(-1, 1)
    # The later a future day, the less of it is planned.
    plan_count -= max(0, (day - context.today).days) // 2
    is_half_day = day.weekday() == SATURDAY and day != context.today
    return plan_count // 2 if is_half_day else plan_count


def draw_status(context: DemoContext, profile: RepProfile, day: date, sort_order: int) -> PlanStatus:
    if day < context.today:
        if profile == FEATURED_PROFILE and (context.today - day).days <= FULLY_COMPLETED_DAY_COUNT:
            return PlanStatus.DONE
        return PlanStatus.DONE if context.draw_boolean(profile.completion_rate) else PlanStatus.MISSED
    is_done = day == context.today and sort_order < profile.today_call_count
    return PlanStatus.DONE if is_done else PlanStatus.PLANNED


def build_routes(
    context: DemoContext, profile: RepProfile, doctors: dict[Locality, list[Doctor]]
) -> dict[date, list[Doctor]]:
    """Assign each working day one locality, and select its most overdue doctors."""
    working_days = list_working_days(context)
    all_doctors = list(chain(*doctors.values()))
    last_plan_dates = {
        doctor: working_days[0]
        - timedelta(days=context.random.randint(1, CALL_INTERVAL_DAYS[doctor.doctor_class]))
        for doctor in all_doctors
    }
    routes = {}
    for day, candidates in zip(working_days, cycle(doctors.values())):
        priorities = {
            doctor: (day - last_plan_dates[doctor]).days
            / CALL_INTERVAL_DAYS[doctor.doctor_class]
            * context.random.uniform(0.6, 1.4)
            for doctor in candidates
            if is_doctor_available(context, doctor, day)
        }
        ranked_doctors = sorted(priorities, key=priorities.__getitem__, reverse=True)
        route = sorted(
            ranked_doctors[: draw_plan_count(context, profile, day)], key=lambda doctor: doctor.lng or 0
        )
        if profile == FEATURED_PROFILE and day == context.today:
            route = [doctor for doctor in all_doctors if doctor.name in FEATURED_ROUTE]
        routes[day] = route
        last_plan_dates |= dict.fromkeys(route, day)
    return routes


def build_plans(
    context: DemoContext, profile: RepProfile, doctors: dict[Locality, list[Doctor]]
) -> list[CallPlan]:
    """Build the plans in order of date and route. The model derives their IDs on insertion."""
    return [
        CallPlan(
            rep_id=doctor.owner_id,
            territory_id=doctor.territory_id,
            doctor_id=doctor.id,
            date=day,
            status=draw_status(context, profile, day, sort_order),
            sort_order=sort_order,
            updated_at=context.build_local_time(min(day, context.today), hour=0),
        )
        for day, route in build_routes(context, profile, doctors).items()
        for sort_order, doctor in enumerate(route)
    ]
