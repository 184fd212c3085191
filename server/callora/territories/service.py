"""Changes to territories. The caller holds the sync lock and commits."""

from uuid import UUID

from sqlalchemy import exists, func, or_, select

from callora.chemists.models import Chemist
from callora.database import get_current_time
from callora.doctors.models import Doctor
from callora.errors import ApiError
from callora.extensions import db
from callora.territories.models import Territory
from callora.territories.schemas import TerritoryRequest
from callora.users.models import User


def require_territory(territory_id: UUID | None) -> Territory:
    if territory_id is None:
        raise ApiError(422, "invalid_request", "territoryId is null", {"territoryId": ["Field required"]})
    territory = db.session.get(Territory, territory_id)
    if territory is None or territory.deleted_at:
        raise ApiError(404, "territory_not_found", f"No territory has id {territory_id}")
    return territory


def require_valid_parent(territory: Territory, parent_id: UUID | None) -> None:
    ancestor_id = parent_id
    while ancestor_id:
        if ancestor_id == territory.id:
            message = f"parentId {parent_id} is territory {territory.id} or one of its descendants"
            raise ApiError(409, "territory_cycle", message)
        ancestor_id = require_territory(ancestor_id).parent_id


def save_territory(territory: Territory, request: TerritoryRequest) -> None:
    """Names are unique in the whole tree, because pickers and reports display a name without its parent."""
    has_duplicate = exists().where(
        Territory.id != territory.id,
        func.lower(Territory.name) == func.lower(request.name),
        Territory.deleted_at.is_(None),
    )
    if db.session.scalar(select(has_duplicate)):
        raise ApiError(409, "territory_name_taken", f"Another territory has name {request.name!r}")
    require_valid_parent(territory, request.parent_id)
    territory.name = request.name
    territory.parent_id = request.parent_id
    db.session.add(territory)


def delete_territory(territory: Territory) -> None:
    is_in_use = or_(
        exists().where(Territory.parent_id == territory.id, Territory.deleted_at.is_(None)),
        exists().where(User.territory_id == territory.id),
        exists().where(Doctor.territory_id == territory.id, Doctor.deleted_at.is_(None)),
        exists().where(Chemist.territory_id == territory.id, Chemist.deleted_at.is_(None)),
    )
    if db.session.scalar(select(is_in_use)):
        message = f"Territory {territory.id} has child territories, users, doctors or chemists"
        raise ApiError(409, "territory_in_use", message)
    territory.deleted_at = get_current_time()
