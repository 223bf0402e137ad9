"""The production worker and scheduler entry point: `celery --app snapline.worker worker`, and `... beat`."""

from celery.signals import setup_logging

from snapline.adapters import create_adapters
from snapline.config.logs import configure_logging
from snapline.config.settings import Settings
from snapline.jobs import create_worker
from snapline.services.context import Runtime

settings = Settings()
celery_app = create_worker(Runtime(settings, create_adapters(settings)))


@setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging(settings.log_level)
