"""Changes to users. The caller holds the sync lock and commits."""

from uuid import UUID, uuid4

from sqlalchemy import update

from callora.auth.service import revoke_user_sessions
from callora.errors import ApiError
from callora.extensions import db
from callora.passwords.links import add_invitation, revoke_links
from callora.sync.departures import record_departure
from callora.territories.service import require_territory
from callora.users import rules
from callora.users.models import Role, User
from callora.users.schemas import UserRequest


def set_territory(user: User, territory_id: UUID | None) -> None:
    if user.territory_id and user.territory_id != territory_id:
        record_departure([user.territory_id], user.id)
    user.territory_id = territory_id


def reassign_reports(manager: User, new_manager_id: UUID | None) -> None:
    db.session.execute(update(User).where(User.manager_id == manager.id).values(manager_id=new_manager_id))


def set_assignment(user: User, request: UserRequest) -> None:
    if request.role == Role.ADMIN:
        user.manager_id = None
        set_territory(user, None)
        return
    require_territory(request.territory_id)
    if request.manager_id and request.manager_id != user.manager_id:
        rules.require_valid_manager(user.id, request.manager_id)
    user.manager_id = request.manager_id
    set_territory(user, request.territory_id)


def create_user(request: UserRequest) -> User:
    rules.require_unused_email(request.email)
    user = User(id=uuid4(), name=request.name, email=request.email, role=request.role)
    set_assignment(user, request)
    db.session.add(user)
    return user


def change_role(user: User, role: Role) -> None:
    if user.role == Role.ADMIN:
        rules.require_other_admin(user)
    if role == Role.ADMIN:
        # An admin is in no team or territory, so their doctors could become unreadable for every user.
        rules.require_no_customers(user)
    if user.role == Role.MANAGER:
        rules.require_no_active_reports(user)
        # Keeps the history of disabled reports visible to the managers above.
        reassign_reports(user, user.manager_id)
    user.role = role


def change_email(user: User, email: str, admin: User) -> None:
    rules.require_unused_email(email)
    user.email = email
    revoke_links(user)
    if user.active and user.password_hash is None:
        add_invitation(user, admin)


def update_user(user: User, request: UserRequest, admin: User) -> None:
    user.name = request.name
    if request.role != user.role:
        change_role(user, request.role)
    set_assignment(user, request)
    if request.email != user.email:
        change_email(user, request.email, admin)


def resend_invitation(user: User, admin: User) -> None:
    if user.password_hash or not user.active:
        raise ApiError(409, "not_invited", f"User {user.id} has a password or is disabled")
    add_invitation(user, admin)


def disable_user(user: User) -> None:
    """Call `disconnect_user` after the commit."""
    if user.role == Role.ADMIN:
        rules.require_other_admin(user)
    user.active = False
    revoke_links(user)
    revoke_user_sessions(user)


def enable_user(user: User, admin: User) -> None:
    if not user.active and user.password_hash is None:
        add_invitation(user, admin)
    user.active = True
