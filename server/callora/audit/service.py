"""Reads the audit trail."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, or_, select, tuple_, union_all

from callora.audit.models import AuditedType, AuditEvent
from callora.audit.schemas import AuditEventRecord, AuditLogQuery, AuditPage, AuditPageQuery
from callora.collateral.models import Collateral
from callora.extensions import db
from callora.territories.models import Territory
from callora.users.models import User

REFERENCE_FIELDS = ("managerId", "ownerId", "parentId", "repId", "territoryId")


def list_referenced_ids(values: dict[str, Any]) -> Iterator[UUID]:
    for field, value in values.items():
        if value and field in REFERENCE_FIELDS:
            yield UUID(value)
        elif value and field.endswith(".hotspots"):
            yield from (UUID(hotspot["formId"]) for hotspot in value if hotspot.get("formId"))


def find_referenced_names(events: Sequence[AuditEvent]) -> dict[str, str]:
    ids = {
        referenced_id
        for event in events
        for values in (event.old_values, event.new_values)
        for referenced_id in list_referenced_ids(values)
    }
    statement = union_all(
        select(User.id, User.name).where(User.id.in_(ids)),
        select(Territory.id, Territory.name).where(Territory.id.in_(ids)),
        select(Collateral.id, Collateral.title).where(Collateral.id.in_(ids)),
    )
    return {str(row.id): row.name for row in db.session.execute(statement)}


def read_page(conditions: Sequence[ColumnElement[bool]], query: AuditPageQuery) -> AuditPage:
    statement = select(AuditEvent).where(*conditions)
    total_count = None
    if query.cursor is None:
        total_count = db.session.scalar(select(func.count(AuditEvent.id)).where(*conditions))
    else:
        cursor_time = select(AuditEvent.recorded_at).where(AuditEvent.id == query.cursor).correlate(None)
        cursor_key = tuple_(cursor_time.scalar_subquery(), literal(query.cursor))
        statement = statement.where(tuple_(AuditEvent.recorded_at, AuditEvent.id) < cursor_key)
    statement = statement.order_by(AuditEvent.recorded_at.desc(), AuditEvent.id.desc())
    rows = db.session.scalars(statement.limit(query.limit + 1)).all()
    events = rows[: query.limit]
    return AuditPage(
        events=[AuditEventRecord.model_validate(event) for event in events],
        names=find_referenced_names(events),
        next_cursor=events[-1].id if len(rows) > query.limit else None,
        total_count=total_count,
    )


def read_admin_events(query: AuditLogQuery) -> AuditPage:
    """Exclude the events of doctors, whom an admin may not read."""
    conditions = [AuditEvent.record_type != AuditedType.DOCTOR]
    if query.record_type:
        conditions.append(AuditEvent.record_type == query.record_type)
    if query.since:
        conditions.append(AuditEvent.recorded_at >= query.since)
    if query.search:
        conditions.append(
            or_(
                AuditEvent.actor_name.icontains(query.search, autoescape=True),
                AuditEvent.record_name.icontains(query.search, autoescape=True),
            )
        )
    return read_page(conditions, query)


def read_doctor_events(doctor_id: UUID, query: AuditPageQuery) -> AuditPage:
    # Devices choose doctor IDs, so record_id alone could match a record of another type.
    return read_page([AuditEvent.record_type == AuditedType.DOCTOR, AuditEvent.record_id == doctor_id], query)
