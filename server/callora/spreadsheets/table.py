"""Finds the header and the data rows in a CSV or XLSX file."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple, TypeVar

from callora.spreadsheets.columns import HeaderNames, match_columns
from callora.spreadsheets.csv_reader import read_csv_rows
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError
from callora.spreadsheets.xlsx_reader import MAX_SHEET_ROW_COUNT, XlsxReader

ZIP_SIGNATURE = b"PK\x03\x04"
# Starts an XLS workbook, and also an XLSX workbook that has a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
HEADER_CANDIDATE_COUNT = 20

Item = TypeVar("Item")


class TableRow(NamedTuple):
    number: int
    cells: list[str]


class Sheet(NamedTuple):
    name: str
    title_row_count: int
    header: TableRow
    data_rows: Iterator[TableRow]


@dataclass(frozen=True)
class Table:
    header: TableRow
    rows: list[TableRow]
    # None and empty for a CSV file.
    sheet_name: str | None
    sheet_names: list[str]


def skip_empty_rows(rows: Iterator[list[str]]) -> Iterator[TableRow]:
    empty_row_count = 0
    for row_number, cells in enumerate(rows, start=1):
        if any(cells):
            yield TableRow(row_number, cells)
            continue
        empty_row_count += 1
        if empty_row_count > MAX_SHEET_ROW_COUNT:
            raise SpreadsheetError(
                ErrorCode.TOO_MANY_ROWS, f"The file has more than {MAX_SHEET_ROW_COUNT} empty rows"
            )


def count_values(row: TableRow) -> int:
    return sum(map(bool, row.cells))


def score_header(row: TableRow, header_names: HeaderNames) -> tuple[int, bool]:
    """Rank by recognized columns. Without any, a row of several cells ranks above a title."""
    return len(match_columns(row.cells, header_names)), count_values(row) > 1


def select_header(candidates: list[TableRow], header_names: HeaderNames) -> TableRow:
    best_row = max(candidates, key=lambda row: score_header(row, header_names))
    if len(match_columns(best_row.cells, header_names)) > 1 or count_values(best_row) == 1:
        return best_row
    # A single recognized cell may be a value such as "Hospital" below an unrecognized header.
    return next(row for row in candidates if count_values(row) >= count_values(best_row))


def find_headers(rows_by_sheet: dict[str, Iterator[list[str]]], header_names: HeaderNames) -> Iterator[Sheet]:
    """Yield the sheets that are not empty, reading only their first rows."""
    for name, all_rows in rows_by_sheet.items():
        rows = skip_empty_rows(all_rows)
        if candidates := list(islice(rows, HEADER_CANDIDATE_COUNT)):
            header = select_header(candidates, header_names)
            title_row_count = candidates.index(header)
            yield Sheet(name, title_row_count, header, chain(candidates[title_row_count + 1 :], rows))


def select_sheet(sheets: list[Sheet], sheet_name: str | None, header_names: HeaderNames) -> Sheet:
    if not sheets:
        raise SpreadsheetError(ErrorCode.EMPTY, "No header found; the file is empty")
    candidates = [sheet for sheet in sheets if sheet_name in (None, sheet.name)]
    if not candidates:
        raise SpreadsheetError(ErrorCode.SHEET_NOT_FOUND, f"The file has no sheet {sheet_name!r}")
    return max(candidates, key=lambda sheet: score_header(sheet.header, header_names))


def collect_rows(rows: Iterator[Item], max_row_count: int | None) -> list[Item]:
    """Raise at the first row past `max_row_count`."""
    collected_rows = list(islice(rows, max_row_count))
    if next(rows, None) is not None:
        raise SpreadsheetError(ErrorCode.TOO_MANY_ROWS, f"The file has more than {max_row_count} data rows")
    return collected_rows


def read_data_rows(sheet: Sheet, max_row_count: int | None) -> list[TableRow]:
    return collect_rows((row for row in sheet.data_rows if row.cells != sheet.header.cells), max_row_count)


def check_row_count(workbook: XlsxReader, sheet: Sheet, max_row_count: int | None) -> None:
    """Check a lower bound of the data row count, because parsing `max_row_count` rows takes seconds."""
    skipped_values = {"", *sheet.header.cells}
    values = (value for value in workbook.sample_rows(sheet.name) if value not in skipped_values)
    collect_rows(islice(values, sheet.title_row_count, None), max_row_count)


def read_table(
    content: bytes, header_names: HeaderNames, sheet_name: str | None = None, max_row_count: int | None = None
) -> Table:
    """Omit titles, empty rows and repeated headers. The default sheet has the most recognized columns."""
    if content.startswith(OLE_SIGNATURE):
        raise SpreadsheetError(
            ErrorCode.LEGACY_OR_ENCRYPTED,
            "The workbook is in XLS format or has a password; expected XLSX or CSV",
        )
    workbook = XlsxReader(content) if content.startswith(ZIP_SIGNATURE) else None
    rows_by_sheet = workbook.read_sheets() if workbook else {"": read_csv_rows(content)}
    sheets = list(find_headers(rows_by_sheet, header_names))
    sheet = select_sheet(sheets, sheet_name, header_names)
    if not workbook:
        return Table(sheet.header, read_data_rows(sheet, max_row_count), None, [])
    check_row_count(workbook, sheet, max_row_count)
    rows = read_data_rows(sheet, max_row_count)
    # A cell beyond the header is a column without a name. In CSV it indicates an unquoted delimiter.
    column_count = max(len(row.cells) for row in [sheet.header, *rows])
    header_cells = sheet.header.cells + [""] * (column_count - len(sheet.header.cells))
    return Table(
        TableRow(sheet.header.number, header_cells), rows, sheet.name, [other.name for other in sheets]
    )
