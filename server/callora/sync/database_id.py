"""Identifies one history of the database, so that devices detect a restore."""

from hashlib import sha256

from sqlalchemy import text

from callora.extensions import db
from callora.sync.lock import acquire_sync_lock

# pg_restore changes the OID and a failover the timeline. Restores into two new clusters can produce
# equal OIDs, which the system identifier tells apart.
IDENTITY_QUERY = text(
    """
    SELECT concat_ws('/', system_identifier, 'sync_version_sequence'::regclass::oid,
                     left(pg_walfile_name(pg_current_wal_lsn()), 8))
    FROM pg_control_system()
    """
)


def read_database_id() -> str:
    identity: str = db.session.scalars(IDENTITY_QUERY).one()
    return sha256(identity.encode()).hexdigest()[:16]


def rotate_database_id() -> None:
    """Recreate the version sequence at its current value, which gives it a new OID."""
    acquire_sync_lock()
    next_version: int = db.session.scalars(text("SELECT nextval('sync_version_sequence')")).one()
    db.session.execute(text("DROP SEQUENCE sync_version_sequence"))
    db.session.execute(text(f"CREATE SEQUENCE sync_version_sequence START {next_version}"))
    db.session.commit()
