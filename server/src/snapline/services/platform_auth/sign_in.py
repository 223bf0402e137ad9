"""Signing in, signing up and linking accounts with Apple and Google."""

from pydantic import ValidationError
from sqlalchemy import select

from snapline.adapters.identity.verifier import VerifiedIdentity
from snapline.models.platform_identity import PlatformIdentity, PlatformProvider
from snapline.schemas.auth import AuthResponse, PlatformSignInRequest
from snapline.schemas.fields import EMAIL_ADAPTER
from snapline.services.auth_sessions import start_session
from snapline.services.context import Context
from snapline.services.credentials import claim_account
from snapline.services.email_verification import send_verification_mail
from snapline.services.errors import AuthenticationError, ConflictError, InvalidInputError
from snapline.services.mail import MailContent, queue_mail
from snapline.services.platform_auth.apple_grants import store_apple_grant
from snapline.services.platform_auth.verification import verify_credential
from snapline.services.users import create_user, find_user_by_email, lock_user


def sign_in_with_platform(context: Context, request: PlatformSignInRequest) -> AuthResponse:
    verified = verify_credential(context, request)
    identity_query = select(PlatformIdentity).filter_by(provider=request.provider, subject=verified.subject)
    identity = context.session.scalar(identity_query) or _create_identity(context, request, verified)
    if request.provider == PlatformProvider.APPLE:
        store_apple_grant(context, identity, request.authorization_code)
    user = lock_user(context, identity.user_id)
    # The owner of the email may have claimed the account since the identity was read.
    if context.session.scalar(identity_query) is None:
        raise AuthenticationError("invalid_identity_token", "invalid identity token: the identity was unlinked")
    return start_session(context, user)


def _create_identity(context: Context, request: PlatformSignInRequest, verified: VerifiedIdentity) -> PlatformIdentity:
    email = _parse_email(verified)
    user = find_user_by_email(context, email)
    if user is None:
        user = create_user(context, email, request.display_name or email.partition("@")[0], password_hash=None)
        user.email_verified_at = context.now if verified.is_email_proven else None
        send_verification_mail(context, user)
    elif verified.is_email_proven:
        queue_mail(context, email, _build_link_notice(request.provider))
        claim_account(context, user)
    else:
        raise ConflictError("email_taken", "an account has this email, and the provider does not prove ownership of it")
    identity = PlatformIdentity(user_id=user.id, provider=request.provider, subject=verified.subject)
    context.session.add(identity)
    context.session.flush()
    return identity


def _parse_email(verified: VerifiedIdentity) -> str:
    try:
        return EMAIL_ADAPTER.validate_python(verified.email)
    except ValidationError as error:
        raise InvalidInputError("platform_email_missing", "the identity token has no valid email claim") from error


def _build_link_notice(provider: PlatformProvider) -> MailContent:
    return MailContent(
        subject=f"{provider.title()} sign-in was added to your Snapline account",
        heading=f"{provider.title()} sign-in added",
        paragraphs=[f"The {provider.title()} account with this address now signs in to your Snapline account."],
    )
