"""The transaction, settings and adapters that every service function receives."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.orm import Session, sessionmaker

from snapline.adapters import Adapters
from snapline.config.settings import Settings
from snapline.models.database import create_database_engine
from snapline.models.user import User

ColumnsT = TypeVarTuple("ColumnsT")


@dataclass(frozen=True)
class Context:
    session: Session
    settings: Settings
    adapters: Adapters
    # The start time of the transaction.
    now: datetime
    # Called in order after a successful commit.
    commit_callbacks: list[Callable[[], None]]


@dataclass(frozen=True)
class UserContext(Context):
    user: User
    auth_session_id: UUID


class Runtime:
    """The process-wide state from which routes and jobs begin transactions."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings.database_url, settings.database_max_connections)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @contextmanager
    def begin_transaction(self) -> Iterator[Context]:
        """Commits on exit, or rolls back on an exception."""
        with self._session_factory.begin() as session:
            context = Context(session, self.settings, self.adapters, datetime.now(UTC), commit_callbacks=[])
            yield context
        for callback in context.commit_callbacks:
            callback()

    def fetch_row(self, statement: Select[*ColumnsT], **parameters: object) -> Row[*ColumnsT] | None:
        """Runs one query without a transaction or a Session, which together cost more than a lookup by key."""
        with self._autocommit_engine.connect() as connection:
            return connection.execute(statement, parameters).one_or_none()
