"""Creating and dropping development and test databases."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from snapline.config.settings import Settings
from snapline.models.database import migrate_database
from snapline_dev.settings import get_data_directory


def prepare_database(settings: Settings) -> None:
    """Creates the database when it is absent, then migrates it."""
    with _connect_to_server(settings) as (connection, database_name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))
    migrate_database(settings.database_url)


def drop_database(settings: Settings) -> None:
    """Also deletes the database's data directory and Redis keys."""
    with _connect_to_server(settings) as (connection, database_name):
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name)))
    shutil.rmtree(get_data_directory(settings.database_url))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
            redis.delete(key)


@contextmanager
def _connect_to_server(settings: Settings) -> Iterator[tuple[psycopg.Connection, str]]:
    url = make_url(settings.database_url)
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(server_url, autocommit=True, connect_timeout=5) as connection:
        yield connection, str(url.database)
