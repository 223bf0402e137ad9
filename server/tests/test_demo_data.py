import pytest
from fastapi.testclient import TestClient

from snapline_dev.app import create_dev_app
from snapline_dev.demo.data import DEMO_PASSWORD, DEMO_PROJECTS, MARIA
from snapline_dev.demo.seed import seed_demo_data
from tests.support.accounts import UserClient
from tests.support.databases import create_test_database
from tests.support.sign_in import post_login


@pytest.fixture
def empty_app():
    with create_test_database() as settings:
        yield create_dev_app(settings)


def test_demo_login_sees_photos_in_every_demo_project(empty_app):
    seed_demo_data(empty_app.state.runtime)

    user = UserClient(empty_app, post_login(TestClient(empty_app), MARIA.email, DEMO_PASSWORD).json())
    projects = user.get("/projects").json()["items"]
    assert {item["name"] for item in projects if item["photoCount"]} == {project.name for project in DEMO_PROJECTS}
