from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from callora.extensions import db
from callora.sync.models import FormerTerritory
from callora.territories.models import Territory


def record_departure(territory_ids: Collection[UUID], user_id: UUID | None = None) -> None:
    """Reset the master pull of every device that sees one of `territory_ids`.

    Call it under the sync lock, in the transaction in which a record or user leaves the territories or
    one of their users loses ownership of a record. Pass `user_id` when a user leaves.
    """
    if not territory_ids:
        return
    db.session.execute(
        update(Territory)
        .where(Territory.id.in_(territory_ids))
        .values(departure_count=Territory.departure_count + 1)
    )
    if user_id:
        rows = [{"user_id": user_id, "territory_id": territory_id} for territory_id in territory_ids]
        db.session.execute(insert(FormerTerritory).values(rows).on_conflict_do_nothing())
