"""Installs the server in a new virtual environment outside the checkout. Needs access to the package index."""

import venv
from pathlib import Path

import pytest

from tests.support.concurrency import wait_until
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.reports import create_report, download_pdf, extract_text, get_report, post_pdf
from tests.system.support.deployment import create_deployment, run_program

SERVER_DIRECTORY = Path(__file__).parents[2]
OVERDUE_JOB_STATEMENT = """
    INSERT INTO jobs (id, name, queue_name, subject_id, available_at, dispatched_at, attempt_count, created_at)
    VALUES (gen_random_uuid(), %s, %s, gen_random_uuid(), 'epoch', 'epoch', 0, 'epoch')
    RETURNING id
"""


@pytest.fixture(scope="module")
def environment_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, with_pip=True, symlinks=True)
    return directory


@pytest.fixture(scope="module", params=["wheel", "git"])
def deployment(request, environment_directory):
    pip_command = [environment_directory / "bin/pip", "--quiet", "--disable-pip-version-check"]
    if request.param == "wheel":
        run_program("poetry", "-C", SERVER_DIRECTORY, "build", "--format=wheel", "--output", environment_directory)
        [source] = environment_directory.glob("*.whl")
    else:
        source = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    run_program(*pip_command, "install", "--no-compile", source)
    with create_deployment(environment_directory / "bin") as deployment:
        deployment.run_command("migrate")
        deployment.start_celery("beat")
        deployment.start_worker()
        deployment.start_drive_worker()
        yield deployment
    run_program(*pip_command, "uninstall", "--yes", "snapline")


@pytest.fixture(scope="module")
def api(deployment):
    return deployment.start_api()


def test_api_renders_a_page_template(api):
    assert "<h1" in api.create_client().get("/privacy").text


def test_worker_renders_a_report_with_the_packaged_fonts(owner, project, photo):
    owner.post("/billing/trial").raise_for_status()
    report = create_report(owner, project, [photo], title="Łódź 東京")

    post_pdf(owner, report).raise_for_status()
    wait_until(lambda: get_report(owner, report)["status"] != "generating", TIMEOUT_SECONDS)

    assert "Łódź 東京" in extract_text(download_pdf(owner, report))


def test_worker_sends_an_invitation(deployment, owner, project):
    body = {"email": "crew@example.com", "role": "editor"}

    owner.post(f"/projects/{project['id']}/members", json=body).raise_for_status()

    [message] = wait_until(lambda: [mail for mail in deployment.mailbox if mail["X-RcptTo"] == body["email"]])
    assert project["name"] in message["Subject"]


@pytest.mark.parametrize(("job_name", "queue_name"), [("delete_media", "celery"), ("sync_drive", "drives")])
def test_worker_runs_an_overdue_job_that_the_scheduler_dispatches(deployment, job_name, queue_name):
    [job_row] = deployment.query_rows(OVERDUE_JOB_STATEMENT, [job_name, queue_name])

    assert wait_until(lambda: job_row not in deployment.query_rows("SELECT id FROM jobs"), TIMEOUT_SECONDS)
