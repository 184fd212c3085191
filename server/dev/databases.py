"""Creates, empties and drops the databases of development and test runs."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import delete, make_url, text

from callora.audit.models import AuditEvent
from callora.database import Base
from callora.extensions import db
from callora.sync.lock import acquire_sync_lock

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/callora_dev")
DATABASE_NAME = make_url(DATABASE_URL).database or "callora_dev"
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
CONNECT_TIMEOUT_SECONDS = 5


def build_database_url(database_name: str) -> str:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def require_services() -> None:
    """Exit with one sentence if PostgreSQL or Redis is unreachable. `make_url` masks the password."""
    try:
        psycopg.connect(build_database_url("postgres"), connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(DATABASE_URL)}: "
            "start it, or set DATABASE_URL to a running server and a role with CREATEDB."
        )
    try:
        with Redis.from_url(REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError:
        sys.exit(f"Cannot connect to Redis at {make_url(REDIS_URL)}: start it, or set REDIS_URL.")


def create_database(database_name: str) -> None:
    """Create the database unless it exists."""
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(
                f"Cannot create database {database_name}: grant CREATEDB to role {connection.info.user}."
            )


def drop_database(database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))


def delete_redis_namespace(namespace: str) -> None:
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"*{namespace}*", count=1000):
            redis.delete(key)


@contextmanager
def allow_audit_changes() -> Iterator[None]:
    """Disable the append-only trigger for a block inside one transaction."""
    db.session.execute(text("ALTER TABLE audit_events DISABLE TRIGGER refuse_audit_change"))
    yield
    db.session.flush()
    db.session.execute(text("ALTER TABLE audit_events ENABLE TRIGGER refuse_audit_change"))


def delete_audit_events() -> None:
    with allow_audit_changes():
        db.session.execute(delete(AuditEvent))


def delete_all_rows() -> None:
    db.session.rollback()
    acquire_sync_lock()
    for table in reversed(Base.metadata.sorted_tables):
        if table.name != AuditEvent.__tablename__:
            db.session.execute(table.delete())
    # Last, because the other deletions add events.
    delete_audit_events()
    db.session.commit()
