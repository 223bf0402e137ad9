"""The PostgreSQL engine and schema migration."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine, make_url


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        hide_parameters=True,
        # A prepared statement's generic plan ignores how many photos the queried project has.
        connect_args={"prepare_threshold": None, "connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "snapline:migrations")
    command.upgrade(config, revision)
