import secrets
from datetime import timedelta
from functools import cache
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import select, update
from werkzeug.security import check_password_hash, generate_password_hash

from callora.auth.models import AuthSession
from callora.database import get_current_time
from callora.errors import ApiError
from callora.extensions import db
from callora.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=60)


@cache
def get_dummy_password_hash() -> str:
    """Return a hash to check for an unknown account, so that the response time does not reveal it."""
    return generate_password_hash(secrets.token_hex())


def require_active_user(user: User) -> None:
    if not user.active:
        raise ApiError(403, "account_disabled", "The account is disabled")


def verify_credentials(email: str, password: str) -> User:
    """Share-lock the user until the commit, so that a concurrent reset also revokes the new session."""
    user = db.session.scalar(select(User).where(User.email == email).with_for_update(read=True))
    password_hash = user.password_hash if user and user.password_hash else get_dummy_password_hash()
    if not check_password_hash(password_hash, password) or user is None:
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    require_active_user(user)
    return user


def create_session(user: User) -> AuthSession:
    session = AuthSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session


def load_valid_session(session_id: UUID) -> AuthSession:
    session = db.session.get(AuthSession, session_id)
    if session is None:
        raise ApiError(401, "session_expired", "The token's session does not exist")
    require_active_user(session.user)
    if session.revoked_at or get_current_time() - session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise ApiError(401, "session_expired", "The token's session is revoked or expired")
    return session


def extend_session(session: AuthSession) -> None:
    session.last_used_at = get_current_time()
    db.session.commit()


def revoke_session(session: AuthSession) -> None:
    session.revoked_at = get_current_time()
    db.session.commit()


def revoke_user_sessions(user: User, retained_session: AuthSession | None = None) -> None:
    """The caller commits."""
    statement = update(AuthSession).where(AuthSession.user_id == user.id, AuthSession.revoked_at.is_(None))
    if retained_session:
        statement = statement.where(AuthSession.id != retained_session.id)
    db.session.execute(statement.values(revoked_at=get_current_time()))


def issue_access_token(session: AuthSession) -> str:
    # Revocation uses sid, so jti can be shorter than the default UUID. Every request carries this token.
    claims = {"sid": str(session.id), "jti": secrets.token_urlsafe(3)}
    return str(create_access_token(session.user.auth_id, additional_claims=claims))


def issue_refresh_token(session: AuthSession) -> str:
    return str(create_refresh_token(session.user.auth_id, additional_claims={"sid": str(session.id)}))
