"""Turns the events that seeding caused into a history with authors, dates and later edits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import select

from callora.audit.models import AuditAction, AuditedType, AuditEvent
from callora.collateral.models import Collateral
from callora.extensions import db
from callora.samples.models import StockMovement
from callora.users.models import Role, User
from dev.databases import allow_audit_changes
from dev.demo.context import HISTORY_DAY_COUNT, DemoContext
from dev.demo.doctors import FEATURED_DOCTOR_NAME
from dev.demo.geography import Position, draw_position_at_distance

EDITED_DOCTOR_FRACTION = 0.1


def add_later_edit(context: DemoContext, insertion: AuditEvent, actor: User, **old_values: Any) -> AuditEvent:
    """Give `insertion` the `old_values`, and add the edit that leads to the seeded values."""
    day = context.today - timedelta(days=context.random.randint(1, HISTORY_DAY_COUNT))
    edit = AuditEvent(
        recorded_at=context.build_local_time(day, context.random.uniform(10, 17)),
        actor_id=actor.id,
        actor_name=actor.name,
        action=AuditAction.UPDATE,
        record_type=insertion.record_type,
        record_id=insertion.record_id,
        record_name=insertion.record_name,
        old_values=old_values,
        new_values={field: insertion.new_values.get(field) for field in old_values},
    )
    db.session.add(edit)
    insertion.new_values = insertion.new_values | old_values
    return edit


def add_doctor_edits(context: DemoContext, insertion: AuditEvent, owner: User) -> None:
    values = insertion.new_values
    manager = db.session.get_one(User, owner.manager_id)
    add_later_edit(context, insertion, manager, **{"class": "C" if values["class"] == "B" else "B"})
    add_later_edit(context, insertion, owner, interests=values["interests"][:1])
    if position := values.get("position"):
        origin = Position(position["lat"], position["lng"])
        old_position = draw_position_at_distance(context, origin, context.random.uniform(60, 900))
        retag = add_later_edit(context, insertion, owner, position=old_position._asdict())
        retag.recorded_at = datetime.fromisoformat(position["taggedAt"])


def align_content_events(events: Sequence[AuditEvent], admin: User) -> None:
    """Make the events of each published item agree with the publisher and dates of its versions."""
    for item in db.session.scalars(select(Collateral).where(Collateral.version > 0)):
        publication_times = {version.version: version.published_at for version in item.versions}
        event_time = publication_times[item.version] + timedelta(hours=1)
        for event in reversed([event for event in events if event.record_id == item.id]):
            event_time = publication_times.get(
                event.new_values.get("version", 0), event_time - timedelta(minutes=1)
            )
            event.recorded_at = event_time
        for version in item.versions:
            version.publisher_name = admin.name


def rewrite_audit_trail(context: DemoContext) -> None:
    users = {str(user.id): user for user in db.session.scalars(select(User))}
    admin = next(user for user in users.values() if user.role == Role.ADMIN)
    movements = {movement.id: movement for movement in db.session.scalars(select(StockMovement))}
    start_time = context.build_local_time(context.today - timedelta(days=HISTORY_DAY_COUNT + 15), 9)
    events = db.session.scalars(select(AuditEvent).order_by(AuditEvent.id)).all()
    with allow_audit_changes():
        for index, event in enumerate(events):
            actor = admin
            event.recorded_at = start_time + timedelta(seconds=20 * index)
            if event.record_type == AuditedType.DOCTOR:
                actor = users[event.new_values["ownerId"]]
                if event.record_name == FEATURED_DOCTOR_NAME or context.draw_boolean(EDITED_DOCTOR_FRACTION):
                    add_doctor_edits(context, event, actor)
            elif movement := movements.get(event.record_id):
                actor, event.recorded_at = users[str(movement.created_by)], movement.created_at
            elif brands := event.new_values.get("competitorBrands"):
                add_later_edit(context, event, admin, competitorBrands=brands[:-1])
            event.actor_id, event.actor_name = actor.id, actor.name
        align_content_events(events, admin)
