from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from snapline.app import create_app
from snapline.config.sign_in_settings import SignInSettings
from snapline_dev.app import create_dev_app
from tests.support.accounts import PASSWORD, generate_email
from tests.support.concurrency import run_concurrently
from tests.support.members import get_membership_url, invite_member, post_invitation
from tests.support.responses import get_error
from tests.support.sign_in import post_login


def create_client_with_own_address(app):
    return TestClient(app, client=(uuid4().hex, 50000))


def sign_up_from_one_address(settings, runtime, signup_rate_limit, account_count):
    app = create_app(settings.model_copy(update={"signup_rate_limit": signup_rate_limit}), runtime.adapters)
    client = create_client_with_own_address(app)
    bodies = [{"email": generate_email(), "password": PASSWORD, "displayName": "Worker"} for _ in range(account_count)]
    return [client.post("/auth/signup", json=body).status_code for body in bodies]


def exhaust_login_attempts(client, email):
    assert {post_login(client, email, "wrong password").status_code for _ in range(10)} == {401}


@pytest.fixture
def app_without_redis(settings, tmp_path):
    return create_dev_app(settings.model_copy(update={"redis_url": f"unix://{tmp_path}/absent.sock"}))


def test_forty_workers_behind_one_router_can_sign_up(settings, runtime):
    assert sign_up_from_one_address(settings, runtime, SignInSettings().signup_rate_limit, 40) == [201] * 40


def test_signups_over_the_limit_return_429(settings, runtime):
    assert sign_up_from_one_address(settings, runtime, "2/hour", 3) == [201, 201, 429]


def test_login_returns_429_with_retry_after_following_ten_failures(app, owner):
    client = create_client_with_own_address(app)
    exhaust_login_attempts(client, owner.email)

    response = post_login(client, owner.email.upper())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_failed_logins_do_not_lock_out_a_teammate_at_the_same_address(app, owner, outsider):
    client = create_client_with_own_address(app)
    exhaust_login_attempts(client, outsider.email)

    assert post_login(client, owner.email).status_code == 200


def test_failed_logins_do_not_lock_out_the_user_at_another_address(app, owner):
    exhaust_login_attempts(create_client_with_own_address(app), owner.email)

    assert post_login(create_client_with_own_address(app), owner.email).status_code == 200


def test_successful_logins_are_not_limited(anonymous_client, owner):
    assert {post_login(anonymous_client, owner.email).status_code for _ in range(12)} == {200}


def test_only_five_concurrent_code_attempts_are_checked(owner):
    responses = run_concurrently([lambda: owner.post("/me/email-verification/confirm", json={"code": "0"})] * 12)

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 7


def test_wrong_invitation_codes_are_limited(outsider):
    assert [outsider.post("/invitations/AAAAA-AAAAA/accept").status_code for _ in range(11)] == [404] * 10 + [429]


def test_reset_mails_to_one_address_are_limited(anonymous_client, owner):
    responses = [anonymous_client.post("/auth/password-reset", json={"email": owner.email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_resending_an_invitation_is_limited(owner, project):
    url = f"{get_membership_url(invite_member(owner, project))}/resend"

    assert [owner.post(url).status_code for _ in range(5)] == [200] * 4 + [429]


def test_one_admin_can_invite_forty_workers(owner, project):
    assert {post_invitation(owner, project).status_code for _ in range(40)} == {201}


def test_login_works_without_redis(app_without_redis, owner):
    assert post_login(TestClient(app_without_redis), owner.email).status_code == 200


def test_failed_logins_are_limited_without_redis(app_without_redis, owner):
    client = TestClient(app_without_redis)
    exhaust_login_attempts(client, owner.email)

    assert get_error(post_login(client, owner.email)) == (429, "rate_limited")


def test_mailed_code_is_not_checked_without_redis(app_without_redis, owner):
    body = {"email": owner.email, "code": "123456", "newPassword": PASSWORD}

    response = TestClient(app_without_redis).post("/auth/password-reset/confirm", json=body)

    assert get_error(response) == (503, "rate_limiter_unavailable")
