import unicodedata

import pytest

from tests.support.accounts import create_test_user, generate_email, post_signup
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.sign_in import post_login


def test_signup_returns_an_access_token_for_the_new_user(app):
    user = create_test_user(app, display_name="  Łukasz   Nowak ")

    assert user.get("/me").json()["displayName"] == "Łukasz Nowak"


def test_signup_returns_409_for_an_existing_email_in_another_case(app, owner):
    assert get_error(post_signup(app, email=owner.email.upper())) == (409, "email_taken")


def test_concurrent_signups_with_one_email_create_one_account(app):
    email = generate_email()

    responses = run_concurrently([lambda: post_signup(app, email=email)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("email", "maria"), ("password", "short"), ("displayName", "   "), ("displayName", "a\0b")],
)
def test_signup_names_the_invalid_field(app, field_name, value):
    response = post_signup(app, **{field_name: value})

    assert get_error(response) == (422, "invalid_input")
    assert field_name in response.json()["detail"]


def test_login_ignores_the_case_and_outer_spaces_of_the_email(anonymous_client, owner):
    response = post_login(anonymous_client, f" {owner.email.upper()} ")

    assert response.json()["user"]["id"] == owner.user_id


def test_login_returns_401_for_a_wrong_password(anonymous_client, owner):
    assert get_error(post_login(anonymous_client, owner.email, "wrong password")) == (401, "invalid_credentials")


def test_login_returns_the_same_error_for_an_unknown_email(anonymous_client):
    assert get_error(post_login(anonymous_client, generate_email())) == (401, "invalid_credentials")


def test_login_rejects_a_password_that_differs_after_byte_72(app, anonymous_client):
    user = create_test_user(app, password="x" * 72 + "a")

    assert post_login(anonymous_client, user.email, "x" * 72 + "b").status_code == 401


def test_login_accepts_a_password_in_another_unicode_normal_form(app, anonymous_client):
    user = create_test_user(app, password=unicodedata.normalize("NFC", "contraseña"))

    assert post_login(anonymous_client, user.email, unicodedata.normalize("NFD", "contraseña")).status_code == 200
