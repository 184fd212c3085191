from enum import StrEnum
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, Json, NonNegativeInt

from callora.doctors.models import DoctorClass
from callora.schemas import ApiSchema
from callora.spreadsheets.columns import ColumnField


class RowStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class ProblemCode(StrEnum):
    EXTRA_CELLS = "extra_cells"
    FORMULA_ERROR = "formula_error"
    INCOMPLETE_POSITION = "incomplete_position"
    INVALID_CLASS = "invalid_class"
    INVALID_COORDINATE = "invalid_coordinate"
    INVALID_NAME = "invalid_name"
    INVALID_PHONE = "invalid_phone"
    MISSING_VALUE = "missing_value"
    SCIENTIFIC_NOTATION = "scientific_notation"
    TOO_LONG = "too_long"


class ImportPreviewRequest(ApiSchema):
    file: UploadFile
    owner_id: UUID | None = Field(default=None, description="Defaults to the current user")
    sheet_name: str | None = Field(
        default=None, description="Defaults to the sheet with the most recognized columns"
    )
    mapping: Json[dict[ColumnField, NonNegativeInt]] | None = Field(
        default=None, description="Maps each imported field to its column index. Defaults to the header names"
    )


class ImportRequest(ImportPreviewRequest):
    included_row_numbers: Json[list[int]] | None = Field(
        default=None, description="Duplicate rows to import anyway. An exact duplicate is never imported"
    )


class ImportColumn(ApiSchema):
    index: int
    letter: str
    header: str
    example: str
    field: ColumnField | None
    # The field that the header names, even if another column supplies it.
    recognized_field: ColumnField | None


class ImportRecord(ApiSchema):
    """The values of a row. It omits invalid values and the fields of the other record type."""

    name: str = ""
    specialty: str = ""
    doctor_class: DoctorClass | None = Field(default=None, alias="class")
    clinic: str = ""
    address: str = ""
    phone: str | None = None
    registry_id: str | None = None
    interests: list[str] = Field(default_factory=list)
    lat: float | None = None
    lng: float | None = None


class RowProblem(ApiSchema):
    code: ProblemCode
    row_number: int
    # None for a cell beyond the last column.
    field: ColumnField | None
    # The header, or the letter of a column without one. None if no column is mapped to `field`.
    column: str | None
    value: str


class DuplicateMatch(ApiSchema):
    # None for a stored record.
    row_number: int | None
    name: str
    clinic: str
    address: str
    active: bool
    is_exact: bool


class ImportRow(ApiSchema):
    row_number: int
    status: RowStatus
    record: ImportRecord
    message: str | None
    problems: list[RowProblem]
    duplicate_of: DuplicateMatch | None


class ImportPreview(ApiSchema):
    sheet_name: str | None
    sheet_names: list[str]
    header_row_number: int
    # The fields that a column can be mapped to.
    fields: list[ColumnField]
    # The required fields that no column is mapped to.
    missing_fields: list[ColumnField]
    columns: list[ImportColumn]
    rows: list[ImportRow]


class ImportResult(ApiSchema):
    imported_count: int
    duplicate_count: int
    invalid_count: int
