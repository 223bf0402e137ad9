"""Storing Apple's refresh tokens, and revoking them in a job that is retried until Apple answers."""

from contextlib import suppress
from uuid import UUID, uuid4

from sqlalchemy import select

from snapline.adapters.identity.apple import AppleProvider
from snapline.adapters.identity.verifier import InvalidCredentialError
from snapline.models.platform_identity import AppleGrant, PlatformIdentity
from snapline.services.context import Context, Runtime
from snapline.services.errors import UnavailableError
from snapline.services.job_outbox import JobType, enqueue_job
from snapline.services.media_deletion import schedule_media_deletion
from snapline.services.platform_auth.verification import convert_provider_errors


def store_apple_grant(context: Context, identity: PlatformIdentity, authorization_code: str) -> None:
    with convert_provider_errors():
        refresh_token = _get_apple_provider(context).exchange_authorization_code(authorization_code)
    grant = context.session.scalar(select(AppleGrant).filter_by(identity_id=identity.id))
    if grant is None:
        grant = AppleGrant(identity_id=identity.id, remote_key=f"apple-grants/{uuid4()}")
        context.session.add(grant)
    context.adapters.media_storage.write_bytes(grant.remote_key, refresh_token.encode())


def schedule_apple_revocation(context: Context, user_id: UUID) -> None:
    """Call it before the user's identities are deleted."""
    for grant_id in context.session.scalars(
        select(AppleGrant.id).join(PlatformIdentity).where(PlatformIdentity.user_id == user_id)
    ):
        enqueue_job(context, REVOKE_APPLE_GRANT_JOB, grant_id)


def revoke_apple_grant(runtime: Runtime, grant_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        grant = context.session.get(AppleGrant, grant_id, with_for_update=True)
        if grant is None:
            return
        refresh_token = context.adapters.media_storage.read_bytes(grant.remote_key).decode()
        # A token that Apple no longer accepts needs no revocation.
        with suppress(InvalidCredentialError):
            _get_apple_provider(context).revoke_refresh_token(refresh_token)
        schedule_media_deletion(context, [grant.remote_key])
        context.session.delete(grant)


def _get_apple_provider(context: Context) -> AppleProvider:
    provider = context.adapters.identity_providers.apple
    if provider is None:
        raise UnavailableError("provider_unavailable", "APPLE_CLIENT_ID is not set")
    return provider


REVOKE_APPLE_GRANT_JOB = JobType("revoke_apple_grant", revoke_apple_grant)
