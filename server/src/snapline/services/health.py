"""The state of the systems that the server depends on."""

from sqlalchemy import func, select

from snapline.models.job import Job
from snapline.schemas.health import Readiness
from snapline.services.context import Context, Runtime


def check_database(context: Context) -> None:
    """Raises sqlalchemy.exc.OperationalError when PostgreSQL is unreachable."""
    context.session.execute(select(1))


def check_readiness(runtime: Runtime) -> Readiness:
    """Raises when PostgreSQL or media storage is unavailable."""
    with runtime.begin_transaction() as context:
        due_at = context.session.scalars(select(func.least(func.min(Job.available_at), context.now))).one()
    runtime.adapters.media_storage.object_store.check_access()
    return Readiness(
        is_redis_reachable=runtime.adapters.rate_limiters.shared.storage.check(),
        job_delay_seconds=int((context.now - due_at).total_seconds()),
    )
