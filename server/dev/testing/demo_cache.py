from datetime import datetime

from sqlalchemy import inspect, text

from callora.database import Base
from callora.extensions import db
from dev.demo.company import seed_demo_company


def load_demo_company() -> None:
    """Seed the demo company on the first call. Later calls copy its rows back from the demo_cache schema."""
    table_names = [table.name for table in Base.metadata.sorted_tables]
    if inspect(db.engine).has_schema("demo_cache"):
        statements = [f"INSERT INTO {name} TABLE demo_cache.{name}" for name in table_names]
    else:
        seed_demo_company(datetime.now().astimezone())
        statements = ["CREATE SCHEMA demo_cache"]
        statements += [f"CREATE TABLE demo_cache.{name} AS TABLE {name}" for name in table_names]
    for statement in [*statements, "ANALYZE"]:
        db.session.execute(text(statement))
    db.session.commit()
