"""Classifies the rows of a file. It uses no database or request context, so it can run in a thread."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from openpyxl.utils import get_column_letter

from callora.errors import ApiError
from callora.imports.duplicates import DuplicateIndex
from callora.imports.kinds import ImportKind
from callora.imports.row_parser import RowParser, format_problem, truncate_text
from callora.imports.schemas import (
    DuplicateMatch,
    ImportColumn,
    ImportPreview,
    ImportRow,
    RowProblem,
    RowStatus,
)
from callora.imports.values import CatalogNames
from callora.spreadsheets.columns import ColumnMapping, has_column, match_columns
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError
from callora.spreadsheets.table import Table, TableRow, read_table
from callora.sync.merge import Row

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 20_000


@dataclass(frozen=True, kw_only=True)
class PreviewInput:
    kind: ImportKind
    content: bytes
    sheet_name: str | None
    mapping: ColumnMapping | None
    catalog_names: CatalogNames
    stored_rows: list[Row]


def validate_mapping(mapping: ColumnMapping, kind: ImportKind, column_count: int) -> None:
    indexes = list(mapping.values())
    for field, index in mapping.items():
        if field not in kind.header_names or index >= column_count or indexes.count(index) > 1:
            message = (
                f"mapping assigns column {index} to {field}; "
                f"expected a field of {kind.record_type.name} and a distinct index below {column_count}"
            )
            raise ApiError(422, "invalid_request", message, {"mapping": [message]})


def describe_columns(table: Table, mapping: ColumnMapping, kind: ImportKind) -> Iterator[ImportColumn]:
    """Omit the columns that have no header, value or field."""
    fields_by_index = {index: field for field, index in mapping.items()}
    first_values = {
        index: cell for row in reversed(table.rows) for index, cell in enumerate(row.cells) if cell
    }
    for index, header in enumerate(table.header.cells):
        if header or index in first_values or index in fields_by_index:
            yield ImportColumn(
                index=index,
                letter=get_column_letter(index + 1),
                header=truncate_text(header),
                example=truncate_text(first_values.get(index, "")),
                field=fields_by_index.get(index),
                recognized_field=next(iter(match_columns([header], kind.header_names)), None),
            )


def describe_status(problems: list[RowProblem], match: DuplicateMatch | None) -> tuple[RowStatus, str | None]:
    if problems:
        return RowStatus.INVALID, ". ".join(map(format_problem, problems))
    if match:
        original = f"row {match.row_number}" if match.row_number else "a stored record"
        return RowStatus.DUPLICATE, f"Duplicate of {original}: {match.name!r}"
    return RowStatus.NEW, None


def classify_rows(rows: list[TableRow], parser: RowParser, stored_rows: list[Row]) -> Iterator[ImportRow]:
    index = DuplicateIndex()
    for stored_row in stored_rows:
        index.add_record(parser.kind.build_identity(stored_row), stored_row)
    for row in rows:
        record, problems = parser.parse_row(row)
        match = None
        if not problems:
            values = record.model_dump()
            identity = parser.kind.build_identity(values)
            match = index.find_match(identity)
            if match is None:
                index.add_record(identity, values, row.number)
            elif not match.is_exact:
                # The user may include this row, so its exact copies must refer to it.
                index.add_record(replace(identity, similarity_keys=[]), values, row.number)
        status, message = describe_status(problems, match)
        yield ImportRow(
            row_number=row.number,
            status=status,
            record=record,
            message=message,
            problems=problems,
            duplicate_of=match,
        )


def build_preview(source: PreviewInput) -> ImportPreview:
    if len(source.content) > MAX_FILE_BYTES:
        message = f"The file has {len(source.content)} bytes; the limit is {MAX_FILE_BYTES} (10 MB)"
        raise SpreadsheetError(ErrorCode.TOO_LARGE, message)
    kind = source.kind
    table = read_table(source.content, kind.header_names, source.sheet_name, MAX_ROW_COUNT)
    # With several sheets the preview is needed to select another one.
    if not table.rows and len(table.sheet_names) <= 1:
        raise SpreadsheetError(ErrorCode.EMPTY, f"The file has no data rows below row {table.header.number}")
    mapping = (
        match_columns(table.header.cells, kind.header_names) if source.mapping is None else source.mapping
    )
    validate_mapping(mapping, kind, len(table.header.cells))
    parser = RowParser(kind, table.header.cells, mapping, source.catalog_names)
    return ImportPreview(
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
        header_row_number=table.header.number,
        fields=list(kind.header_names),
        missing_fields=[field for field in kind.required_fields if not has_column(mapping, field)],
        columns=list(describe_columns(table, mapping, kind)),
        rows=list(classify_rows(table.rows, parser, source.stored_rows)),
    )
