from alembic import context
from sqlalchemy import NullPool, create_engine

from callora.database import Base
from callora.engine import TIME_ZONE_OPTION
from callora.extensions import db

# A separate engine, because a migration may exceed the timeouts of the application's engine.
engine = create_engine(db.engine.url, poolclass=NullPool, connect_args={"options": TIME_ZONE_OPTION})

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
