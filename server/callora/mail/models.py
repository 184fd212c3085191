from datetime import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from callora.database import UuidModel, get_current_time


class OutgoingMail(UuidModel):
    """A row of the outbox. The body is rendered when it is sent, so the row holds no link token."""

    __tablename__ = "outgoing_mails"
    __table_args__ = (
        Index("ix_outgoing_mails_unsent", "next_attempt_at", postgresql_where="sent_at IS NULL"),
    )

    recipient: Mapped[str]
    subject: Mapped[str]
    # The stem of a .txt and an .html file in templates/mail.
    template: Mapped[str]
    context: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Attempts stop at this time. With None they continue until one succeeds, and the row is never deleted.
    expires_at: Mapped[datetime | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The exception class of the last failed attempt.
    last_error: Mapped[str | None]
    # When the SMTP server accepted the mail.
    sent_at: Mapped[datetime | None]
