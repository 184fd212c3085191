import pytest

from tests.accounts.support import pull_scope
from tests.factories import create_user


@pytest.fixture
def product_path(admin_client):
    return f"/catalog/{admin_client.post('/catalog', json={'kind': 'product', 'name': 'Tensora'}).json['id']}"


def pull_entry(client):
    [entry] = pull_scope(client).json["records"]["catalogEntries"]
    return entry


def test_product_settings_reach_a_representative(admin_client, create_client, product_path):
    fields = {"competitorBrands": ["Pressol"], "yearlySampleLimit": 12, "requiresSignature": True}

    admin_client.put(product_path, json=fields)

    assert fields.items() <= pull_entry(create_client(create_user())).items()


def test_brands_that_differ_in_case_are_merged(admin_client, product_path):
    response = admin_client.put(product_path, json={"competitorBrands": ["Pressol", " PRESSOL", "Vasonil"]})

    assert response.json["competitorBrands"] == ["Pressol", "Vasonil"]


def test_entry_cannot_be_renamed(admin_client, product_path):
    assert list(admin_client.put(product_path, json={"name": "Tensora XR"}).json["fieldErrors"]) == ["name"]


def test_retired_entry_still_syncs(admin_client, product_path):
    admin_client.post(f"{product_path}/retire")

    assert pull_entry(admin_client)["isRetired"]


def test_retired_entry_can_be_restored(admin_client, product_path):
    admin_client.post(f"{product_path}/retire")
    admin_client.post(f"{product_path}/restore")

    assert not pull_entry(admin_client)["isRetired"]


@pytest.mark.parametrize(("kind", "expected_status"), [("product", 409), ("topic", 201)])
def test_names_are_unique_per_kind(admin_client, product_path, kind, expected_status):
    assert (
        admin_client.post("/catalog", json={"kind": kind, "name": "TENSORA"}).status_code == expected_status
    )
