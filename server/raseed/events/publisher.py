"""Publication of committed changes to every API process, through Redis."""

import asyncio
import logging
from uuid import UUID

from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from raseed.settings import WorkerSettings

REDIS_TIMEOUT_SECONDS = 1
MAX_REDIS_CONNECTIONS = 10
# The TimeoutError of `asyncio.timeout` is an OSError.
REDIS_OUTAGE_ERRORS = (RedisError, OSError)

logger = logging.getLogger(__name__)


def get_change_channel(settings: WorkerSettings) -> str:
    return f"{settings.redis_namespace}.changes"


class ChangePublisher:
    def __init__(self, settings: WorkerSettings) -> None:
        self._channel = get_change_channel(settings)
        self._redis = Redis.from_pool(
            BlockingConnectionPool.from_url(
                settings.redis_url.get_secret_value(),
                max_connections=MAX_REDIS_CONNECTIONS,
                # One retry replaces a connection that a Redis restart closed.
                retry=Retry(NoBackoff(), retries=1),
            )
        )

    async def publish_change(self, *employee_ids: UUID) -> None:
        """Best effort: the change is already committed, and the app also pulls without events."""
        if not employee_ids:
            return
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await self._redis.publish(self._channel, " ".join(map(str, employee_ids)))
        except REDIS_OUTAGE_ERRORS as error:
            logger.warning("Cannot publish a change to Redis: %r", error)

    async def is_redis_reachable(self) -> bool:
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await self._redis.ping()
        except REDIS_OUTAGE_ERRORS:
            return False
        return True

    async def aclose(self) -> None:
        await self._redis.aclose()
