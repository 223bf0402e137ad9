from functools import partial

import pytest

from tests.support.accounts import create_test_user, generate_email
from tests.support.concurrency import run_concurrently
from tests.support.mail import read_mail, verify_email
from tests.support.plans import assign_seat, format_time_from_now, get_plan, post_seat, set_plan
from tests.support.responses import get_error


@pytest.fixture
def payer(owner):
    set_plan(owner, "pro", seatCount=3)
    return owner


@pytest.fixture
def holder(app, outsider):
    verify_email(app, outsider)
    return outsider


@pytest.fixture
def seat(payer, holder):
    return assign_seat(payer, f" {holder.email.upper()} ")


def post_reassignment(payer, seat, email):
    return payer.post(f"/billing/seats/{seat['id']}/reassign", json={"email": email})


def test_seat_gives_the_payers_tier(holder, seat):
    plan = get_plan(holder)

    assert (plan["tier"], plan["source"], plan["payerName"]) == ("pro", "seat", "Maria Reyes")


def test_seat_gives_nothing_to_an_unverified_address(payer, outsider):
    seat = assign_seat(payer, outsider.email)

    assert (seat["isActive"], get_plan(outsider)["tier"]) == (False, "free")


def test_seat_applies_to_an_account_that_is_created_later(app, payer):
    user = create_test_user(app, email=assign_seat(payer, generate_email())["email"])

    verify_email(app, user)

    assert get_plan(user)["tier"] == "pro"


def test_assignment_mails_the_holder(app, seat):
    assert "Maria Reyes gave you a seat" in read_mail(app, seat["email"])[0]["text"]


def test_simultaneous_assignments_fill_only_the_free_seats(payer):
    responses = run_concurrently([partial(post_seat, payer, generate_email()) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 4


def test_holder_cannot_assign_the_payers_seats(holder, seat):
    assert get_error(post_seat(holder, generate_email())) == (409, "no_free_seat")


def test_second_seat_for_one_address_returns_409(payer, seat):
    assert get_error(post_seat(payer, seat["email"])) == (409, "seat_already_assigned")


def test_reassignment_moves_the_tier(app, payer, holder, seat):
    successor = create_test_user(app)
    verify_email(app, successor)

    post_reassignment(payer, seat, successor.email)

    assert (get_plan(holder)["tier"], get_plan(successor)["tier"]) == ("free", "pro")


def test_refused_reassignment_keeps_the_holder(payer, holder, seat):
    response = post_reassignment(payer, seat, payer.email)

    assert (response.status_code, get_plan(holder)["tier"]) == (409, "pro")


def test_released_seat_returns_its_holder_to_free(payer, holder, seat):
    payer.delete(f"/billing/seats/{seat['id']}")

    assert get_plan(holder)["tier"] == "free"


def test_seat_ends_with_its_subscription(payer, holder, seat):
    set_plan(payer, "pro", seatCount=3, expiresAt=format_time_from_now(seconds=-1))

    assert get_plan(holder)["tier"] == "free"


def test_lower_seat_count_drops_the_newest_seat(payer, seat):
    assign_seat(payer, generate_email())

    set_plan(payer, "pro", seatCount=2)

    assert payer.get("/billing/seats").json()["items"] == [seat]


def test_holder_with_a_subscription_gets_the_higher_tier(holder, seat):
    set_plan(holder, "essential")

    assert get_plan(holder)["tier"] == "pro"
