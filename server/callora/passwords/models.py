from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from callora.database import UuidModel
from callora.mail.models import OutgoingMail
from callora.users.models import User


class PasswordLink(UuidModel):
    """An unused invitation or reset link. Its token is `id` signed with the secret key, and is not stored."""

    __tablename__ = "password_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    mail_id: Mapped[UUID] = mapped_column(ForeignKey("outgoing_mails.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
    mail: Mapped[OutgoingMail] = relationship(lazy="joined", innerjoin=True)
