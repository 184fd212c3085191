from functools import partial

from callora.doctors.models import Doctor
from callora.geofences.models import Geofence
from callora.users.models import User
from dev.demo.context import DemoContext
from dev.demo.geography import Locality


def build_geofences(context: DemoContext, rep: User, doctors: dict[Locality, list[Doctor]]) -> list[Geofence]:
    """Build one circle around a doctor and two around localities. None contains the preview's position."""
    build_geofence = partial(
        Geofence,
        territory_id=rep.territory_id,
        created_by=rep.manager_id,
        updated_at=context.draw_onboarding_time(),
    )
    central_locality, *outer_localities = doctors
    doctor = next(doctor for doctor in doctors[central_locality] if doctor.active and doctor.tagged_at)
    return [
        build_geofence(
            label=doctor.clinic, radius_m=300, lat=doctor.lat, lng=doctor.lng, doctor_id=doctor.id
        ),
        *(
            build_geofence(label=f"{name} clinics", radius_m=900, lat=center.lat, lng=center.lng)
            for name, center in outer_localities[:2]
        ),
    ]
