"""Converts a table row to a record and its problems."""

from dataclasses import dataclass

from openpyxl.utils import get_column_letter

from callora.imports.kinds import ImportKind
from callora.imports.schemas import ImportRecord, ProblemCode, RowProblem
from callora.imports.values import MIN_PHONE_LENGTH, CatalogNames, InvalidValueError, parse_value
from callora.spreadsheets.columns import (
    ADDRESS_PARTS,
    NAME_PARTS,
    ColumnField,
    ColumnMapping,
    FieldTexts,
    merge_parts,
    read_fields,
)
from callora.spreadsheets.table import TableRow

MAX_QUOTED_LENGTH = 60
COORDINATE_FIELDS = (ColumnField.LAT, ColumnField.LNG)
PARTS_BY_FIELD = {ColumnField.NAME: NAME_PARTS, ColumnField.ADDRESS: ADDRESS_PARTS}
PROBLEM_REASONS = {
    ProblemCode.EXTRA_CELLS: "is beyond the last header column; quote values that contain the delimiter",
    ProblemCode.FORMULA_ERROR: "is a formula error",
    ProblemCode.INCOMPLETE_POSITION: "is empty; expected both latitude and longitude, or neither",
    ProblemCode.INVALID_CLASS: "is not a class; expected A, B or C",
    ProblemCode.INVALID_COORDINATE: "is not a coordinate in decimal degrees",
    ProblemCode.INVALID_NAME: "is not a name",
    ProblemCode.INVALID_PHONE: f"is not a phone number; expected at least {MIN_PHONE_LENGTH} digits",
    ProblemCode.MISSING_VALUE: "is empty; the field is required",
    ProblemCode.SCIENTIFIC_NOTATION: "is in scientific notation; save the column as text",
    ProblemCode.TOO_LONG: "exceeds the maximum length",
}


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


def format_problem(problem: RowProblem) -> str:
    if problem.column is None:
        return f"Row {problem.row_number}: no column is mapped to {problem.field}"
    reason = PROBLEM_REASONS[problem.code]
    return f"Row {problem.row_number}, column {problem.column!r}: {problem.value!r} {reason}"


@dataclass(frozen=True)
class RowParser:
    kind: ImportKind
    header_cells: list[str]
    mapping: ColumnMapping
    catalog_names: CatalogNames

    def parse_row(self, row: TableRow) -> tuple[ImportRecord, list[RowProblem]]:
        texts = merge_parts(dict.fromkeys(self.kind.header_names, "") | read_fields(row.cells, self.mapping))
        values, problems = {}, []
        for field, text in texts.items():
            try:
                values[field] = self.parse_field(field, texts)
            except InvalidValueError as error:
                column, value = self.get_column_name(field), truncate_text(text)
                problems.append(
                    RowProblem(
                        code=error.code, row_number=row.number, field=field, column=column, value=value
                    )
                )
        # Exports write 0, 0 for an unknown position.
        if all(values.get(field) == 0 for field in COORDINATE_FIELDS):
            values.update(dict.fromkeys(COORDINATE_FIELDS))
        # An extra cell shifts the later values, so it is the cause of the row's other problems.
        return ImportRecord.model_validate(values), self.check_extra_cells(row) or problems

    def parse_field(self, field: ColumnField, texts: FieldTexts) -> object:
        if not texts[field]:
            if field in self.kind.required_fields:
                raise InvalidValueError(ProblemCode.MISSING_VALUE)
            if field in COORDINATE_FIELDS and any(map(texts.get, COORDINATE_FIELDS)):
                raise InvalidValueError(ProblemCode.INCOMPLETE_POSITION)
        return parse_value(field, texts[field], self.catalog_names)

    def get_column_name(self, field: ColumnField) -> str | None:
        for source_field in (field, *PARTS_BY_FIELD.get(field, ())):
            if (index := self.mapping.get(source_field)) is not None:
                return truncate_text(self.header_cells[index]) or get_column_letter(index + 1)
        return None

    def check_extra_cells(self, row: TableRow) -> list[RowProblem]:
        for index in range(len(self.header_cells), len(row.cells)):
            if value := truncate_text(row.cells[index]):
                code, column = ProblemCode.EXTRA_CELLS, get_column_letter(index + 1)
                return [RowProblem(code=code, row_number=row.number, field=None, column=column, value=value)]
        return []
