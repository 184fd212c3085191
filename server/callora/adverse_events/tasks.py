import structlog
from celery import shared_task
from kombu.exceptions import OperationalError

from callora.adverse_events.service import queue_report_mails
from callora.mail.tasks import send_due_mail

logger = structlog.get_logger()


@shared_task
def forward_adverse_events() -> None:
    queue_report_mails()
    send_due_mail()


def enqueue_forwarding() -> None:
    """If the broker is unreachable, a periodic run forwards the events."""
    try:
        forward_adverse_events.apply_async(retry=False)
    except OperationalError:
        logger.warning("forwarding_job_not_enqueued")
