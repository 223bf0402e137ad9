"""Checks that run before FastAPI parses a request body, which it does before it resolves dependencies."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from starlette.types import Message

from snapline.config.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from snapline.routes.dependencies import bearer_scheme, get_runtime, get_token_claims
from snapline.services.auth_sessions import verify_session


class JsonRoute(APIRoute):
    """Limits the body size. Starlette's RequestBodyLimitMiddleware cannot answer in the API's error format."""

    max_body_bytes = MAX_JSON_BODY_BYTES

    async def prepare_request(self, request: Request) -> Request:
        self._check_body_size(int(request.headers.get("content-length", 0)))
        received_bytes = 0

        async def receive_message() -> Message:
            nonlocal received_bytes
            message = await request.receive()
            received_bytes += len(message.get("body", b""))
            self._check_body_size(received_bytes)
            return message

        return Request(request.scope, receive_message)

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            return await default_handler(await self.prepare_request(request))

        return handle_request

    def _check_body_size(self, size_bytes: int) -> None:
        # FastAPI turns any other exception that is raised while it reads the body into a 400.
        if size_bytes > self.max_body_bytes:
            raise HTTPException(413, f"request body too large: limit_bytes={self.max_body_bytes}")


class UploadRoute(JsonRoute):
    """Accepts a file-sized body, and reads it only from a signed-in user."""

    max_body_bytes = MAX_UPLOAD_BODY_BYTES

    async def prepare_request(self, request: Request) -> Request:
        claims = await get_token_claims(request, await bearer_scheme(request))
        await run_in_threadpool(verify_session, get_runtime(request), claims)
        return await super().prepare_request(request)
