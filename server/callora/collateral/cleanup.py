import shutil
from datetime import timedelta

from sqlalchemy import select, union

from callora.collateral import storage
from callora.collateral.models import Collateral, CollateralDraft, CollateralVersion, ProcessingState
from callora.database import get_current_time
from callora.extensions import db
from callora.sync.lock import acquire_sync_lock

FAILED_ITEM_RETENTION = timedelta(days=30)
# A file is written before the row that refers to it is committed.
UNREFERENCED_FILE_RETENTION = timedelta(days=1)


def delete_failed_items() -> None:
    """Delete the old items that were never published and whose uploads all failed."""
    acquire_sync_lock()
    failed_items = db.session.scalars(
        select(Collateral)
        .join(Collateral.draft)
        .where(
            Collateral.version == 0,
            CollateralDraft.content.is_(None),
            CollateralDraft.processing_state == ProcessingState.FAILED,
            CollateralDraft.updated_at < get_current_time() - FAILED_ITEM_RETENTION,
        )
    )
    for collateral in failed_items.all():
        db.session.delete(collateral)
    db.session.commit()


def delete_unreferenced_files() -> None:
    # One statement reads one snapshot, so a concurrent publication cannot hide a key.
    file_keys = db.session.scalars(
        union(
            select(CollateralDraft.upload_key),
            select(CollateralDraft.content["fileKey"].astext),
            select(CollateralVersion.content["fileKey"].astext),
        )
    )
    referenced_directories = {storage.get_file_path(file_key).parent for file_key in file_keys if file_key}
    cutoff_timestamp = (get_current_time() - UNREFERENCED_FILE_RETENTION).timestamp()
    for directory in storage.get_storage_root().glob("*/"):
        if directory not in referenced_directories and directory.stat().st_mtime < cutoff_timestamp:
            shutil.rmtree(directory)
