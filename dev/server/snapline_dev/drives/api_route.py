"""Authentication and fault injection for the API routes of a fake provider."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.responses import JSONResponse, PlainTextResponse
from fastapi.routing import APIRoute

from snapline_dev.drives.store import FakeAccount, Fault, get_store

# FakeDriveTransport turns a response with this status into a network error.
LOST_RESPONSE_STATUS = 599
STALL_POLL_SECONDS = 0.05


class ProviderError(Exception):
    def __init__(self, status_code: int, body: dict[str, Any], retry_after_seconds: int | None = None) -> None:
        headers = None if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        self.response = JSONResponse(body, status_code, headers)


class ProviderRoute(APIRoute):
    """A subclass supplies its provider's error formats."""

    def build_token_error(self) -> ProviderError:
        raise NotImplementedError

    def build_rate_limit_error(self, retry_after_seconds: int) -> ProviderError:
        raise NotImplementedError

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            account = (await get_store(request)).find_token_account(get_access_token(request))
            if account is None:
                raise self.build_token_error()
            request.state.account = account
            fault = _choose_fault(account)
            if fault == Fault.RATE_LIMIT:
                raise self.build_rate_limit_error(account.behavior.retry_after_seconds)
            if fault == Fault.SERVER_ERROR:
                return PlainTextResponse("Service Unavailable", account.random.choice([500, 502, 503, 504]))

            item_count = len(account.items_by_id)
            response = await default_handler(request)
            if len(account.items_by_id) > item_count:
                fault = await _apply_write_behavior(account) or fault
            return Response(status_code=LOST_RESPONSE_STATUS) if fault else response

        return handle_request


def get_access_token(request: Request) -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


async def get_account(request: Request) -> FakeAccount:
    account: FakeAccount = request.state.account
    return account


async def _apply_write_behavior(account: FakeAccount) -> Fault | None:
    if account.behavior.is_stalling_writes:
        account.stalled_write_count += 1
    while account.behavior.is_stalling_writes:
        await asyncio.sleep(STALL_POLL_SECONDS)
    if account.behavior.lost_write_count == 0:
        return None
    account.behavior.lost_write_count -= 1
    return Fault.LOST_RESPONSE


def _choose_fault(account: FakeAccount) -> Fault | None:
    if account.random.random() >= account.behavior.fault_rate:
        return None
    fault = account.random.choice(account.behavior.faults)
    account.fault_counts[fault] += 1
    return fault


Account = Annotated[FakeAccount, Depends(get_account)]
