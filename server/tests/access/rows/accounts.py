from tests.access.table import AccessRow, Audience, Call
from tests.support.accounts import PASSWORD, generate_email
from tests.support.mail import read_code
from tests.support.platform_sign_in import create_credential
from tests.support.sign_in import request_reset_code


def build_signup_call(_scene):
    return Call(json={"email": generate_email(), "password": PASSWORD, "displayName": "Dan Kowalski"})


def build_login_call(scene):
    return Call(json={"email": scene.caller.email, "password": PASSWORD})


def build_refresh_token_call(scene):
    return Call(json={"refreshToken": scene.caller.refresh_token})


def build_reset_call(scene):
    email = scene.caller.email
    return Call(json={"email": email, "code": request_reset_code(scene.app, email), "newPassword": PASSWORD})


def build_password_change_call(_scene):
    return Call(json={"password": PASSWORD, "newPassword": "another password"})


def build_verification_call(scene):
    return Call(json={"code": read_code(scene.app, scene.caller.email)})


ROWS = [
    AccessRow("GET /health", Audience.ANYONE),
    AccessRow("GET /health/live", Audience.ANYONE),
    AccessRow("GET /health/ready", Audience.ANYONE),
    AccessRow("POST /auth/signup", Audience.ANYONE, build_signup_call),
    AccessRow("POST /auth/login", Audience.ANYONE, build_login_call),
    AccessRow("POST /auth/refresh", Audience.ANYONE, build_refresh_token_call),
    AccessRow("POST /auth/logout", Audience.ANYONE, build_refresh_token_call),
    AccessRow("GET /auth/providers", Audience.ANYONE),
    AccessRow("POST /auth/nonce", Audience.ANYONE),
    AccessRow("POST /auth/platform", Audience.ANYONE, lambda scene: Call(json=create_credential(scene.app))),
    AccessRow("POST /auth/password-reset", Audience.ANYONE, lambda scene: Call(json={"email": scene.caller.email})),
    AccessRow("POST /auth/password-reset/confirm", Audience.ANYONE, build_reset_call),
    AccessRow("GET /me", Audience.SIGNED_IN),
    AccessRow("PATCH /me", Audience.SIGNED_IN, lambda _scene: Call(json={"displayName": "Dan Kowalski"})),
    AccessRow("PUT /me/password", Audience.SIGNED_IN, build_password_change_call),
    AccessRow("POST /me/email-verification", Audience.SIGNED_IN),
    AccessRow("POST /me/email-verification/confirm", Audience.SIGNED_IN, build_verification_call),
]
