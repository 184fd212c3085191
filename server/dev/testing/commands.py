"""The functions that tests call through `POST /__test__/<name>`, with a JSON array of arguments."""

import sys
import tracemalloc
from collections.abc import Callable
from typing import Any

from flask import current_app
from pydantic.alias_generators import to_camel
from redis import Redis
from sqlalchemy import insert, select

from callora.auth.models import AuthSession
from callora.auth.service import issue_access_token
from callora.config import get_settings
from callora.database import Base
from callora.extensions import db, socketio
from callora.sync.database_id import rotate_database_id
from callora.sync.events import disconnect_user
from callora.users.models import User
from dev.databases import delete_all_rows
from dev.testing.demo_cache import load_demo_company


def insert_rows(table_name: str, rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Insert `rows` with the model's defaults and return them. Keys are column names in camelCase."""
    if not rows:
        return []
    model = {mapper.class_.__tablename__: mapper.class_ for mapper in Base.registry.mappers}[table_name]
    columns = {to_camel(column.name): column for column in model.__table__.columns}
    inserted_rows = db.session.execute(
        insert(model).returning(*columns.values(), sort_by_parameter_order=True),
        [{columns[field].name: value for field, value in row.items()} for row in rows],
    ).all()
    db.session.commit()
    return [dict(zip(columns, row, strict=True)) for row in inserted_rows]


def reset_data() -> None:
    """Delete all rows, queued jobs and rate limit counters."""
    delete_all_rows()
    settings = get_settings()
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"*{settings.redis_namespace}*", count=1000):
            # The running worker needs its queue bindings.
            if b"_kombu.binding" not in key:
                redis.delete(key)


def broadcast_sync_event(scope: str) -> None:
    socketio.emit("sync", {"scope": scope})


def issue_access_tokens() -> dict[str, str]:
    """Create a session for every user, and return the access tokens by user ID."""
    sessions = [AuthSession(user=user) for user in db.session.scalars(select(User))]
    db.session.add_all(sessions)
    db.session.flush()
    tokens = {str(session.user_id): issue_access_token(session) for session in sessions}
    db.session.commit()
    return tokens


def stop_memory_trace() -> int:
    """Return the peak of the bytes that Python has allocated since `start_memory_trace`."""
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def read_worker_peak_memory() -> int:
    """Return the peak resident size of the Celery worker in bytes."""
    (stats,) = current_app.extensions["celery"].control.inspect(limit=1, timeout=10).stats().values()
    return int(stats["rusage"]["maxrss"]) * (1 if sys.platform == "darwin" else 1024)


COMMANDS: dict[str, Callable[..., object]] = {
    "broadcast_sync_event": broadcast_sync_event,
    "disconnect_user": disconnect_user,
    "insert_rows": insert_rows,
    "issue_access_tokens": issue_access_tokens,
    "load_demo_company": load_demo_company,
    "read_worker_peak_memory": read_worker_peak_memory,
    "reset_data": reset_data,
    "rotate_database_id": rotate_database_id,
    "start_memory_trace": tracemalloc.start,
    "stop_memory_trace": stop_memory_trace,
}
