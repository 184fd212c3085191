import pytest

from callora.spreadsheets import xlsx_reader
from callora.spreadsheets.errors import SpreadsheetError
from callora.spreadsheets.header_names import DOCTOR_HEADER_NAMES
from callora.spreadsheets.table import HEADER_CANDIDATE_COUNT, read_table
from tests.imports.files import build_shared_string_xlsx, build_xlsx

MAX_ROW_COUNT = 50
HEADER = ["Name & title", "Specialty", "Class"]
ROWS = [[f"Dr. Test {index}", "Cardiology", "A"] for index in range(MAX_ROW_COUNT)]
SHEETS_AT_LIMIT = {
    "title": {"Doctors": [[" "], ["South territory"], [], HEADER, *ROWS]},
    "repeated header": {"Doctors": [HEADER, *ROWS, HEADER]},
    "blank cells": {"Doctors": [HEADER, *ROWS, [" ", ""], ["\u200b"]]},
    "longer second sheet": {"Doctors": [HEADER, *ROWS], "Sales": [[1]] * 2 * MAX_ROW_COUNT},
}


@pytest.fixture(params=[build_xlsx, build_shared_string_xlsx])
def read_workbook(request):
    return lambda **rows_by_sheet: read_table(
        request.param(**rows_by_sheet), DOCTOR_HEADER_NAMES, max_row_count=MAX_ROW_COUNT
    )


@pytest.mark.parametrize("case_name", SHEETS_AT_LIMIT)
def test_only_data_rows_count_toward_the_limit(read_workbook, case_name):
    assert len(read_workbook(**SHEETS_AT_LIMIT[case_name]).rows) == MAX_ROW_COUNT


def test_refuses_a_sheet_past_the_limit_before_parsing_its_rows(read_workbook, monkeypatch):
    parsed_row_numbers = set()

    def format_cell(cell):
        parsed_row_numbers.add(cell.row)
        return cell.value

    monkeypatch.setattr(xlsx_reader, "format_cell", format_cell)

    with pytest.raises(SpreadsheetError, match="more than 50 data rows"):
        read_workbook(Doctors=[["South territory"], [], HEADER, *ROWS, ROWS[0]])

    assert len(parsed_row_numbers) == HEADER_CANDIDATE_COUNT
