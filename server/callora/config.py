from datetime import timedelta
from pathlib import Path
from typing import Any, cast

from flask import current_app
from pydantic import Field, SecretStr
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
        "OPENAPI_VERSION": "3.1.0",
    }


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
