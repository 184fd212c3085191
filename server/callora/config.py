from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any, Literal, cast

from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from redis import ConnectionPool
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

# The push and upload routes set their own limits.
DEFAULT_MAX_BODY_BYTES = 1024 * 1024
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}


def validate_database_url(value: str) -> str:
    # The parser's own message may quote the password.
    message = "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE with a percent-encoded password"
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise ValueError(message) from None
    if not url.drivername.startswith("postgres") or "@" in (url.host or ""):
        raise ValueError(message)
    return value


def validate_redis_url(value: str) -> str:
    try:
        ConnectionPool.from_url(value)
    except ValueError:
        raise ValueError("expected redis://:PASSWORD@HOST:PORT/0 with a percent-encoded password") from None
    return value


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    redis_url: Annotated[str, AfterValidator(validate_redis_url)]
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
    # The recipient of adverse event reports. While it is empty, they wait on the server.
    safety_email: str = ""
    database_pool_size: PositiveInt = 10
    statement_timeout_seconds: PositiveInt = 15


class SettingsError(Exception):
    """Names the missing and invalid environment variables, and none of their values."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        heading = "Callora cannot start. Set these environment variables (see .env.example):"
        raise SettingsError("\n".join([heading, *lines])) from None


def build_flask_config(settings: Settings) -> dict[str, Any]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        "MAX_CONTENT_LENGTH": DEFAULT_MAX_BODY_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # Every request carries a token, so it omits the unused csrf and nbf claims. No cookie is accepted.
        "JWT_TOKEN_LOCATION": ["headers"],
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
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
