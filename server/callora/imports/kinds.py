"""What differs between an import of doctors and an import of chemists."""

from collections.abc import Callable
from dataclasses import dataclass

from callora.chemists.sync import CHEMISTS
from callora.doctors.sync import DOCTORS
from callora.imports.duplicates import Identity, build_chemist_identity, build_doctor_identity
from callora.spreadsheets.columns import ColumnField, HeaderNames
from callora.spreadsheets.header_names import CHEMIST_HEADER_NAMES, DOCTOR_HEADER_NAMES
from callora.sync.merge import Row
from callora.sync.record_type import PushedType


@dataclass(frozen=True, kw_only=True)
class ImportKind:
    record_type: PushedType
    header_names: HeaderNames
    required_fields: tuple[ColumnField, ...]
    # The table columns that `build_identity` and `DuplicateIndex` read.
    identity_columns: tuple[str, ...]
    build_identity: Callable[[Row], Identity]


DOCTOR_IMPORT = ImportKind(
    record_type=DOCTORS,
    header_names=DOCTOR_HEADER_NAMES,
    required_fields=(ColumnField.NAME, ColumnField.SPECIALTY, ColumnField.CLASS),
    identity_columns=("name", "specialty", "clinic", "address", "phone", "registry_id", "active"),
    build_identity=build_doctor_identity,
)

CHEMIST_IMPORT = ImportKind(
    record_type=CHEMISTS,
    header_names=CHEMIST_HEADER_NAMES,
    required_fields=(ColumnField.NAME,),
    identity_columns=("name", "address"),
    build_identity=build_chemist_identity,
)
