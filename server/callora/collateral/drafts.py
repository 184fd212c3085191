"""Creates, edits and discards drafts. The first edit of a published item copies its latest version."""

from uuid import UUID, uuid4

from werkzeug.datastructures import FileStorage

from callora.collateral import storage
from callora.collateral.annotations import copy_annotations
from callora.collateral.content import (
    CollateralDetails,
    Content,
    SlideAnnotations,
    check_target_indexes,
    serialize_schema,
)
from callora.collateral.models import Collateral, CollateralDraft, CollateralType, FileFormat, ProcessingState
from callora.collateral.processing.pipeline import process_form
from callora.collateral.queries import (
    check_linked_forms,
    get_working_copy,
    lock_collateral,
    require_ready_content,
)
from callora.collateral.records import FormField
from callora.errors import ApiError
from callora.extensions import db
from callora.schemas import UNSTORABLE_CHARACTERS
from callora.sync.lock import acquire_sync_lock

MAX_FILE_NAME_LENGTH = 200


def has_collateral(collateral_id: UUID) -> bool:
    """The sync lock keeps the result valid until the transaction ends."""
    acquire_sync_lock()
    return db.session.get(Collateral, collateral_id) is not None


def add_collateral(collateral_id: UUID, title: str, collateral_type: CollateralType) -> CollateralDraft:
    collateral = Collateral(id=collateral_id, title=title, type=collateral_type)
    db.session.add(collateral)
    # Applies the column defaults, which are also the initial details.
    db.session.flush()
    draft = CollateralDraft(
        collateral_id=collateral.id, details=serialize_schema(CollateralDetails.model_validate(collateral))
    )
    collateral.draft = draft
    return draft


def open_draft(collateral_id: UUID) -> CollateralDraft:
    collateral = lock_collateral(collateral_id)
    draft = get_working_copy(collateral)
    collateral.draft = draft
    # Inserts a new copy before its edit, so that the audit event of the edit has the old values.
    db.session.flush()
    return draft


def is_form(draft: CollateralDraft) -> bool:
    return draft.content is not None and draft.content["format"] == FileFormat.FORM


def attach_upload(draft: CollateralDraft, upload: FileStorage, upload_key: str) -> None:
    draft.file_name = UNSTORABLE_CHARACTERS.sub("", upload.filename or "")[-MAX_FILE_NAME_LENGTH:]
    draft.upload_key = upload_key
    draft.processing_state = ProcessingState.PROCESSING
    draft.failure = None
    draft.attempt_count = 0
    draft.attempt_started_at = None


def attach_content(draft: CollateralDraft, content: Content) -> None:
    if draft.content:
        copy_annotations(Content.model_validate(draft.content), content)
    draft.content = serialize_schema(content)
    draft.processing_state = ProcessingState.READY


def create_upload_draft(
    title: str, collateral_type: CollateralType, upload: FileStorage, collateral_id: UUID | None = None
) -> UUID:
    """If `collateral_id` exists, the request is a retry, and the cleanup job removes its file."""
    collateral_id = collateral_id or uuid4()
    upload_key = storage.store_upload(upload)
    if not has_collateral(collateral_id):
        attach_upload(add_collateral(collateral_id, title, collateral_type), upload, upload_key)
    db.session.commit()
    return collateral_id


def replace_file(collateral_id: UUID, upload: FileStorage) -> None:
    upload_key = storage.store_upload(upload)
    draft = open_draft(collateral_id)
    if is_form(draft):
        raise ApiError(409, "format_mismatch", "format is form; a file cannot replace its fields")
    attach_upload(draft, upload, upload_key)
    db.session.commit()


def open_form_draft(collateral_id: UUID) -> CollateralDraft:
    draft = open_draft(collateral_id)
    if not is_form(draft):
        raise ApiError(409, "format_mismatch", "format is not form; fields cannot replace its file")
    return draft


def create_form_draft(title: str, fields: list[FormField], collateral_id: UUID | None = None) -> UUID:
    """If `collateral_id` exists, the request is a retry, whose `title` and `fields` may have been edited."""
    collateral_id = collateral_id or uuid4()
    content = process_form(fields)
    if has_collateral(collateral_id):
        draft = open_form_draft(collateral_id)
        draft.details = draft.details | {"title": title}
    else:
        draft = add_collateral(collateral_id, title, CollateralType.FORM)
    attach_content(draft, content)
    db.session.commit()
    return collateral_id


def replace_form_fields(collateral_id: UUID, fields: list[FormField]) -> None:
    content = process_form(fields)
    attach_content(open_form_draft(collateral_id), content)
    db.session.commit()


def update_details(collateral_id: UUID, details: CollateralDetails) -> None:
    open_draft(collateral_id).details = serialize_schema(details)
    db.session.commit()


def update_slide(collateral_id: UUID, slide_index: int, annotations: SlideAnnotations) -> None:
    draft = open_draft(collateral_id)
    content = require_ready_content(draft)
    slide_count = len(content.slides)
    if not 1 <= slide_index <= slide_count:
        raise ApiError(404, "slide_not_found", f"slide_index is {slide_index}; expected 1 to {slide_count}")
    try:
        check_target_indexes(annotations.hotspots, slide_count)
    except ValueError as error:
        raise ApiError(422, "invalid_request", str(error), {"hotspots": [str(error)]}) from error
    check_linked_forms({slide_index: annotations.hotspots})
    content.slides[slide_index - 1] = content.slides[slide_index - 1].model_copy(update=dict(annotations))
    draft.content = serialize_schema(content)
    db.session.commit()


def discard_draft(collateral_id: UUID) -> None:
    """Delete the draft, and the item too if it was never published. The cleanup job removes the files."""
    collateral = lock_collateral(collateral_id)
    if collateral.version == 0:
        db.session.delete(collateral)
    else:
        collateral.draft = None
    db.session.commit()
