"""Forwards adverse events to the safety address through the mail outbox."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.event import listen
from sqlalchemy.orm import joinedload

from callora.adverse_events.mail import build_report_mail
from callora.adverse_events.models import AdverseEvent
from callora.config import get_settings
from callora.database import get_current_time
from callora.extensions import db
from callora.mail.delivery import mail_sent
from callora.mail.models import OutgoingMail
from callora.sync.events import emit_sync_to_users
from callora.sync.lock import acquire_sync_lock
from callora.sync.scope import Scope
from callora.sync.visibility import list_reader_ids


def list_unforwarded_events() -> Sequence[AdverseEvent]:
    """Return the oldest event first."""
    return db.session.scalars(
        select(AdverseEvent)
        .where(AdverseEvent.forwarded_at.is_(None))
        .options(joinedload(AdverseEvent.rep), joinedload(AdverseEvent.mail))
        .order_by(AdverseEvent.received_at)
    ).all()


def queue_report_mails() -> None:
    """Give each unforwarded event one mail to the current `safety_email`, if that is set."""
    recipient = get_settings().safety_email
    if not recipient:
        return
    acquire_sync_lock()
    for event in list_unforwarded_events():
        if event.mail is None:
            event.mail = build_report_mail(event, recipient)
        elif event.mail.recipient != recipient:
            event.mail.recipient = recipient
            event.mail.next_attempt_at = get_current_time()
    db.session.commit()


@mail_sent.connect
def record_forwarding(mail: OutgoingMail) -> None:
    event = db.session.scalar(select(AdverseEvent).where(AdverseEvent.mail_id == mail.id))
    if event is None:
        return
    event.forwarded_at = mail.sent_at
    # An after_commit listener cannot query.
    reader_ids = list_reader_ids([event.rep_id], [event.territory_id])
    listen(db.session(), "after_commit", lambda _: emit_sync_to_users(Scope.TX, reader_ids), once=True)
