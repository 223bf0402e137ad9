"""A thread that sends messages to Redis, so that an unreachable Redis does not delay the caller."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

MAX_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


class BackgroundPublisher:
    """Discards calls that waited for MAX_DELAY_SECONDS, so an outage leaves no backlog to delay recovery or exit."""

    def __init__(self, name: str) -> None:
        self._name = name
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=name)

    def submit_call(self, publish_message: Callable[[], None]) -> None:
        self._executor.submit(self._run_call, publish_message, time.monotonic() + MAX_DELAY_SECONDS)

    def _run_call(self, publish_message: Callable[[], None], deadline: float) -> None:
        if time.monotonic() > deadline:
            return
        try:
            publish_message()
        except Exception:
            logger.exception("publishing failed: name=%s", self._name)
