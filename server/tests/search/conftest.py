import pytest

from tests.support.plans import set_plan


@pytest.fixture
def owner(owner):
    set_plan(owner, "pro")
    return owner
