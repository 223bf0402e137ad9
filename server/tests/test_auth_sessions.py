from tests.support.accounts import create_test_user, post_refresh
from tests.support.responses import get_error


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_request_without_a_token_returns_401(anonymous_client):
    assert get_error(anonymous_client.get("/me")) == (401, "missing_token")


def test_expired_access_token_returns_401(app, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_ttl_seconds", -1)

    assert get_error(create_test_user(app).get("/me")) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(anonymous_client, owner):
    assert get_profile(anonymous_client, owner.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(anonymous_client, owner):
    assert post_refresh(anonymous_client, owner.access_token).status_code == 401


def test_refresh_returns_a_valid_access_token(anonymous_client, owner):
    access_token = post_refresh(anonymous_client, owner.refresh_token).json()["accessToken"]

    assert get_profile(anonymous_client, access_token).json()["id"] == owner.user_id


def test_refresh_token_stays_valid_until_its_successor_is_used(anonymous_client, owner):
    post_refresh(anonymous_client, owner.refresh_token)

    assert post_refresh(anonymous_client, owner.refresh_token).status_code == 200


def test_refresh_token_is_invalid_after_its_successor_is_used(anonymous_client, owner):
    successor = post_refresh(anonymous_client, owner.refresh_token).json()["refreshToken"]
    post_refresh(anonymous_client, successor).raise_for_status()

    assert post_refresh(anonymous_client, owner.refresh_token).status_code == 401


def test_logout_invalidates_both_tokens(anonymous_client, owner):
    anonymous_client.post("/auth/logout", json={"refreshToken": owner.refresh_token})

    assert post_refresh(anonymous_client, owner.refresh_token).status_code == 401
    assert owner.get("/me").status_code == 401
