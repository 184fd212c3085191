from pathlib import Path

from pydantic import HttpUrl, SecretStr

from callora.config import Settings
from dev.databases import DATABASE_NAME, REDIS_URL, build_database_url

INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


class DevSettings(Settings):
    """Defaults for a developer's machine. The environment overrides them."""

    database_url: str = build_database_url(DATABASE_NAME)
    redis_url: str = REDIS_URL
    redis_namespace: str = DATABASE_NAME
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-callora")
    media_directory: Path = INSTANCE_DIRECTORY / "media"
    public_url: HttpUrl = HttpUrl("http://127.0.0.1:8000")
    mail_sender: str = "Callora <no-reply@callora.example>"
    safety_email: str = "safety@callora.example"
    # DevOutbox replaces SMTP.
    mail_server: str = ""
