import pytest

from snapline.config.drive_providers import DriveProvider
from tests.support.drives import connect_drive


@pytest.fixture
def provider():
    """A test parametrizes this name to run against other providers."""
    return DriveProvider.ONEDRIVE


@pytest.fixture
def drive(owner, provider):
    return connect_drive(owner, provider)


@pytest.fixture
def link(drive, project):
    return drive.link_project(project)


@pytest.fixture
def fake_store(app):
    return app.state.fake_drive_store
