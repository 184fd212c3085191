"""Converts the rows of a registry extract to records."""

import re
from dataclasses import dataclass, field

from pydantic import ValidationError

from callora.registry.schemas import RegistryRecord
from callora.registry.service import normalize_registry_id
from callora.spreadsheets.doctor_columns import match_columns, read_fields
from callora.spreadsheets.errors import SpreadsheetError

MAX_HEADER_ROW_NUMBER = 20
# Excel saves a long number in this form and drops its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+")


@dataclass
class Extract:
    records: list[RegistryRecord] = field(default_factory=list)
    row_errors: list[str] = field(default_factory=list)


class InvalidRowError(Exception):
    pass


def find_header_index(rows: list[list[str]]) -> int:
    for row_index, cells in enumerate(rows[:MAX_HEADER_ROW_NUMBER]):
        columns = match_columns(cells)
        if "registry_id" in columns and ("name" in columns or "last_name" in columns):
            return row_index
    raise SpreadsheetError(
        f"No header in the first {MAX_HEADER_ROW_NUMBER} rows; expected the columns 'Registry ID' and 'Name'"
    )


def parse_row(cells: list[str], column_indexes: dict[str, int], column_count: int) -> RegistryRecord:
    if any(cells[column_count:]):
        raise InvalidRowError(f"has {len(cells)} columns; the header has {column_count}")
    fields = read_fields(cells, column_indexes)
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


def parse_extract(rows: list[list[str]]) -> Extract:
    """Skip empty rows, repeated headers and exact duplicates, and report every other unusable row."""
    header_index = find_header_index(rows)
    header = rows[header_index]
    column_indexes = match_columns(header)
    extract = Extract()
    first_occurrences: dict[str, tuple[int, RegistryRecord]] = {}
    for row_number, cells in enumerate(rows[header_index + 1 :], start=header_index + 2):
        if not any(cells) or cells == header:
            continue
        try:
            record = parse_row(cells, column_indexes, len(header))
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
