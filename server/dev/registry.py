from callora.registry.schemas import RegistryRecord
from callora.registry.service import normalize_registry_id

FAKE_RECORD = RegistryRecord(
    registry_id="KMC-48213",
    name="Dr. Nalini Prasad",
    specialty="Cardiology",
    clinic="Riverside Heart Centre",
    address="27 River Road",
    phone="080 5550 0199",
)


class FakeRegistry:
    def find_record(self, registry_id: str) -> RegistryRecord | None:
        return FAKE_RECORD if normalize_registry_id(registry_id) == FAKE_RECORD.registry_id else None
