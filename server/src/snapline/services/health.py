from sqlalchemy import select

from snapline.services.context import Context


def check_database(context: Context) -> None:
    """Raises sqlalchemy.exc.OperationalError when PostgreSQL is unreachable."""
    context.session.execute(select(1))
