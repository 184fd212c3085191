from datetime import timedelta

from sqlalchemy import select

from callora.adverse_events.models import AdverseEvent, AgeGroup, PatientSex, ReporterType
from callora.calls.models import Call
from callora.extensions import db
from callora.users.models import User
from dev.demo.context import DemoContext
from dev.demo.organization import REP_PROFILES

# The index in REP_PROFILES, the age in days, the product, the description, and whether it is serious.
REPORTS = [
    (0, 2, "Tensora", "Dry cough from the second week. It stopped after the dose was halved.", False),
    (0, 16, "Glycora", "Fainted after a missed meal and stayed in hospital overnight. Now recovered.", True),
    (0, 47, "Pulmera", "Hoarse voice and a sore mouth.", None),
    (1, 6, "Osteva", "Heartburn on the mornings of the weekly dose.", False),
    (2, 23, "Tensora", "Swollen lips within an hour of the first tablet. Treated in emergency.", True),
]


def insert_adverse_events(context: DemoContext) -> None:
    for profile_index, age_days, product, description, is_serious in REPORTS:
        call = db.session.scalars(
            select(Call)
            .join(User, User.id == Call.rep_id)
            .where(User.name == REP_PROFILES[profile_index].name)
            .where(Call.call_date <= context.today - timedelta(days=age_days))
            .order_by(Call.check_in_at.desc())
            .limit(1)
        ).one()
        event = AdverseEvent(
            id=context.create_id(),
            rep_id=call.rep_id,
            territory_id=call.territory_id,
            call_id=call.id,
            product=product,
            description=description,
            is_serious=is_serious,
            reporter_type=ReporterType.DOCTOR,
            reporter_name=call.doctor_name,
            patient_age_group=context.random.choice([AgeGroup.ADULT, AgeGroup.ELDERLY]),
            patient_sex=context.random.choice([PatientSex.FEMALE, PatientSex.MALE]),
            reported_at=call.check_out_at,
            received_at=call.check_out_at + timedelta(minutes=4),
            forwarded_at=call.check_out_at + timedelta(minutes=5),
        )
        db.session.add(event)
