"""The base classes of the push rules that each domain package defines."""

from collections.abc import Sequence
from functools import cached_property
from typing import ClassVar
from uuid import UUID

from sqlalchemy import select

from callora.extensions import db
from callora.sync.merge import Edits, Row
from callora.sync.rejections import RecordForbiddenError, RejectionCode
from callora.sync.visibility import Visibility
from callora.users.models import User

# Stored when a record omits the name of a doctor or chemist that its author cannot read.
UNKNOWN_NAME = "Unknown"


class PushRules:
    """The rules for one batch of one record type.

    An instance is created under the sync lock. It loads what `pushed_rows` refer to once for the batch.
    """

    # Maps a unique constraint to the code of the record that violates it. The default is `id_conflict`.
    constraint_codes: ClassVar[dict[str, RejectionCode]] = {}

    def __init__(self, visibility: Visibility, pushed_rows: Sequence[Row]) -> None:
        self.visibility = visibility

    def build_new_row(self, pushed_row: Row) -> Row:
        """Return the row to insert, with its owner and territory, or raise `RecordRejectedError`."""
        raise NotImplementedError

    def select_edits(self, stored_row: Row, edits: Edits) -> Edits:
        """Return the edits that take part in the merge."""
        return edits

    def get_final_values(self, stored_row: Row, edits: Edits) -> Row:
        """Return the values that win the merge whatever their edit time."""
        return {}

    def assign_creator(self, pushed_row: Row) -> Row:
        """Return `pushed_row` with the user as `created_by`. A row that names another user is rejected."""
        if pushed_row["created_by"] not in (None, self.visibility.user_id):
            raise RecordForbiddenError
        return pushed_row | {"created_by": self.visibility.user_id}

    def resolve_territory(self, owner_id: UUID, pushed_territory_id: UUID | None) -> UUID:
        """Return the territory that `owner_id` had when the record was created on the device."""
        territory_id = self.visibility.team.get(owner_id)
        if (
            pushed_territory_id not in (None, territory_id)
            and (owner_id, pushed_territory_id) in self.visibility.former_territories
        ):
            territory_id = pushed_territory_id
        if territory_id is None:
            raise RecordForbiddenError
        return territory_id


class AuthoredRules(PushRules):
    """The rules of a model with `AuthoredByRep`."""

    def build_new_row(self, pushed_row: Row) -> Row:
        # A pushed rep_id is checked and never replaced, so one user's work cannot become another's.
        rep_id = pushed_row["rep_id"] or self.visibility.user_id
        territory_id = self.resolve_territory(rep_id, pushed_row.get("territory_id"))
        return pushed_row | {"rep_id": rep_id, "territory_id": territory_id}


class OwnedRules(PushRules):
    """The rules of a record that has an `owner_id` and that every reader may edit.

    After a restore any reader may push the record first, so an owner and a territory that the user can
    see are kept.
    """

    @cached_property
    def visible_owner_ids(self) -> set[UUID]:
        is_visible = self.visibility.build_record_filter(User.id, User.territory_id)
        return set(db.session.scalars(select(User.id).where(is_visible)))

    def build_new_row(self, pushed_row: Row) -> Row:
        owner_id, territory_id = pushed_row["owner_id"], pushed_row["territory_id"]
        if territory_id in self.visibility.territories:
            owner_id = owner_id if owner_id in self.visible_owner_ids else self.visibility.user_id
        else:
            owner_id = owner_id if owner_id in self.visibility.team else self.visibility.user_id
            territory_id = self.resolve_territory(owner_id, territory_id)
        return pushed_row | {"owner_id": owner_id, "territory_id": territory_id}
