from datetime import UTC, date, datetime
from uuid import uuid4

from werkzeug.security import generate_password_hash

from callora.calls.models import Call
from callora.doctors.models import Doctor
from callora.extensions import db
from callora.territories.models import Territory
from callora.users.models import User


def save_row(model, defaults, overrides):
    row = model(**(defaults | overrides))
    db.session.add(row)
    db.session.commit()
    return row


def create_territory(**fields):
    return save_row(Territory, {"name": f"Territory {uuid4().hex[:6]}"}, fields)


def create_user(password=None, **fields):
    defaults = {"name": "Test User", "email": f"{uuid4().hex}@example.com", "role": "rep"}
    if "territory_id" not in fields and fields.get("role") != "admin":
        defaults["territory_id"] = create_territory().id
    if password:
        defaults["password_hash"] = generate_password_hash(password, method="pbkdf2:sha256:1")
    return save_row(User, defaults, fields)


def create_doctor(owner, **fields):
    defaults = {
        "owner_id": owner.id,
        "territory_id": owner.territory_id,
        "name": "Dr. Mira Test",
        "specialty": "Cardiology",
        "doctor_class": "A",
    }
    return save_row(Doctor, defaults, fields)


def create_call(rep, doctor, **fields):
    defaults = {
        "rep_id": rep.id,
        "territory_id": rep.territory_id,
        "doctor_id": doctor.id,
        "doctor_name": doctor.name,
        "doctor_class": doctor.doctor_class,
        "doctor_specialty": doctor.specialty,
        "call_date": date(2026, 12, 1),
        "check_in_at": datetime(2026, 12, 1, 9, 0, tzinfo=UTC),
        "check_out_at": datetime(2026, 12, 1, 9, 6, tzinfo=UTC),
        "products_discussed": ["Tensora"],
        "feedback_score": 4,
    }
    return save_row(Call, defaults, fields)
