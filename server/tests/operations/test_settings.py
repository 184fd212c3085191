import re
import subprocess

import pytest

from callora.config import Settings, SettingsError, load_settings
from tests.processes import RESPONSE_TIMEOUT_SECONDS, SERVER_DIRECTORY, run_process


@pytest.fixture(autouse=True)
def valid_environment(server_environment, monkeypatch):
    for name, value in server_environment.items():
        monkeypatch.setenv(name, value)


def test_start_is_refused_with_the_name_of_each_missing_variable(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SettingsError, match=r"DATABASE_URL: Field required\s+SECRET_KEY: Field required"):
        load_settings()


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("MEDIA_DIRECTORY", "")

    with pytest.raises(SettingsError, match="MEDIA_DIRECTORY: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "confidential"),
        ("DATABASE_URL", "confidential"),
        ("DATABASE_URL", "postgresql://callora:very@confidential@localhost/callora"),
        ("REDIS_URL", "redis://:confidential/1@localhost"),
    ],
)
def test_refusal_omits_the_invalid_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as refusal:
        load_settings()

    assert "confidential" not in str(refusal.value)


def test_gunicorn_exits_with_one_message_if_a_setting_is_missing():
    command = "gunicorn callora.wsgi:app --workers=1 --bind=127.0.0.1:0"
    with run_process(command, {"SECRET_KEY": ""}, stderr=subprocess.PIPE, text=True) as process:
        _, output = process.communicate(timeout=RESPONSE_TIMEOUT_SECONDS)

    assert output.count("SECRET_KEY: Field required") == 1


def test_example_file_lists_every_setting():
    listed_names = re.findall(r"(\w+)=", (SERVER_DIRECTORY / ".env.example").read_text())

    assert {name.upper() for name in Settings.model_fields} <= set(listed_names)
