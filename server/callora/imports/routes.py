import orjson
from apiflask import APIBlueprint
from flask import Response, request
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import RequestEntityTooLarge

from callora.auth.guard import get_current_user, require_role
from callora.errors import ApiError, render_api_error
from callora.imports.kinds import CHEMIST_IMPORT, DOCTOR_IMPORT, ImportKind
from callora.imports.preview import MAX_FILE_BYTES
from callora.imports.schemas import ImportPreview, ImportPreviewRequest, ImportRequest, ImportResult
from callora.imports.service import Importer
from callora.imports.threads import run_in_thread
from callora.spreadsheets.errors import ErrorCode, SpreadsheetError
from callora.users.models import Role

# Covers the multipart headers and the longest includedRowNumbers.
MAX_FORM_BYTES = 128 * 1024
SIZE_ERROR_CODES = {ErrorCode.TOO_LARGE, ErrorCode.TOO_LARGE_UNCOMPRESSED, ErrorCode.TOO_MANY_ROWS}

blueprint = APIBlueprint("imports", __name__, url_prefix="/imports")


@blueprint.before_request
def authorize_request() -> None:
    """Runs before the request body is read."""
    if request.method != "OPTIONS":
        require_role(Role.REP, Role.MANAGER)
    request.max_content_length = MAX_FILE_BYTES + MAX_FORM_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def render_size_error(_error: RequestEntityTooLarge) -> ResponseReturnValue:
    message = f"Content-Length is {request.content_length}; the file size limit is {MAX_FILE_BYTES} (10 MB)"
    return render_api_error(ApiError(413, ErrorCode.TOO_LARGE, message))


@blueprint.errorhandler(SpreadsheetError)
def render_spreadsheet_error(error: SpreadsheetError) -> ResponseReturnValue:
    status_code = 413 if error.code in SIZE_ERROR_CODES else 422
    field_errors = {"rowNumber": [str(error.row_number)]} if error.row_number else None
    return render_api_error(ApiError(status_code, error.code, str(error), field_errors))


def create_importer(kind: ImportKind, body: ImportPreviewRequest) -> Importer:
    user_id = get_current_user().id
    return Importer(kind, user_id, body.owner_id or user_id)


def serialize_preview(preview: ImportPreview) -> bytes:
    # One pydantic call for all rows would hold the GIL until it ends.
    rows = [orjson.Fragment(row.model_dump_json(by_alias=True, exclude_unset=True)) for row in preview.rows]
    return orjson.dumps(preview.model_dump(by_alias=True, exclude={"rows"}) | {"rows": rows})


def render_preview(kind: ImportKind, body: ImportPreviewRequest) -> Response:
    preview = create_importer(kind, body).preview_file(body)
    return Response(run_in_thread(lambda: serialize_preview(preview)), mimetype="application/json")


@blueprint.post("/doctors/preview")
@blueprint.input(ImportPreviewRequest, location="files", arg_name="body")
@blueprint.output(ImportPreview)
def preview_doctors(body: ImportPreviewRequest) -> Response:
    """Classify the rows of a CSV or XLSX file of doctors. Stores nothing."""
    return render_preview(DOCTOR_IMPORT, body)


@blueprint.post("/doctors")
@blueprint.input(ImportRequest, location="files", arg_name="body")
@blueprint.output(ImportResult)
def import_doctors(body: ImportRequest) -> ImportResult:
    """Store the new doctors of a file. Repeating the request adds nothing."""
    return create_importer(DOCTOR_IMPORT, body).import_file(body)


@blueprint.post("/chemists/preview")
@blueprint.input(ImportPreviewRequest, location="files", arg_name="body")
@blueprint.output(ImportPreview)
def preview_chemists(body: ImportPreviewRequest) -> Response:
    """Classify the rows of a CSV or XLSX file of chemists. Stores nothing."""
    return render_preview(CHEMIST_IMPORT, body)


@blueprint.post("/chemists")
@blueprint.input(ImportRequest, location="files", arg_name="body")
@blueprint.output(ImportResult)
def import_chemists(body: ImportRequest) -> ImportResult:
    """Store the new chemists of a file. Repeating the request adds nothing."""
    return create_importer(CHEMIST_IMPORT, body).import_file(body)
