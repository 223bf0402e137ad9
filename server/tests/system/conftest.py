"""`owner`, and so `project` and `photo`, use a production API process here."""

import pytest

from tests.system.support.deployment import create_deployment


@pytest.fixture(scope="session")
def deployment():
    with create_deployment() as deployment:
        deployment.run_command("migrate")
        yield deployment


@pytest.fixture(scope="session")
def api(deployment):
    return deployment.start_api()


@pytest.fixture
def owner(api):
    return api.create_user()
