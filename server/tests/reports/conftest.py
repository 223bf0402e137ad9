import pytest

from tests.support.plans import set_plan
from tests.support.reports import generate_report


@pytest.fixture
def owner(owner):
    set_plan(owner, "essential")
    return owner


@pytest.fixture
def report(owner, project, photo):
    """A report of `photo` whose PDF is ready."""
    return generate_report(owner, project, [photo])
