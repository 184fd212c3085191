import click
from flask.cli import with_appcontext
from pydantic import ValidationError
from werkzeug.security import generate_password_hash

from callora.administration import change_master_data
from callora.auth.schemas import MAX_PASSWORD_LENGTH
from callora.errors import ApiError
from callora.passwords.schemas import MIN_PASSWORD_LENGTH, has_valid_length
from callora.users.models import Role
from callora.users.schemas import UserRequest
from callora.users.service import create_user


@click.command("create-admin")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option(envvar="ADMIN_PASSWORD", help="Defaults to ADMIN_PASSWORD, then to a hidden prompt.")
@with_appcontext
def create_admin(name: str, email: str, password: str) -> None:
    """Create an admin who can sign in at once. No mail is sent."""
    if not has_valid_length(password):
        message = f"length is {len(password)}; expected {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH}"
        raise click.BadParameter(message, param_hint="--password")
    try:
        request = UserRequest(name=name, email=email, role=Role.ADMIN)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise click.BadParameter(first_error["msg"], param_hint=f"--{first_error['loc'][0]}") from error
    password_hash = generate_password_hash(password)
    try:
        with change_master_data():
            admin = create_user(request)
            admin.password_hash = password_hash
    except ApiError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Created the admin {request.email}.")
