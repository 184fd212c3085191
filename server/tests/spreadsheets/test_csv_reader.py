import io

import pytest
from openpyxl import Workbook

from callora.spreadsheets.csv_reader import read_csv_rows
from callora.spreadsheets.errors import SpreadsheetError


def list_rows(content):
    return list(read_csv_rows(content))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_decodes_the_encoding(encoding):
    content = "ID,Name\r\n1,Dr. Hélène Müller\r\n".encode(encoding)

    assert list_rows(content) == [["ID", "Name"], ["1", "Dr. Hélène Müller"]]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_detects_the_delimiter_below_a_title(delimiter):
    content = f"Doctors, January\n\nID{delimiter}Name\n1{delimiter}Mira\n".encode()

    assert list_rows(content)[2:] == [["ID", "Name"], ["1", "Mira"]]


def test_commas_in_every_address_are_not_the_delimiter():
    content = b"ID;Address\n1;Flat 2, 14 Lake Road, East\n2;Flat 9, 2 Hill Street, West\n"

    assert list_rows(content)[1] == ["1", "Flat 2, 14 Lake Road, East"]


@pytest.mark.parametrize("line_ending", [b"\n", b"\r\n", b"\r"])
def test_accepts_the_line_ending(line_ending):
    assert list_rows(line_ending.join([b"ID,Name", b"1,Mira"])) == [["ID", "Name"], ["1", "Mira"]]


def test_joins_the_lines_of_a_quoted_cell():
    assert list_rows(b'ID,Address\n1, "14 Lake Road,\nEast "\n')[1] == ["1", "14 Lake Road, East"]


def test_an_unclosed_quote_names_its_row():
    with pytest.raises(SpreadsheetError, match="Row 2 has invalid quoting"):
        list_rows(b'ID,Name\n1,"Mira\n2,Arjun\n')


def test_refuses_an_excel_workbook():
    workbook_file = io.BytesIO()
    Workbook().save(workbook_file)

    with pytest.raises(SpreadsheetError, match="not CSV text"):
        list_rows(workbook_file.getvalue())
