from pathlib import Path
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import RequestEntityTooLarge

from callora.auth.guard import get_current_user, require_role
from callora.collateral import drafts, limits, publishing, queries, storage
from callora.collateral.content import CollateralDetails, SlideAnnotations
from callora.collateral.responses import build_list_response, build_response
from callora.collateral.schemas import (
    CollateralListResponse,
    CollateralResponse,
    CreateCollateralRequest,
    CreateFormRequest,
    FileRequest,
    FormRequest,
    VersionQuery,
)
from callora.collateral.tasks import enqueue_processing
from callora.errors import ApiError, render_api_error
from callora.sync.visibility import load_visibility
from callora.users.models import Role

blueprint = APIBlueprint("collateral", __name__, url_prefix="/collateral")

# Every other endpoint of this blueprint requires the admin role.
DOWNLOAD_ENDPOINTS = {"collateral.download_file", "collateral.download_thumbnails"}
UPLOAD_ENDPOINTS = {"collateral.create_collateral", "collateral.replace_draft_file"}
MULTIPART_OVERHEAD_BYTES = 8192
BINARY_CONTENT_TYPE = "application/octet-stream"

binary_output = blueprint.output(FileSchema(), content_type=BINARY_CONTENT_TYPE)


@blueprint.before_request
def authorize_request() -> None:
    """Runs before the request body is read."""
    if request.method != "OPTIONS" and request.endpoint not in DOWNLOAD_ENDPOINTS:
        require_role(Role.ADMIN)
    if request.endpoint in UPLOAD_ENDPOINTS:
        request.max_content_length = limits.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def render_size_error(_error: RequestEntityTooLarge) -> ResponseReturnValue:
    message = f"Content-Length is {request.content_length}; the limit is {request.max_content_length}"
    return render_api_error(ApiError(413, "upload_too_large", message))


def stream_file(path: Path) -> Response:
    response = send_file(path, mimetype=BINARY_CONTENT_TYPE, as_attachment=True)
    response.cache_control.private = True
    return response


def load_response(collateral_id: UUID) -> CollateralResponse:
    return build_response(queries.load_collateral(collateral_id))


def load_published_file_key(collateral_id: UUID, expected_version: int | None) -> str:
    visibility = load_visibility(get_current_user().id)
    return queries.load_downloadable_collateral(visibility, collateral_id, expected_version).file_key


def load_draft_file_key(collateral_id: UUID) -> str:
    working_copy = queries.get_working_copy(queries.load_collateral(collateral_id))
    return queries.require_ready_content(working_copy).file_key


@blueprint.get("/<uuid:collateral_id>/file")
@blueprint.input(VersionQuery, location="query", arg_name="query")
@binary_output
def download_file(collateral_id: UUID, query: VersionQuery) -> Response:
    """Download the published file.

    Supports Range. Answers 404 for an archived or expired item, and 409 if `version` is outdated.
    """
    return stream_file(storage.get_file_path(load_published_file_key(collateral_id, query.version)))


@blueprint.get("/<uuid:collateral_id>/thumbnails")
@blueprint.input(VersionQuery, location="query", arg_name="query")
@binary_output
def download_thumbnails(collateral_id: UUID, query: VersionQuery) -> Response:
    """Download a zip with `<index>.jpg` for each published slide."""
    return stream_file(storage.get_thumbnails_path(load_published_file_key(collateral_id, query.version)))


@blueprint.get("")
@blueprint.output(CollateralListResponse)
def list_collateral() -> CollateralListResponse:
    return build_list_response()


@blueprint.post("")
@blueprint.input(CreateCollateralRequest, location="files", arg_name="body")
@blueprint.output(CollateralResponse, status_code=201)
def create_collateral(body: CreateCollateralRequest) -> CollateralResponse:
    """Upload a file as a new draft.

    Poll the item until `processingState` is `ready` or `failed`.
    """
    collateral_id = drafts.create_upload_draft(body.title, body.type, body.file, body.id)
    enqueue_processing(collateral_id)
    return load_response(collateral_id)


