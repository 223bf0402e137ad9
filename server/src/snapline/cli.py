"""The operator's command line: `snapline --help`."""

import json

import click
import uvicorn

from snapline.adapters.media_storage import generate_keyset
from snapline.app import build_api
from snapline.config.settings import DatabaseSettings, Settings
from snapline.models.database import migrate_database


@click.group()
def main() -> None:
    """Operate a Snapline server. Settings come from environment variables."""


@main.command("serve")
def serve_api() -> None:
    """Serve the API on API_HOST and API_PORT."""
    settings = Settings()
    uvicorn.run("snapline.main:app", host=settings.api_host, port=settings.api_port)


@main.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    migrate_database(DatabaseSettings().database_url)


@main.command("generate-keyset")
def print_keyset() -> None:
    """Print a new value for MEDIA_KEYSET."""
    click.echo(json.dumps(json.loads(generate_keyset())))


@main.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    click.echo(json.dumps(build_api().openapi(), indent=2))
