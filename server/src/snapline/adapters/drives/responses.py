"""Sending a request to a provider and reading its response."""

from typing import Any

import httpx

from snapline.adapters.drives.errors import DriveError, DriveUnavailableError, RequestRejectedError

Json = dict[str, Any]


def send_request(http_client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return http_client.send(request)
    except httpx.RequestError as error:
        raise DriveUnavailableError(f"request failed: host={request.url.host}, error={error!r}") from error


def parse_body(response: httpx.Response) -> Json:
    try:
        body: Json = response.json()
    except ValueError as error:
        raise DriveUnavailableError(f"body is not JSON: {describe_response(response)}") from error
    return body


def parse_error_body(response: httpx.Response) -> Json:
    """Returns an empty object for the plain text and HTML that gateways send."""
    try:
        return parse_body(response)
    except DriveUnavailableError:
        return {}


def describe_response(response: httpx.Response, error_code: str = "") -> str:
    return f"host={response.request.url.host}, status={response.status_code}, error_code={error_code}"


def classify_by_status(response: httpx.Response, message: str) -> DriveError:
    """The error for a response whose body has no code with a more specific meaning."""
    if response.is_client_error and response.status_code not in (408, 429):
        return RequestRejectedError(message)
    return DriveUnavailableError(message, _parse_retry_after(response))


def _parse_retry_after(response: httpx.Response) -> float:
    try:
        return float(response.headers["Retry-After"])
    except (KeyError, ValueError):
        return 0
