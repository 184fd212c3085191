from typing import Protocol, cast

from flask import current_app
from sqlalchemy import delete, insert

from callora.extensions import db
from callora.registry.models import RegistryEntry
from callora.registry.schemas import RegistryRecord

INSERT_BATCH_SIZE = 5000


class Registry(Protocol):
    def find_record(self, registry_id: str) -> RegistryRecord | None: ...


def normalize_registry_id(registry_id: str) -> str:
    """Remove case, whitespace and non-printable characters."""
    return "".join(filter(str.isprintable, registry_id)).replace(" ", "").upper()


class DatabaseRegistry:
    def find_record(self, registry_id: str) -> RegistryRecord | None:
        entry = db.session.get(RegistryEntry, normalize_registry_id(registry_id))
        return RegistryRecord.model_validate(entry) if entry else None


def get_registry() -> Registry:
    return cast(Registry, current_app.extensions["registry"])


def replace_entries(records: list[RegistryRecord]) -> None:
    """Replace the table's rows in one transaction. Lookups read the previous rows until it commits."""
    db.session.execute(delete(RegistryEntry))
    for start_index in range(0, len(records), INSERT_BATCH_SIZE):
        rows = [
            record.model_dump() | {"lookup_key": normalize_registry_id(record.registry_id)}
            for record in records[start_index : start_index + INSERT_BATCH_SIZE]
        ]
        db.session.execute(insert(RegistryEntry), rows)
    db.session.commit()
