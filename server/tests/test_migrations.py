import psycopg
from alembic import command

from bongsu.migrate import build_alembic_config, upgrade_database
from tests.support.database import create_temporary_database


def test_migrations_match_the_models(database_url):
    # `check` raises when autogenerate finds a difference.
    command.check(build_alembic_config(database_url))


def test_downgrade_removes_every_table():
    with create_temporary_database() as url:
        upgrade_database(url)
        command.downgrade(build_alembic_config(url), "base")

        with psycopg.connect(url) as connection:
            rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            assert rows.fetchall() == [("alembic_version",)]
