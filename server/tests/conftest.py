"""The tests share one migrated database. Each test creates its own accounts, so none sees another's rows."""

import hypothesis
import pytest
from fastapi.testclient import TestClient

from snapline_dev.app import create_dev_app
from tests.support.accounts import create_test_user
from tests.support.databases import create_test_database
from tests.support.photos import upload_photo
from tests.support.projects import create_project

# This built-in profile generates the same examples in every run, and has no time limits.
hypothesis.settings.load_profile("ci")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_test_database(media_directory=tmp_path_factory.mktemp("media")) as settings:
        yield settings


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
