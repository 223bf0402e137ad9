"""The Alembic environment. The `alembic` command reads DATABASE_URL; `migrate_database` passes the URL in."""

from alembic import context

from snapline.config.settings import DatabaseSettings
from snapline.models.base import Base
from snapline.models.database import create_database_engine

engine = create_database_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
