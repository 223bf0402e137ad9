"""The production worker and scheduler entry point: `celery --app snapline.worker worker`, and `... beat`."""

from snapline.adapters import create_adapters
from snapline.config.settings import Settings
from snapline.jobs import create_worker
from snapline.services.context import Runtime

settings = Settings()
celery_app = create_worker(Runtime(settings, create_adapters(settings)))
