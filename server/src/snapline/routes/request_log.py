"""The request id and the access log."""

import logging
import re
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars, bound_contextvars

REQUEST_ID_HEADER = "X-Request-ID"
# A UUID with or without hyphens, as proxies generate them. Other values could put arbitrary text in the log.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{32,36}")

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's template instead of the URL, which can contain a share token, an invitation code or a search."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = _get_request_id(scope)
        # The binding ends with the request's task, so it also covers Uvicorn's record of an unhandled exception.
        bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = None

        async def send_message(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        finally:
            route = scope["route"].path if "route" in scope else None
            duration_ms = round((time.perf_counter() - started_at) * 1000, 1)
            with bound_contextvars(method=scope["method"], route=route, status=status_code, duration_ms=duration_ms):
                logger.info("request finished")


def _get_request_id(scope: Scope) -> str:
    header_value = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return header_value if REQUEST_ID_PATTERN.fullmatch(header_value) else uuid4().hex
