"""What the admin's routes for users, territories and the catalog share."""

from collections.abc import Iterator
from contextlib import contextmanager

from flask import request

from callora.auth.guard import require_role
from callora.extensions import db
from callora.sync.events import emit_sync_to_all
from callora.sync.lock import acquire_sync_lock_and_reload
from callora.sync.scope import Scope
from callora.users.models import Role


def authorize_admin_request() -> None:
    """A `before_request` function, so that it runs before the body is validated."""
    if request.method != "OPTIONS":
        require_role(Role.ADMIN)


@contextmanager
def change_master_data() -> Iterator[None]:
    """Run the block under the sync lock, which serializes its checks, then commit and notify all devices."""
    acquire_sync_lock_and_reload()
    try:
        yield
    except Exception:
        db.session.rollback()
        raise
    db.session.commit()
    emit_sync_to_all(Scope.MASTER)
