from tests.access.table import AccessRow, Audience, Call
from tests.support.accounts import PASSWORD, generate_email


def build_signup_call(_scene):
    return Call(json={"email": generate_email(), "password": PASSWORD, "displayName": "Dan Kowalski"})


def build_login_call(scene):
    return Call(json={"email": scene.caller.email, "password": PASSWORD})


def build_refresh_token_call(scene):
    return Call(json={"refreshToken": scene.caller.refresh_token})


ROWS = [
    AccessRow("GET /health", Audience.ANYONE),
    AccessRow("POST /auth/signup", Audience.ANYONE, build_signup_call),
    AccessRow("POST /auth/login", Audience.ANYONE, build_login_call),
    AccessRow("POST /auth/refresh", Audience.ANYONE, build_refresh_token_call),
    AccessRow("POST /auth/logout", Audience.ANYONE, build_refresh_token_call),
    AccessRow("GET /me", Audience.SIGNED_IN),
]
