"""SIGTERM reaches only the process that the supervisor started, as with systemd's KillMode=mixed."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest

from tests.support.concurrency import wait_until
from tests.support.exports import list_exports, start_export
from tests.support.processes import is_port_open
from tests.support.projects import create_project

BLOCKED_QUERIES_STATEMENT = "SELECT pid FROM pg_locks WHERE relation = 'projects'::regclass AND NOT granted"


@contextmanager
def lock_projects_table(deployment):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE projects")
        yield


def send_sigterm_when_blocked(deployment, process):
    wait_until(lambda: deployment.query_rows(BLOCKED_QUERIES_STATEMENT))
    os.kill(process.pid, signal.SIGTERM)


@pytest.mark.parametrize("process_count", ["1", "2"])
def test_api_closes_its_port_and_finishes_a_request_in_progress(deployment, process_count):
    api = deployment.start_api(API_PROCESS_COUNT=process_count, SHUTDOWN_TIMEOUT_SECONDS="300")
    user = api.create_user()

    with ThreadPoolExecutor() as executor, lock_projects_table(deployment):
        request = executor.submit(create_project, user, name="Alder Street")
        send_sigterm_when_blocked(deployment, api)
        wait_until(lambda: not is_port_open(api.port))
    api.wait_for_exit()

    assert request.result()["name"] == "Alder Street"


def test_worker_finishes_a_job_in_progress(deployment, owner):
    start_export(owner)

    with lock_projects_table(deployment):
        worker = deployment.start_worker()
        send_sigterm_when_blocked(deployment, worker)
        wait_until(lambda: "Warm shutdown" in worker.log_path.read_text())
    worker.wait_for_exit()

    assert list_exports(owner)[0]["status"] == "ready"
