from datetime import datetime

from sqlalchemy import inspect, text

from callora.audit.models import AuditEvent
from callora.database import Base
from callora.extensions import db
from dev.databases import delete_audit_events
from dev.demo.company import seed_demo_company


def copy_from_cache(table_name: str) -> None:
    db.session.execute(text(f"INSERT INTO {table_name} TABLE demo_cache.{table_name}"))


def load_demo_company() -> None:
    """Seed the demo company on the first call. Later calls copy its rows back from the demo_cache schema."""
    table_names = [table.name for table in Base.metadata.sorted_tables]
    if inspect(db.engine).has_schema("demo_cache"):
        table_names.remove(AuditEvent.__tablename__)
        for name in table_names:
            copy_from_cache(name)
        # Replaces the events that the copies added.
        delete_audit_events()
        copy_from_cache(AuditEvent.__tablename__)
    else:
        seed_demo_company(datetime.now().astimezone())
        db.session.execute(text("CREATE SCHEMA demo_cache"))
        for name in table_names:
            db.session.execute(text(f"CREATE TABLE demo_cache.{name} AS TABLE {name}"))
    db.session.execute(text("ANALYZE"))
    db.session.commit()
