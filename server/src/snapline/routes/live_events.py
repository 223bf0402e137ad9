"""The WebSocket that delivers live events. The token is in the first message, because proxies log URLs."""

import asyncio
import logging
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from snapline.adapters.event_bus import EventBusError
from snapline.routes.dependencies import get_runtime
from snapline.schemas.live_events import LiveEvent, SocketAuthentication
from snapline.services.auth_sessions import verify_session
from snapline.services.errors import AuthenticationError
from snapline.services.tokens import TokenAudience, TokenClaims, decode_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()
logger = logging.getLogger(__name__)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    claims = await _receive_claims(websocket)
    if claims is None:
        with suppress(WebSocketDisconnect):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        return
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_serve_subscription, websocket, claims)
        # The client sends nothing more, so this returns when the socket closes.
        await websocket.receive()
        task_group.cancel_scope.cancel()


async def _receive_claims(websocket: WebSocket) -> TokenClaims | None:
    """Returns None unless the first message arrives in time and has a valid access token."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        access_token = SocketAuthentication.model_validate_json(message.get("text") or "").access_token
        return decode_token(get_runtime(websocket).settings, access_token, TokenAudience.ACCESS)
    except (TimeoutError, ValidationError, AuthenticationError):
        return None


async def _serve_subscription(websocket: WebSocket, claims: TokenClaims) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await _forward_events(websocket, claims)
        except AuthenticationError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except EventBusError as error:
            logger.warning("closing socket: %s", error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _forward_events(websocket: WebSocket, claims: TokenClaims) -> None:
    runtime = get_runtime(websocket)
    async with runtime.adapters.event_bus.open_subscription(claims.user_id) as subscription:
        event = LiveEvent(type="ready")
        while True:
            # Ending a session publishes userChanged.
            if event.type in ("ready", "userChanged"):
                await run_in_threadpool(verify_session, runtime, claims)
            await websocket.send_text(event.to_json())
            message = await subscription.receive_message(HEARTBEAT_INTERVAL_SECONDS)
            event = LiveEvent.model_validate_json(message) if message else LiveEvent(type="heartbeat")
