from tests.support.mail import read_code
from tests.support.responses import get_error


def post_verification(user, code):
    return user.post("/me/email-verification/confirm", json={"code": code})


def test_new_account_is_unverified(owner):
    assert owner.get("/me").json()["isEmailVerified"] is False


def test_code_mailed_at_signup_verifies_the_email(app, owner):
    post_verification(owner, read_code(app, owner.email)).raise_for_status()

    assert owner.get("/me").json()["isEmailVerified"] is True


def test_code_of_another_account_does_not_verify_the_email(app, owner, outsider):
    assert get_error(post_verification(owner, read_code(app, outsider.email))) == (422, "wrong_code")


def test_new_verification_code_replaces_the_previous_one(app, owner):
    previous_code = read_code(app, owner.email)

    owner.post("/me/email-verification").raise_for_status()

    assert post_verification(owner, previous_code).status_code == 422
    assert post_verification(owner, read_code(app, owner.email)).status_code == 200


def test_new_display_name_appears_on_existing_photos(owner, photo):
    owner.patch("/me", json={"displayName": "  María   Reyes-Soto "}).raise_for_status()

    assert owner.get(f"/photos/{photo['id']}").json()["uploaderName"] == "María Reyes-Soto"


def test_blank_display_name_is_refused(owner):
    assert get_error(owner.patch("/me", json={"displayName": " "})) == (422, "invalid_input")
