"""The life cycle of a sign-in: start, authenticate a request, refresh, end."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from snapline.models.auth_session import AuthSession
from snapline.models.user import User
from snapline.schemas.auth import AuthResponse, TokenPair
from snapline.services.account_deletion.anonymization import is_account_deleted
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.errors import AuthenticationError
from snapline.services.live_events import publish_user_change
from snapline.services.tokens import TokenAudience, TokenClaims, create_token_pair, decode_token
from snapline.services.users import build_user_response

_IS_CLAIMED_SESSION = AuthSession.id == bindparam("auth_session_id")
_SELECT_SESSION_ID = select(AuthSession.id).where(_IS_CLAIMED_SESSION)
_SELECT_SESSION_USER = select(User).join(AuthSession).where(_IS_CLAIMED_SESSION)


def start_session(context: Context, user: User) -> AuthResponse:
    auth_session = AuthSession(user_id=user.id)
    context.session.add(auth_session)
    context.session.flush()
    tokens = create_token_pair(context.settings, TokenClaims(user.id, auth_session.id, generation=0))
    return AuthResponse(**tokens.model_dump(), user=build_user_response(context, user))


@contextmanager
def begin_user_transaction(runtime: Runtime, claims: TokenClaims) -> Iterator[UserContext]:
    """Like Runtime.begin_transaction, for the user in `claims`. Raises AuthenticationError if the session has ended."""
    with runtime.begin_transaction() as context:
        user = context.session.scalar(_SELECT_SESSION_USER, {"auth_session_id": claims.auth_session_id})
        if user is None:
            raise _build_ended_session_error()
        yield UserContext(**vars(context), user=user, auth_session_id=claims.auth_session_id)


def verify_session(runtime: Runtime, claims: TokenClaims) -> None:
    """Raises AuthenticationError if the session in `claims` has ended."""
    if runtime.fetch_row(_SELECT_SESSION_ID, auth_session_id=claims.auth_session_id) is None:
        raise _build_ended_session_error()


def lock_auth_session(context: UserContext) -> None:
    """Keeps the caller's session from ending before the commit.

    Call it before sharing or joining a project, so that a concurrent `claim_account` sees the result.
    """
    lock_mode = {"read": True, "key_share": True}
    if context.session.get(AuthSession, context.auth_session_id, with_for_update=lock_mode) is None:
        raise AuthenticationError("invalid_token", "invalid token: its session ended during the request")


def refresh_session(context: Context, refresh_token: str) -> TokenPair:
    """Rotates the tokens. `refresh_token` stays valid until its successor is used, in case the response is lost."""
    claims = decode_token(context.settings, refresh_token, TokenAudience.REFRESH)
    updated_id = context.session.scalar(
        update(AuthSession)
        .where(AuthSession.id == claims.auth_session_id, AuthSession.refresh_generation <= claims.generation)
        .values(refresh_generation=claims.generation)
        .returning(AuthSession.id)
    )
    if updated_id is None:
        if is_account_deleted(context, claims.user_id):
            raise AuthenticationError("account_deleted", "invalid token: its account was deleted")
        raise AuthenticationError("invalid_token", "invalid token: it was superseded or its session has ended")
    return create_token_pair(context.settings, replace(claims, generation=claims.generation + 1))


def end_session(context: Context, refresh_token: str) -> None:
    claims = decode_token(context.settings, refresh_token, TokenAudience.REFRESH)
    context.session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
    publish_user_change(context, claims.user_id)


def end_user_sessions(context: Context, user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    context.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_session_id)
    )
    publish_user_change(context, user_id)


def _build_ended_session_error() -> AuthenticationError:
    return AuthenticationError("invalid_token", "invalid token: its session has ended")
