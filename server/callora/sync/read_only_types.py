from callora.catalog.models import CatalogEntry
from callora.catalog.schemas import CatalogEntryRecord
from callora.collateral.models import Collateral, CollateralVersion, Slide
from callora.collateral.records import CollateralRecord, CollateralVersionRecord, SlideRecord
from callora.sync.record_type import ChildList, ReadOnlyType
from callora.sync.scope import Scope
from callora.sync.visibility import Visibility
from callora.territories.models import Territory
from callora.territories.schemas import TerritoryRecord
from callora.users.models import User
from callora.users.schemas import UserRecord

USERS = ReadOnlyType(
    name="users",
    scope=Scope.MASTER,
    model=User,
    schema=UserRecord,
    build_read_filter=Visibility.build_user_filter,
)

TERRITORIES = ReadOnlyType(
    name="territories",
    scope=Scope.MASTER,
    model=Territory,
    schema=TerritoryRecord,
    build_read_filter=Visibility.build_territory_filter,
)

CATALOG_ENTRIES = ReadOnlyType(
    name="catalogEntries",
    scope=Scope.MASTER,
    model=CatalogEntry,
    schema=CatalogEntryRecord,
    build_read_filter=Visibility.build_catalog_filter,
)

COLLATERAL = ReadOnlyType(
    name="collateral",
    scope=Scope.MASTER,
    model=Collateral,
    schema=CollateralRecord,
    build_read_filter=Visibility.build_collateral_filter,
    children=(
        ChildList(
            field="versions",
            model=CollateralVersion,
            schema=CollateralVersionRecord,
            parent_key="collateral_id",
            order_by=("version",),
        ),
        ChildList(
            field="slides",
            model=Slide,
            schema=SlideRecord,
            parent_key="collateral_id",
            order_by=("version", "index"),
        ),
    ),
)
