import pytest

from callora.registry.service import DatabaseRegistry
from tests.imports.files import build_xlsx

find_record = DatabaseRegistry().find_record

INVALID_FILES = [
    ("", "No header"),
    ("Name,Specialty\nMira,Cardiology", "expected the columns 'Registry ID' and 'Name'"),
    ("ID,Name\n", "no valid data rows"),
    ("ID,Name\n2,Mira\n3,", "Row 3: name ''"),
    ("ID,Name\n,Mira", "Row 2: registry_id ''"),
    (f"ID,Name\n2,{'x' * 201}", "at most 200"),
    ("ID,Name\nA2,Mira\na2,Arjun", "Row 3: registry_id 'a2' conflicts with row 2"),
    ("ID,Name\n2,Rao, Anita", "Row 2: has 3 columns; the header has 2"),
    ("ID,Name\n1.23457E+11,Mira", "scientific notation"),
    ('ID,Name\n2,"Mira', "Row 2 has invalid quoting"),
]


def test_loads_an_extract_saved_by_excel(load_extract):
    load_extract(
        "Council extract;;;;;\r\n;;;;;\r\n"
        "Reg. No.;Doctor Name;SPECIALITY;Hospital;Address;Mobile No.\r\n"
        "00417;Dr. Hélène Müller ;Cardiology;Lakeview Clinic;14 Lake Road, East;08055500142\r\n;;;;;\r\n",
        encoding="cp1252",
    )

    assert find_record("00417").model_dump() == {
        "registry_id": "00417",
        "name": "Dr. Hélène Müller",
        "specialty": "Cardiology",
        "clinic": "Lakeview Clinic",
        "address": "14 Lake Road, East",
        "phone": "08055500142",
    }


def test_joins_first_and_last_names(load_extract):
    load_extract("NPI,Last name,First name\n1,Rao,Anita")

    assert find_record("1").name == "Anita Rao"


def test_loads_a_workbook(app, tmp_path):
    path = tmp_path / "extract.xlsx"
    path.write_bytes(build_xlsx(Extract=[["NPI", "Name"], [1234567890, "Mira"]]))

    app.test_cli_runner().invoke(args=["registry", "load", str(path)])

    assert find_record("1234567890").name == "Mira"


def test_prefers_the_registration_number_to_a_serial_id(load_extract):
    load_extract("ID,Registration number,Name\n1,KMC-7,Mira")

    assert find_record("KMC-7").name == "Mira"


def test_ignores_repeated_headers_and_identical_rows(load_extract):
    result = load_extract("ID,Name\n1,Mira\nID,Name\n1,Mira")

    assert "Doctors loaded: 1." in result.output


def test_replaces_the_previous_extract(load_extract):
    load_extract("ID,Name\n1,Mira")

    load_extract("ID,Name\n2,Arjun")

    assert find_record("1") is None


@pytest.mark.parametrize(("text", "expected_message"), INVALID_FILES)
def test_an_invalid_file_fails_with_its_cause(load_extract, text, expected_message):
    result = load_extract(text)

    assert result.exit_code == 1
    assert expected_message in result.output


@pytest.mark.parametrize("text", [text for text, _ in INVALID_FILES])
def test_an_invalid_file_keeps_the_previous_extract(load_extract, text):
    load_extract("ID,Name\n1,Anita")

    load_extract(text)

    assert find_record("1").name == "Anita"


def test_skip_invalid_loads_the_valid_rows(load_extract):
    result = load_extract("ID,Name\n1,Mira\n2,", "--skip-invalid")

    assert "Doctors loaded: 1. Invalid rows skipped: 1." in result.output
