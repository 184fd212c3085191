"""Notifies connected devices. Call these functions after the commit; none of them waits for Redis."""

from collections.abc import Collection, Sequence
from uuid import UUID

from callora.extensions import socketio
from callora.sync.record_type import Change
from callora.sync.scope import Scope
from callora.sync.visibility import list_reader_ids


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_sync_to_all(scope: Scope) -> None:
    socketio.emit("sync", {"scope": scope})


def emit_sync_to_affected(
    scope: Scope, *, user_ids: Collection[UUID] = (), territory_ids: Collection[UUID] = ()
) -> None:
    """Notify the users who can read the records of `user_ids` or `territory_ids`."""
    emit_sync_to_users(scope, list_reader_ids(user_ids, territory_ids))


def emit_sync_to_users(scope: Scope, user_ids: Collection[UUID]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms := [get_user_room(user_id) for user_id in user_ids]:
        socketio.emit("sync", {"scope": scope}, to=rooms)  # type: ignore[arg-type]


def emit_sync_for_changes(changes: Sequence[Change]) -> None:
    """Notify the users who could read a changed record before or after its change."""
    for scope in {change.record_type.scope for change in changes}:
        user_ids, territory_ids = set(), set()
        for change in changes:
            if change.record_type.scope == scope:
                for row in filter(None, [change.old_row, change.new_row]):
                    user_ids.add(row[change.record_type.owner_key])
                    territory_ids.add(row["territory_id"])
        emit_sync_to_affected(scope, user_ids=user_ids, territory_ids=territory_ids)


def disconnect_user(user_id: UUID) -> None:
    """Close the sockets of `user_id` in every server process."""
    socketio.close_room(get_user_room(user_id))
