from dataclasses import replace
from uuid import uuid4

import pytest

from tests.api.routes import ADMIN_ROUTES, PROTECTED_ROUTES, PUBLIC_ROUTES, ROUTES, list_routes
from tests.factories import create_user


def send_request(client, route):
    arguments = {name: uuid4() if f"<uuid:{name}>" in str(route) else 1 for name in route.rule.arguments}
    return client.open(route.build_path(arguments), method=route.method)


def test_every_route_of_the_app_is_listed(app):
    assert set(map(str, list_routes(app))) == set(map(str, ROUTES))


@pytest.mark.parametrize("route", PUBLIC_ROUTES, ids=str)
def test_public_route_needs_no_token(client, route):
    assert send_request(client, route).status_code != 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
def test_protected_route_refuses_a_missing_token(client, route):
    response = send_request(client, route)

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
def test_options_request_without_a_token_returns_no_data(client, route):
    response = send_request(client, replace(route, method="OPTIONS"))

    assert (response.status_code, response.data) == (200, b"")


@pytest.mark.parametrize("role", ["rep", "manager"])
@pytest.mark.parametrize("route", ADMIN_ROUTES, ids=str)
def test_admin_route_refuses_another_role(create_client, route, role):
    response = send_request(create_client(create_user(role=role)), route)

    assert (response.status_code, response.json["code"]) == (403, "forbidden")
