import json
from pathlib import Path
from typing import NamedTuple

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"


class Account(NamedTuple):
    role: str
    name: str
    email: str
    password: str


def load_accounts() -> list[Account]:
    return [Account(**fields) for fields in json.loads(ACCOUNTS_PATH.read_text())]
