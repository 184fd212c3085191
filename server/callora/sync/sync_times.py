from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from callora.database import get_current_time
from callora.extensions import db
from callora.sync.merge import format_instant
from callora.sync.models import UserSyncTime
from callora.sync.visibility import Visibility

INSERT_STATEMENT = insert(UserSyncTime).values(user_id=bindparam("user_id"), last_sync_at=bindparam("time"))
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    index_elements=[UserSyncTime.user_id], set_={"last_sync_at": INSERT_STATEMENT.excluded.last_sync_at}
)


def record_sync_time(user_id: UUID) -> None:
    """The caller commits."""
    db.session.connection().execute(UPSERT_STATEMENT, {"user_id": user_id, "time": get_current_time()})


def list_team_sync_times(visibility: Visibility) -> list[dict[str, str]]:
    if not visibility.is_manager:
        return []
    rows = db.session.execute(
        select(UserSyncTime.user_id, UserSyncTime.last_sync_at).where(
            UserSyncTime.user_id.in_(list(visibility.team))
        )
    )
    return [{"userId": str(user_id), "lastSyncAt": format_instant(time)} for user_id, time in rows]
