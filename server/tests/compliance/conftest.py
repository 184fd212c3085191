# ruff: noqa: F401
from tests.accounts.conftest import transport
from tests.sync.conftest import (
    admin,
    create_sync_client,
    director,
    manager,
    other_manager,
    rep,
    same_team_rep,
)
