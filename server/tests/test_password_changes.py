import pytest
from sqlalchemy import update

from snapline.models.email_code import EmailCode
from snapline.services import accounts
from tests.support.accounts import PASSWORD, generate_email
from tests.support.mail import read_code, read_mail, verify_email
from tests.support.platform_sign_in import create_credential, sign_in_with_platform
from tests.support.responses import get_error
from tests.support.sign_in import post_login, request_reset_code, sign_in_on_another_device

NEW_PASSWORD = "a different password"


def post_reset(client, email, code):
    return client.post("/auth/password-reset/confirm", json={"email": email, "code": code, "newPassword": NEW_PASSWORD})


def put_password(user, **proof):
    return user.put("/me/password", json={"newPassword": NEW_PASSWORD} | proof)


def test_reset_replaces_the_password(app, anonymous_client, owner):
    post_reset(anonymous_client, owner.email, request_reset_code(app, owner.email)).raise_for_status()

    assert post_login(anonymous_client, owner.email, NEW_PASSWORD).status_code == 200
    assert post_login(anonymous_client, owner.email, PASSWORD).status_code == 401


def test_reset_ignores_spaces_in_the_code_and_the_case_of_the_email(app, anonymous_client, owner):
    code = request_reset_code(app, owner.email)

    response = post_reset(anonymous_client, f" {owner.email.upper()}", f" {code[:3]} {code[3:]}\n")

    assert response.json()["user"]["id"] == owner.user_id


def test_reset_ends_existing_sessions(app, anonymous_client, owner):
    verify_email(app, owner)

    post_reset(anonymous_client, owner.email, request_reset_code(app, owner.email))

    assert owner.get("/me").status_code == 401


def test_reset_verifies_the_email(app, anonymous_client, owner):
    response = post_reset(anonymous_client, owner.email, request_reset_code(app, owner.email))

    assert response.json()["user"]["isEmailVerified"]


def test_reset_request_for_an_unknown_email_succeeds_without_mail(app, anonymous_client):
    email = generate_email()

    assert anonymous_client.post("/auth/password-reset", json={"email": email}).status_code == 204
    assert read_mail(app, email) == []


def test_reset_code_works_once(app, anonymous_client, owner):
    code = request_reset_code(app, owner.email)
    post_reset(anonymous_client, owner.email, code).raise_for_status()

    assert get_error(post_reset(anonymous_client, owner.email, code)) == (422, "wrong_code")


def test_reset_code_of_another_account_is_refused(app, anonymous_client, owner, outsider):
    code = request_reset_code(app, outsider.email)

    assert get_error(post_reset(anonymous_client, owner.email, code)) == (422, "wrong_code")


def test_verification_code_does_not_reset_the_password(app, anonymous_client, owner):
    assert get_error(post_reset(anonymous_client, owner.email, read_code(app, owner.email))) == (422, "wrong_code")


def test_expired_reset_code_is_refused(app, runtime, anonymous_client, owner):
    code = request_reset_code(app, owner.email)
    with runtime.begin_transaction() as context:
        context.session.execute(update(EmailCode).filter_by(user_id=owner.user_id).values(expires_at=context.now))

    assert get_error(post_reset(anonymous_client, owner.email, code)) == (422, "code_expired")


def test_change_replaces_the_password(owner):
    put_password(owner, password=PASSWORD).raise_for_status()

    assert post_login(owner, owner.email, NEW_PASSWORD).status_code == 200


def test_change_signs_out_only_the_other_devices(owner):
    other_device = sign_in_on_another_device(owner)

    put_password(owner, password=PASSWORD)

    assert (owner.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_change_mails_a_notice(app, owner):
    put_password(owner, password=PASSWORD)

    assert read_mail(app, owner.email)[0]["subject"] == "Your Snapline password was changed"


@pytest.mark.parametrize("proof", [{"password": "wrong password"}, {}])
def test_change_requires_the_current_password(owner, proof):
    assert get_error(put_password(owner, **proof)) == (422, "wrong_password")


def test_login_fails_when_the_password_changes_during_its_verification(anonymous_client, owner, monkeypatch):
    monkeypatch.setattr(accounts, "verify_password", lambda *_: put_password(owner, password=PASSWORD).is_success)

    assert post_login(anonymous_client, owner.email).status_code == 401


def test_platform_user_sets_a_password_with_a_new_credential(app):
    user = sign_in_with_platform(app, "google")

    put_password(user, platform=create_credential(app, "google", user.email)).raise_for_status()

    assert post_login(user, user.email, NEW_PASSWORD).status_code == 200


def test_credential_of_another_account_does_not_confirm_identity(app, owner):
    other_user = sign_in_with_platform(app, "google")

    response = put_password(owner, platform=create_credential(app, "google", other_user.email))

    assert get_error(response) == (422, "identity_not_confirmed")
