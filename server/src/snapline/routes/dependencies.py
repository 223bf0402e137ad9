"""FastAPI dependencies.

A route receives a transaction that has not begun, and enters it with `with`. A `yield` dependency would commit after
the response is sent, and would hold a connection while the request waits for a worker thread.
"""

from contextlib import AbstractContextManager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from snapline.services.auth_sessions import begin_user_transaction
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.errors import AuthenticationError
from snapline.services.tokens import TokenAudience, TokenClaims, decode_token

bearer_scheme = HTTPBearer(auto_error=False)


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_anonymous_transaction(request: Request) -> AbstractContextManager[Context]:
    return get_runtime(request).begin_transaction()


async def get_token_claims(
    request: Request, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
) -> TokenClaims:
    if credentials is None:
        raise AuthenticationError("missing_token", "the Authorization header has no bearer token")
    return decode_token(get_runtime(request).settings, credentials.credentials, TokenAudience.ACCESS)


async def get_user_transaction(
    request: Request, claims: Annotated[TokenClaims, Depends(get_token_claims)]
) -> AbstractContextManager[UserContext]:
    return begin_user_transaction(get_runtime(request), claims)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
AnonymousTransaction = Annotated[AbstractContextManager[Context], Depends(get_anonymous_transaction)]
AccessTokenClaims = Annotated[TokenClaims, Depends(get_token_claims)]
UserTransaction = Annotated[AbstractContextManager[UserContext], Depends(get_user_transaction)]
# The `{id}` segment of a route's path.
PathId = Annotated[UUID, Path(alias="id")]
