"""Sign-up and sign-in with an email address and a password."""

from snapline.models.user import User
from snapline.schemas.auth import AuthResponse, LoginRequest, SignupRequest
from snapline.services.auth_sessions import start_session
from snapline.services.context import Context
from snapline.services.email_verification import send_verification_mail
from snapline.services.errors import AuthenticationError
from snapline.services.passwords import hash_password, verify_password
from snapline.services.rate_limits import RateLimit, consume_rate_limit, limit_failures
from snapline.services.users import create_user, find_user_by_email, lock_user

# The strictest limit includes the client's address, so that one stranger cannot lock a user out.
FAILED_LOGINS_PER_EMAIL_AND_ADDRESS = RateLimit("failed_logins_per_email_and_address", "10/15 minutes")
FAILED_LOGINS_PER_EMAIL = RateLimit("failed_logins_per_email", "100/hour")
FAILED_LOGINS_PER_ADDRESS = RateLimit("failed_logins_per_address", "400/15 minutes")


def sign_up(context: Context, request: SignupRequest, client_address: str) -> AuthResponse:
    consume_rate_limit(context, RateLimit("signups_per_address", context.settings.signup_rate_limit), client_address)
    user = create_user(context, request.email, request.display_name, hash_password(context.settings, request.password))
    send_verification_mail(context, user)
    return start_session(context, user)


def log_in(context: Context, request: LoginRequest, client_address: str) -> AuthResponse:
    with (
        limit_failures(context, FAILED_LOGINS_PER_ADDRESS, client_address),
        limit_failures(context, FAILED_LOGINS_PER_EMAIL, request.email),
        limit_failures(context, FAILED_LOGINS_PER_EMAIL_AND_ADDRESS, f"{request.email} {client_address}"),
    ):
        user = _authenticate_user(context, request)
    return start_session(context, user)


def _authenticate_user(context: Context, request: LoginRequest) -> User:
    user = find_user_by_email(context, request.email)
    password_hash = user.password_hash if user else None
    is_password_valid = verify_password(context.settings, request.password, password_hash)
    # Verification is slow, so the password may have been replaced since it was read.
    if user is None or not is_password_valid or lock_user(context, user.id).password_hash != password_hash:
        raise AuthenticationError("invalid_credentials", "email or password is incorrect")
    return user
