from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from celery.contrib.testing.worker import start_worker

from snapline.jobs import create_worker
from snapline.services.job_outbox import JobType, dispatch_overdue_jobs, enqueue_job, run_job
from tests.support.concurrency import run_concurrently, wait_until
from tests.support.jobs import list_jobs
from tests.support.photos import list_media_files, upload_photo
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
def dispatched_job_ids(runtime, monkeypatch):
    """Records dispatches instead of publishing them."""
    job_ids = []
    monkeypatch.setattr(runtime.adapters.job_queue, "dispatch_job", lambda job_id, _queue_name: job_ids.append(job_id))
    return job_ids


@pytest.fixture
def job_type():
    return JobType("test_job", handler=Mock())


@pytest.fixture
def job(runtime, job_type, dispatched_job_ids):
    subject_id = uuid4()
    with runtime.begin_transaction() as context:
        enqueue_job(context, job_type, subject_id)
    return list_jobs(runtime, subject_id)[0]


def test_worker_creates_the_renditions_of_an_upload(runtime, settings, owner, project):
    celery_app = create_worker(runtime)
    celery_app.control.purge()

    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
        photo = upload_photo(owner, project)
        wait_until(lambda: not list_jobs(runtime, photo["id"]))

    assert [path.suffix for path in list_media_files(settings, f"{photo['id']}.*")] == [".preview", ".thumbnail"]


def test_job_is_not_dispatched_before_the_commit(runtime, job_type, dispatched_job_ids):
    with runtime.begin_transaction() as context:
        enqueue_job(context, job_type, uuid4())
        assert dispatched_job_ids == []

    assert len(dispatched_job_ids) == 1


def test_job_whose_message_was_lost_is_dispatched_again(runtime, job, dispatched_job_ids):
    with runtime.begin_transaction() as context:
        dispatch_overdue_jobs(replace(context, now=context.now + timedelta(minutes=1)))

    assert dispatched_job_ids.count(job.id) == 2


def test_duplicate_messages_run_the_handler_once(runtime, job_type, job):
    run_concurrently([lambda: run_job(runtime, {job.name: job_type}, job.id)] * 4)

    job_type.handler.assert_called_once_with(runtime, job.subject_id)


def test_failed_job_is_kept_for_a_later_retry(runtime, job_type, job):
    job_type.handler.side_effect = OSError

    run_job(runtime, {job.name: job_type}, job.id)

    [failed_job] = list_jobs(runtime, job.subject_id)
    assert failed_job.available_at >= job.available_at + timedelta(seconds=15)
