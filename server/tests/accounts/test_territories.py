import pytest

from callora.chemists.models import Chemist
from tests.accounts.support import build_invitation, pull_scope, send_concurrently
from tests.factories import create_doctor, create_territory, create_user, save_row


def test_new_territory_reaches_the_device_with_its_parent(admin_client):
    parent = create_territory()

    admin_client.post("/territories", json={"name": "Mysuru", "parentId": parent.id})

    territories = pull_scope(admin_client).json["records"]["territories"]
    assert {record["name"]: record["parentId"] for record in territories}["Mysuru"] == str(parent.id)


def test_duplicate_name_ignores_case(admin_client):
    create_territory(name="Mysuru")

    assert admin_client.post("/territories", json={"name": "mysuru"}).json["code"] == "territory_name_taken"


def test_territory_cannot_move_below_its_descendant(admin_client):
    root = create_territory()
    descendant = create_territory(parent_id=create_territory(parent_id=root.id).id)

    response = admin_client.put(
        f"/territories/{root.id}", json={"name": root.name, "parentId": descendant.id}
    )

    assert response.json["code"] == "territory_cycle"


def test_concurrent_moves_cannot_form_a_cycle(create_client, admin):
    first, second = create_territory(), create_territory()
    requests = [
        (
            create_client(admin),
            "PUT",
            f"/territories/{child.id}",
            {"json": {"name": child.name, "parentId": parent.id}},
        )
        for child, parent in [(first, second), (second, first)]
    ]

    assert send_concurrently(*requests) == [200, 409]


@pytest.mark.parametrize(
    "create_dependent",
    [
        lambda territory_id: create_territory(parent_id=territory_id),
        lambda territory_id: create_user(territory_id=territory_id),
        lambda territory_id: create_doctor(create_user(), territory_id=territory_id),
        lambda territory_id: save_row(
            Chemist, {"owner_id": create_user().id, "territory_id": territory_id}, {"name": "Medico"}
        ),
    ],
    ids=["child", "user", "doctor", "chemist"],
)
def test_territory_in_use_cannot_be_deleted(admin_client, create_dependent):
    territory = create_territory()
    create_dependent(territory.id)

    assert admin_client.delete(f"/territories/{territory.id}").json["code"] == "territory_in_use"


def test_deleted_territory_cannot_be_assigned(admin_client):
    territory = create_territory()
    admin_client.delete(f"/territories/{territory.id}")

    response = admin_client.post("/users", json=build_invitation(territoryId=territory.id))

    assert response.json["code"] == "territory_not_found"
