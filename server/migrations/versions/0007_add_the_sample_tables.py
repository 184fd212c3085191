"""Add stock movements, sample flags and their reviews"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def create_authored_table(name: str, *columns: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        *columns,
        sa.Column("rep_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("territory_id", sa.Uuid(), sa.ForeignKey("territories.id"), nullable=False),
        sa.Column(
            "sync_version", sa.BigInteger(), server_default=sa.text("next_sync_version()"), nullable=False
        ),
    )
    for column in ["rep_id", "territory_id", "sync_version"]:
        op.create_index(f"ix_{name}_{column}", name, [column])


def upgrade() -> None:
    create_authored_table(
        "stock_movements",
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("lot_number", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_authored_table(
        "sample_flags",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("lot_number", sa.Text()),
        sa.Column("allowed_qty", sa.Integer(), nullable=False),
        sa.Column("given_qty", sa.Integer(), nullable=False),
    )
    create_authored_table(
        "sample_reviews",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_sample_lines_lot_number", "sample_lines", ["lot_number"])


def downgrade() -> None:
    op.drop_index("ix_sample_lines_lot_number")
    for table in ["sample_reviews", "sample_flags", "stock_movements"]:
        op.drop_table(table)
