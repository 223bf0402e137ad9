from fastapi import APIRouter

from snapline.models.platform_identity import PlatformProvider
from snapline.routes.dependencies import AnonymousTransaction, ClientAddress
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.auth import (
    AuthResponse,
    LoginRequest,
    NonceResponse,
    PasswordReset,
    PasswordResetRequest,
    PlatformSignInRequest,
    RefreshTokenRequest,
    SignupRequest,
    TokenPair,
)
from snapline.schemas.base import Page
from snapline.services import accounts, auth_sessions, password_changes
from snapline.services.platform_auth import sign_in, verification

router = APIRouter(tags=["auth"], route_class=JsonRoute)


@router.post("/auth/signup", status_code=201)
def sign_up(body: SignupRequest, client_address: ClientAddress, transaction: AnonymousTransaction) -> AuthResponse:
    with transaction as context:
        return accounts.sign_up(context, body, client_address)


@router.post("/auth/login")
def log_in(body: LoginRequest, client_address: ClientAddress, transaction: AnonymousTransaction) -> AuthResponse:
    with transaction as context:
        return accounts.log_in(context, body, client_address)


@router.post("/auth/refresh")
def refresh_session(body: RefreshTokenRequest, transaction: AnonymousTransaction) -> TokenPair:
    with transaction as context:
        return auth_sessions.refresh_session(context, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(body: RefreshTokenRequest, transaction: AnonymousTransaction) -> None:
    with transaction as context:
        auth_sessions.end_session(context, body.refresh_token)


@router.get("/auth/providers")
def list_platform_providers(transaction: AnonymousTransaction) -> Page[PlatformProvider]:
    with transaction as context:
        return Page(items=list(verification.get_verifiers(context)))


@router.post("/auth/nonce", status_code=201)
def create_nonce(client_address: ClientAddress, transaction: AnonymousTransaction) -> NonceResponse:
    with transaction as context:
        return NonceResponse(nonce=verification.create_nonce(context, client_address))


@router.post("/auth/platform")
def sign_in_with_platform(body: PlatformSignInRequest, transaction: AnonymousTransaction) -> AuthResponse:
    with transaction as context:
        return sign_in.sign_in_with_platform(context, body)


@router.post("/auth/password-reset", status_code=204)
def send_reset_mail(
    body: PasswordResetRequest, client_address: ClientAddress, transaction: AnonymousTransaction
) -> None:
    with transaction as context:
        password_changes.send_reset_mail(context, body.email, client_address)


@router.post("/auth/password-reset/confirm")
def reset_password(
    body: PasswordReset, client_address: ClientAddress, transaction: AnonymousTransaction
) -> AuthResponse:
    with transaction as context:
        return password_changes.reset_password(context, body, client_address)
