"""The PostgreSQL engine and schema migration."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine, create_engine, func, make_url, select


def create_database_engine(database_url: str, max_connections: int = 20) -> Engine:
    pool_size = max_connections // 2
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=max_connections - pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            # A prepared statement's generic plan ignores how many photos the queried project has.
            "prepare_threshold": None,
            # JIT compilation of the map query takes several times as long as running it.
            "options": "-c timezone=UTC -c jit=off",
            "connect_timeout": 5,
            # Without these, a connection to a host that has failed blocks its thread for minutes or hours.
            "keepalives_idle": 15,
            "keepalives_interval": 5,
            "tcp_user_timeout": 30_000,
        },
    )


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(_build_alembic_config(database_url), revision)


def list_pending_revisions(database_url: str) -> list[str]:
    """Returns the oldest first."""
    with _open_connection(database_url) as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(_build_alembic_config(database_url))
    return [script.revision for script in scripts.iterate_revisions("head", current_revision)][::-1]


@contextmanager
def lock_migrations(database_url: str) -> Iterator[None]:
    """Serializes the machines that migrate one database at the same time."""
    with _open_connection(database_url) as connection:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("snapline.migrations"))))
        yield


@contextmanager
def _open_connection(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(database_url)
    try:
        with engine.connect() as connection:
            yield connection
    finally:
        engine.dispose()


def _build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "snapline:migrations")
    return config
