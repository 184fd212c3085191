"""Create the sequence and functions behind sync_version"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE sync_version_sequence")
    op.execute(
        "CREATE FUNCTION acquire_sync_lock() RETURNS void LANGUAGE sql AS 'SELECT pg_advisory_xact_lock(1)'"
    )
    op.execute(
        """
        CREATE FUNCTION next_sync_version() RETURNS bigint LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM acquire_sync_lock();
            RETURN nextval('sync_version_sequence');
        END $$
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION next_sync_version, acquire_sync_lock")
    op.execute("DROP SEQUENCE sync_version_sequence")
