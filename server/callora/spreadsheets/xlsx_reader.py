"""Reads the cells of an XLSX workbook as text."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from callora.spreadsheets.cells import MAX_COLUMN_COUNT, normalize_cell
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError

MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """openpyxl has no common base class for the errors of a damaged workbook."""
    try:
        yield
    except Exception as error:
        message = f"The file is not a valid XLSX workbook: {type(error).__name__}"
        raise SpreadsheetError(ErrorCode.UNREADABLE, message) from error


def format_cell(cell: Any) -> str:
    if cell.value is None:
        return ""
    if cell.data_type != "n":
        return normalize_cell(str(cell.value))
    # Excel stores 15 significant digits.
    text = f"{cell.value:.15g}"
    has_leading_zeros = set(cell.number_format) == {"0"}
    return text.zfill(len(cell.number_format)) if has_leading_zeros else text


def read_sheet_rows(sheet: Any) -> Iterator[list[str]]:
    # Some programs declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    with convert_parser_errors():
        for cells in sheet.iter_rows():
            yield [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def read_xlsx_sheets(content: bytes) -> dict[str, Iterator[list[str]]]:
    """Map the name of each visible sheet to its rows, which are parsed on iteration."""
    with convert_parser_errors(), ZipFile(io.BytesIO(content)) as archive:
        # zipfile never reads past the declared size of an entry.
        uncompressed_bytes = sum(entry.file_size for entry in archive.infolist())
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
        message = f"The workbook expands to {uncompressed_bytes} bytes; the limit is {MAX_UNCOMPRESSED_BYTES}"
        raise SpreadsheetError(ErrorCode.TOO_LARGE_UNCOMPRESSED, message)
    with convert_parser_errors():
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return {
        sheet.title: read_sheet_rows(sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"
    }
