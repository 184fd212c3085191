"""Writes the OpenAPI document: `python -m callora.openapi OUTPUT_PATH`."""

import copy
import json
import re
import secrets
import sys
from pathlib import Path
from typing import Any, cast

from apiflask import APIFlask
from werkzeug.routing import Rule

from callora.app import create_app
from callora.auth.guard import PUBLIC_ENDPOINTS, REFRESH_TOKEN_ENDPOINTS
from callora.config import Settings

RULE_VARIABLE = re.compile(r"<(?:[^<>]+:)?(\w+)>")
BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
ERROR_RESPONSE = {
    "description": "Any other error, such as 401 `invalid_token` or 503 `service_unavailable`",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/HTTPError"}}},
}


def format_openapi_path(rule: Rule) -> str:
    return RULE_VARIABLE.sub(r"{\1}", rule.rule)


def list_security_requirements(endpoint: str) -> list[dict[str, list[str]]]:
    if endpoint in PUBLIC_ENDPOINTS:
        return []
    return [{"refreshToken" if endpoint in REFRESH_TOKEN_ENDPOINTS else "accessToken": []}]


def build_openapi_document(app: APIFlask) -> dict[str, Any]:
    """Add what the token guard and the error handlers apply to every route."""
    document = copy.deepcopy(cast(dict[str, Any], app.spec))
    document["components"]["securitySchemes"] = {"accessToken": BEARER_SCHEME, "refreshToken": BEARER_SCHEME}
    document["components"]["responses"] = {"Error": ERROR_RESPONSE}
    for rule in app.url_map.iter_rules():
        for method, operation in document["paths"].get(format_openapi_path(rule), {}).items():
            if method.upper() in (rule.methods or ()):
                operation["security"] = list_security_requirements(rule.endpoint)
                operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return document


def render_openapi_document(app: APIFlask) -> str:
    return json.dumps(build_openapi_document(app), indent=2, sort_keys=True) + "\n"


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
