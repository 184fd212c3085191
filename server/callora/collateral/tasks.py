from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from callora.collateral import cleanup
from callora.collateral.models import CollateralDraft
from callora.collateral.uploads import PROCESSING_TIMEOUT, build_unclaimed_condition, process_pending_upload
from callora.extensions import db
from callora.jobs import enqueue_job


@shared_task(time_limit=int(PROCESSING_TIMEOUT.total_seconds()))
def process_upload(collateral_id: str) -> None:
    process_pending_upload(UUID(collateral_id))


def enqueue_processing(collateral_id: UUID) -> None:
    """Enqueue the job. If the broker is unreachable, `requeue_lost_uploads` enqueues it later."""
    enqueue_job(process_upload, str(collateral_id))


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
