from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import select, update

from snapline.adapters.identity import create_identity_providers
from snapline.app import create_app
from snapline.config.sign_in_settings import SignInSettings
from snapline.models.platform_identity import AppleGrant, PlatformIdentity, SignInNonce
from snapline_dev.identity_providers import KEY_ID, FakeIdentityServer, fake_identity_server
from tests.support.accounts import create_test_user, generate_email
from tests.support.jobs import list_jobs, run_jobs
from tests.support.mail import read_mail, verify_email
from tests.support.platform_sign_in import (
    create_credential,
    generate_gmail_address,
    post_credential,
    sign_in_with_platform,
)
from tests.support.responses import get_error
from tests.support.sign_in import post_login

INVALID_TOKEN = (401, "invalid_identity_token")


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def unconfigured_app(settings, runtime):
    return create_app(
        settings, replace(runtime.adapters, identity_providers=create_identity_providers(SignInSettings()))
    )


def delete_apple_account(runtime, user):
    """Returns the id of the account's Apple grant."""
    with runtime.begin_transaction() as context:
        grant_id = context.session.scalar(
            select(AppleGrant.id).join(PlatformIdentity).where(PlatformIdentity.user_id == user.user_id)
        )
    user.post("/me/deletion", json={"platform": create_credential(user.app, "apple", user.email)}).raise_for_status()
    return grant_id


def test_first_sign_in_creates_a_verified_account_without_a_password(app, provider):
    response = post_credential(app, create_credential(app, provider) | {"displayName": "Linh Nguyễn"})

    expected = {
        "displayName": "Linh Nguyễn",
        "isEmailVerified": True,
        "hasPassword": False,
        "platformProviders": [provider],
    }
    assert expected.items() <= response.json()["user"].items()


def test_account_is_identified_by_subject_after_its_email_changes(app, provider):
    user = sign_in_with_platform(app, provider)

    assert sign_in_with_platform(app, provider, sub=f"{provider}:{user.email}").user_id == user.user_id


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example.com"},
        {"aud": "another.app"},
        {"exp": datetime.now(UTC) - timedelta(minutes=5)},
        {"exp": None},
        {"nonce": "not issued by the server"},
        {"nonce": None},
    ],
    ids=["issuer", "audience", "expired", "no expiry", "unknown nonce", "no nonce"],
)
def test_token_with_an_invalid_claim_is_refused(app, provider, claims):
    assert get_error(post_credential(app, create_credential(app, provider, **claims))) == INVALID_TOKEN


def test_token_signed_with_another_key_is_refused(app, anonymous_client):
    nonce = anonymous_client.post("/auth/nonce").json()["nonce"]
    credential = FakeIdentityServer().issue_credential("google", generate_gmail_address(), nonce=nonce)

    assert get_error(post_credential(app, credential)) == INVALID_TOKEN


def test_unsigned_token_is_refused(app):
    credential = create_credential(app, "google")
    claims = jwt.decode(credential["identityToken"], options={"verify_signature": False})
    unsigned_token = jwt.encode(claims, None, "none", {"kid": KEY_ID})

    assert get_error(post_credential(app, credential | {"identityToken": unsigned_token})) == INVALID_TOKEN


def test_token_of_the_other_provider_is_refused(app):
    assert get_error(post_credential(app, create_credential(app, "apple") | {"provider": "google"})) == INVALID_TOKEN


def test_token_works_once(app):
    credential = create_credential(app, "google")
    post_credential(app, credential).raise_for_status()

    assert get_error(post_credential(app, credential)) == INVALID_TOKEN


def test_token_with_an_expired_nonce_is_refused(app, runtime):
    credential = create_credential(app, "google")
    with runtime.begin_transaction() as context:
        context.session.execute(update(SignInNonce).values(expires_at=context.now))

    assert get_error(post_credential(app, credential)) == INVALID_TOKEN


def test_token_without_an_email_names_the_cause(app):
    assert get_error(post_credential(app, create_credential(app, email=""))) == (422, "platform_email_missing")


def test_verified_account_is_linked_and_keeps_its_password(app, provider):
    user = create_test_user(app, email=generate_gmail_address())
    verify_email(app, user)

    assert sign_in_with_platform(app, provider, user.email.upper()).user_id == user.user_id
    assert post_login(user, user.email).status_code == 200


def test_registering_an_address_first_gives_no_access_to_its_platform_account(app, provider):
    registrant = create_test_user(app, email=generate_gmail_address())

    address_owner = sign_in_with_platform(app, provider, registrant.email)

    assert address_owner.get("/me").status_code == 200
    assert registrant.get("/me").status_code == 401
    assert registrant.post("/auth/refresh", json={"refreshToken": registrant.refresh_token}).status_code == 401
    assert post_login(registrant, registrant.email).status_code == 401


def test_mail_explains_that_an_unverified_account_lost_its_password(app, owner):
    sign_in_with_platform(app, "apple", owner.email)

    assert "removed the account’s earlier password" in read_mail(app, owner.email)[0]["text"]


def test_unproven_identity_is_unlinked_when_the_address_owner_signs_in(app):
    email = generate_email()
    sign_in_with_platform(app, "google", email)

    sign_in_with_platform(app, "apple", email)

    assert get_error(post_credential(app, create_credential(app, "google", email))) == (409, "email_taken")


@pytest.mark.parametrize(("provider", "claims"), [("apple", {"email_verified": "false"}), ("google", {})])
def test_unproven_email_does_not_link_to_an_existing_account(app, owner, provider, claims):
    response = post_credential(app, create_credential(app, provider, owner.email, **claims))

    assert get_error(response) == (409, "email_taken")


def test_google_workspace_address_links_to_an_existing_account(app, owner):
    assert sign_in_with_platform(app, "google", owner.email, hd="example.com").user_id == owner.user_id


def test_sign_in_returns_503_while_apple_is_unavailable(app, monkeypatch):
    monkeypatch.setattr(fake_identity_server, "is_available", False)

    assert get_error(post_credential(app, create_credential(app))) == (503, "provider_unavailable")


def test_account_deletion_revokes_the_apple_refresh_token(app, runtime):
    user = sign_in_with_platform(app, "apple")

    run_jobs(runtime, delete_apple_account(runtime, user))

    assert f"refresh:apple:{user.email}" in fake_identity_server.revoked_tokens


def test_revocation_stays_queued_while_apple_is_unavailable(app, runtime, monkeypatch):
    grant_id = delete_apple_account(runtime, sign_in_with_platform(app, "apple"))
    monkeypatch.setattr(fake_identity_server, "is_available", False)

    run_jobs(runtime, grant_id)

    assert len(list_jobs(runtime, grant_id)) == 1


def test_only_configured_providers_are_listed(anonymous_client, unconfigured_app):
    assert anonymous_client.get("/auth/providers").json()["items"] == ["apple", "google"]
    assert TestClient(unconfigured_app).get("/auth/providers").json()["items"] == []


def test_unconfigured_provider_is_refused(app, unconfigured_app):
    assert get_error(post_credential(unconfigured_app, create_credential(app))) == (422, "provider_not_configured")


def test_incomplete_apple_settings_are_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        SignInSettings(apple_client_id="app.snapline.mobile")
