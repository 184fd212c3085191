import secrets
from typing import NamedTuple

from werkzeug.security import generate_password_hash

from callora.extensions import db
from callora.territories.models import Territory
from callora.users.models import Role, User
from dev.accounts import load_accounts
from dev.demo.context import DemoContext


class RepProfile(NamedTuple):
    name: str
    territory_name: str
    daily_plan_count: int
    today_call_count: int
    completion_rate: float
    off_location_rate: float


REP_PROFILES = [
    RepProfile("Priya Sharma", "Bengaluru East", 9, 3, 0.92, 0.03),
    RepProfile("Rahul Das", "Bengaluru South", 10, 5, 0.95, 0.01),
    RepProfile("Sara Joseph", "Bengaluru Central", 8, 4, 0.91, 0.02),
    RepProfile("Imran Vora", "Bengaluru North", 8, 1, 0.74, 0.12),
    RepProfile("Neha Patil", "Bengaluru West", 9, 4, 0.89, 0.02),
    RepProfile("Karthik Gowda", "Whitefield", 9, 4, 0.85, 0.05),
]
# The representative of the first login in dev/accounts.json.
FEATURED_PROFILE = REP_PROFILES[0]


def create_territory(context: DemoContext, name: str, parent: Territory | None = None) -> Territory:
    territory = Territory(id=context.create_id(), name=name, parent_id=parent and parent.id)
    db.session.add(territory)
    db.session.flush()
    return territory


def create_user(
    context: DemoContext,
    name: str,
    role: Role,
    territory: Territory | None = None,
    manager: User | None = None,
) -> User:
    """Create a user. One without an entry in dev/accounts.json gets a random password."""
    account = next((account for account in load_accounts() if account.name == name), None)
    user = User(
        id=context.create_id(),
        name=name,
        email=account.email if account else f"{name.split()[0].lower()}@example.com",
        role=role,
        territory_id=territory and territory.id,
        manager_id=manager and manager.id,
        password_hash=generate_password_hash(account.password if account else secrets.token_hex()),
    )
    db.session.add(user)
    db.session.flush()
    return user


def create_organization(context: DemoContext) -> dict[RepProfile, User]:
    """Create all territories and users, and return the representatives of the Bengaluru team."""
    create_user(context, "Meera Desai", Role.ADMIN)
    karnataka = create_territory(context, "Karnataka")

    mysuru = create_territory(context, "Mysuru", karnataka)
    mysuru_manager = create_user(context, "Deepa Kamath", Role.MANAGER, mysuru)
    create_user(context, "Nikhil Bhat", Role.REP, mysuru, mysuru_manager)

    bengaluru = create_territory(context, "Bengaluru", karnataka)
    manager = create_user(context, "Vikram Hegde", Role.MANAGER, bengaluru)
    return {
        profile: create_user(
            context,
            profile.name,
            Role.REP,
            create_territory(context, profile.territory_name, bengaluru),
            manager,
        )
        for profile in REP_PROFILES
    }
