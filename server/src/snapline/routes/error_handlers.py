"""Converts exceptions to `{code, detail}` responses."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from snapline.adapters.object_store import StorageUnavailableError
from snapline.schemas.base import ErrorResponse
from snapline.services import errors

STATUS_BY_ERROR_CLASS: dict[type[errors.DomainError], int] = {
    errors.AuthenticationError: 401,
    errors.PlanLimitError: 402,
    errors.PermissionDeniedError: 403,
    errors.NotFoundError: 404,
    errors.ConflictError: 409,
    errors.TooLargeError: 413,
    errors.InvalidInputError: 422,
    errors.UnavailableError: 503,
}
CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}
# With `model`, FastAPI would document an error with the media type of the route's successful response.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": f"#/components/schemas/{ErrorResponse.__name__}"}}}
OPENAPI_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"content": ERROR_CONTENT, "description": "The request was refused; `code` names the reason."},
    "5XX": {"content": ERROR_CONTENT, "description": "The server failed; the request can be repeated."},
}
PAGE_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"content": ERROR_CONTENT | {"text/html": {}}, "description": "The request was refused."}
}

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, code: str, detail: str) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == 401 else None
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_request: Request, error: errors.DomainError) -> JSONResponse:
        return build_error_response(STATUS_BY_ERROR_CLASS[type(error)], error.code, error.detail)

    @app.exception_handler(errors.RateLimitError)
    async def handle_rate_limit_error(_request: Request, error: errors.RateLimitError) -> JSONResponse:
        response = build_error_response(429, error.code, error.detail)
        response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        messages = [f"{'.'.join(map(str, entry['loc']))}: {entry['msg']}" for entry in error.errors()]
        return build_error_response(422, "invalid_input", "; ".join(messages))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, "bad_request")
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database unavailable: %s", error.orig)
        return build_error_response(503, "database_unavailable", "the database is unavailable")

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, error: PoolTimeoutError) -> JSONResponse:
        logger.error("no free database connection: %s", error)
        return build_error_response(503, "database_unavailable", "every database connection is in use")

    @app.exception_handler(StorageUnavailableError)
    async def handle_storage_error(_request: Request, error: StorageUnavailableError) -> JSONResponse:
        logger.error("media storage unavailable: %s", error)
        return build_error_response(503, "storage_unavailable", "media storage is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, "internal_error", "internal server error")
