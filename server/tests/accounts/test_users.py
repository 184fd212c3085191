import pytest

from tests.accounts.support import (
    PASSWORD,
    build_update,
    invite_user,
    log_in,
    pull_scope,
    send_concurrently,
    update_user,
)
from tests.factories import create_doctor, create_territory, create_user


@pytest.mark.parametrize("path", ["/users", "/territories", "/catalog"])
@pytest.mark.parametrize("role", ["rep", "manager"])
def test_other_roles_are_forbidden(create_client, role, path):
    assert create_client(create_user(role=role)).post(path, json={}).json["code"] == "forbidden"


def test_territory_change_resets_the_pull_of_former_colleagues(admin_client, create_client):
    rep = create_user()
    colleague_client = create_client(create_user(territory_id=rep.territory_id))
    cursor = pull_scope(colleague_client).json["cursor"]

    update_user(admin_client, rep, territoryId=create_territory().id)

    assert pull_scope(colleague_client, since=cursor).json["isReset"]


def test_promotion_to_admin_clears_manager_and_territory(admin_client):
    rep = create_user(manager_id=create_user(role="manager").id)

    update_user(admin_client, rep, role="admin")

    assert (rep.role, rep.manager_id, rep.territory_id) == ("admin", None, None)


def test_owner_of_doctors_cannot_become_an_admin(admin_client):
    rep = create_user()
    create_doctor(rep)

    assert update_user(admin_client, rep, role="admin").json.get("code") == "user_has_customers"


@pytest.mark.parametrize("depth", [0, 1, 3])
def test_cycle_of_managers_is_refused(admin_client, depth):
    director = descendant = create_user(role="manager")
    for _ in range(depth):
        descendant = create_user(role="manager", manager_id=descendant.id)

    assert update_user(admin_client, director, managerId=descendant.id).json["code"] == "manager_cycle"


def test_concurrent_updates_cannot_form_a_cycle(create_client, admin):
    first, second = create_user(role="manager"), create_user(role="manager")
    requests = [
        (create_client(admin), "PUT", f"/users/{user.id}", {"json": build_update(user, managerId=manager.id)})
        for user, manager in [(first, second), (second, first)]
    ]

    assert send_concurrently(*requests) == [200, 409]


@pytest.mark.parametrize("fields", [{"role": "rep"}, {"role": "manager", "active": False}])
def test_manager_must_be_an_active_manager(admin_client, fields):
    response = update_user(admin_client, create_user(), managerId=create_user(**fields).id)

    assert response.json["code"] == "invalid_manager"


def test_manager_with_active_reports_keeps_the_role(admin_client):
    manager = create_user(role="manager")
    create_user(manager_id=manager.id)

    assert update_user(admin_client, manager, role="rep").json["code"] == "manager_has_reports"


def test_disabled_reports_of_a_demoted_manager_move_up(admin_client):
    director = create_user(role="manager")
    manager = create_user(role="manager", manager_id=director.id)
    report = create_user(manager_id=manager.id, active=False)

    update_user(admin_client, manager, role="rep")

    assert report.manager_id == director.id


def test_last_admin_keeps_the_role(admin_client, admin):
    response = update_user(admin_client, admin, role="rep", territoryId=create_territory().id)

    assert response.json["code"] == "last_admin"


def test_invited_admin_does_not_count_as_another_admin(admin_client, admin):
    invite_user(admin_client, role="admin")

    assert admin_client.post(f"/users/{admin.id}/disable").json["code"] == "last_admin"


def test_two_admins_cannot_disable_each_other_concurrently(create_client, admin):
    other_admin = create_user(role="admin", password=PASSWORD)
    requests = [
        (create_client(actor), "POST", f"/users/{target.id}/disable", {})
        for actor, target in [(admin, other_admin), (other_admin, admin)]
    ]

    assert send_concurrently(*requests) == [204, 409]


def test_refused_update_changes_no_field(admin_client, admin):
    rep = create_user(name="Asha Verma")

    update_user(admin_client, rep, name="Asha Rao", email=admin.email)

    assert rep.name == "Asha Verma"


def test_sessions_stay_revoked_after_enabling(admin_client, create_client):
    rep = create_user(password=PASSWORD)
    rep_client = create_client(rep)

    admin_client.post(f"/users/{rep.id}/disable")
    admin_client.post(f"/users/{rep.id}/enable")

    assert pull_scope(rep_client).json["code"] == "session_expired"


def test_enabled_user_can_sign_in(admin_client, client):
    rep = create_user(password=PASSWORD, active=False)

    admin_client.post(f"/users/{rep.id}/enable")

    assert log_in(client, rep.email).status_code == 200
