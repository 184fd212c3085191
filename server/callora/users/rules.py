"""The checks of a change to a user. They hold under concurrent requests only under the sync lock."""

from uuid import UUID

from sqlalchemy import exists, select

from callora.chemists.models import Chemist
from callora.doctors.models import Doctor
from callora.errors import ApiError
from callora.extensions import db
from callora.users.models import Role, User
from callora.users.summary import count_owned_rows


def load_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise ApiError(404, "not_found", f"No user has id {user_id}")
    return user


def list_reporting_line(user_id: UUID) -> set[UUID]:
    """Return `user_id` and the IDs of all managers above that user."""
    columns = select(User.id, User.manager_id)
    line = columns.where(User.id == user_id).cte(recursive=True)
    line = line.union(columns.join(line, User.id == line.c.manager_id))
    return set(db.session.scalars(select(line.c.id)))


def require_unused_email(email: str) -> None:
    if db.session.scalar(select(exists().where(User.email == email))):
        raise ApiError(409, "email_taken", "email belongs to another user")


def require_valid_manager(user_id: UUID, manager_id: UUID) -> None:
    if user_id in list_reporting_line(manager_id):
        raise ApiError(409, "manager_cycle", f"managerId {manager_id} is user {user_id} or reports to them")
    manager = db.session.get(User, manager_id)
    if manager is None or manager.role != Role.MANAGER or not manager.active:
        raise ApiError(409, "invalid_manager", f"managerId {manager_id} is not an active manager")


def require_other_admin(user: User) -> None:
    """Require an admin besides `user` who can sign in. An invited admin may never accept."""
    is_other_admin = exists().where(
        User.id != user.id, User.role == Role.ADMIN, User.active, User.password_hash.is_not(None)
    )
    if not db.session.scalar(select(is_other_admin)):
        raise ApiError(409, "last_admin", f"User {user.id} is the last admin who can sign in")


def require_no_active_reports(user: User) -> None:
    if db.session.scalar(select(exists().where(User.manager_id == user.id, User.active))):
        raise ApiError(409, "manager_has_reports", f"Active users report to user {user.id}")


def require_no_customers(user: User) -> None:
    if count_owned_rows(Doctor, user) or count_owned_rows(Chemist, user):
        raise ApiError(409, "user_has_customers", f"User {user.id} owns doctors or chemists")
