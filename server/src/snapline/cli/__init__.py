"""The operator's command line: `snapline --help`."""

import json
import sys
from datetime import UTC, datetime, time

import click
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from snapline.adapters.media_storage import generate_keyset
from snapline.adapters.object_store import StorageUnavailableError
from snapline.app import build_api
from snapline.cli.key_rotation import rotate_key
from snapline.cli.runtime import create_runtime
from snapline.cli.serve import serve_api
from snapline.cli.storage import verify_storage
from snapline.config.settings import DatabaseSettings
from snapline.config.tiers import MAX_SEAT_COUNT, Tier
from snapline.models.database import list_pending_revisions, lock_migrations, migrate_database
from snapline.services.plans.account_plans import get_account_plan
from snapline.services.plans.subscriptions import save_subscription
from snapline.services.users import find_user_by_email


class OperatorGroup(click.Group):
    """Reports an invalid setting or an unavailable system without a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        try:
            return super().invoke(ctx)
        except ValidationError as error:
            lines = [
                ": ".join([*(str(name).upper() for name in entry["loc"]), entry["msg"]]) for entry in error.errors()
            ]
            raise click.ClickException("\n  ".join(["invalid settings", *lines])) from error
        except OperationalError as error:
            raise click.ClickException(f"database unavailable: {error.orig}") from error
        except StorageUnavailableError as error:
            raise click.ClickException(f"media storage unavailable: {error}") from error


@click.group(cls=OperatorGroup)
def main() -> None:
    """Operate a Snapline server. Settings come from environment variables."""


main.add_command(rotate_key)
main.add_command(serve_api)
main.add_command(verify_storage)


@main.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    database_url = DatabaseSettings().database_url
    with (
        lock_migrations(database_url),
        click.progressbar(list_pending_revisions(database_url), label="Migrations", file=sys.stderr) as revisions,
    ):
        for revision in revisions:
            migrate_database(database_url, revision)


@main.command("generate-keyset")
def print_keyset() -> None:
    """Print a new value for MEDIA_KEYSET."""
    click.echo(json.dumps(json.loads(generate_keyset())))


@main.command("set-plan")
@click.argument("email")
@click.argument("tier", type=click.Choice(Tier, case_sensitive=False))
@click.option("--seats", "seat_count", type=click.IntRange(1, MAX_SEAT_COUNT), default=1, help="Includes EMAIL's own.")
@click.option("--until", "last_day", type=click.DateTime(["%Y-%m-%d"]), help="The last day (UTC). Default: no end.")
def set_plan(email: str, tier: Tier, seat_count: int, last_day: datetime | None) -> None:
    """Replace the subscription of the account with EMAIL."""
    expires_at = datetime.combine(last_day, time.max, UTC) if last_day else None
    with create_runtime().begin_transaction() as context:
        user = find_user_by_email(context, email.strip())
        if user is None:
            raise click.ClickException(f"no account has this email: email={email}")
        save_subscription(context, user.id, tier=tier, seat_count=seat_count, expires_at=expires_at)
        plan = get_account_plan(context, user)
    click.echo(f"{user.email}: tier={plan.tier}, source={plan.source}")


@main.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(build_api().openapi(), indent=2))
