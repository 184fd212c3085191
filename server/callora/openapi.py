"""Writes the OpenAPI document: `python -m callora.openapi OUTPUT_PATH`."""

import json
import secrets
import sys
from pathlib import Path

from apiflask import APIFlask

from callora.app import create_app
from callora.config import Settings


def render_openapi_document(app: APIFlask) -> str:
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    # Building the document opens no connection, so the addresses are never used.
    settings = Settings(
        database_url="postgresql://",
        redis_url="redis://",
        secret_key=secrets.token_hex(),
        media_directory=Path(),
        public_url="https://callora.example",
        mail_sender="",
        mail_server="",
    )
    Path(sys.argv[1]).write_text(render_openapi_document(create_app(settings)))
