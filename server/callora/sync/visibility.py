"""Defines who reads and writes each record, for pull, push, file downloads and socket events."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from functools import cache, cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, false, or_, select, true

from callora.collateral.models import Collateral
from callora.extensions import db
from callora.sync.models import FormerTerritory
from callora.territories.models import Territory
from callora.users.models import Role, User


@dataclass(frozen=True)
class Visibility:
    user_id: UUID
    role: Role
    manager_id: UUID | None
    # Maps the user and, for a manager, everyone below them to their territory. Empty for an admin.
    team: Mapping[UUID, UUID | None]
    # Maps each territory of the team to its departure count.
    territories: Mapping[UUID, int]

    @property
    def is_manager(self) -> bool:
        return self.role == Role.MANAGER

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @cached_property
    def former_territories(self) -> set[tuple[UUID, UUID]]:
        """The `(user_id, territory_id)` pairs of the territories that the user or the team has left."""
        rows = db.session.execute(
            select(FormerTerritory.user_id, FormerTerritory.territory_id).where(
                FormerTerritory.user_id.in_({self.user_id, *self.team})
            )
        )
        return {(user_id, territory_id) for user_id, territory_id in rows}

    def build_record_filter(
        self, owner_id: SQLColumnExpression[Any], territory_id: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        """Return the SQL form of `can_read`."""
        if self.is_admin:
            return false()
        return or_(owner_id.in_(list(self.team)), territory_id.in_(list(self.territories)))

    def build_user_filter(self) -> ColumnElement[bool]:
        if self.is_admin:
            return true()
        return or_(self.build_record_filter(User.id, User.territory_id), User.id == self.manager_id)

    def build_territory_filter(self) -> ColumnElement[bool]:
        return true() if self.is_admin else Territory.id.in_(list(self.territories))

    def build_catalog_filter(self) -> ColumnElement[bool]:
        return true()

    def build_collateral_filter(self) -> ColumnElement[bool]:
        """Include archived items, so that devices remove their files and history keeps their titles."""
        return Collateral.version > 0

    def can_read(self, owner_id: UUID, territory_id: UUID) -> bool:
        return owner_id in self.team or territory_id in self.territories

    def can_write_as_author(self, owner_id: UUID, territory_id: UUID) -> bool:
        return owner_id == self.user_id

    def can_write_for_team(self, owner_id: UUID, territory_id: UUID) -> bool:
        return owner_id == self.user_id or owner_id in self.team

    def can_write_as_manager(self, owner_id: UUID, territory_id: UUID) -> bool:
        return self.is_manager and self.can_read(owner_id, territory_id)


@cache
def select_team() -> Select[*tuple[Any, ...]]:
    columns = select(User.id, User.role, User.manager_id, User.territory_id)
    tree = columns.where(User.id == bindparam("user_id")).cte(recursive=True)
    tree = tree.union(columns.join(tree, User.manager_id == tree.c.id).where(tree.c.role == Role.MANAGER))
    return select(tree, Territory.departure_count).outerjoin(Territory, Territory.id == tree.c.territory_id)


def load_visibility(user_id: UUID) -> Visibility:
    rows = db.session.execute(select_team(), {"user_id": user_id}).all()
    user = next(row for row in rows if row.id == user_id)
    members = [] if user.role == Role.ADMIN else rows
    return Visibility(
        user_id=user_id,
        role=user.role,
        manager_id=user.manager_id,
        team={member.id: member.territory_id for member in members},
        territories={
            member.territory_id: member.departure_count for member in members if member.territory_id
        },
    )


@cache
def select_reader_ids() -> Select[UUID]:
    is_reader = or_(User.id.in_(bindparam("owner_ids")), User.territory_id.in_(bindparam("territory_ids")))
    columns = select(User.id, User.manager_id, User.active)
    tree = columns.where(User.role != Role.ADMIN, is_reader).cte(recursive=True)
    tree = tree.union(columns.join(tree, User.id == tree.c.manager_id).where(User.role == Role.MANAGER))
    return select(tree.c.id).where(tree.c.active)


def list_reader_ids(owner_ids: Collection[UUID], territory_ids: Collection[UUID]) -> list[UUID]:
    """List the active users who can read a record of one of `owner_ids` or `territory_ids`."""
    parameters = {"owner_ids": list(owner_ids), "territory_ids": list(territory_ids)}
    return list(db.session.scalars(select_reader_ids(), parameters))
