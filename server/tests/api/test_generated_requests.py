"""No request generated from the OpenAPI document causes a server error.

For a longer search: PROPERTY_SEED=7 PROPERTY_EXAMPLE_COUNT=500 pytest tests/api
"""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from sqlalchemy import select

from callora.auth.guard import REFRESH_TOKEN_ENDPOINTS
from callora.auth.service import create_session, issue_access_token, issue_refresh_token
from callora.catalog.models import CatalogEntry
from callora.chemists.models import Chemist
from callora.collateral.uploads import process_pending_upload
from callora.extensions import db
from callora.passwords.links import add_reset_link, create_signer
from callora.passwords.models import PasswordLink
from tests.api.routes import ADMIN_ROUTES, NON_ADMIN_ROUTES, PUBLIC_ROUTES
from tests.api.strategies import DOCUMENT, STORED_IDS, encode_fields, generate_requests, generate_values
from tests.collateral.api import RATING_FIELD, AdminApi
from tests.collateral.files import build_image_deck
from tests.factories import create_call, create_doctor, create_territory, create_user, save_row

SEED = int(os.environ.get("PROPERTY_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "20"))
PUSH_LIST_SCHEMAS = DOCUMENT["components"]["schemas"]["PushRequest"]["properties"]


@pytest.fixture
def users(create_client):
    """Stores rows with STORED_IDS, and returns one user for each role."""
    first_id, second_id = STORED_IDS
    admin = create_user(role="admin")
    manager = create_user(id=second_id, role="manager", territory_id=create_territory(id=second_id).id)
    rep = create_user(id=first_id, manager_id=second_id, territory_id=create_territory(id=first_id).id)
    create_call(rep, create_doctor(rep, id=first_id), id=first_id)
    save_row(Chemist, {"id": first_id, "owner_id": first_id, "territory_id": first_id, "name": "Lake"}, {})
    save_row(CatalogEntry, {"id": first_id, "kind": "product", "name": "Tensora"}, {})

    admin_api = AdminApi(create_client(admin))
    deck = admin_api.post_file(build_image_deck(), id=str(first_id)).json
    process_pending_upload(first_id)
    assert admin_api.publish_draft(deck).json["id"] == str(first_id)
    admin_api.publish_draft(admin_api.post_form([RATING_FIELD], id=str(second_id)).json)
    return {"admin": admin, "manager": manager, "rep": rep}


def assert_no_server_error(client, requests, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # Keeps these requests out of the per-address rate limits of other tests.
    client.environ_base["REMOTE_ADDR"] = "127.0.0.2"

    # The examples of a test share one database, so replaying one to shrink it could change its result.
    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(requests)
    def check_request(request):
        with client.open(**request, headers=headers) as response:
            assert response.status_code < 500

    check_request()


@pytest.mark.parametrize("route", PUBLIC_ROUTES, ids=str)
def test_public_route_has_no_server_error(client, route):
    assert_no_server_error(client, generate_requests(route))


@pytest.mark.parametrize("route", ADMIN_ROUTES, ids=str)
def test_admin_route_has_no_server_error(client, users, route):
    assert_no_server_error(
        client, generate_requests(route), issue_access_token(create_session(users["admin"]))
    )


@pytest.mark.parametrize("role", ["rep", "manager", "admin"])
@pytest.mark.parametrize("route", NON_ADMIN_ROUTES, ids=str)
def test_non_admin_route_has_no_server_error(client, users, route, role):
    issue_token = (
        issue_refresh_token if route.rule.endpoint in REFRESH_TOKEN_ENDPOINTS else issue_access_token
    )

    assert_no_server_error(client, generate_requests(route), issue_token(create_session(users[role])))


@pytest.mark.parametrize("role", ["rep", "manager"])
@pytest.mark.parametrize("type_name", PUSH_LIST_SCHEMAS)
def test_push_of_one_record_type_has_no_server_error(client, users, type_name, role):
    record_lists = generate_values(PUSH_LIST_SCHEMAS[type_name] | {"minItems": 1, "maxItems": 3})
    requests = record_lists.map(
        lambda items: {"method": "POST", "path": "/sync/push", "json": {type_name: items}}
    )

    assert_no_server_error(client, requests, issue_access_token(create_session(users[role])))


def test_password_form_has_no_server_error(client):
    add_reset_link(create_user())
    token = create_signer().sign(db.session.scalar(select(PasswordLink.id)).hex).decode()
    properties = {
        "token": {"const": token},
        "password": {"type": "string"},
        "confirmation": {"type": "string"},
    }
    forms = generate_values({"type": "object", "properties": properties, "required": ["token"]})
    requests = forms.map(lambda form: {"method": "POST", "path": "/password", "data": encode_fields(form)})

    assert_no_server_error(client, requests)
