import pytest

from tests.factories import create_user


@pytest.fixture
def rep_client(create_client, load_extract):
    load_extract("ID,Name,Specialty\nKMC/2011/482,Dr. Mira Test,Cardiology")
    return create_client(create_user())


def test_returns_the_record(rep_client):
    assert rep_client.get("/registry/KMC%2F2011%2F482").json == {
        "registryId": "KMC/2011/482",
        "name": "Dr. Mira Test",
        "specialty": "Cardiology",
        "clinic": "",
        "address": "",
        "phone": "",
    }


def test_ignores_case_and_spaces(rep_client):
    assert rep_client.get("/registry/kmc%20%2F2011%2F482%20").status_code == 200


@pytest.mark.parametrize("registry_id", ["KMC-1", "%00", "%25"])
def test_an_unknown_id_is_not_found(rep_client, registry_id):
    response = rep_client.get(f"/registry/{registry_id}")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_requires_a_token(client):
    assert client.get("/registry/KMC-1").status_code == 401
