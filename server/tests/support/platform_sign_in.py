from uuid import uuid4

from fastapi.testclient import TestClient

from snapline_dev.identity_providers import fake_identity_server
from tests.support.accounts import UserClient


def generate_gmail_address():
    return f"{uuid4().hex}@gmail.com"


def create_credential(app, provider="apple", email=None, **claims):
    nonce = TestClient(app).post("/auth/nonce").raise_for_status().json()["nonce"]
    email = generate_gmail_address() if email is None else email
    return fake_identity_server.issue_credential(provider, email, **{"nonce": nonce} | claims)


def post_credential(app, credential):
    return TestClient(app).post("/auth/platform", json=credential)


def sign_in_with_platform(app, provider="apple", email=None, **claims):
    response = post_credential(app, create_credential(app, provider, email, **claims))
    return UserClient(app, response.raise_for_status().json())
