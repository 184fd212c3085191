"""Processes the pending upload of a draft. Repeated and concurrent calls are safe."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, or_, select, update

from callora.collateral import storage
from callora.collateral.content import Content, serialize_schema
from callora.collateral.drafts import attach_content
from callora.collateral.failures import FailureCode, ProcessingError, ProcessingFailure, check_limit
from callora.collateral.models import CollateralDraft, ProcessingState
from callora.collateral.processing.pipeline import process_file
from callora.database import get_current_time
from callora.extensions import db
from callora.sync.lock import acquire_sync_lock

PROCESSING_TIMEOUT = timedelta(minutes=10)
# Bounds the retries of a file that terminates its worker.
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


def build_unclaimed_condition() -> ColumnElement[bool]:
    """Match the drafts whose upload no worker is processing."""
    started_at = CollateralDraft.attempt_started_at
    return and_(
        CollateralDraft.processing_state == ProcessingState.PROCESSING,
        or_(started_at.is_(None), started_at < get_current_time() - PROCESSING_TIMEOUT),
    )


def run_attempt(upload_key: str, attempt_count: int) -> Content | ProcessingFailure:
    try:
        check_limit(FailureCode.INTERNAL_ERROR, "attempt count", attempt_count, MAX_ATTEMPT_COUNT)
        return process_file(storage.get_file_path(upload_key))
    except ProcessingError as error:
        return error.failure
    except Exception as error:
        logger.exception("upload_processing_failed", upload_key=upload_key)
        return ProcessingError(
            FailureCode.INTERNAL_ERROR, f"Processing raised {type(error).__name__}"
        ).failure


def save_result(upload_key: str, result: Content | ProcessingFailure) -> None:
    acquire_sync_lock()
    # No draft matches if it was discarded or given another file during the attempt.
    draft = db.session.scalar(select(CollateralDraft).where(CollateralDraft.upload_key == upload_key))
    if draft:
        draft.upload_key = None
        if isinstance(result, Content):
            attach_content(draft, result)
        else:
            draft.processing_state = ProcessingState.FAILED
            draft.failure = serialize_schema(result)
    db.session.commit()


def process_pending_upload(collateral_id: UUID) -> None:
    acquire_sync_lock()
    claim = db.session.execute(
        update(CollateralDraft)
        .where(CollateralDraft.collateral_id == collateral_id, build_unclaimed_condition())
        .values(attempt_started_at=get_current_time(), attempt_count=CollateralDraft.attempt_count + 1)
        .returning(CollateralDraft.upload_key, CollateralDraft.attempt_count)
    ).first()
    db.session.commit()
    if claim:
        save_result(claim.upload_key, run_attempt(claim.upload_key, claim.attempt_count))
        storage.delete_stored_file(claim.upload_key)
