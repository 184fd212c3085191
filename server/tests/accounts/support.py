import re
from concurrent.futures import ThreadPoolExecutor
from time import monotonic

from sqlalchemy import text

from callora.extensions import db
from callora.mail.tasks import send_due_mail
from callora.sync.lock import acquire_sync_lock
from callora.users.models import User
from tests.factories import create_territory

PASSWORD = "old password 1"
NEW_PASSWORD = "new password 2"
TIMEOUT_SECONDS = 60
BLOCKED_TRANSACTION_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


class FakeTransport:
    def __init__(self):
        self.messages = []
        self.errors_by_recipient = {}

    def send_message(self, message):
        if error := self.errors_by_recipient.get(message.recipients[0]):
            raise error
        self.messages.append(message)

    def receive_messages(self):
        db.session.commit()
        send_due_mail.run()
        return self.messages

    def receive_token(self):
        return extract_token(self.receive_messages()[-1].body)


def extract_token(body):
    return re.search(r"/password#(\S+)", body)[1]


def build_invitation(**fields):
    defaults = {"name": "Asha Verma", "email": "asha@example.com", "role": "rep"}
    return defaults | {"territoryId": create_territory().id} | fields


def invite_user(admin_client, **fields):
    response = admin_client.post("/users", json=build_invitation(**fields))
    assert response.status_code == 201, response.json
    return db.session.get_one(User, response.json["id"])


def build_update(user, **fields):
    current_fields = {"name": user.name, "email": user.email, "role": user.role}
    return current_fields | {"managerId": user.manager_id, "territoryId": user.territory_id} | fields


def update_user(admin_client, user, **fields):
    return admin_client.put(f"/users/{user.id}", json=build_update(user, **fields))


def log_in(client, email, password=PASSWORD, **options):
    return client.post("/auth/login", json={"email": email, "password": password}, **options)


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", json={"email": email}, **options)


def set_password(client, token, password=NEW_PASSWORD):
    return client.post("/password", data={"token": token, "password": password, "confirmation": password})


def pull_scope(client, scope="master", since=""):
    return client.get("/sync/pull", query_string={"scope": scope, "since": since})


def send_concurrently(*requests):
    """Hold the sync lock until every request waits for it, then return the sorted status codes."""

    def send_request(client, method, path, options):
        with client.application.app_context():
            return client.open(path, method=method, **options).status_code

    acquire_sync_lock()
    deadline = monotonic() + TIMEOUT_SECONDS
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(send_request, *request) for request in requests]
        try:
            while db.session.scalar(BLOCKED_TRANSACTION_COUNT) < len(requests):
                assert monotonic() < deadline, "A request did not wait for the sync lock"
        finally:
            db.session.commit()
        return sorted(future.result() for future in futures)
