"""`snapline verify-storage`."""

from collections import Counter
from datetime import timedelta

import click

from snapline.cli.progress import map_with_progress
from snapline.cli.runtime import create_runtime
from snapline.services.context import Runtime
from snapline.services.storage.orphans import MIN_ORPHAN_AGE, list_orphaned_keys
from snapline.services.storage.references import MEDIA_KINDS, count_references, iter_references
from snapline.services.storage.verification import ObjectStatus, list_projects_with_wrong_totals, verify_object


@click.command("verify-storage")
@click.option(
    "--min-orphan-age",
    "min_orphan_age_seconds",
    type=click.IntRange(0),
    default=MIN_ORPHAN_AGE.seconds,
    show_default=True,
    help="In seconds. A newer file can be an upload in progress.",
)
def verify_storage(min_orphan_age_seconds: int) -> None:
    """Decrypt and rehash every file, and check each project's totals.

    Prints one line for each missing, altered or orphaned file, and then exits with status 1. Changes nothing.
    """
    runtime = create_runtime()
    runtime.adapters.media_storage.object_store.check_access()
    problems = _verify_objects(runtime)
    with runtime.begin_transaction() as context:
        orphaned_keys = list_orphaned_keys(context, timedelta(seconds=min_orphan_age_seconds))
        project_ids = list_projects_with_wrong_totals(context)
    problems += [f"orphaned: key={key}" for key in orphaned_keys]
    problems += [f"wrong totals: project_id={project_id}" for project_id in project_ids]
    if problems:
        click.echo("\n".join(problems))
        raise click.ClickException(f"verification failed: problem_count={len(problems)}")


def _verify_objects(runtime: Runtime) -> list[str]:
    """Prints the totals of the intact objects of each kind, and returns a line for each missing or altered one."""
    problems = []
    object_counts: Counter[str] = Counter()
    byte_counts: Counter[str] = Counter()
    for reference, check in map_with_progress(
        lambda reference: verify_object(runtime, reference),
        iter_references(runtime),
        count_references(runtime),
        "Files",
    ):
        if check.status == ObjectStatus.INTACT:
            object_counts[reference.kind.name] += 1
            byte_counts[reference.kind.name] += check.size_bytes
        elif check.status != ObjectStatus.NOT_REQUIRED:
            problems.append(f"{check.status}: kind={reference.kind.name}, key={reference.key}")
    for name in (kind.name for kind in MEDIA_KINDS):
        click.echo(f"intact: kind={name}, count={object_counts[name]}, size_bytes={byte_counts[name]}", err=True)
    return problems
