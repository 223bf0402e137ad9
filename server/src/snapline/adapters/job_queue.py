"""The Celery broker connection, which tells workers that a job row is ready."""

import logging
from functools import partial
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from snapline.adapters.background_publisher import BackgroundPublisher

RUN_JOB_TASK_NAME = "snapline.run_job"
# The queue that a worker consumes when it has no --queues option.
DEFAULT_QUEUE_NAME = "celery"

logger = logging.getLogger(__name__)


class JobQueue:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self.celery_app = Celery("snapline", broker=redis_url, set_as_current=False)
        self.celery_app.conf.update(
            broker_transport_options={
                "global_keyprefix": key_prefix,
                "socket_connect_timeout": 2,
                "socket_timeout": 5,
                "socket_keepalive": True,
            },
            broker_connection_max_retries=None,
            broker_connection_retry_on_startup=True,
            task_ignore_result=True,
            worker_prefetch_multiplier=1,
        )
        self._publisher = BackgroundPublisher("job-dispatch")

    def dispatch_job(self, job_id: UUID, queue_name: str) -> None:
        self._publisher.submit_call(partial(self._publish_message, job_id, queue_name))

    def _publish_message(self, job_id: UUID, queue_name: str) -> None:
        try:
            self.celery_app.send_task(RUN_JOB_TASK_NAME, args=[str(job_id)], queue=queue_name, retry=False)
        except OperationalError as error:
            logger.warning("broker unreachable, job left for the periodic dispatch: job_id=%s, error=%s", job_id, error)
