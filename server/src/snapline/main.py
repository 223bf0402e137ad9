"""The production API entry point: `uvicorn snapline.main:app`, or `snapline serve`."""

from snapline.adapters import create_adapters
from snapline.app import create_app
from snapline.config.settings import Settings

settings = Settings()
app = create_app(settings, create_adapters(settings))
