from datetime import date

from callora.chemists.models import Chemist
from callora.doctors.models import Doctor, DoctorClass
from callora.rcpa.models import RcpaEntry, RcpaLine
from dev.demo.catalog import PRODUCTS, SPECIALTIES
from dev.demo.context import HISTORY_DAY_COUNT, DemoContext
from dev.demo.doctors import FEATURED_DOCTOR_NAME
from dev.demo.geography import Locality
from dev.demo.plans import is_doctor_available, list_working_days

AUDIT_INTERVAL_WORKING_DAYS = 22
AUDITED_FRACTIONS = {DoctorClass.A: 1, DoctorClass.B: 0.25, DoctorClass.C: 0.05}
MONTHLY_UNITS = {DoctorClass.A: 120, DoctorClass.B: 60, DoctorClass.C: 25}


def build_lines(
    context: DemoContext, doctor: Doctor, product_name: str, day: date, share_factor: float
) -> list[RcpaLine]:
    """Split a month's units. The own share follows the product's trend, scaled by `share_factor`."""
    product = PRODUCTS[product_name]
    age_fraction = (context.today - day).days / HISTORY_DAY_COUNT
    market_share = product.current_share + (product.initial_share - product.current_share) * age_fraction
    total_units = MONTHLY_UNITS[doctor.doctor_class] * context.random.uniform(0.8, 1.2)
    own_units = total_units * market_share * share_factor * context.random.uniform(0.92, 1.08)
    leader_units = (total_units - own_units) * context.random.uniform(0.45, 0.8)
    brand_units = [own_units, leader_units, total_units - own_units - leader_units]
    return [
        RcpaLine(
            id=context.create_id(),
            product=product_name,
            brand=brand,
            is_own=brand == product_name,
            units=round(units),
        )
        for brand, units in zip([product_name, *product.competitor_brands], brand_units, strict=True)
    ]


def build_doctor_entries(context: DemoContext, doctor: Doctor, chemist: Chemist) -> list[RcpaEntry]:
    """Build about one audit a month."""
    past_days = [day for day in list_working_days(context) if day <= context.today]
    audit_days = past_days[
        context.random.randrange(AUDIT_INTERVAL_WORKING_DAYS) :: AUDIT_INTERVAL_WORKING_DAYS
    ]
    share_factors = {
        name: context.random.uniform(0.4, 1.6) for name in SPECIALTIES[doctor.specialty].products[:2]
    }
    return [
        RcpaEntry(
            id=context.create_id(),
            rep_id=doctor.owner_id,
            territory_id=doctor.territory_id,
            chemist_id=chemist.id,
            chemist_name=chemist.name,
            doctor_id=doctor.id,
            doctor_name=doctor.name,
            date=day,
            updated_at=min(context.build_local_time(day, hour=13), context.current_time),
            lines=[
                line
                for product_name, share_factor in share_factors.items()
                for line in build_lines(context, doctor, product_name, day, share_factor)
            ],
        )
        for day in audit_days
        if is_doctor_available(context, doctor, day)
    ]


def build_rcpa_entries(
    context: DemoContext, doctors: dict[Locality, list[Doctor]], chemists: dict[Locality, list[Chemist]]
) -> list[RcpaEntry]:
    entries = []
    for locality, local_chemists in chemists.items():
        for doctor in doctors[locality]:
            if context.draw_boolean(AUDITED_FRACTIONS[doctor.doctor_class]):
                is_featured = doctor.name == FEATURED_DOCTOR_NAME
                chemist = local_chemists[0] if is_featured else context.random.choice(local_chemists)
                entries += build_doctor_entries(context, doctor, chemist)
    for entry in entries:
        for sort_order, line in enumerate(entry.lines):
            line.sort_order = sort_order
    return entries
