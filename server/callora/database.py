"""The declarative base and the columns that synced tables share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Double, Enum, MetaData, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class UuidModel(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class SyncedModel(UuidModel):
    """A table that devices pull. Call `acquire_sync_lock` before reading a row in order to change it."""

    __abstract__ = True

    sync_version: Mapped[int] = mapped_column(
        BigInteger, index=True, server_default=func.next_sync_version(), onupdate=func.next_sync_version()
    )


class EditableModel(SyncedModel):
    """A table that devices edit. Pushes merge into it field by field."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Maps a camelCase field name to the ISO 8601 time of its last edit.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    deleted_at: Mapped[datetime | None]
