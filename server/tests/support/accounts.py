from uuid import uuid4

from fastapi.testclient import TestClient

PASSWORD = "correct horse battery"


class UserClient(TestClient):
    """An HTTP client that is signed in as one user."""

    def __init__(self, app, auth_response):
        super().__init__(app, headers={"Authorization": f"Bearer {auth_response['accessToken']}"})
        self.user_id = auth_response["user"]["id"]
        self.email = auth_response["user"]["email"]
        self.access_token = auth_response["accessToken"]
        self.refresh_token = auth_response["refreshToken"]


def generate_email():
    return f"{uuid4().hex}@example.com"


def post_signup(app, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Test User"} | fields
    return TestClient(app).post("/auth/signup", json=body)


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def create_test_user(app, display_name="Test User", **fields):
    return UserClient(app, post_signup(app, displayName=display_name, **fields).raise_for_status().json())
