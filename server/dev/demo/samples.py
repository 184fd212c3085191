from collections import Counter, defaultdict
from datetime import date, datetime, timedelta
from math import ceil, cos, sin, tau
from random import Random
from typing import NamedTuple
from uuid import UUID

from callora.calls.models import Call, SampleLine
from callora.samples.flags import load_yearly_limits, store_flags
from callora.samples.models import MovementKind, StockMovement
from callora.users.models import User
from dev.demo.catalog import PRODUCTS, SIGNATURE_PRODUCT, YEARLY_SAMPLE_LIMITS
from dev.demo.context import DemoContext

# Each product has an older lot, and a newer one from this many days ago.
RESTOCK_DAY_COUNT = 45
# The older lot of this product has units left and expires soon. The other older lots were returned.
EXPIRING_PRODUCT = "Glycora"
FLAGGED_REP_NAME = "Imran Vora"
FLAGGED_PRODUCT = "Tensora"
PACK_SIZE = 50
POINTS_PER_LETTER = 12


class Lot(NamedTuple):
    product: str
    lot_number: str
    expiry_date: date


def draw_signature(doctor_name: str) -> str:
    """Return SVG path data of two looped strokes, which is the same for all calls of a doctor."""
    random = Random(doctor_name)
    strokes = []
    for start_x, letter_count in [(90, 2), (240, 5)]:
        heights = [random.uniform(150, 200), *(random.uniform(35, 110) for _ in range(letter_count - 1))]
        points = []
        for index in range(letter_count * POINTS_PER_LETTER):
            angle = index * tau / POINTS_PER_LETTER
            x = start_x + index * 4.4 + 22 * sin(angle)
            y = 270 - index * 0.6 - heights[index // POINTS_PER_LETTER] * (1 - cos(angle)) / 2
            points.append(f"{x + (270 - y) / 4:.0f} {y:.0f}")
        strokes.append("M" + "L".join(points))
    return "".join(strokes)


def remove_excess_samples(calls: list[Call]) -> None:
    """Remove the lines that a device would have refused under a yearly limit."""
    totals: Counter[tuple[UUID, str, int]] = Counter()
    for call in calls:
        for line in [line for line in call.sample_lines if line.product in YEARLY_SAMPLE_LIMITS]:
            key = (call.doctor_id, line.product, call.call_date.year)
            if totals[key] + line.qty > YEARLY_SAMPLE_LIMITS[line.product]:
                call.sample_lines.remove(line)
            else:
                totals[key] += line.qty


def exceed_yearly_limit(calls: list[Call]) -> Call:
    """Make the last two calls of one doctor and year pass the limit only together, and return the second."""
    calls_by_key = defaultdict(list)
    for call in reversed(calls):
        if FLAGGED_PRODUCT in call.products_discussed:
            calls_by_key[call.doctor_id, call.call_date.year].append(call)
    # An off-location call may be voided, and would then not count.
    second_call, first_call, *earlier_calls = next(
        group
        for group in calls_by_key.values()
        if len(group) > 1 and not any(call.off_location for call in group)
    )
    for call in earlier_calls:
        call.sample_lines = []
    for call in [first_call, second_call]:
        call.sample_lines = [
            SampleLine(product=FLAGGED_PRODUCT, qty=YEARLY_SAMPLE_LIMITS[FLAGGED_PRODUCT] * 3 // 5)
        ]
    return second_call


def flag_excess(call: Call) -> None:
    limits = load_yearly_limits({(call.doctor_id, FLAGGED_PRODUCT, call.call_date.year)})
    store_flags(limits, new_call_ids={call.id})


def sign_calls(calls: list[Call]) -> None:
    for call in calls:
        if any(line.product == SIGNATURE_PRODUCT for line in call.sample_lines):
            call.signature = draw_signature(call.doctor_name)


def issue_lot(
    rep: User, calls: list[Call], lot: Lot, issued_at: datetime, spare_qty: int
) -> tuple[StockMovement, int]:
    """Assign `lot` to its product's lines in `calls`. Return an issue that covers them, and its balance."""
    lines = [line for call in calls for line in call.sample_lines if line.product == lot.product]
    for line in lines:
        line.lot_number = lot.lot_number
    given_qty = sum(line.qty for line in lines)
    qty = ceil((given_qty + spare_qty) / PACK_SIZE) * PACK_SIZE
    return build_movement(rep, lot, MovementKind.ISSUE, qty, issued_at), qty - given_qty


def build_movement(rep: User, lot: Lot, kind: MovementKind, qty: int, created_at: datetime) -> StockMovement:
    return StockMovement(
        **lot._asdict(),
        rep_id=rep.id,
        territory_id=rep.territory_id,
        kind=kind,
        qty=qty,
        created_by=rep.manager_id,
        created_at=created_at,
    )


def allocate_stock(context: DemoContext, rep: User, calls: list[Call]) -> list[StockMovement]:
    """Assign a lot to every sample line of `calls`, and return the movements of those lots."""
    stocked_at = context.build_local_time(calls[0].call_date, hour=8.5)
    restocked_at = context.build_local_time(context.today - timedelta(days=RESTOCK_DAY_COUNT), hour=8.5)
    earlier_calls = [call for call in calls if call.check_in_at < restocked_at]
    later_calls = [call for call in calls if call.check_in_at >= restocked_at]
    movements = []
    for index, product in enumerate(PRODUCTS):
        is_expiring = product == EXPIRING_PRODUCT
        older_lot = Lot(
            product, f"{product[0]}2604", context.today + timedelta(days=12 if is_expiring else -20)
        )
        newer_lot = Lot(product, f"{product[0]}2611", context.today + timedelta(days=150 + 70 * index))
        # The lot that expires first is given first, so the newer one is untouched while the older has units.
        older_calls, newer_calls = (calls, []) if is_expiring else (earlier_calls, later_calls)
        older_issue, balance = issue_lot(rep, older_calls, older_lot, stocked_at, spare_qty=10)
        newer_issue, _ = issue_lot(rep, newer_calls, newer_lot, restocked_at, spare_qty=100)
        movements += [older_issue, newer_issue]
        if not is_expiring:
            movements.append(build_movement(rep, older_lot, MovementKind.RETURN, balance, restocked_at))
    return movements
