"""The operator's command line: `snapline --help`."""

import json
import sys
from datetime import UTC, datetime, time

import click
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from snapline.adapters import create_adapters
from snapline.adapters.media_storage import generate_keyset
from snapline.adapters.object_store import StorageUnavailableError
from snapline.app import build_api
from snapline.cli.key_rotation import rotate_key
from snapline.cli.storage import verify_storage
from snapline.config.limits import MAX_SOCKET_MESSAGE_BYTES
from snapline.config.logs import configure_logging
from snapline.config.settings import DatabaseSettings, Settings
from snapline.config.tiers import MAX_SEAT_COUNT, Tier
from snapline.models.database import list_pending_revisions, lock_migrations, migrate_database
from snapline.services.context import Runtime
from snapline.services.plans.account_plans import get_account_plan
from snapline.services.plans.subscriptions import save_subscription
from snapline.services.users import find_user_by_email

# Longer than the idle timeout of common proxies, which answer 502 when the server closes a connection that they reuse.
KEEP_ALIVE_TIMEOUT_SECONDS = 125
# A new process answers Uvicorn's health check only after its imports, which under load exceed the default of 5 seconds.
HEALTH_CHECK_TIMEOUT_SECONDS = 120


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
main.add_command(verify_storage)


@main.command("serve")
def serve_api() -> None:
    """Serve the API on API_HOST and API_PORT."""
    run_uvicorn("snapline.main:app", Settings())


def run_uvicorn(app_path: str, settings: Settings) -> None:
    configure_logging(settings.log_level)
    uvicorn.run(
        app_path,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=settings.shutdown_timeout_seconds,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        server_header=False,
        log_config=None,
        # It would record share tokens and invitation codes. RequestLogMiddleware replaces it.
        access_log=False,
    )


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
    settings = Settings()
    expires_at = datetime.combine(last_day, time.max, UTC) if last_day else None
    with Runtime(settings, create_adapters(settings)).begin_transaction() as context:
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
