"""Asks a signed-in user to prove who they are again, before an action that an unattended phone must not allow."""

from sqlalchemy import select

from snapline.models.platform_identity import PlatformIdentity
from snapline.schemas.auth import IdentityProof, PlatformCredential
from snapline.services.context import UserContext
from snapline.services.errors import AuthenticationError, InvalidInputError
from snapline.services.passwords import verify_password
from snapline.services.platform_auth.verification import verify_credential
from snapline.services.rate_limits import RateLimit, limit_failures

FAILED_CONFIRMATIONS_PER_USER = RateLimit("failed_confirmations_per_user", "10/15 minutes")


def confirm_identity(context: UserContext, proof: IdentityProof) -> None:
    """Raises InvalidInputError and never AuthenticationError, because a 401 means that the session has ended."""
    with limit_failures(context, FAILED_CONFIRMATIONS_PER_USER, context.user.id):
        if proof.platform:
            _confirm_platform_identity(context, proof.platform)
        elif not verify_password(context.settings, proof.password or "", context.user.password_hash):
            raise InvalidInputError("wrong_password", "password is incorrect")


def _confirm_platform_identity(context: UserContext, credential: PlatformCredential) -> None:
    try:
        subject = verify_credential(context, credential).subject
    except AuthenticationError as error:
        raise InvalidInputError("identity_not_confirmed", error.detail) from error
    if not context.session.scalar(
        select(PlatformIdentity.id).filter_by(user_id=context.user.id, provider=credential.provider, subject=subject)
    ):
        raise InvalidInputError(
            "identity_not_confirmed", f"identity is not the caller's: provider={credential.provider}"
        )
