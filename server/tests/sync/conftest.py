import pytest

from callora.extensions import db
from callora.sync.departures import record_departure
from callora.sync.lock import acquire_sync_lock
from tests.factories import create_user


class SyncClient:
    """Calls the sync endpoints as one user."""

    def __init__(self, user, http):
        self.user = user
        self.user_id = str(user.id)
        self.http = http

    @property
    def territory_id(self):
        return str(self.user.territory_id)

    def push_records(self, **lists):
        response = self.http.post("/sync/push", json=lists)
        assert response.status_code == 200, response.json
        return response.json["results"]

    def push_record(self, type_name, record):
        [result] = self.push_records(**{type_name: [record]})
        return result

    def store_record(self, type_name, record):
        result = self.push_record(type_name, record)
        assert result["status"] == "accepted", result
        return record

    def pull_page(self, scope, **query):
        response = self.http.get("/sync/pull", query_string={"scope": scope, **query})
        assert response.status_code == 200, response.json
        return response.json

    def pull_all_records(self):
        return self.pull_page("master")["records"] | self.pull_page("tx")["records"]

    def pull_records(self, type_name):
        return self.pull_all_records().get(type_name, [])

    def pull_record(self, type_name):
        [record] = self.pull_records(type_name)
        return record

    def pull_ids(self, type_name):
        return {record["id"] for record in self.pull_records(type_name)}

    def move_to_territory(self, territory_id):
        acquire_sync_lock()
        record_departure([self.user.territory_id], self.user.id)
        self.user.territory_id = territory_id
        db.session.commit()


@pytest.fixture
def create_sync_client(create_client):
    def create_client_for_new_user(**user_fields):
        user = create_user(**user_fields)
        return SyncClient(user, create_client(user))

    return create_client_for_new_user


@pytest.fixture
def director(create_sync_client):
    return create_sync_client(role="manager")


@pytest.fixture
def manager(create_sync_client, director):
    return create_sync_client(role="manager", manager_id=director.user.id)


@pytest.fixture
def rep(create_sync_client, manager):
    return create_sync_client(manager_id=manager.user.id)


@pytest.fixture
def same_territory_rep(create_sync_client, manager, rep):
    return create_sync_client(manager_id=manager.user.id, territory_id=rep.user.territory_id)


@pytest.fixture
def same_team_rep(create_sync_client, manager):
    return create_sync_client(manager_id=manager.user.id)


@pytest.fixture
def other_manager(create_sync_client):
    return create_sync_client(role="manager")


@pytest.fixture
def other_team_rep(create_sync_client, other_manager):
    return create_sync_client(manager_id=other_manager.user.id)


@pytest.fixture
def admin(create_sync_client):
    return create_sync_client(role="admin")
