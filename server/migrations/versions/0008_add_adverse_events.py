"""Add adverse events"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "adverse_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("rep_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("territory_id", sa.Uuid(), sa.ForeignKey("territories.id"), nullable=False, index=True),
        sa.Column("call_id", sa.Uuid()),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("product", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_serious", sa.Boolean()),
        sa.Column("reporter_type", sa.String(32)),
        sa.Column("reporter_name", sa.Text(), nullable=False),
        sa.Column("reporter_contact", sa.Text(), nullable=False),
        sa.Column("patient_age_group", sa.String(32)),
        sa.Column("patient_sex", sa.String(32)),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("forwarded_at", sa.DateTime(timezone=True), index=True),
        sa.Column("mail_id", sa.Uuid(), sa.ForeignKey("outgoing_mails.id"), index=True),
        sa.Column(
            "sync_version",
            sa.BigInteger(),
            server_default=sa.text("next_sync_version()"),
            nullable=False,
            index=True,
        ),
    )


def downgrade() -> None:
    op.drop_table("adverse_events")
