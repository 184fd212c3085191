from callora.adverse_events.sync import ADVERSE_EVENTS
from callora.call_plans.sync import CALL_PLANS
from callora.calls.sync import CALL_VOIDS, CALLS, VIEW_EVENTS
from callora.chemists.sync import CHEMISTS
from callora.doctors.sync import DOCTORS
from callora.geofences.sync import GEOFENCES
from callora.rcpa.sync import RCPA_ENTRIES
from callora.samples.sync import SAMPLE_FLAGS, SAMPLE_REVIEWS, STOCK_MOVEMENTS
from callora.sync.read_only_types import CATALOG_ENTRIES, COLLATERAL, TERRITORIES, USERS
from callora.sync.record_type import RecordType

# A push stores the types in this order, so a type follows those that it refers to.
PUSHED_TYPES = [
    DOCTORS,
    CHEMISTS,
    CALL_PLANS,
    GEOFENCES,
    STOCK_MOVEMENTS,
    CALLS,
    VIEW_EVENTS,
    CALL_VOIDS,
    SAMPLE_REVIEWS,
    RCPA_ENTRIES,
    ADVERSE_EVENTS,
]

RECORD_TYPES: list[RecordType] = [
    USERS,
    TERRITORIES,
    CATALOG_ENTRIES,
    COLLATERAL,
    SAMPLE_FLAGS,
    *PUSHED_TYPES,
]
