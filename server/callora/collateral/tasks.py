from uuid import UUID

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError
from sqlalchemy import select

from callora.collateral import cleanup
from callora.collateral.models import CollateralDraft
from callora.collateral.uploads import PROCESSING_TIMEOUT, build_unclaimed_condition, process_pending_upload
from callora.extensions import db

logger = structlog.get_logger()


@shared_task(time_limit=int(PROCESSING_TIMEOUT.total_seconds()))
def process_upload(collateral_id: str) -> None:
    process_pending_upload(UUID(collateral_id))


def enqueue_processing(collateral_id: UUID) -> None:
    """Enqueue the job. If the broker is unreachable, `requeue_lost_uploads` enqueues it later."""
    try:
        process_upload.apply_async((str(collateral_id),), retry=False)
    except OperationalError:
        logger.warning("upload_job_not_enqueued", collateral_id=str(collateral_id))


@shared_task
def requeue_lost_uploads() -> None:
    """Enqueue every unclaimed upload. A duplicate of a job that is still queued has no effect."""
    statement = select(CollateralDraft.collateral_id).where(build_unclaimed_condition())
    for collateral_id in db.session.scalars(statement).all():
        enqueue_processing(collateral_id)


@shared_task
def remove_abandoned_uploads() -> None:
    cleanup.delete_failed_items()
    cleanup.delete_unreferenced_files()
