from uuid import UUID

from sqlalchemy import select

from callora.extensions import db
from callora.samples.flags import load_lot_limits
from callora.samples.models import StockMovement


def count_held_units(rep_id: UUID) -> int:
    """Sum the positive lot balances of `rep_id`, including those of expired lots."""
    lots = db.session.execute(
        select(StockMovement.product, StockMovement.lot_number).where(StockMovement.rep_id == rep_id)
    )
    limits = load_lot_limits({(rep_id, product, lot_number) for product, lot_number in lots})
    return sum(max(0, limit.allowed_qty - sum(call.qty for call in limit.calls)) for limit in limits)
