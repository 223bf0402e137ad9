"""Connecting a drive.

The provider's callback only forwards the code to the app, which submits it as the signed-in user. If the callback
stored the grant itself, anyone could send their authorization URL to another person and receive that person's drive.
"""

from datetime import timedelta
from secrets import token_urlsafe

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from snapline.adapters.drives.client import DriveAccount
from snapline.adapters.drives.oauth import OAuthTokens
from snapline.models.drive import DriveAuthorization, DriveConnection
from snapline.schemas.drives import DriveAuthorizationCreate, DriveAuthorizationResponse, DriveResponse
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.drives.clients import convert_drive_errors
from snapline.services.drives.connections import fetch_drive_responses, require_connection
from snapline.services.drives.notifications import publish_connection_change
from snapline.services.drives.sync_job import schedule_due_syncs
from snapline.services.errors import ConflictError, InvalidInputError

AUTHORIZATION_TTL = timedelta(minutes=30)


def start_authorization(context: UserContext, request: DriveAuthorizationCreate) -> DriveAuthorizationResponse:
    authorization = DriveAuthorization(
        user_id=context.user.id,
        provider=request.provider,
        state=token_urlsafe(32),
        code_verifier=token_urlsafe(64),
        expected_account_id=require_connection(context, request.drive_id).account_id if request.drive_id else None,
    )
    with convert_drive_errors():
        url = context.adapters.drives.build_authorization_url(
            authorization.provider, authorization.state, authorization.code_verifier
        )
    _delete_expired_authorizations(context)
    context.session.add(authorization)
    return DriveAuthorizationResponse(authorization_url=url)


def consume_authorization(context: UserContext, state: str) -> DriveAuthorization:
    _delete_expired_authorizations(context)
    authorization = context.session.scalar(
        delete(DriveAuthorization).filter_by(state=state, user_id=context.user.id).returning(DriveAuthorization)
    )
    if authorization is None:
        raise InvalidInputError("invalid_drive_state", "state is unknown, used, expired or another user's")
    return authorization


def complete_authorization(runtime: Runtime, authorization: DriveAuthorization, code: str) -> DriveResponse:
    drives = runtime.adapters.drives
    with convert_drive_errors():
        tokens = drives.exchange_code(authorization.provider, code, authorization.code_verifier)
        client = drives.create_client(authorization.provider, tokens)
        account = client.get_account()
    if authorization.expected_account_id not in (None, account.id):
        raise ConflictError("drive_account_mismatch", "the grant is for a different account than the drive's")

    with runtime.begin_transaction() as context:
        connection = _upsert_connection(context, authorization, account, client.tokens)
        schedule_due_syncs(context, DriveConnection.id == connection.id)
        publish_connection_change(context, connection)
        return fetch_drive_responses(context, DriveConnection.id == connection.id)[0]


def _upsert_connection(
    context: Context, authorization: DriveAuthorization, account: DriveAccount, tokens: OAuthTokens
) -> DriveConnection:
    identity = {"provider": authorization.provider, "account_id": account.id, "user_id": authorization.user_id}
    grant = {
        "account_email": account.email,
        "encrypted_tokens": context.adapters.drives.token_cipher.encrypt_tokens(tokens, authorization.user_id),
        "authorized_at": context.now,
        "last_error": None,
        "failure_count": 0,
        "available_at": context.now,
    }
    return context.session.scalars(
        insert(DriveConnection)
        .values(**identity, **grant)
        .on_conflict_do_update(index_elements=list(identity), set_=grant)
        .returning(DriveConnection)
    ).one()


def _delete_expired_authorizations(context: Context) -> None:
    expired_before = context.now - AUTHORIZATION_TTL
    context.session.execute(delete(DriveAuthorization).where(DriveAuthorization.created_at < expired_before))
