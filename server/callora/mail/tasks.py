from datetime import timedelta
from time import monotonic

from celery import shared_task
from sqlalchemy import delete

from callora.database import get_current_time
from callora.extensions import db
from callora.jobs import enqueue_job
from callora.mail.delivery import claim_due_mail, deliver_mail
from callora.mail.models import OutgoingMail

# Keeps a slow SMTP server from occupying every worker process. The next run continues.
MAX_RUN_SECONDS = 15
EXPIRED_MAIL_RETENTION = timedelta(days=30)


@shared_task
def send_due_mail() -> None:
    """Send new mail and retry failed mail. Concurrent runs claim different rows."""
    deadline = monotonic() + MAX_RUN_SECONDS
    while monotonic() < deadline and (mail := claim_due_mail()):
        deliver_mail(mail)


def enqueue_mail_delivery() -> None:
    """Call after committing an `OutgoingMail`. If the broker is unreachable, a periodic run sends it."""
    enqueue_job(send_due_mail)


@shared_task
def delete_expired_mail() -> None:
    cutoff = get_current_time() - EXPIRED_MAIL_RETENTION
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.expires_at < cutoff))
    db.session.commit()
