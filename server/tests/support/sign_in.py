from fastapi.testclient import TestClient

from tests.support.accounts import PASSWORD, UserClient
from tests.support.mail import read_code


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def sign_in_on_another_device(user):
    return UserClient(user.app, post_login(user, user.email).raise_for_status().json())


def request_reset_code(app, email):
    TestClient(app).post("/auth/password-reset", json={"email": email}).raise_for_status()
    return read_code(app, email)
