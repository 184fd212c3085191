import re
from dataclasses import dataclass
from hashlib import sha256

from callora.sync.scope import Scope
from callora.sync.visibility import Visibility

CURSOR_PATTERN = re.compile(r"([0-9a-f]{16})\.([0-9]{1,18})\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    visibility_hash: str
    # The device holds every visible record up to this sync_version.
    version: int = 0
    # Carried from page to page, so that a pull counts its records only once.
    remaining_count: int = 0


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.visibility_hash}.{cursor.version}.{cursor.remaining_count}"


def parse_cursor(text: str, visibility_hash: str) -> Cursor | None:
    """Return None if `text` is malformed or was issued for another `visibility_hash`."""
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None or match[1] != visibility_hash:
        return None
    return Cursor(visibility_hash, version=int(match[2]), remaining_count=int(match[3]))


def compute_visibility_hash(visibility: Visibility, scope: Scope) -> str:
    parts = [scope, visibility.user_id, visibility.role, *sorted(visibility.team)]
    territory_ids = sorted(visibility.territories)
    parts += territory_ids
    if scope == Scope.MASTER:
        parts += [visibility.manager_id, *(visibility.territories[key] for key in territory_ids)]
    return sha256("/".join(map(str, parts)).encode()).hexdigest()[:16]
