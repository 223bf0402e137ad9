"""Uploads through two API processes and two workers while each part of the system fails: `npm run test:faults`."""

import signal
import statistics
from collections import Counter

import pytest
from redis import Redis

from snapline.config.limits import MEGABYTE
from tests.support.concurrency import wait_until
from tests.support.exports import list_exports, start_export
from tests.support.reports import create_report, list_reports, post_pdf
from tests.system.support.deployment import create_deployment
from tests.system.support.upload_load import ACKNOWLEDGED, CLIENT_COUNT, UploadLoad
from tests.system.support.volume import fill_volume, mount_volume

UPLOAD_COUNT = 2000
UPLOADS_PER_PHASE = 130
VOLUME_BYTES = 640 * MEGABYTE
# Covers the lease of a killed worker's job and several retry delays.
TIMEOUT_SECONDS = 300
# Those that are queued or running. Their lease is longer than a minute, and their first retry delays are not.
ACTIVE_FILE_JOBS_STATEMENT = """
    SELECT id FROM jobs
    WHERE name IN ('render_report', 'generate_export') AND (attempt_count = 0 OR available_at > now() + '1 minute')
"""


@pytest.fixture(scope="module")
def volume_path(tmp_path_factory):
    with mount_volume(tmp_path_factory.mktemp("faults"), VOLUME_BYTES) as volume_path:
        yield volume_path


@pytest.fixture(scope="module")
def deployment(volume_path):
    with create_deployment(MEDIA_DIRECTORY=str(volume_path)) as deployment:
        deployment.run_command("migrate")
        yield deployment


@pytest.fixture(scope="module", autouse=True)
def load(deployment, volume_path):
    workers = [deployment.start_worker(), deployment.start_worker()]
    deployment.start_celery("beat")
    apis = [deployment.start_api(), deployment.start_api()]
    load = UploadLoad(apis)
    with load.run_uploads(UPLOAD_COUNT):
        wait_for_uploads(load, "warm-up")
        wait_for_uploads(load, "no fault")
        inject_redis_faults(load, deployment)
        inject_database_crash(load, deployment)
        inject_full_volume(load, deployment, volume_path)
        inject_process_kills(load, [apis[0], workers[0]])
        wait_until(lambda: len(load.acknowledged_uploads) == UPLOAD_COUNT, TIMEOUT_SECONDS)
    print_summary(load)
    wait_until(lambda: not deployment.query_rows("SELECT id FROM jobs LIMIT 1"), TIMEOUT_SECONDS)
    return load


def wait_for_outcomes(load, phase, outcome, expected_count):
    load.phase = phase
    wait_until(lambda: count_outcomes(load, phase)[outcome] >= expected_count, TIMEOUT_SECONDS)


def wait_for_uploads(load, phase):
    wait_for_outcomes(load, phase, ACKNOWLEDGED, UPLOADS_PER_PHASE)


def count_outcomes(load, phase):
    return Counter(attempt.outcome for attempt in load.list_attempts(phase))


def inject_redis_faults(load, deployment):
    Redis.from_url(deployment.redis_url).flushall()
    wait_for_uploads(load, "Redis flushed")
    deployment.redis.kill()
    wait_for_uploads(load, "Redis stopped")
    deployment.redis.start()
    wait_for_uploads(load, "Redis restarted")


def inject_database_crash(load, deployment):
    load.phase = "PostgreSQL stopped"
    # An immediate shutdown, after which PostgreSQL recovers from its write-ahead log.
    deployment.postgresql.stop(signal.SIGQUIT)
    wait_for_outcomes(load, load.phase, "database_unavailable", CLIENT_COUNT)
    deployment.postgresql.start()
    wait_for_uploads(load, "PostgreSQL restarted")


def inject_full_volume(load, deployment, volume_path):
    with fill_volume(volume_path):
        wait_for_outcomes(load, "volume full", "storage_unavailable", 2 * CLIENT_COUNT)
        request_pdf_and_export(load.acknowledged_uploads[0])
        wait_until(lambda: not deployment.query_rows(ACTIVE_FILE_JOBS_STATEMENT), TIMEOUT_SECONDS)
    wait_for_uploads(load, "volume freed")


def request_pdf_and_export(upload):
    user, project = upload.account.clients[0], upload.account.project
    user.post("/billing/trial").raise_for_status()
    post_pdf(user, create_report(user, project, [{"id": upload.photo_id}])).raise_for_status()
    start_export(user)


def inject_process_kills(load, processes):
    load.phase = "API and worker killed"
    for process in processes:
        process.kill()
    wait_for_uploads(load, load.phase)
    for process in processes:
        process.start()
    load.phase = "API and worker restarted"


def print_summary(load):
    print()
    for phase in dict.fromkeys(attempt.phase for attempt in load.attempts):
        median_seconds = statistics.median(attempt.duration_seconds for attempt in load.list_attempts(phase))
        print(f"{phase:<25} median_ms={median_seconds * 1000:<6.0f} {dict(count_outcomes(load, phase))}")


def test_each_acknowledged_photo_has_one_version(deployment, load):
    rows = deployment.query_rows("SELECT photo_id::text FROM photo_versions")

    assert sorted(rows) == sorted((upload.photo_id,) for upload in load.acknowledged_uploads)


def test_each_acknowledged_photo_downloads_unchanged(load):
    altered_ids = [
        upload.photo_id
        for upload in load.acknowledged_uploads
        if upload.account.clients[1].get(f"/photos/{upload.photo_id}/file").content != upload.content
    ]

    assert altered_ids == []


@pytest.mark.parametrize("rendition", ["preview", "thumbnail"])
def test_jobs_created_each_rendition(volume_path, load, rendition):
    photo_ids = {path.stem for path in volume_path.rglob(f"*.{rendition}")}

    assert photo_ids == {upload.photo_id for upload in load.acknowledged_uploads}


def test_pdf_and_export_requested_on_the_full_volume_are_ready(load):
    account = load.acknowledged_uploads[0].account

    [report] = list_reports(account.clients[1], account.project)["items"]
    [export] = list_exports(account.clients[1])

    assert (report["status"], export["status"]) == ("ready", "ready")


def test_project_totals_equal_the_acknowledged_uploads(deployment, load):
    expected_rows = set()
    for account in load.accounts:
        sizes = [len(upload.content) for upload in load.acknowledged_uploads if upload.account is account]
        expected_rows.add((account.project["id"], len(sizes), sum(sizes)))

    assert set(deployment.query_rows("SELECT id::text, photo_count, storage_bytes FROM projects")) == expected_rows


def test_verification_finds_only_temporary_files_of_killed_writers(deployment):
    result = deployment.run_command("verify-storage", "--min-orphan-age=0", check=False)

    problems = result.stdout.splitlines()
    assert [problem for problem in problems if not problem.endswith(".tmp")] == []
    assert result.returncode == (1 if problems else 0)


@pytest.mark.parametrize("phase", ["Redis flushed", "Redis stopped", "Redis restarted"])
def test_no_upload_fails_during_a_redis_fault(load, phase):
    assert set(count_outcomes(load, phase)) == {ACKNOWLEDGED}


def test_each_failed_attempt_names_its_cause(load):
    outcomes = {attempt.outcome for attempt in load.attempts}

    assert outcomes == {ACKNOWLEDGED, "connection_error", "database_unavailable", "storage_unavailable"}
