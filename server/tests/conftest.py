"""The tests share one migrated database. Each test creates its own accounts, so none sees another's rows."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from snapline_dev.app import create_dev_app
from snapline_dev.databases import drop_database, prepare_database
from snapline_dev.settings import load_settings
from tests.support.accounts import create_test_user
from tests.support.photos import upload_photo
from tests.support.projects import create_project


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    overrides = {"bcrypt_rounds": 4, "media_directory": tmp_path_factory.mktemp("media")}
    settings = load_settings(f"snapline_test_{uuid4().hex[:12]}").model_copy(update=overrides)
    prepare_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="session")
def app(settings):
    return create_dev_app(settings)


@pytest.fixture(scope="session")
def runtime(app):
    return app.state.runtime


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def owner(app):
    """The owner of `project`."""
    return create_test_user(app, display_name="Maria Reyes")


@pytest.fixture
def outsider(app):
    return create_test_user(app)


@pytest.fixture
def project(owner):
    return create_project(owner)


@pytest.fixture
def photo(owner, project):
    return upload_photo(owner, project)
