from callora.chemists.models import Chemist
from callora.chemists.schemas import ChemistRecord
from callora.sync.record_type import PushedType
from callora.sync.rules import OwnedRules
from callora.sync.scope import Scope
from callora.sync.visibility import Visibility

CHEMISTS = PushedType(
    name="chemists",
    scope=Scope.MASTER,
    model=Chemist,
    schema=ChemistRecord,
    owner_key="owner_id",
    write_check=Visibility.can_read,
    rules=OwnedRules,
    fixed_fields=("owner_id", "territory_id"),
)
