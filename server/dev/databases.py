"""Creates and drops the databases of development and test runs."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/callora_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def build_database_url(database_name: str) -> str:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def create_database(database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))
