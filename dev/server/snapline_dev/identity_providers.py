"""Fakes of Apple's and Google's sign-in servers. They sign real tokens, which the real adapters verify."""

import secrets
from datetime import UTC, datetime, timedelta
from functools import cached_property
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from snapline.adapters.identity import IdentityProviders, create_identity_providers
from snapline.config.sign_in_settings import SignInSettings
from snapline.models.platform_identity import PlatformProvider
from snapline.schemas.base import Schema

KEY_ID = "fake-key"
APPLE_TEAM_ID = "FAKETEAM01"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_IDS = {"apple": "app.snapline.mobile", "google": "fake.apps.googleusercontent.com"}

router = APIRouter(prefix="/dev", include_in_schema=False)


class FakeIdentityServer:
    def __init__(self) -> None:
        self.is_available = True
        self.developer_key = ec.generate_private_key(ec.SECP256R1())
        self.revoked_tokens: list[str] = []
        self._subjects_by_code: dict[str, object] = {}

    @cached_property
    def signing_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def issue_credential(self, provider: str, email: str, **claim_overrides: object) -> dict[str, str]:
        """Returns what the provider's sign-in dialog gives the app. An override of None omits the claim."""
        claims = {
            "iss": ISSUERS[provider],
            "aud": CLIENT_IDS[provider],
            "sub": f"{provider}:{email}",
            "exp": datetime.now(UTC) + timedelta(minutes=10),
            "email": email,
            "email_verified": "true" if provider == "apple" else True,
            **claim_overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        identity_token = jwt.encode(present_claims, jwt.Key.load(self.signing_key, "RS256"), "RS256", {"kid": KEY_ID})
        authorization_code = secrets.token_hex()
        self._subjects_by_code[authorization_code] = claims["sub"]
        return {"provider": provider, "identityToken": identity_token, "authorizationCode": authorization_code}

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        if not self.is_available:
            return httpx.Response(503)
        form = dict(parse_qsl(request.content.decode()))
        match request.method, str(request.url):
            case "GET", "https://appleid.apple.com/auth/keys" | "https://www.googleapis.com/oauth2/v3/certs":
                key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
                return httpx.Response(200, json={"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]})
            case "POST", _ if not self._is_apple_client_valid(form):
                return httpx.Response(400, json={"error": "invalid_client"})
            case "POST", "https://appleid.apple.com/auth/token":
                if subject := self._subjects_by_code.pop(form.get("code", ""), None):
                    return httpx.Response(200, json={"refresh_token": f"refresh:{subject}"})
                return httpx.Response(400, json={"error": "invalid_grant"})
            case "POST", "https://appleid.apple.com/auth/revoke":
                self.revoked_tokens.append(form["token"])
                return httpx.Response(200)
        return httpx.Response(404)

    def _is_apple_client_valid(self, form: dict[str, str]) -> bool:
        public_key = jwt.Key.load(self.developer_key.public_key(), "ES256")
        try:
            claims = jwt.decode(form["client_secret"], public_key, issuer=APPLE_TEAM_ID, audience=ISSUERS["apple"])
        except jwt.InvalidTokenError:
            return False
        return bool(claims["sub"] == form["client_id"] == CLIENT_IDS["apple"])


fake_identity_server = FakeIdentityServer()


def create_fake_identity_providers() -> IdentityProviders:
    private_key = fake_identity_server.developer_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings = SignInSettings(
        apple_client_id=CLIENT_IDS["apple"],
        apple_team_id=APPLE_TEAM_ID,
        apple_key_id=KEY_ID,
        apple_private_key=SecretStr(private_key.decode()),
        google_web_client_id=CLIENT_IDS["google"],
    )
    return create_identity_providers(settings, httpx.MockTransport(fake_identity_server.handle_request))


class CredentialRequest(Schema):
    provider: PlatformProvider
    email: str
    nonce: str


@router.post("/platform-credentials")
def issue_credential(body: CredentialRequest) -> dict[str, str]:
    domain = body.email.partition("@")[2]
    return fake_identity_server.issue_credential(body.provider, body.email, nonce=body.nonce, hd=domain)
