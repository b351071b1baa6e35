"""The connections of one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, closing
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from raseed.clock import Clock
from raseed.database import SessionFactory, create_pooled_engine, create_session_factory
from raseed.events.publisher import ChangePublisher
from raseed.events.subscriber import ChangeSubscriber
from raseed.jobs.queue import JobQueue
from raseed.notifications.notifier import Notifier, create_notifier
from raseed.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    # Shares the sessions' pool. A single read through it needs no BEGIN and no ROLLBACK.
    autocommit_engine: AsyncEngine
    publisher: ChangePublisher
    subscriber: ChangeSubscriber
    job_queue: JobQueue
    notifier: Notifier


@asynccontextmanager
async def open_resources(settings: Settings, clock: Clock) -> AsyncIterator[Resources]:
    """Connections open on first use, so the API starts while PostgreSQL or Redis is down."""
    engine = create_pooled_engine(settings)
    subscriber = ChangeSubscriber(settings)
    subscriber_task = asyncio.create_task(subscriber.run_forever())
    try:
        async with aclosing(ChangePublisher(settings)) as publisher:
            with closing(JobQueue(settings)) as job_queue:
                yield Resources(
                    settings=settings,
                    clock=clock,
                    session_factory=create_session_factory(engine),
                    autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
                    publisher=publisher,
                    subscriber=subscriber,
                    job_queue=job_queue,
                    notifier=create_notifier(settings),
                )
    finally:
        # The Redis client can lose a cancellation that coincides with a completed write.
        while subscriber_task.cancel():
            await asyncio.wait([subscriber_task], timeout=1)
        await engine.dispose()