@blueprint.post("/forms")
@blueprint.input(CreateFormRequest, arg_name="body")
@blueprint.output(CollateralResponse, status_code=201)
def create_form(body: CreateFormRequest) -> CollateralResponse:
    return load_response(drafts.create_form_draft(body.title, body.fields, body.id))


@blueprint.get("/<uuid:collateral_id>")
@blueprint.output(CollateralResponse)
def get_collateral(collateral_id: UUID) -> CollateralResponse:
    return load_response(collateral_id)


@blueprint.put("/<uuid:collateral_id>/draft/details")
@blueprint.input(CollateralDetails, arg_name="body")
@blueprint.output(CollateralResponse)
def update_draft_details(collateral_id: UUID, body: CollateralDetails) -> CollateralResponse:
    drafts.update_details(collateral_id, body)
    return load_response(collateral_id)


@blueprint.put("/<uuid:collateral_id>/draft/file")
@blueprint.input(FileRequest, location="files", arg_name="body")
@blueprint.output(CollateralResponse)
def replace_draft_file(collateral_id: UUID, body: FileRequest) -> CollateralResponse:
    """Replace the draft's file.

    Slide titles, topics and hotspots are kept if the slides are the same and no new manifest sets them.
    """
    drafts.replace_file(collateral_id, body.file)
    enqueue_processing(collateral_id)
    return load_response(collateral_id)


@blueprint.put("/<uuid:collateral_id>/draft/form")
@blueprint.input(FormRequest, arg_name="body")
@blueprint.output(CollateralResponse)
def replace_draft_form(collateral_id: UUID, body: FormRequest) -> CollateralResponse:
    drafts.replace_form_fields(collateral_id, body.fields)
    return load_response(collateral_id)


@blueprint.put("/<uuid:collateral_id>/draft/slides/<int:slide_index>")
@blueprint.input(SlideAnnotations, arg_name="body")
@blueprint.output(CollateralResponse)
def update_draft_slide(collateral_id: UUID, slide_index: int, body: SlideAnnotations) -> CollateralResponse:
    drafts.update_slide(collateral_id, slide_index, body)
    return load_response(collateral_id)


@blueprint.get("/<uuid:collateral_id>/draft/file")
@binary_output
def download_draft_file(collateral_id: UUID) -> Response:
    """Download the file of the draft, or of the latest version if there is no draft."""
    return stream_file(storage.get_file_path(load_draft_file_key(collateral_id)))


@blueprint.get("/<uuid:collateral_id>/draft/thumbnails")
@binary_output
def download_draft_thumbnails(collateral_id: UUID) -> Response:
    """Download the thumbnails of the draft, or of the latest version if there is no draft."""
    return stream_file(storage.get_thumbnails_path(load_draft_file_key(collateral_id)))


@blueprint.delete("/<uuid:collateral_id>/draft")
@blueprint.output({}, status_code=204)
def discard_draft(collateral_id: UUID) -> str:
    """Discard the draft. An item that was never published is deleted."""
    drafts.discard_draft(collateral_id)
    return ""


@blueprint.post("/<uuid:collateral_id>/publish")
@blueprint.output(CollateralResponse)
def publish_draft(collateral_id: UUID) -> CollateralResponse:
    return build_response(publishing.publish_draft(collateral_id, get_current_user().name))


@blueprint.post("/<uuid:collateral_id>/versions/<int:version>/republish")
@blueprint.output(CollateralResponse)
def republish_version(collateral_id: UUID, version: int) -> CollateralResponse:
    """Publish a copy of `version` as the next version. This also restores an archived item."""
    return build_response(publishing.republish_version(collateral_id, version, get_current_user().name))


@blueprint.post("/<uuid:collateral_id>/archive")
@blueprint.output(CollateralResponse)
def archive_collateral(collateral_id: UUID) -> CollateralResponse:
    return build_response(publishing.archive_collateral(collateral_id))
