import pytest
from click.testing import CliRunner

from snapline import cli
from tests.support.plans import get_plan, set_plan


@pytest.fixture
def run_set_plan(settings, monkeypatch):
    monkeypatch.setattr(cli, "Settings", lambda: settings)
    return lambda *arguments: CliRunner().invoke(cli.main, ["set-plan", *arguments])


def test_set_plan_sets_the_tier_seats_and_last_day(owner, run_set_plan):
    run_set_plan(owner.email.upper(), "Pro", "--seats", "5", "--until", "2099-03-31")

    plan = get_plan(owner)
    assert (plan["tier"], plan["subscription"]["seatCount"], plan["endsAt"][:16]) == ("pro", 5, "2099-03-31T23:59")


def test_set_plan_free_ends_the_subscription(owner, run_set_plan):
    set_plan(owner, "pro")

    run_set_plan(owner.email, "free")

    assert get_plan(owner)["tier"] == "free"


def test_set_plan_names_an_unknown_email(run_set_plan):
    result = run_set_plan("nobody@example.com", "pro")

    assert (result.exit_code, result.output) == (1, "Error: no account has this email: email=nobody@example.com\n")
