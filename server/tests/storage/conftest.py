import pytest

from tests.support.storage import create_installation


@pytest.fixture(scope="module")
def installation():
    with create_installation() as installation:
        yield installation
