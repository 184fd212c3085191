"""Flags the calls that together exceed a yearly limit or the stock of a lot.

Call these functions under the sync lock. Their query count does not depend on the number of records.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, extract, func, select
from sqlalchemy.dialects.postgresql import insert

from callora.calls.models import Call, CallVoid, SampleLine
from callora.catalog.models import CatalogEntry, CatalogKind
from callora.extensions import db
from callora.samples.models import FlagKind, MovementKind, SampleFlag, StockMovement
from callora.sync.merge import Row

# rep_id, product and lot_number.
LotKey = tuple[UUID, str, str]


class CallQuantity(NamedTuple):
    call_id: UUID
    rep_id: UUID
    territory_id: UUID
    qty: int


@dataclass(frozen=True)
class Limit:
    kind: FlagKind
    product: str
    lot_number: str | None
    allowed_qty: int
    # The calls that count against the limit, in the order in which they were stored.
    calls: list[CallQuantity]


def flag_new_calls(calls: Sequence[Row]) -> None:
    lines = [(call, line) for call in calls for line in call["sample_lines"]]
    year_keys = {(call["doctor_id"], line["product"], call["call_date"].year) for call, line in lines}
    lot_keys = {
        (call["rep_id"], line["product"], line["lot_number"]) for call, line in lines if line["lot_number"]
    }
    limits = [*load_yearly_limits(year_keys), *load_lot_limits(lot_keys)]
    store_flags(limits, new_call_ids={call["id"] for call in calls})


def flag_calls_after_returns(returns: Sequence[Row]) -> None:
    lot_keys = {(movement["rep_id"], movement["product"], movement["lot_number"]) for movement in returns}
    store_flags(load_lot_limits(lot_keys), new_call_ids=())


def load_yearly_limits(keys: Collection[tuple[UUID, str, int]]) -> list[Limit]:
    """Load the limit of each `(doctor_id, product, year)` in `keys` whose product has one."""
    if not keys:
        return []
    entries = db.session.execute(
        select(CatalogEntry.name, CatalogEntry.yearly_sample_limit).where(
            CatalogEntry.kind == CatalogKind.PRODUCT
        )
    )
    allowed_quantities = {product: qty for product, qty in entries if qty is not None}
    call_year = extract("year", Call.call_date)
    calls_by_key = load_call_quantities(
        [Call.doctor_id, SampleLine.product, call_year],
        Call.doctor_id.in_({doctor_id for doctor_id, product, _ in keys if product in allowed_quantities}),
        call_year.in_({year for _, _, year in keys}),
    )
    return [
        Limit(FlagKind.YEARLY_LIMIT, product, None, allowed_quantities[product], calls)
        for (doctor_id, product, year), calls in calls_by_key.items()
        if (doctor_id, product, year) in keys and product in allowed_quantities
    ]


def load_lot_limits(keys: Collection[LotKey]) -> list[Limit]:
    """Skip a lot without movements: after a restore, its calls can arrive before its issue."""
    if not keys:
        return []
    rep_ids = {rep_id for rep_id, _, _ in keys}
    lot_numbers = {lot_number for _, _, lot_number in keys}
    signed_qty = case((StockMovement.kind == MovementKind.ISSUE, StockMovement.qty), else_=-StockMovement.qty)
    key_columns = (StockMovement.rep_id, StockMovement.product, StockMovement.lot_number)
    lots = db.session.execute(
        select(*key_columns, func.sum(signed_qty))
        .where(StockMovement.rep_id.in_(rep_ids), StockMovement.lot_number.in_(lot_numbers))
        .group_by(*key_columns)
    )
    calls_by_key = load_call_quantities(
        [Call.rep_id, SampleLine.product, SampleLine.lot_number],
        Call.rep_id.in_(rep_ids),
        SampleLine.lot_number.in_(lot_numbers),
    )
    return [
        Limit(FlagKind.LOT_BALANCE, product, lot_number, qty, calls_by_key[rep_id, product, lot_number])
        for rep_id, product, lot_number, qty in lots
        if (rep_id, product, lot_number) in keys
    ]


def load_call_quantities(
    key_columns: Sequence[SQLColumnExpression[Any]], *conditions: ColumnElement[bool]
) -> defaultdict[tuple[Any, ...], list[CallQuantity]]:
    """Group the units of the matching calls by `key_columns`, in storage order. Voided calls do not count."""
    rows = db.session.execute(
        select(Call.id, Call.rep_id, Call.territory_id, func.sum(SampleLine.qty), *key_columns)
        .join(Call.sample_lines)
        .where(~exists().where(CallVoid.call_id == Call.id), *conditions)
        .group_by(Call.id, *key_columns)
        .order_by(Call.sync_version)
    )
    calls_by_key = defaultdict(list)
    for call_id, rep_id, territory_id, qty, *key in rows:
        calls_by_key[tuple(key)].append(CallQuantity(call_id, rep_id, territory_id, qty))
    return calls_by_key


def select_flagged_calls(limit: Limit, new_call_ids: Collection[UUID]) -> list[CallQuantity]:
    """Return the new calls whose running total exceeds `limit`, and the call stored before them.

    If a return caused the excess, there is no new call and the result is the last call.
    """
    totals = accumulate(call.qty for call in limit.calls)
    excess_calls = [
        call for call, total in zip(limit.calls, totals, strict=True) if total > limit.allowed_qty
    ]
    if not excess_calls:
        return []
    flagged_count = 1 + sum(call.call_id in new_call_ids for call in excess_calls)
    return limit.calls[-flagged_count:]


def store_flags(limits: Sequence[Limit], new_call_ids: Collection[UUID]) -> None:
    flags = [
        {
            # The derived ID gives a call at most one flag for each limit.
            "id": uuid5(call.call_id, f"{limit.kind}/{limit.product}/{limit.lot_number}"),
            "call_id": call.call_id,
            "rep_id": call.rep_id,
            "territory_id": call.territory_id,
            "kind": limit.kind,
            "product": limit.product,
            "lot_number": limit.lot_number,
            "allowed_qty": limit.allowed_qty,
            "given_qty": sum(counted_call.qty for counted_call in limit.calls),
        }
        for limit in limits
        for call in select_flagged_calls(limit, new_call_ids)
    ]
    if flags:
        db.session.execute(insert(SampleFlag).values(flags).on_conflict_do_nothing())
