from enum import StrEnum


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    FORBIDDEN = "forbidden"
    CLOCK_AHEAD = "clock_ahead"
    ID_CONFLICT = "id_conflict"
    DUPLICATE_PLAN = "duplicate_plan"


class RecordRejectedError(Exception):
    """Rejects one record of a push. The other records are still stored."""

    def __init__(
        self, code: RejectionCode, message: str, field_errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors


class RecordForbiddenError(RecordRejectedError):
    """Has one message for every cause, so that it reveals nothing about a stored record."""

    def __init__(self) -> None:
        super().__init__(RejectionCode.FORBIDDEN, "The user may not write this record")
