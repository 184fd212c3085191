"""Converts the rows of a registry extract to records."""

from dataclasses import dataclass, field

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from callora.registry.schemas import RegistryRecord
from callora.registry.service import normalize_registry_id
from callora.spreadsheets.cells import SCIENTIFIC_NOTATION
from callora.spreadsheets.columns import (
    ColumnField,
    ColumnMapping,
    has_column,
    match_columns,
    merge_parts,
    read_fields,
)
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError
from callora.spreadsheets.header_names import REGISTRY_HEADER_NAMES
from callora.spreadsheets.table import read_table


@dataclass
class Extract:
    records: list[RegistryRecord] = field(default_factory=list)
    row_errors: list[str] = field(default_factory=list)


class InvalidRowError(Exception):
    pass


def parse_row(cells: list[str], mapping: ColumnMapping, column_count: int) -> RegistryRecord:
    if any(cells[column_count:]):
        raise InvalidRowError(f"has {len(cells)} columns; the header has {column_count}")
    fields = {to_snake(name): value for name, value in merge_parts(read_fields(cells, mapping)).items()}
    for name, value in fields.items():
        if SCIENTIFIC_NOTATION.fullmatch(value):
            raise InvalidRowError(f"{name} {value!r} is in scientific notation; save the column as text")
    try:
        return RegistryRecord.model_validate(fields)
    except ValidationError as error:
        details = [
            f"{detail['loc'][0]} {detail['input'][:40]!r}: {detail['msg']}" for detail in error.errors()
        ]
        raise InvalidRowError("; ".join(details)) from error


def parse_extract(content: bytes) -> Extract:
    """Skip empty rows, repeated headers and exact duplicates, and report every other unusable row."""
    table = read_table(content, REGISTRY_HEADER_NAMES)
    mapping = match_columns(table.header.cells, REGISTRY_HEADER_NAMES)
    if ColumnField.REGISTRY_ID not in mapping or not has_column(mapping, ColumnField.NAME):
        raise SpreadsheetError(
            ErrorCode.UNREADABLE, "No header found; expected the columns 'Registry ID' and 'Name'"
        )
    extract = Extract()
    first_occurrences: dict[str, tuple[int, RegistryRecord]] = {}
    for row_number, cells in table.rows:
        try:
            record = parse_row(cells, mapping, len(table.header.cells))
        except InvalidRowError as error:
            extract.row_errors.append(f"Row {row_number}: {error}")
            continue
        lookup_key = normalize_registry_id(record.registry_id)
        first_row_number, first_record = first_occurrences.setdefault(lookup_key, (row_number, record))
        if first_row_number == row_number:
            extract.records.append(record)
        elif first_record != record:
            extract.row_errors.append(
                f"Row {row_number}: registry_id {record.registry_id!r} conflicts with row {first_row_number}"
            )
    return extract
