import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url, text

from bongsu.database import Base

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/bongsu"


def build_database_url(name):
    url = make_url(os.environ.get("BONGSU_DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql", database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the configured server."""
    name = f"bongsu_test_{uuid4().hex}"
    maintenance_url = build_database_url("postgres")
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield build_database_url(name)
    finally:
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


async def delete_all_rows(engine):
    statements = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    async with engine.begin() as connection:
        await connection.execute(text(";".join(statements)))
