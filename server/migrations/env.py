from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine, text

import bongsu
from bongsu.database import Base, build_engine_url
from bongsu.settings import DatabaseSettings


def import_models() -> None:
    for path in sorted(Path(bongsu.__file__).parent.glob("*/models.py")):
        import_module(f"bongsu.{path.parent.name}.models")


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    with create_engine(build_engine_url(database_url), poolclass=NullPool).begin() as connection:
        # Serializes hosts that migrate at the same time.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('bongsu.migrations'))"))
        context.configure(connection=connection, target_metadata=Base.metadata)
        context.run_migrations()


import_models()
run_migrations()
