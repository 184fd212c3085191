"""Reads the cells of an XLSX workbook as text."""

import html
import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from xml.etree.ElementTree import iterparse
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

from callora.spreadsheets.cells import MAX_COLUMN_COUNT, normalize_cell
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError

MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
MAX_SHEET_ROW_COUNT = 1_048_576
# A cell without a formula, in the XML of a sheet.
CONSTANT_CELL = re.compile(rb"<c\b(?P<attributes>[^<>]*)>(?:<v>|<is><t>)(?P<value>[^<]+)")
# Excel writes a control character as _xHHHH_. Literal text of that form starts with _x005F_ instead of _.
ESCAPED_CHARACTER = re.compile(r"_x(00[01][0-9A-F]|005F)_")
STRING_TAG, RUN_TAG, TEXT_TAG = (f"{{{SHEET_MAIN_NS}}}{name}" for name in ("si", "r", "t"))


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """openpyxl has no common base class for the errors of a damaged workbook."""
    try:
        yield
    except Exception as error:
        message = f"The file is not a valid XLSX workbook: {type(error).__name__}"
        raise SpreadsheetError(ErrorCode.UNREADABLE, message) from error


def unescape_text(text: str) -> str:
    return ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), text)


def format_cell(cell: Any) -> str:
    if cell.value is None:
        return ""
    if cell.data_type != "n":
        return normalize_cell(unescape_text(str(cell.value)))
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


def check_uncompressed_size(content: bytes) -> None:
    with convert_parser_errors(), ZipFile(io.BytesIO(content)) as archive:
        # zipfile never reads past the declared size of an entry.
        uncompressed_bytes = sum(entry.file_size for entry in archive.infolist())
    if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
        message = f"The workbook expands to {uncompressed_bytes} bytes; the limit is {MAX_UNCOMPRESSED_BYTES}"
        raise SpreadsheetError(ErrorCode.TOO_LARGE_UNCOMPRESSED, message)


class PlainTextReader(ExcelReader):
    def read_strings(self) -> None:
        """Read only the text. openpyxl builds a validated object for each string, which dominates a read."""
        part = self.package.find(SHARED_STRINGS)  # type: ignore[no-untyped-call]
        if part is None:
            return
        with self.archive.open(part.PartName.lstrip("/")) as source:
            for _, element in iterparse(source):
                if element.tag == STRING_TAG:
                    # A string with mixed formatting consists of runs.
                    runs = [element, *element.findall(RUN_TAG)]
                    self.shared_strings.append("".join(run.findtext(TEXT_TAG, "") for run in runs))
                    element.clear()


class XlsxReader:
    def __init__(self, content: bytes) -> None:
        check_uncompressed_size(content)
        with convert_parser_errors():
            self.reader = PlainTextReader(
                io.BytesIO(content), read_only=True, data_only=True, keep_links=False
            )
            self.reader.read()

    def read_sheets(self) -> dict[str, Iterator[list[str]]]:
        """Map the name of each visible sheet to its rows, which are parsed on iteration."""
        sheets = self.reader.wb.worksheets
        return {sheet.title: read_sheet_rows(sheet) for sheet in sheets if sheet.sheet_state == "visible"}

    def sample_rows(self, sheet_name: str) -> Iterator[str]:
        """Yield one value of each row that has a constant cell, without parsing the other cells."""
        with convert_parser_errors():
            paths = {sheet.name: relation.target for sheet, relation in self.reader.parser.find_sheets()}
            for row_xml in self.reader.archive.read(paths[sheet_name]).split(b"</row>", MAX_SHEET_ROW_COUNT):
                if cell := CONSTANT_CELL.search(row_xml):
                    value = html.unescape(cell["value"].decode(errors="ignore"))
                    is_shared = b't="s"' in cell["attributes"]
                    yield normalize_cell(self.reader.shared_strings[int(value)] if is_shared else value)
