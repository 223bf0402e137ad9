from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from snapline_dev.app import create_dev_app
from snapline_dev.databases import drop_database, prepare_database
from snapline_dev.demo.data import DEMO_PASSWORD, DEMO_PROJECTS, MARIA
from snapline_dev.demo.seed import seed_demo_data
from snapline_dev.settings import load_settings


@pytest.fixture
def empty_app():
    settings = load_settings(f"snapline_test_{uuid4().hex[:12]}")
    prepare_database(settings)
    yield create_dev_app(settings)
    drop_database(settings)


def test_demo_login_sees_photos_in_every_demo_project(empty_app):
    client = TestClient(empty_app)

    seed_demo_data(empty_app.state.runtime)

    tokens = client.post("/auth/login", json={"email": MARIA.email, "password": DEMO_PASSWORD}).json()
    projects = client.get("/projects", headers={"Authorization": f"Bearer {tokens['accessToken']}"}).json()["items"]
    assert {item["name"] for item in projects if item["photoCount"]} == {project.name for project in DEMO_PROJECTS}
