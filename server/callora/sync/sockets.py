"""The Socket.IO endpoint. Each socket is in the room of its user and only receives events."""

from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

from flask import Flask
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from socketio import RedisManager, exceptions

from callora.auth.service import load_valid_session
from callora.config import Settings
from callora.errors import TRANSIENT_DATABASE_ERRORS, ApiError
from callora.extensions import socketio
from callora.sync.events import get_user_room


class SocketManager(RedisManager):  # type: ignore[misc]
    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel=channel)
        self.publish_executor = ThreadPoolExecutor(max_workers=1)

    def _publish(self, data: dict[str, Any]) -> None:
        """Publish in the background, so that an unreachable Redis does not delay a response.

        This is the method that python-socketio defines for message queue backends to implement.
        """
        self.publish_executor.submit(super()._publish, data)

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect the members of a closed room. Each process does so for its own sockets."""
        for sid, _ in self.get_participants(namespace, room):
            self.server.disconnect(sid, namespace=namespace, ignore_queue=True)


def read_session_id(auth: object) -> UUID:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = decode_token(str(token))
    except (JWTExtendedException, PyJWTError, UnicodeError) as error:
        raise exceptions.ConnectionRefusedError("invalid_token") from error
    if claims["type"] != "access":
        raise exceptions.ConnectionRefusedError("invalid_token")
    return UUID(claims["sid"])


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    """Accept `auth` of the form `{"token": access_token}`. The message of a refusal is an error code."""
    try:
        session = load_valid_session(read_session_id(auth))
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(error.code) from error
    except TRANSIENT_DATABASE_ERRORS as error:
        raise exceptions.ConnectionRefusedError("service_unavailable") from error
    join_room(get_user_room(session.user_id))


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        client_manager=SocketManager(settings.redis_url, channel=f"{settings.redis_namespace}:socketio"),
        # Phones send the API's public address as their origin. Behind a proxy, only these headers hold it.
        cors_trust_forwarded_headers=True,
    )
