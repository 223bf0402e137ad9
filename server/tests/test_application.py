import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from pydantic import ValidationError

from snapline.app import create_app
from snapline.config.limits import MAX_JSON_BODY_BYTES
from snapline.config.settings import Settings
from snapline.models.base import Base
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


@pytest.mark.parametrize("secret_name", ["token_secret", "media_keyset"])
def test_secret_has_no_default(settings, secret_name, monkeypatch):
    monkeypatch.delenv(secret_name.upper(), raising=False)

    with pytest.raises(ValidationError, match=secret_name):
        Settings(**settings.model_dump(exclude={secret_name}))


def test_production_app_has_no_dev_routes(settings, runtime):
    response = TestClient(create_app(settings, runtime.adapters)).get("/dev/camera-frames/0")

    assert get_error(response) == (404, "not_found")


def test_chunked_json_body_over_the_limit_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/login", content=iter([bytes(MAX_JSON_BODY_BYTES + 1)]))

    assert get_error(response) == (413, "body_too_large")


def test_more_concurrent_requests_than_database_connections_succeed(owner, project):
    responses = run_concurrently([lambda: owner.get("/projects")] * 60)

    assert {response.status_code for response in responses} == {200}
