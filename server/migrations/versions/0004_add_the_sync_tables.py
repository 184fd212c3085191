"""Add the sync tables, the order of child rows and the plan's unique index"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

CHILD_TABLES = ["sample_lines", "view_events", "form_answers", "rcpa_lines"]


def upgrade() -> None:
    op.create_table(
        "user_sync_times",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "former_territories",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("territory_id", sa.Uuid(), sa.ForeignKey("territories.id"), primary_key=True),
    )
    for table in CHILD_TABLES:
        op.add_column(table, sa.Column("sort_order", sa.Integer(), server_default="0", nullable=False))
    op.create_index(
        "ix_view_events_outside_call", "view_events", ["sync_version"], postgresql_where="call_id IS NULL"
    )
    op.create_index(
        "uq_call_plans_rep_id_doctor_id_date",
        "call_plans",
        ["rep_id", "doctor_id", "date"],
        unique=True,
        postgresql_where="deleted_at IS NULL",
    )


def downgrade() -> None:
    op.drop_index("uq_call_plans_rep_id_doctor_id_date")
    op.drop_index("ix_view_events_outside_call")
    for table in CHILD_TABLES:
        op.drop_column(table, "sort_order")
    op.drop_table("former_territories")
    op.drop_table("user_sync_times")
