import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from callora.catalog.models import CatalogEntry
from callora.imports.preview import MAX_FILE_BYTES
from callora.spreadsheets.xlsx_reader import MAX_UNCOMPRESSED_BYTES
from tests.factories import save_row
from tests.imports.files import build_doctor_csv, build_numbered_csv

GERMAN_FILE = b"Liste\nArzt,Fach,Stufe\nMira Test,Cardiology,A"


def test_describes_the_matched_columns(preview_doctors):
    columns = preview_doctors(b"Sr,,Doctor\n1,,Mira")["columns"]

    assert [
        (column["letter"], column["header"], column["example"], column["field"]) for column in columns
    ] == [
        ("A", "Sr", "1", None),
        ("C", "Doctor", "Mira", "name"),
    ]


def test_reports_a_second_column_for_the_same_field(preview_doctors):
    column = preview_doctors(build_doctor_csv({"Tier": "B"}))["columns"][-1]

    assert (column["field"], column["recognizedField"]) == (None, "class")


def test_lists_the_required_fields_without_a_column(preview_doctors):
    assert preview_doctors(GERMAN_FILE)["missingFields"] == ["name", "specialty", "class"]


def test_a_value_that_equals_a_header_name_is_not_the_header(preview_doctors):
    assert preview_doctors(b"Arzt,Ort\nMira,Praxis\nArjun,Hospital")["headerRowNumber"] == 1


def test_applies_the_requested_mapping(preview_doctors):
    mapping = json.dumps({"name": 0, "specialty": 1, "class": 2})

    assert preview_doctors(GERMAN_FILE, mapping=mapping)["rows"][0]["status"] == "new"


@pytest.mark.parametrize(
    "mapping", ['{"name": 3}', '{"name": -1}', '{"name": 0, "clinic": 0}', '{"age": 0}', "{"]
)
def test_refuses_an_invalid_mapping(preview_doctors, mapping):
    assert preview_doctors(GERMAN_FILE, mapping=mapping)["code"] == "invalid_request"


def test_a_specialty_takes_the_catalog_spelling(preview_doctors):
    save_row(CatalogEntry, {"kind": "specialty", "name": "ENT"}, {})

    assert preview_doctors(build_doctor_csv({"Specialty": "ent"}))["rows"][0]["record"]["specialty"] == "ENT"


def test_splits_interests(preview_doctors):
    [row] = preview_doctors(build_doctor_csv({"Interests": "tensora; Hypertension, TENSORA,"}))["rows"]

    assert row["record"]["interests"] == ["Tensora", "Hypertension"]


@pytest.mark.parametrize(
    ("column", "value", "expected_code"),
    [
        ("Name", "", "missing_value"),
        ("Name", "Dr.", "invalid_name"),
        ("Name", "Grand Total", "invalid_name"),
        ("Specialty", "", "missing_value"),
        ("Class", "Gold", "invalid_class"),
        ("Class", "A+", "invalid_class"),
        ("Clinic", "#REF!", "formula_error"),
        ("Phone", "ask nurse", "invalid_phone"),
        ("Phone", "9.19846E+11", "scientific_notation"),
        ("Reg no", "1,23457E+11", "scientific_notation"),
        ("Lat", "91", "invalid_coordinate"),
        ("Lat", "12°58'N", "invalid_coordinate"),
        ("Lng", "", "incomplete_position"),
    ],
)
def test_a_problem_names_its_row_column_and_value(preview_doctors, column, value, expected_code):
    [row] = preview_doctors(build_doctor_csv({"Lat": "12.9", "Lng": "77.6", column: value}))["rows"]

    [problem] = row["problems"]
    assert row["status"] == "invalid"
    assert (
        problem.items() >= {"code": expected_code, "rowNumber": 2, "column": column, "value": value}.items()
    )


def test_the_message_describes_the_problem(preview_doctors):
    [row] = preview_doctors(build_doctor_csv({"Class": "Gold"}))["rows"]

    assert row["message"] == "Row 2, column 'Class': 'Gold' is not a class; expected A, B or C"


def test_a_name_over_200_characters_is_invalid(preview_doctors):
    [row] = preview_doctors(build_doctor_csv({"Name": "x" * 201}))["rows"]

    assert row["problems"][0]["code"] == "too_long"


def test_an_unquoted_delimiter_is_the_only_problem_of_its_row(preview_doctors):
    [row] = preview_doctors(b"Name,Specialty,Class\nRao, Anita,Cardiology,A")["rows"]

    assert [problem["code"] for problem in row["problems"]] == ["extra_cells"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "spreadsheet_empty"),
        (b"Name,Class\n", "spreadsheet_empty"),
        (b"PK\x03\x04truncated", "spreadsheet_unreadable"),
        (b"\x89PNG\r\n\x1a\n\x00\x81\x8d\x90", "spreadsheet_unreadable"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "spreadsheet_legacy_or_encrypted"),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(upload_file, content, expected_code):
    response = upload_file("doctors/preview", content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_invalid_quoting_reports_the_row_number(preview_doctors):
    assert preview_doctors(b'Name,Class\nMira,A\n"Arjun,B\n')["fieldErrors"] == {"rowNumber": ["3"]}


def test_accepts_20000_rows(preview_doctors):
    assert len(preview_doctors(build_numbered_csv(20_000))["rows"]) == 20_000


def test_refuses_20001_rows(preview_doctors):
    assert preview_doctors(build_numbered_csv(20_001))["code"] == "spreadsheet_too_many_rows"


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_refuses_a_file_over_10_mb(upload_file, size_bytes):
    response = upload_file("doctors/preview", b"x" * size_bytes)

    assert (response.status_code, response.json["code"]) == (413, "spreadsheet_too_large")


def test_refuses_a_workbook_that_expands_past_the_limit(preview_doctors):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * (MAX_UNCOMPRESSED_BYTES + 1))

    assert preview_doctors(output.getvalue())["code"] == "spreadsheet_too_large_uncompressed"
