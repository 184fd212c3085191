"""Builds records in the JSON form that a device pushes."""

from uuid import uuid4

EARLY = "2026-12-01T09:00:00.000Z"
MIDDLE = "2026-12-01T10:00:00.000Z"
LATE = "2026-12-01T11:00:00.000Z"


def create_id():
    return str(uuid4())


def define_builder(*reference_fields, **defaults):
    def build_record(**fields):
        return {field: create_id() for field in ["id", *reference_fields]} | defaults | fields

    return build_record


build_doctor = define_builder(name="Dr. Mira Test", specialty="Cardiology", updatedAt=EARLY, **{"class": "A"})
build_chemist = define_builder(name="Lake Road Pharmacy", updatedAt=EARLY)
build_plan = define_builder("doctorId", date="2026-12-01", status="planned", deletedAt=None, updatedAt=EARLY)
build_geofence = define_builder(lat=12.9, lng=77.6, radiusM=500, label="City Hospital", updatedAt=EARLY)
build_call = define_builder(
    "doctorId", checkInAt=EARLY, checkOutAt=MIDDLE, productsDiscussed=["Tensora"], feedbackScore=4
)
build_sample_line = define_builder(product="Tensora", qty=2)
build_view_event = define_builder("collateralId", slideIndex=1, startedAt=EARLY, seconds=10)
build_form_answer = define_builder(
    "collateralId", collateralVersion=1, question="Preferred dose?", answers=["5 mg"], answeredAt=EARLY
)
build_adverse_event = define_builder(product="Tensora", description="Rash", reportedAt=EARLY)
build_call_void = define_builder("callId", createdAt=LATE, reason="Entered twice")
build_sample_review = define_builder("callId", createdAt=LATE)
build_stock_movement = define_builder(
    kind="issue", product="Tensora", lotNumber="T2611", expiryDate="2028-06-30", qty=100, createdAt=EARLY
)
build_rcpa_entry = define_builder("chemistId", "doctorId", date="2026-12-01", updatedAt=EARLY)
build_rcpa_line = define_builder(brand="Tensora", isOwn=True, units=30)


def build_edit(record, edited_at, **fields):
    return record | fields | {"updatedAt": edited_at, "fieldUpdatedAt": {}, "changedFields": list(fields)}
