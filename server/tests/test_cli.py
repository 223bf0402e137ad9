import pytest

from tests.support.commands import run_command
from tests.support.plans import get_plan, set_plan


@pytest.mark.parametrize("setting_name", ["database_url", "media_keyset", "redis_url", "token_secret"])
def test_invalid_setting_is_named_without_its_value(settings, setting_name):
    result = run_command(settings, "verify-storage", **{setting_name: '{"key": "confidential"}'})

    assert result.output.startswith(f"Error: invalid settings\n  {setting_name.upper()}: ")
    assert "confidential" not in result.output


def test_set_plan_sets_the_tier_seats_and_last_day(settings, owner):
    run_command(settings, "set-plan", owner.email.upper(), "Pro", "--seats", "5", "--until", "2099-03-31")

    plan = get_plan(owner)
    assert (plan["tier"], plan["subscription"]["seatCount"], plan["endsAt"][:16]) == ("pro", 5, "2099-03-31T23:59")


def test_set_plan_free_ends_the_subscription(settings, owner):
    set_plan(owner, "pro")

    run_command(settings, "set-plan", owner.email, "free")

    assert get_plan(owner)["tier"] == "free"


def test_set_plan_names_an_unknown_email(settings):
    result = run_command(settings, "set-plan", "nobody@example.com", "pro")

    assert (result.exit_code, result.output) == (1, "Error: no account has this email: email=nobody@example.com\n")
