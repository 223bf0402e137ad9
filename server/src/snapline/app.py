"""The FastAPI application."""

from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from snapline.adapters import Adapters
from snapline.config.settings import Settings
from snapline.routes import ROUTERS
from snapline.routes.error_handlers import OPENAPI_ERROR_RESPONSES, register_error_handlers
from snapline.routes.request_log import RequestLogMiddleware
from snapline.routes.security_headers import SecurityHeadersMiddleware
from snapline.services.context import Runtime


class Api(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """Middleware from `add_middleware` would not see the response to an unhandled exception."""
        return RequestLogMiddleware(SecurityHeadersMiddleware(super().build_middleware_stack()))


def build_api() -> FastAPI:
    """The routes without a runtime, which is enough to generate the OpenAPI document."""
    app = Api(
        title="Snapline",
        version=version("snapline"),
        responses=OPENAPI_ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.runtime = Runtime(settings, adapters)
    return app
