from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import Base


class AuditedType(StrEnum):
    DOCTOR = "doctor"
    USER = "user"
    TERRITORY = "territory"
    CATALOG_ENTRY = "catalogEntry"
    COLLATERAL = "collateral"
    COLLATERAL_DRAFT = "collateralDraft"
    STOCK_MOVEMENT = "stockMovement"


class AuditAction(StrEnum):
    INSERT = "insert"
    UPDATE = "update"
    DELETE = "delete"


class AuditEvent(Base):
    """Triggers on the audited tables insert the rows, and another trigger refuses every other write.

    The table has no foreign keys, so that an event outlives its record.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index("ix_audit_events_record", "record_id", "recorded_at", "id"),
        Index("ix_audit_events_admin", "recorded_at", "id", postgresql_where="record_type <> 'doctor'"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recorded_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    # The time of the edit on the device, for a record that can be edited offline.
    edited_at: Mapped[datetime | None]
    # None for a job, a command or direct SQL.
    actor_id: Mapped[UUID | None]
    actor_name: Mapped[str | None]
    action: Mapped[AuditAction]
    record_type: Mapped[AuditedType]
    record_id: Mapped[UUID]
    record_name: Mapped[str]
    # Both map the camelCase name of each changed field to its value.
    old_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    new_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
