"""Delivery of extraction jobs through Celery. A message is only a job's id: it is safe to lose."""

import asyncio
import logging
import os
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from raseed.errors import ApiError, ErrorCode
from raseed.events.publisher import REDIS_OUTAGE_ERRORS, REDIS_TIMEOUT_SECONDS
from raseed.settings import WorkerSettings

EXTRACTION_TASK_NAME = "raseed.extract_document"
# Each worker process holds its own copy of the OCR models. `--concurrency` overrides this.
MAX_DEFAULT_CONCURRENCY = 4
# Bounds the wait behind other publications, each of which can take a Redis timeout.
PUBLISH_WAIT_SECONDS = 5
BROKER_OUTAGE_ERRORS = (OperationalError, *REDIS_OUTAGE_ERRORS)

logger = logging.getLogger(__name__)


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("raseed", broker=settings.redis_url.get_secret_value())
    app.conf.update(
        task_default_queue=f"{settings.redis_namespace}.extraction",
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_concurrency=min(os.cpu_count() or 1, MAX_DEFAULT_CONCURRENCY),
        # Together these keep a busy worker from reserving jobs that an idle one could run.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        # A running job needs only PostgreSQL, so it continues through a Redis restart.
        worker_cancel_long_running_tasks_on_connection_loss=False,
    )
    return app


def send_job_message(app: Celery, job_id: UUID) -> None:
    app.send_task(EXTRACTION_TASK_NAME, args=[str(job_id)])


class JobQueue:
    """Publishes from the API. Celery blocks, so it gets a thread that file access never needs."""

    def __init__(self, settings: WorkerSettings) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")
        self._celery = create_celery_app(settings)
        self._celery.conf.broker_transport_options = {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        }

    async def publish_job(self, job_id: UUID) -> None:
        loop = asyncio.get_running_loop()
        try:
            async with asyncio.timeout(PUBLISH_WAIT_SECONDS):
                await loop.run_in_executor(self._executor, send_job_message, self._celery, job_id)
        except BROKER_OUTAGE_ERRORS as error:
            logger.warning("Cannot publish extraction job %s to Redis: %r", job_id, error)
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "The extraction queue is unavailable. Retry later."
            ) from error

    def close(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)
        self._celery.close()
