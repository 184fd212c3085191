import csv
import unicodedata

import pytest
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.cell.text import InlineFont

from tests.imports.files import (
    build_csv,
    build_doctor_rows,
    build_shared_string_xlsx,
    build_workbook,
    build_xlsx,
    serialize_workbook,
)

HEADER = ["name", "specialty", "clinic", "address", "phone", "class", "lat", "lng"]
RENEE = [
    "Dr. Renée Faure",
    "Cardiology",
    "Harbour Clinic",
    "3 Quay Road, Kochi",
    "04845550111",
    "A",
    "9.9312",
    "76.2673",
]
BJORN = ["Dr. Björn Köhler", "General practice", "Park Practice", "7 Mill Lane", "9845550122", "B", "", ""]
ROWS = [HEADER, RENEE, BJORN]
CLEAN_FILE = build_csv(ROWS)

VARIANTS = {
    "semicolon": build_csv(ROWS, delimiter=";"),
    "tab": build_csv(ROWS, delimiter="\t"),
    "sep line": b"sep=;\r\n" + build_csv(ROWS, delimiter=";"),
    "all cells quoted": build_csv(ROWS, quoting=csv.QUOTE_ALL),
    "UTF-8 with BOM": build_csv(ROWS, "utf-8-sig"),
    "UTF-16": build_csv(ROWS, "utf-16", delimiter="\t"),
    "Windows-1252": build_csv(ROWS, "cp1252"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_FILE.decode()).encode(),
    "LF": build_csv(ROWS, lineterminator="\n"),
    "CR": build_csv(ROWS, lineterminator="\r"),
    "title": build_csv([["Doctors, South"], ["Name", "Asha Verma"], [], *ROWS], delimiter=";"),
    "empty rows": build_csv([[], HEADER, [""] * 8, RENEE, [], BJORN, *[[""] * 8] * 200]),
    "empty columns": build_csv([["", *row[:2], "", *row[2:], ""] for row in ROWS]),
    "repeated header": build_csv([HEADER, RENEE, HEADER, BJORN]),
    "column order": build_csv([row[::-1] for row in ROWS]),
    "serial column": build_csv([["ID", *HEADER], [1, *RENEE], [2, *BJORN]]),
    "header names": CLEAN_FILE.replace(
        b"name,specialty,clinic", b"Doctor's Name *,SPECIALITY,Hospital (main)"
    ),
    "class as Category": CLEAN_FILE.replace(b"class", b"Category"),
    "class as Tier": CLEAN_FILE.replace(b"class", b"Tier"),
    "class as Segment": CLEAN_FILE.replace(b"class", b"Segment"),
    "class spelling": CLEAN_FILE.replace(b",A,", b",a,").replace(b",B,", b",Tier B,"),
    "first and last name": build_csv(
        [
            ["Last name", "First name", *HEADER[1:]],
            ["Faure", "Dr. Renée", *RENEE[1:]],
            ["Köhler", "Dr. Björn", *BJORN[1:]],
        ]
    ),
    "name and surname": build_csv(
        [
            ["Name", "Surname", *HEADER[1:]],
            ["Dr. Renée", "Faure", *RENEE[1:]],
            [BJORN[0], "Köhler", *BJORN[1:]],
        ]
    ),
    "city column": build_csv([[*HEADER, "City"], [*RENEE[:3], "3 Quay Road", *RENEE[4:], "Kochi"], BJORN]),
    "letter case": CLEAN_FILE.replace(b"Cardiology", b"cardiology").replace(
        b"General practice", b"GENERAL PRACTICE"
    ),
    "stray spaces": build_csv([[f" {cell.replace(' ', '  ')}\u00a0\u200b" for cell in row] for row in ROWS]),
    "null markers": build_csv([HEADER, RENEE, [*BJORN[:6], "N/A", "-"]]),
    "zero position": build_csv([HEADER, RENEE, [*BJORN[:6], 0, 0]]),
    "phone with a zero fraction": CLEAN_FILE.replace(b"9845550122", b"9845550122.0"),
    "phone with thousands separators": CLEAN_FILE.replace(b"9845550122", b'"9,845,550,122"'),
    "phone as a text formula": CLEAN_FILE.replace(b"04845550111", b'="04845550111"'),
    "decimal commas": build_csv([HEADER, [*RENEE[:6], "9,9312", "76,2673"], BJORN], delimiter=";"),
    "full-width decimal point": CLEAN_FILE.replace(b"9.9312", "9\uff0e9312".encode()),
    "XLSX": build_xlsx(Doctors=ROWS),
    "XLSX shared strings": build_shared_string_xlsx(Doctors=ROWS),
    "XLSX numbers": build_xlsx(
        Doctors=[HEADER, [*RENEE[:6], 9.9312, 76.2673], [*BJORN[:4], 9845550122, "B"]]
    ),
    "XLSX title": build_xlsx(Doctors=[["South territory"], [], *ROWS]),
    "XLSX cover sheet": build_xlsx(Cover=[["Prepared by", "Asha"]], Doctors=ROWS),
    "XLSX note beyond the header": build_xlsx(Doctors=[HEADER, [*RENEE, "Mornings only"], BJORN]),
}


