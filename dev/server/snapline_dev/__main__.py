"""The commands that the scripts in dev/scripts run: `python -m snapline_dev --help`."""

import click
import psycopg
import redis
import uvicorn

from snapline.config.settings import Settings
from snapline.jobs import create_worker
from snapline.services.context import Runtime
from snapline.services.drives.sync_job import DRIVE_QUEUE_NAME
from snapline_dev.app import create_dev_adapters, create_dev_app
from snapline_dev.databases import drop_database, prepare_database
from snapline_dev.demo.seed import seed_demo_data
from snapline_dev.sample_photos import get_sample_directory, list_sample_photos
from snapline_dev.settings import get_data_directory, load_settings


@click.group()
@click.option("--database", "database_name", help="Use this database on the server of DATABASE_URL.")
@click.pass_context
def main(click_context: click.Context, database_name: str | None) -> None:
    click_context.obj = load_settings(database_name)


@main.command("prepare")
@click.option("--seed", "should_seed", is_flag=True, help="Add the demo data to an empty database.")
@click.pass_obj
def prepare_server(settings: Settings, should_seed: bool) -> None:
    """Check the prerequisites, then create and migrate the database."""
    if not list_sample_photos():
        raise click.ClickException(f"SAMPLE_PHOTO_DIRECTORY has no JPEG or PNG files: {get_sample_directory()}")
    try:
        redis.Redis.from_url(settings.redis_url).ping()
        prepare_database(settings)
    except redis.RedisError as error:
        raise click.ClickException(f"Redis is not available. Start it, or set REDIS_URL. ({error})") from error
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(f"PostgreSQL is not available. Start it, or set DATABASE_URL. ({cause})") from error
    if should_seed:
        seed_demo_data(Runtime(settings, create_dev_adapters(settings)))


@main.command("api")
@click.pass_obj
def serve_api(settings: Settings) -> None:
    """Serve the API with the development routes."""
    uvicorn.run(
        create_dev_app(settings),
        host=settings.api_host,
        port=settings.api_port,
        log_level="warning",
        # While Jest compiles, its event loop is blocked and does not notice that an idle connection was closed.
        timeout_keep_alive=600,
    )


@main.command("worker")
@click.pass_obj
def run_worker(settings: Settings) -> None:
    """Run a Celery worker with the scheduler embedded."""
    schedule_path = get_data_directory(settings.database_url) / "beat-schedule"
    _run_celery_worker(settings, "--beat", f"--schedule={schedule_path}")


@main.command("drive-worker")
@click.pass_obj
def run_drive_worker(settings: Settings) -> None:
    """Run the Celery worker that copies files to drives."""
    _run_celery_worker(settings, f"--queues={DRIVE_QUEUE_NAME}", f"--hostname={DRIVE_QUEUE_NAME}@%h")


def _run_celery_worker(settings: Settings, *options: str) -> None:
    celery_app = create_worker(Runtime(settings, create_dev_adapters(settings)))
    worker_options = ["--pool=threads", "--concurrency=4", "--without-mingle", "--without-gossip"]
    celery_app.worker_main(["--quiet", "worker", *worker_options, *options])


@main.command("drop")
@click.pass_obj
def drop_server_data(settings: Settings) -> None:
    """Delete the database, its media and its keys."""
    drop_database(settings)


if __name__ == "__main__":
    main()
