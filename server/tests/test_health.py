from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from snapline.adapters.rate_limiter import create_rate_limiters
from snapline.app import create_app
from snapline.models.job import Job
from snapline_dev.settings import get_database_url
from tests.support.processes import find_free_ports
from tests.support.responses import get_error

JOB_DELAY = timedelta(days=400)


@pytest.fixture(scope="module")
def client_without_database(settings, runtime):
    settings = settings.model_copy(update={"database_url": get_database_url("absent")})
    return TestClient(create_app(settings, runtime.adapters))


@pytest.fixture
def delayed_job(runtime):
    with runtime.begin_transaction() as context:
        due_at = context.now - JOB_DELAY
        job = Job(name="test_job", queue_name="test", subject_id=uuid4(), available_at=due_at, dispatched_at=due_at)
        context.session.add(job)
    yield job
    with runtime.begin_transaction() as context:
        context.session.execute(delete(Job).filter_by(id=job.id))


def test_health_returns_200(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_returns_503_without_a_database(client_without_database):
    assert get_error(client_without_database.get("/health")) == (503, "database_unavailable")


def test_liveness_returns_200_without_a_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_readiness_returns_503_without_a_database(client_without_database):
    assert get_error(client_without_database.get("/health/ready")) == (503, "database_unavailable")


def test_readiness_reports_reachable_redis(anonymous_client):
    assert anonymous_client.get("/health/ready").json()["isRedisReachable"] is True


def test_readiness_returns_200_without_redis(runtime, anonymous_client, monkeypatch):
    [closed_port] = find_free_ports(1)
    rate_limiters = create_rate_limiters(f"redis://127.0.0.1:{closed_port}", "")
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, rate_limiters=rate_limiters))

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json()["isRedisReachable"]) == (200, False)


def test_readiness_reports_the_delay_of_the_oldest_due_job(anonymous_client, delayed_job):
    assert anonymous_client.get("/health/ready").json()["jobDelaySeconds"] >= JOB_DELAY.total_seconds()
