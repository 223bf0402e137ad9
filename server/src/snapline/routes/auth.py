from fastapi import APIRouter

from snapline.routes.dependencies import AnonymousTransaction
from snapline.routes.route_classes import JsonRoute
from snapline.schemas.auth import AuthResponse, LoginRequest, RefreshTokenRequest, SignupRequest, TokenPair
from snapline.services import accounts, auth_sessions

router = APIRouter(tags=["auth"], route_class=JsonRoute)


@router.post("/auth/signup", status_code=201)
def sign_up(body: SignupRequest, transaction: AnonymousTransaction) -> AuthResponse:
    with transaction as context:
        return accounts.sign_up(context, body)


@router.post("/auth/login")
def log_in(body: LoginRequest, transaction: AnonymousTransaction) -> AuthResponse:
    with transaction as context:
        return accounts.log_in(context, body)


@router.post("/auth/refresh")
def refresh_session(body: RefreshTokenRequest, transaction: AnonymousTransaction) -> TokenPair:
    with transaction as context:
        return auth_sessions.refresh_session(context, body.refresh_token)


@router.post("/auth/logout", status_code=204)
def log_out(body: RefreshTokenRequest, transaction: AnonymousTransaction) -> None:
    with transaction as context:
        auth_sessions.end_session(context, body.refresh_token)
