from dataclasses import replace
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from snapline.adapters import create_adapters
from snapline.app import create_app
from snapline.services.plans.account_plans import find_own_subscription
from tests.support.accounts import create_test_user
from tests.support.concurrency import run_concurrently
from tests.support.maintenance import run_maintenance
from tests.support.plans import create_purchase_token, format_time_from_now, get_plan, post_purchase, set_plan
from tests.support.responses import get_error


@pytest.fixture
def production_client(settings, owner):
    return TestClient(create_app(settings, create_adapters(settings)), headers=owner.headers)


@pytest.fixture
def change_store_subscription(runtime, owner, monkeypatch):
    """Gives `owner` a Pro subscription. The result replaces its state in the store, and runs the hourly task."""
    purchase_token = create_purchase_token(owner)
    post_purchase(owner, purchase_token).raise_for_status()
    store = runtime.adapters.purchase_verifier

    def change_subscription(transform):
        monkeypatch.setattr(
            store, "verify_purchase", {purchase_token: transform(store.verify_purchase(purchase_token))}.get
        )
        run_maintenance(runtime)

    return change_subscription


def test_new_account_is_free_and_can_start_a_trial(owner):
    plan = get_plan(owner)

    assert (plan["tier"], plan["isTrialAvailable"]) == ("free", True)


def test_trial_gives_essential_for_14_days(owner):
    plan = owner.post("/billing/trial").json()

    remaining_time = datetime.fromisoformat(plan["endsAt"]) - datetime.now(UTC)
    assert (plan["tier"], round(remaining_time / timedelta(hours=1))) == ("essential", 14 * 24)


def test_simultaneous_requests_start_one_trial(owner):
    responses = run_concurrently([partial(owner.post, "/billing/trial")] * 5)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 4


def test_ended_trial_returns_to_free(owner):
    set_plan(owner, "free", trialEndsAt=format_time_from_now(seconds=-1))

    assert get_plan(owner)["tier"] == "free"


def test_second_trial_returns_409(owner):
    set_plan(owner, "free", trialEndsAt=format_time_from_now(days=-1))

    assert get_error(owner.post("/billing/trial")) == (409, "trial_unavailable")


@pytest.mark.parametrize(
    ("seat_count", "expected_totals"),
    [(1, [0, 1200, 2900]), (2, [0, 2400, 5800]), (3, [0, 3060, 7395]), (7, [0, 7140, 17255])],
)
def test_each_seat_is_15_percent_cheaper_from_three_seats(owner, seat_count, expected_totals):
    offers = owner.get("/billing/prices", params={"seatCount": seat_count}).json()["offers"]

    assert [offer["totalPriceCents"] for offer in offers] == expected_totals


def test_purchase_sets_the_tier_and_seat_count_that_the_store_reports(owner):
    body = {"purchaseToken": create_purchase_token(owner, "essential", seatCount=3), "tier": "pro", "seatCount": 50}

    plan = owner.post("/billing/purchases", json=body).json()

    assert (plan["tier"], plan["subscription"]["seatCount"]) == ("essential", 3)


def test_purchase_during_a_trial_replaces_it(owner):
    owner.post("/billing/trial")

    assert post_purchase(owner, create_purchase_token(owner, "essential")).json()["source"] == "store"


def test_token_that_the_store_does_not_know_returns_422(owner):
    assert get_error(post_purchase(owner, "pro")) == (422, "invalid_purchase")


def test_expired_purchase_returns_409(owner):
    purchase_token = create_purchase_token(owner, expiresAt=format_time_from_now(days=-1))

    assert get_error(post_purchase(owner, purchase_token)) == (409, "purchase_expired")


def test_repeating_a_purchase_token_keeps_the_plan(owner):
    purchase_token = create_purchase_token(owner)
    plan = post_purchase(owner, purchase_token).raise_for_status().json()

    assert post_purchase(owner, purchase_token).json() == plan


def test_purchase_of_another_account_returns_409(owner, outsider):
    purchase_token = create_purchase_token(owner)
    post_purchase(owner, purchase_token)

    assert get_error(post_purchase(outsider, purchase_token)) == (409, "purchase_in_use")


def test_simultaneous_purchases_with_one_token_serve_one_account(app, owner):
    purchase_token = create_purchase_token(owner)

    responses = run_concurrently([partial(post_purchase, create_test_user(app), purchase_token) for _ in range(5)])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 4


def test_subscription_that_ended_can_be_bought_again_for_another_account(runtime, owner, outsider):
    store_subscription_id = str(uuid4())
    post_purchase(owner, create_purchase_token(owner, id=store_subscription_id)).raise_for_status()
    with runtime.begin_transaction() as context:
        find_own_subscription(context, owner.user_id).expires_at = context.now - timedelta(days=30)

    response = post_purchase(outsider, create_purchase_token(outsider, id=store_subscription_id))

    assert response.json()["tier"] == "pro"


def test_renewal_in_the_store_extends_the_plan(owner, change_store_subscription):
    change_store_subscription(partial(replace, expires_at=datetime(2099, 1, 1, tzinfo=UTC)))

    assert get_plan(owner)["endsAt"] == "2099-01-01T00:00:00Z"


def test_cancellation_in_the_store_keeps_the_tier_for_the_paid_period(owner, change_store_subscription):
    change_store_subscription(partial(replace, will_renew=False))

    plan = get_plan(owner)
    assert (plan["tier"], plan["subscription"]["willRenew"]) == ("pro", False)


@pytest.mark.parametrize(
    ("will_renew", "overdue_hours", "expected_tier"), [(False, 1, "free"), (True, 1, "pro"), (True, 25, "free")]
)
def test_only_a_renewing_subscription_has_a_grace_period(
    owner, change_store_subscription, will_renew, overdue_hours, expected_tier
):
    expires_at = datetime.now(UTC) - timedelta(hours=overdue_hours)

    change_store_subscription(partial(replace, will_renew=will_renew, expires_at=expires_at))

    assert get_plan(owner)["tier"] == expected_tier


def test_refund_returns_to_free(owner, change_store_subscription):
    change_store_subscription(lambda _subscription: None)

    assert get_plan(owner)["tier"] == "free"


def test_production_server_refuses_a_token_of_the_fake_store(owner, production_client):
    assert get_error(post_purchase(production_client, create_purchase_token(owner))) == (409, "billing_unavailable")


def test_production_server_has_no_route_that_sets_a_plan(production_client):
    assert production_client.put("/dev/plan", json={"tier": "pro"}).status_code == 404


def test_production_server_starts_a_trial(production_client):
    assert production_client.post("/billing/trial").json()["tier"] == "essential"


def test_terms_page_shows_the_storage_limits_of_the_tier_table(anonymous_client):
    page = anonymous_client.get("/terms").text

    assert "<td>200 MB</td>" in page
    assert "<td>10 GB</td>" in page
