"""Creates, resolves and revokes the links that set a password. The caller commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from itsdangerous import BadSignature, Signer
from sqlalchemy import select

from callora.config import get_settings
from callora.database import get_current_time
from callora.extensions import db
from callora.mail.models import OutgoingMail
from callora.passwords.models import PasswordLink
from callora.users.models import User

INVITATION_LIFETIME_DAYS = 7
RESET_LIFETIME_MINUTES = 60


def create_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), salt="password-link", digest_method=sha256)


def build_password_url(link_id: str) -> str:
    """Browsers do not send the fragment, so the token reaches no access log of the server or a proxy."""
    base_url = str(get_settings().public_url).rstrip("/")
    return f"{base_url}/password#{create_signer().sign(link_id).decode()}"


def find_valid_link(token: str) -> PasswordLink | None:
    try:
        link_id = UUID(create_signer().unsign(token).decode())
    except BadSignature:
        return None
    return db.session.scalar(
        select(PasswordLink)
        .join(PasswordLink.user)
        .where(PasswordLink.id == link_id, PasswordLink.expires_at > get_current_time(), User.active)
    )


def add_link(user: User, expires_at: datetime, subject: str, template: str, **context: object) -> None:
    link_id = uuid4()
    mail = OutgoingMail(
        recipient=user.email,
        subject=subject,
        template=template,
        context={"name": user.name, "email": user.email, "link_id": link_id.hex, **context},
        expires_at=expires_at,
    )
    db.session.add(PasswordLink(id=link_id, user=user, mail=mail, expires_at=expires_at))


def add_invitation(user: User, inviter: User) -> None:
    """Replace the earlier links of `user`. Requires the sync lock."""
    revoke_links(user)
    user.invitation_expires_at = get_current_time() + timedelta(days=INVITATION_LIFETIME_DAYS)
    add_link(
        user,
        user.invitation_expires_at,
        subject="You are invited to Callora",
        template="invitation",
        inviter_name=inviter.name,
        lifetime_days=INVITATION_LIFETIME_DAYS,
    )


def add_reset_link(user: User) -> None:
    """Keep the earlier links of `user` valid, because anyone can request a reset for any address."""
    add_link(
        user,
        get_current_time() + timedelta(minutes=RESET_LIFETIME_MINUTES),
        subject="Reset your Callora password",
        template="password_reset",
        lifetime_minutes=RESET_LIFETIME_MINUTES,
    )


def list_links(user: User) -> Sequence[PasswordLink]:
    return db.session.scalars(select(PasswordLink).where(PasswordLink.user_id == user.id)).all()


def revoke_links(user: User) -> None:
    """Also cancel the mail of each link, if it is still unsent."""
    for link in list_links(user):
        link.mail.expires_at = get_current_time()
        db.session.delete(link)
