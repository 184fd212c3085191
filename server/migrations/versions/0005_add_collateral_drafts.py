"""Add collateral drafts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "collateral_drafts",
        sa.Column("collateral_id", sa.Uuid(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column(
            "processing_state",
            sa.Enum("processing", "ready", "failed", name="processingstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("failure", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("upload_key", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempt_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["collateral_id"], ["collateral.id"], name=op.f("fk_collateral_drafts_collateral_id")
        ),
        sa.PrimaryKeyConstraint("collateral_id", name=op.f("pk_collateral_drafts")),
        sa.UniqueConstraint("upload_key", name=op.f("uq_collateral_drafts_upload_key")),
    )
    op.add_column(
        "collateral_versions", sa.Column("publisher_name", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "collateral_versions",
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column(
        "collateral_versions", sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=True)
    )
    op.add_column("collateral_versions", sa.Column("file_name", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("collateral_versions", "file_name")
    op.drop_column("collateral_versions", "content")
    op.drop_column("collateral_versions", "details")
    op.drop_column("collateral_versions", "publisher_name")
    op.drop_table("collateral_drafts")
