from sqlalchemy import func, select

from callora.extensions import db


def acquire_sync_lock() -> None:
    """Take the transaction-level lock that makes `sync_version` order equal commit order.

    Call it before reading or locking a synced row that the transaction will change.
    The other order deadlocks.
    """
    db.session.execute(select(func.acquire_sync_lock()))


def acquire_sync_lock_and_reload() -> None:
    """Also expire the rows that were read before the lock, such as the signed-in user."""
    acquire_sync_lock()
    db.session.expire_all()
