from enum import StrEnum


class Scope(StrEnum):
    """A set of record types that share a pull cursor."""

    MASTER = "master"
    TX = "tx"
