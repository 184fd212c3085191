"""The rate limits of the routes that check a password or send mail. Apply them below `blueprint.input`."""

import hmac
from contextlib import suppress

from flask import request
from limits import parse
from pydantic import TypeAdapter
from redis import RedisError

from callora.auth.guard import get_current_user
from callora.config import get_settings
from callora.extensions import limiter
from callora.users.schemas import NormalizedEmail

LOGIN_ATTEMPT_LIMIT = "10 per 15 minutes"
LOGIN_SCOPE = "login"

email_adapter: TypeAdapter[str] = TypeAdapter(NormalizedEmail)


def compute_account_key(email: str) -> str:
    """Hash `email`, because the limiter writes its keys to Redis and to the log."""
    return hmac.digest(get_settings().secret_key.get_secret_value().encode(), email.encode(), "sha256").hex()


def get_requested_account_key() -> str:
    return compute_account_key(email_adapter.validate_python(request.get_json(force=True)["email"]))


def clear_login_attempts(email: str) -> None:
    with suppress(RedisError):
        limiter.limiter.clear(
            parse(LOGIN_ATTEMPT_LIMIT),
            get_settings().redis_namespace,
            compute_account_key(email),
            LOGIN_SCOPE,
        )


# Counts each attempt before its result is known, so that parallel requests cannot exceed the limit.
limit_logins_per_account = limiter.shared_limit(
    LOGIN_ATTEMPT_LIMIT, scope=LOGIN_SCOPE, key_func=get_requested_account_key
)
# Counts only failures, because a whole office can share one address.
limit_logins_per_address = limiter.limit(
    "300 per 15 minutes", deduct_when=lambda response: response.status_code == 401
)
limit_resets_per_account = limiter.limit("3 per 15 minutes", key_func=get_requested_account_key)
limit_resets_per_address = limiter.limit("100 per 15 minutes")
limit_password_changes = limiter.limit("10 per 15 minutes", key_func=lambda: str(get_current_user().id))
