from celery import shared_task

from callora.adverse_events.service import queue_report_mails
from callora.jobs import enqueue_job
from callora.mail.tasks import send_due_mail


@shared_task
def forward_adverse_events() -> None:
    queue_report_mails()
    send_due_mail()


def enqueue_forwarding() -> None:
    """If the broker is unreachable, a periodic run forwards the events."""
    enqueue_job(forward_adverse_events)
