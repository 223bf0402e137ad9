"""`snapline rotate-key`."""

from collections import Counter
from collections.abc import Iterator

import click

from snapline.adapters import keysets
from snapline.cli.progress import map_with_progress
from snapline.cli.runtime import create_runtime
from snapline.config.settings import Settings
from snapline.services.context import Runtime
from snapline.services.storage.key_rotation import KeyRotation, RotationResult
from snapline.services.storage.references import count_references, iter_references


@click.group("rotate-key")
def rotate_key() -> None:
    """Replace the encryption key without downtime.

    Run add, promote and reencrypt in this order. Each prints a value for MEDIA_KEYSET: restart every process with it
    before the next step.
    """


@rotate_key.command("add")
def add_key() -> None:
    """Step 1: print MEDIA_KEYSET with a new key that only decrypts."""
    click.echo(keysets.add_key(Settings().media_keyset.get_secret_value()))


@rotate_key.command("promote")
def promote_key() -> None:
    """Step 2: print MEDIA_KEYSET with the new key as the one that encrypts."""
    click.echo(keysets.promote_newest_key(Settings().media_keyset.get_secret_value()))


@rotate_key.command("reencrypt")
def reencrypt_data() -> None:
    """Step 3: re-encrypt files and drive tokens, and print MEDIA_KEYSET without the old keys."""
    runtime = create_runtime()
    if not keysets.is_newest_key_primary(runtime.settings.media_keyset.get_secret_value()):
        raise click.ClickException("the newest key of MEDIA_KEYSET is not primary: run `snapline rotate-key promote`")
    runtime.adapters.media_storage.object_store.check_access()
    rotation = KeyRotation(runtime)
    result_counts: Counter[RotationResult] = Counter()
    for subject, result in _reencrypt_all(runtime, rotation):
        result_counts[result] += 1
        if result == RotationResult.UNREADABLE:
            click.echo(f"unreadable: {subject}", err=True)
    click.echo(", ".join(f"{result}={result_counts[result]}" for result in RotationResult), err=True)
    if result_counts[RotationResult.UNREADABLE]:
        raise click.ClickException("restore the unreadable items and repeat this step; keep the old keys until then")
    click.echo(rotation.primary_keyset)


def _reencrypt_all(runtime: Runtime, rotation: KeyRotation) -> Iterator[tuple[str, RotationResult]]:
    references = iter_references(runtime)
    for reference, result in map_with_progress(
        rotation.reencrypt_object, references, count_references(runtime), "Files"
    ):
        yield f"key={reference.key}", result
    connection_ids = rotation.list_drive_connection_ids()
    for connection_id, result in map_with_progress(
        rotation.reencrypt_drive_tokens, connection_ids, len(connection_ids), "Drive tokens"
    ):
        yield f"drive_connection_id={connection_id}", result
