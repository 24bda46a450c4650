"""Creates and drops databases on a PostgreSQL server that is already running."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.stack.errors import StackError

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/bongsu"
URL_EXAMPLE = "postgresql://USER:PASSWORD@HOST:PORT/DATABASE"


def get_database_url() -> str:
    return os.environ.get("BONGSU_DATABASE_URL") or DEFAULT_DATABASE_URL


def build_libpq_url(database_url: str, database_name: str | None = None) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = build_libpq_url(database_url, "postgres")
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    try:
        name = make_url(database_url).database
        if not name:
            raise ValueError("the URL names no database")
        with connect_to_maintenance_database(database_url) as connection:
            if not connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
                connection.execute(statement.format(sql.Identifier(name)))
    except (psycopg.Error, ArgumentError, ValueError) as error:
        reason = str(error).splitlines()[0]
        raise StackError(
            f"Cannot use PostgreSQL ({reason}). Start it, or set BONGSU_DATABASE_URL={URL_EXAMPLE}."
        ) from error


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server at `server_url`, and drop it afterwards."""
    name = f"bongsu_temporary_{uuid.uuid4().hex[:12]}"
    database_url = build_libpq_url(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
