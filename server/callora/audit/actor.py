"""Passes the acting user to the audit triggers, in the transaction-local setting `callora.actor_id`."""

from uuid import UUID

from sqlalchemy import Connection, event, text
from sqlalchemy.orm import Session, SessionTransaction

from callora.extensions import db

SET_ACTOR_STATEMENT = text("SELECT set_config('callora.actor_id', :actor_id, true)")


def write_actor_setting(connection: Connection, actor_id: UUID) -> None:
    connection.execute(SET_ACTOR_STATEMENT, {"actor_id": str(actor_id)})


def set_audit_actor(actor_id: UUID) -> None:
    """Attribute the changes of the session's current and later transactions to `actor_id`."""
    write_actor_setting(db.session.connection(), actor_id)
    db.session.info["actor_id"] = actor_id


@event.listens_for(Session, "after_begin")
def restore_actor_setting(session: Session, transaction: SessionTransaction, connection: Connection) -> None:
    if "actor_id" in session.info and not transaction.nested:
        write_actor_setting(connection, session.info["actor_id"])
