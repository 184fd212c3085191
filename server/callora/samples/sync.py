from collections.abc import Sequence

from callora.calls.sync import CallAnnotationRules
from callora.samples.flags import flag_calls_after_returns
from callora.samples.models import MovementKind, SampleFlag, SampleReview, StockMovement
from callora.samples.schemas import SampleFlagRecord, SampleReviewRecord, StockMovementRecord
from callora.sync.merge import Row
from callora.sync.record_type import Change, PushedType, ReadOnlyType
from callora.sync.rules import AuthoredRules
from callora.sync.scope import Scope
from callora.sync.visibility import Visibility


class StockMovementRules(AuthoredRules):
    def build_new_row(self, pushed_row: Row) -> Row:
        return super().build_new_row(self.assign_creator(pushed_row))


def check_returns(changes: Sequence[Change]) -> list[Change]:
    movements = [change.new_row for change in changes]
    flag_calls_after_returns([movement for movement in movements if movement["kind"] == MovementKind.RETURN])
    return []


# The scope is master, so that a new device has the lots before its first call.
STOCK_MOVEMENTS = PushedType(
    name="stockMovements",
    scope=Scope.MASTER,
    model=StockMovement,
    schema=StockMovementRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_as_manager,
    rules=StockMovementRules,
    after_store=check_returns,
)

SAMPLE_FLAGS = ReadOnlyType(
    name="sampleFlags",
    scope=Scope.TX,
    model=SampleFlag,
    schema=SampleFlagRecord,
    build_read_filter=lambda visibility: visibility.build_record_filter(
        SampleFlag.rep_id, SampleFlag.territory_id
    ),
)

SAMPLE_REVIEWS = PushedType(
    name="sampleReviews",
    scope=Scope.TX,
    model=SampleReview,
    schema=SampleReviewRecord,
    owner_key="rep_id",
    write_check=Visibility.can_write_as_manager,
    rules=CallAnnotationRules,
)
