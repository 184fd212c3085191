from datetime import timedelta
from pathlib import Path
from typing import Any, Literal, cast

from flask import current_app
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    # Prefix of the Celery queue, socket channel and rate limit keys.
    redis_namespace: str = "callora"
    # The address at which users reach the API. Links in mail start with it.
    public_url: HttpUrl
    # How many reverse proxies append to X-Forwarded-For. With 0 the X-Forwarded headers are ignored.
    trusted_proxy_count: int = Field(default=0, ge=0)
    mail_sender: str
    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC"},
        },
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # The AuthSession row decides when a refresh token expires.
        "JWT_REFRESH_TOKEN_EXPIRES": False,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_security == "starttls",
        "MAIL_USE_SSL": settings.mail_security == "tls",
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password.get_secret_value(),
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        "RATELIMIT_KEY_PREFIX": settings.redis_namespace,
        # While Redis is unreachable, each process counts in its own memory.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
        "OPENAPI_VERSION": "3.1.0",
    }


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
