"""Sign-up and sign-in with an email address and a password."""

from sqlalchemy.dialects.postgresql import insert

from snapline.models.user import User
from snapline.schemas.auth import AuthResponse, LoginRequest, SignupRequest
from snapline.services.auth_sessions import start_session
from snapline.services.context import Context
from snapline.services.errors import AuthenticationError, ConflictError
from snapline.services.passwords import hash_password, verify_password
from snapline.services.users import find_user_by_email


def sign_up(context: Context, request: SignupRequest) -> AuthResponse:
    password_hash = hash_password(context.settings, request.password)
    user = context.session.scalar(
        insert(User)
        .values(email=request.email, display_name=request.display_name, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "an account with this email already exists")
    return start_session(context, user)


def log_in(context: Context, request: LoginRequest) -> AuthResponse:
    user = find_user_by_email(context, request.email)
    is_password_valid = verify_password(context.settings, request.password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise AuthenticationError("invalid_credentials", "email or password is incorrect")
    return start_session(context, user)
