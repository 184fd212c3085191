from celery import shared_task
from sqlalchemy import delete

from callora.auth.models import AuthSession
from callora.auth.service import SESSION_IDLE_TIMEOUT
from callora.database import get_current_time
from callora.extensions import db


@shared_task
def delete_expired_sessions() -> None:
    """A revoked session stays until it expires, so that its device can still receive account_disabled."""
    cutoff_time = get_current_time() - SESSION_IDLE_TIMEOUT
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at < cutoff_time))
    db.session.commit()
