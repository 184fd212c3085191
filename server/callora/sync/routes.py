from typing import Any

import click
import orjson
from apiflask import APIBlueprint
from flask import Response, request

from callora.auth.guard import get_current_user
from callora.database import get_current_time
from callora.errors import ApiError
from callora.extensions import db
from callora.schemas import ApiSchema
from callora.sync.cursor import format_cursor
from callora.sync.database_id import read_database_id, rotate_database_id
from callora.sync.merge import format_instant
from callora.sync.pull import read_page
from callora.sync.pull_queue import delay_pulls
from callora.sync.push import push_records
from callora.sync.registry import PUSHED_TYPES
from callora.sync.schemas import DatabaseChangedResponse, PullQuery, PullResponse, PushRequest, PushResponse
from callora.sync.scope import Scope
from callora.sync.sync_times import list_team_sync_times, record_sync_time
from callora.sync.visibility import load_visibility

MAX_PUSH_RECORD_COUNT = 200
MAX_PUSH_BODY_BYTES = 10 * 1024 * 1024

DATABASE_CHANGED_RESPONSE: Any = {
    409: {
        "description": "`X-Database-Id` is outdated, because the database was restored",
        "content": {"application/json": {"schema": DatabaseChangedResponse.model_json_schema()}},
    }
}

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync", cli_group="sync")


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = MAX_PUSH_BODY_BYTES


class DatabaseChangedError(Exception):
    def __init__(self, database_id: str) -> None:
        super().__init__(f"X-Database-Id differs from the current databaseId {database_id}")
        self.database_id = database_id


@blueprint.errorhandler(DatabaseChangedError)
def render_database_changed_error(error: DatabaseChangedError) -> tuple[Response, int]:
    return render_response({"code": "database_changed", "message": str(error)}, error.database_id), 409


def verify_database_id() -> str:
    database_id = read_database_id()
    if request.headers.get("X-Database-Id") not in (None, "", database_id):
        raise DatabaseChangedError(database_id)
    return database_id


def render_response(body: dict[str, Any], database_id: str) -> Response:
    return Response(
        orjson.dumps(body | {"serverTime": format_instant(get_current_time()), "databaseId": database_id}),
        mimetype="application/json",
        # The phones' HTTP caches are not encrypted.
        headers={"Cache-Control": "no-store"},
    )


@blueprint.post("/push")
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
@blueprint.doc(responses=DATABASE_CHANGED_RESPONSE)
def push_changes(body: ApiSchema) -> Response:
    """Store up to 200 records. Each one is validated and answered separately."""
    items = {record_type: getattr(body, record_type.name) for record_type in PUSHED_TYPES}
    record_count = sum(map(len, items.values()))
    if record_count > MAX_PUSH_RECORD_COUNT:
        message = f"The request holds {record_count} records; the limit is {MAX_PUSH_RECORD_COUNT}"
        raise ApiError(422, "invalid_request", message)
    with delay_pulls():
        database_id = verify_database_id()
        results = push_records(load_visibility(get_current_user().id), items)
    return render_response({"results": results}, database_id)


@blueprint.get("/pull")
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
@blueprint.doc(responses=DATABASE_CHANGED_RESPONSE)
def pull_changes(query: PullQuery) -> Response:
    """Read one page of the visible records that changed after the cursor `since`."""
    user_id = get_current_user().id
    database_id = verify_database_id()
    visibility = load_visibility(user_id)
    page = read_page(visibility, query.scope, query.since, query.limit)
    # Ends the snapshot of `start_pull`, in which two devices of one user could not both write the sync time.
    db.session.commit()

    user_sync_times = []
    if query.scope == Scope.TX and not page.has_more:
        record_sync_time(user_id)
        user_sync_times = list_team_sync_times(visibility)
        db.session.commit()
    body = {
        "records": page.records,
        "cursor": format_cursor(page.cursor),
        "prefetchCursor": page.prefetch_cursor and format_cursor(page.prefetch_cursor),
        "hasMore": page.has_more,
        "isReset": page.is_reset,
        "remainingCount": page.cursor.remaining_count,
        "userSyncTimes": user_sync_times,
    }
    return render_response(body, database_id)


@blueprint.cli.command("rotate-database-id")
def run_database_id_rotation() -> None:
    """Make every device push its records again. Run it after restoring a disk snapshot."""
    rotate_database_id()
    click.echo(f"databaseId is now {read_database_id()}")
