"""The runtime of a command that calls services."""

from snapline.adapters import create_adapters
from snapline.config.settings import Settings
from snapline.services.context import Runtime


def create_runtime() -> Runtime:
    settings = Settings()
    return Runtime(settings, create_adapters(settings))
