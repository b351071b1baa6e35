"""Republication of jobs whose message was lost, so that they finish without another request."""

import asyncio
import logging
from typing import Any
from uuid import UUID

from celery import Celery, bootsteps
from celery.worker.consumer import Consumer
from sqlmodel import col, select

from raseed.database import DATABASE_OUTAGE_ERRORS, SessionFactory
from raseed.jobs.leases import IS_UNLEASED
from raseed.jobs.queue import BROKER_OUTAGE_ERRORS, send_job_message
from raseed.models import ExtractionJob

RECOVERY_INTERVAL_SECONDS = 30
# In a backlog these jobs still have their message. Each duplicate costs one refused claim.
RECOVERY_BATCH_SIZE = 50

logger = logging.getLogger(__name__)


def create_recovery_step(session_factory: SessionFactory) -> type[bootsteps.StartStopStep]:
    class JobRecoveryStep(bootsteps.StartStopStep):
        """A consumer step: Celery starts it again after each reconnection to Redis."""

        requires = ("celery.worker.consumer.tasks:Tasks",)
        _timer_entry: Any = None

        def start(self, parent: Consumer) -> None:
            _republish_jobs(parent.app, session_factory)
            self._timer_entry = parent.timer.call_repeatedly(
                RECOVERY_INTERVAL_SECONDS, _republish_jobs, (parent.app, session_factory)
            )

        def stop(self, parent: Consumer) -> None:
            if self._timer_entry is not None:
                self._timer_entry.cancel()

    return JobRecoveryStep


def _republish_jobs(app: Celery, session_factory: SessionFactory) -> None:
    try:
        for job_id in asyncio.run(_list_oldest_unleased_job_ids(session_factory)):
            send_job_message(app, job_id)
    except (*DATABASE_OUTAGE_ERRORS, *BROKER_OUTAGE_ERRORS) as error:
        logger.warning("Cannot republish unfinished jobs: %s", error)


async def _list_oldest_unleased_job_ids(session_factory: SessionFactory) -> list[UUID]:
    async with session_factory() as session:
        job_ids = await session.exec(
            select(ExtractionJob.id)
            .where(IS_UNLEASED)
            .order_by(col(ExtractionJob.created_at))
            .limit(RECOVERY_BATCH_SIZE)
        )
        return list(job_ids)