def list_records(preview):
    return [row["record"] for row in preview["rows"] if row["status"] == "new"]


def test_reads_a_clean_file(preview_doctors):
    records = list_records(preview_doctors(CLEAN_FILE))

    assert len(records) == 2
    assert records[0] == {
        "name": "Dr. Renée Faure",
        "specialty": "Cardiology",
        "class": "A",
        "clinic": "Harbour Clinic",
        "address": "3 Quay Road, Kochi",
        "phone": "04845550111",
        "registryId": None,
        "interests": [],
        "lat": 9.9312,
        "lng": 76.2673,
    }


@pytest.mark.parametrize("variant_name", VARIANTS)
def test_a_variant_gives_the_records_of_the_clean_file(preview_doctors, variant_name):
    assert list_records(preview_doctors(VARIANTS[variant_name])) == list_records(preview_doctors(CLEAN_FILE))


@pytest.mark.parametrize(
    ("variant_name", "expected_numbers"),
    [("sep line", [2, 3]), ("empty rows", [4, 6]), ("XLSX title", [4, 5])],
)
def test_row_numbers_equal_those_in_excel(preview_doctors, variant_name, expected_numbers):
    assert [row["rowNumber"] for row in preview_doctors(VARIANTS[variant_name])["rows"]] == expected_numbers


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Zoë", "utf-8"),
        ("Zoë", "cp1252"),
        ("D\u2019Souza", "utf-8"),
        ("D\u2019Souza", "cp1252"),
        ("Şükrü Öz", "utf-8"),
        ("मीरा शर्मा", "utf-8"),
        ("王芳", "utf-8"),
    ],
)
@pytest.mark.parametrize("ascii_row_count", [0, 300])
def test_decodes_the_only_non_ascii_name(preview_doctors, name, encoding, ascii_row_count):
    content = build_csv(build_doctor_rows(*[{}] * ascii_row_count, {"Name": name}), encoding)

    assert preview_doctors(content)["rows"][-1]["record"]["name"] == name


def test_keeps_the_leading_zero_of_a_number_format(preview_doctors):
    workbook = build_workbook(Doctors=build_doctor_rows({"Phone": 4845550111}))
    workbook["Doctors"]["D2"].number_format = "00000000000"

    assert list_records(preview_doctors(serialize_workbook(workbook)))[0]["phone"] == "04845550111"


def test_joins_the_runs_of_a_shared_string_with_mixed_formatting(preview_doctors):
    name = CellRichText("Dr. ", TextBlock(InlineFont(b=True), "Mira"), " Test")
    content = build_shared_string_xlsx(Doctors=build_doctor_rows({"Name": name}))

    assert list_records(preview_doctors(content))[0]["name"] == "Dr. Mira Test"


@pytest.mark.parametrize(
    ("stored_text", "expected_text"),
    [("Lake_x000D_Clinic", "Lake Clinic"), ("Ward_x005F_x000D_", "Ward_x000D_")],
)
def test_decodes_the_escaped_characters_of_a_shared_string(preview_doctors, stored_text, expected_text):
    content = build_shared_string_xlsx(Doctors=build_doctor_rows({"Clinic": stored_text}))

    assert list_records(preview_doctors(content))[0]["clinic"] == expected_text


def test_lists_the_visible_sheets_that_have_cells(preview_doctors):
    workbook = build_workbook(North=ROWS, Empty=[], Hidden=ROWS, South=ROWS)
    workbook["Hidden"].sheet_state = "hidden"

    assert preview_doctors(serialize_workbook(workbook))["sheetNames"] == ["North", "South"]


def test_reads_the_requested_sheet(preview_doctors):
    content = build_xlsx(North=[HEADER, RENEE], South=[HEADER, BJORN])

    assert list_records(preview_doctors(content, sheetName="South"))[0]["name"] == "Dr. Björn Köhler"
