"""The production API entry point: each process of `snapline serve` imports it."""

import gc

from snapline.adapters import create_adapters
from snapline.app import create_app
from snapline.config.logs import configure_logging
from snapline.config.settings import Settings

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, create_adapters(settings))
# Otherwise each full garbage collection traverses every imported module, and pauses all requests meanwhile.
gc.freeze()
