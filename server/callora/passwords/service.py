from sqlalchemy import or_, select
from werkzeug.security import check_password_hash, generate_password_hash

from callora.audit.actor import set_audit_actor
from callora.auth.models import AuthSession
from callora.auth.rate_limits import clear_login_attempts
from callora.auth.service import load_valid_session, revoke_user_sessions
from callora.database import get_current_time
from callora.errors import ApiError
from callora.extensions import db
from callora.mail.tasks import enqueue_mail_delivery
from callora.passwords.links import add_reset_link, find_valid_link, revoke_links
from callora.sync.events import disconnect_user, emit_sync_to_all
from callora.sync.lock import acquire_sync_lock, acquire_sync_lock_and_reload
from callora.sync.scope import Scope
from callora.users.models import User


def request_password_reset(email: str) -> None:
    """Ignore an unknown or disabled account, and an expired invitation, which only an admin renews."""
    has_access = or_(User.password_hash.is_not(None), User.invitation_expires_at > get_current_time())
    if user := db.session.scalar(select(User).where(User.email == email, User.active, has_access)):
        add_reset_link(user)
    db.session.commit()
    # Unconditional, so that the broker's latency does not reveal whether the account exists.
    enqueue_mail_delivery()


def store_password(user: User, password_hash: str, retained_session: AuthSession | None = None) -> None:
    """Commit the password, and revoke the user's links and sessions. Requires the sync lock."""
    was_invited = user.invitation_expires_at is not None
    user.password_hash = password_hash
    user.invitation_expires_at = None
    revoke_links(user)
    revoke_user_sessions(user, retained_session)
    db.session.commit()
    clear_login_attempts(user.email)
    disconnect_user(user.id)
    if was_invited:
        emit_sync_to_all(Scope.MASTER)


def redeem_link(token: str, password: str) -> bool:
    """Return False if the link of `token` is not valid."""
    password_hash = generate_password_hash(password)
    acquire_sync_lock()
    link = find_valid_link(token)
    if link is None:
        return False
    set_audit_actor(link.user.id)
    store_password(link.user, password_hash)
    return True


def change_password(session: AuthSession, current_password: str, new_password: str) -> None:
    if not check_password_hash(session.user.password_hash or "", current_password):
        raise ApiError(403, "incorrect_password", "currentPassword is incorrect")
    password_hash = generate_password_hash(new_password)
    acquire_sync_lock_and_reload()
    # A concurrent reset may have revoked the session.
    store_password(load_valid_session(session.id).user, password_hash, retained_session=session)
