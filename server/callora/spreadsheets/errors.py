from enum import StrEnum


class ErrorCode(StrEnum):
    EMPTY = "spreadsheet_empty"
    INVALID_QUOTING = "spreadsheet_invalid_quoting"
    LEGACY_OR_ENCRYPTED = "spreadsheet_legacy_or_encrypted"
    SHEET_NOT_FOUND = "spreadsheet_sheet_not_found"
    TOO_LARGE = "spreadsheet_too_large"
    TOO_LARGE_UNCOMPRESSED = "spreadsheet_too_large_uncompressed"
    TOO_MANY_ROWS = "spreadsheet_too_many_rows"
    UNREADABLE = "spreadsheet_unreadable"


class SpreadsheetError(Exception):
    """The file as a whole cannot be used."""

    def __init__(self, code: ErrorCode, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.row_number = row_number
