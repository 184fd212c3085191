import pytest

from tests.accounts.support import PASSWORD, log_in
from tests.factories import create_user


def run_command(app, email="leela@example.com", password=PASSWORD):
    arguments = ["users", "create-admin", "--name", "Leela Thomas", "--email", email]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


def test_created_admin_can_sign_in(app, client):
    run_command(app, email=" Leela@Example.com ")

    assert log_in(client, "leela@example.com").json["user"]["role"] == "admin"


@pytest.mark.parametrize(("option", "value"), [("email", "leela"), ("password", "short")])
def test_error_names_the_invalid_option(app, option, value):
    assert f"Invalid value for --{option}" in run_command(app, **{option: value}).output


def test_existing_email_is_refused(app):
    result = run_command(app, email=create_user().email)

    assert (result.exit_code, result.output.splitlines()[-1]) == (1, "Error: email belongs to another user")
