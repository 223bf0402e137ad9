import re

import pytest
from sqlalchemy import update

from snapline.models.project import Project
from snapline.services.storage import references
from tests.support.reports import generate_pdf
from tests.support.storage import flip_last_bit

REQUIRED_KIND_NAMES = ["version", "pdf", "logo", "export", "apple_grant"]


def verify_storage(installation):
    result = installation.run_command("verify-storage", "--min-orphan-age", "0")
    return result.exit_code, result.stdout.splitlines()


def test_intact_storage_has_no_problems(installation):
    assert verify_storage(installation) == (0, [])


def test_totals_count_every_kind_across_batches(installation, monkeypatch):
    monkeypatch.setattr(references, "BATCH_SIZE", 2)

    output = installation.run_command("verify-storage").stderr

    counts = {name: int(count) for name, count in re.findall(r"kind=(\w+), count=(\d+)", output)}
    assert counts == {"version": 3, "preview": 1, "thumbnail": 1, "pdf": 1, "logo": 1, "export": 1, "apple_grant": 1}


@pytest.mark.parametrize("kind_name", REQUIRED_KIND_NAMES)
def test_missing_file_is_reported(installation, kind_name):
    key = installation.find_key(kind_name)

    with installation.restore_file_on_exit(key) as path:
        path.unlink()

        assert verify_storage(installation) == (1, [f"missing: kind={kind_name}, key={key}"])


@pytest.mark.parametrize("kind_name", [*REQUIRED_KIND_NAMES, "preview", "thumbnail"])
def test_altered_file_is_reported(installation, kind_name):
    key = installation.find_key(kind_name)

    with installation.restore_file_on_exit(key) as path:
        flip_last_bit(path)

        assert verify_storage(installation) == (1, [f"altered: kind={kind_name}, key={key}"])


@pytest.mark.parametrize("kind_name", ["version", "pdf"])
def test_file_replaced_by_a_holder_of_the_key_is_reported(installation, kind_name):
    key = installation.find_key(kind_name)

    with installation.restore_file_on_exit(key):
        installation.runtime.adapters.media_storage.write_bytes(key, b"other content")

        assert verify_storage(installation) == (1, [f"altered: kind={kind_name}, key={key}"])


@pytest.fixture
def orphaned_key(installation):
    key = "versions/orphan"
    installation.get_path(key).touch()
    yield key
    installation.get_path(key).unlink()


def test_orphaned_file_is_reported(installation, orphaned_key):
    assert verify_storage(installation) == (1, [f"orphaned: key={orphaned_key}"])


def test_recent_file_is_not_an_orphan_by_default(installation, orphaned_key):
    assert installation.run_command("verify-storage").exit_code == 0


def test_superseded_pdf_is_neither_missing_nor_orphaned(installation):
    generate_pdf(installation.owner, installation.report)

    assert verify_storage(installation) == (0, [])


@pytest.mark.parametrize("column", [Project.photo_count, Project.storage_bytes])
def test_wrong_project_total_is_reported(installation, column, request):
    def add_to_total(delta):
        with installation.runtime.begin_transaction() as context:
            context.session.execute(update(Project).values({column: column + delta}))

    add_to_total(1)
    request.addfinalizer(lambda: add_to_total(-1))

    assert verify_storage(installation) == (1, [f"wrong totals: project_id={installation.project['id']}"])


def test_absent_media_directory_is_one_error(installation, tmp_path):
    result = installation.run_command("verify-storage", media_directory=tmp_path / "absent")

    assert result.output.startswith("Error: media storage unavailable: directory is missing")
