import pytest

from callora.database import get_current_time
from tests.factories import create_doctor, create_user
from tests.imports.files import build_csv, build_doctor_csv, post_file

MIRA_FILE = build_doctor_csv({"Name": "Dr. Mira Test"})


@pytest.mark.parametrize(
    ("first_doctor", "second_doctor", "expected_status"),
    [
        ({"Name": "Dr. Renée Faure"}, {"Name": "DR RENEE  FAURE"}, "duplicate"),
        ({"Name": "Anita D'Souza"}, {"Name": "Anita D\u2019Souza"}, "duplicate"),
        ({"Name": "Mira Test"}, {"Name": "Test, Mira"}, "duplicate"),
        ({"Clinic": "Park Clinic"}, {"Name": "M. Test", "Clinic": "park clinic"}, "duplicate"),
        ({"Phone": "+91 98455 50122"}, {"Name": "M. Test", "Phone": "09845550122"}, "duplicate"),
        ({"Clinic": "Park Clinic"}, {"Name": "M. Test", "Clinic": "Hill Clinic"}, "new"),
        ({"Reg no": "kmc 7"}, {"Name": "Mira Rao", "Reg no": "KMC7"}, "duplicate"),
        ({"Reg no": "KMC7"}, {"Reg no": "KMC8"}, "new"),
        ({"Reg no": "KMC7"}, {}, "duplicate"),
        ({}, {"Reg no": "KMC7"}, "duplicate"),
        ({"Class": "Gold"}, {}, "new"),
    ],
)
def test_compares_a_doctor_with_earlier_rows(preview_doctors, first_doctor, second_doctor, expected_status):
    assert (
        preview_doctors(build_doctor_csv(first_doctor, second_doctor))["rows"][1]["status"] == expected_status
    )


def test_a_duplicate_names_the_earlier_row(preview_doctors):
    assert preview_doctors(build_doctor_csv({}, {}))["rows"][1]["duplicateOf"]["rowNumber"] == 2


@pytest.mark.parametrize(
    ("address", "expected_status"),
    [("3 quay road kochi", "duplicate"), ("", "duplicate"), ("7 Mill Lane", "new")],
)
def test_the_address_distinguishes_chemists_of_one_name(upload_file, address, expected_status):
    content = build_csv([["Pharmacy", "Address"], ["Medico", "3 Quay Road, Kochi"], ["MEDICO", address]])

    assert upload_file("chemists/preview", content).json["rows"][1]["status"] == expected_status


def test_matches_a_colleagues_doctor_in_the_territory(preview_doctors, rep):
    create_doctor(create_user(territory_id=rep.territory_id), name="Mira Test")

    assert preview_doctors(MIRA_FILE)["rows"][0]["status"] == "duplicate"


def test_reports_that_the_matching_doctor_is_inactive(preview_doctors, rep):
    create_doctor(rep, name="Mira Test", active=False)

    assert preview_doctors(MIRA_FILE)["rows"][0]["duplicateOf"]["active"] is False


def test_ignores_a_deleted_doctor(preview_doctors, rep):
    create_doctor(rep, name="Mira Test", deleted_at=get_current_time())

    assert preview_doctors(MIRA_FILE)["rows"][0]["status"] == "new"


def test_ignores_a_doctor_that_only_the_manager_can_see(create_client):
    manager = create_user(role="manager")
    owner = create_user(manager_id=manager.id)
    create_doctor(manager, name="Mira Test")

    response = post_file(create_client(manager), "doctors/preview", MIRA_FILE, ownerId=str(owner.id))

    assert response.json["rows"][0]["status"] == "new"
