"""Sends the rows of the outbox, each at least once."""

from datetime import timedelta

import structlog
from blinker import Signal
from flask import render_template
from flask_mail import Message
from sqlalchemy import or_, select

from callora.database import get_current_time
from callora.extensions import db
from callora.mail.models import OutgoingMail
from callora.mail.transport import get_mail_transport
from callora.sync.lock import acquire_sync_lock

# If a worker dies during an attempt, the mail is due again after this time.
CLAIM_TIMEOUT = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (15, 60, 120, 300, 900)]

logger = structlog.get_logger()

# The sender is the OutgoingMail. Receivers run under the sync lock, in the transaction that stores sent_at.
mail_sent = Signal()


def claim_due_mail() -> OutgoingMail | None:
    now = get_current_time()
    mail = db.session.scalar(
        select(OutgoingMail)
        .where(
            OutgoingMail.sent_at.is_(None),
            OutgoingMail.next_attempt_at <= now,
            or_(OutgoingMail.expires_at.is_(None), OutgoingMail.expires_at > now),
        )
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail:
        mail.attempt_count += 1
        mail.next_attempt_at = now + CLAIM_TIMEOUT
    db.session.commit()
    return mail


def render_message(mail: OutgoingMail) -> Message:
    context = mail.context | {"subject": mail.subject}
    return Message(
        # A header cannot hold a line break.
        subject=" ".join(mail.subject.split()),
        recipients=[mail.recipient],
        body=render_template(f"mail/{mail.template}.txt", **context),
        html=render_template(f"mail/{mail.template}.html", **context),
    )


def deliver_mail(mail: OutgoingMail) -> None:
    """Make one attempt for a claimed `mail`, and store its result."""
    try:
        message = render_message(mail)
        # No transaction stays open during the SMTP exchange.
        db.session.commit()
        get_mail_transport().send_message(message)
    except Exception as error:
        # The exception's text can quote the recipient or the body.
        mail.last_error = type(error).__name__
        retry_delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS)) - 1]
        mail.next_attempt_at = get_current_time() + retry_delay
        logger.warning(
            "mail_not_sent", mail_id=str(mail.id), error=mail.last_error, attempt_count=mail.attempt_count
        )
    else:
        acquire_sync_lock()
        mail.sent_at = get_current_time()
        mail_sent.send(mail)
    db.session.commit()
