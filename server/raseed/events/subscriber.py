"""An API process's one Redis subscription, fanned out to its sockets and waiting requests."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from raseed.events.publisher import REDIS_OUTAGE_ERRORS, get_change_channel
from raseed.settings import WorkerSettings

PING_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)


class ChangeSubscriber:
    def __init__(self, settings: WorkerSettings) -> None:
        self._settings = settings
        self._events_by_employee_id: dict[str, set[asyncio.Event]] = {}
        self._is_outage_logged = False

    @contextmanager
    def watch_employee(self, employee_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set after each of the employee's changes. The caller clears it."""
        change_event = asyncio.Event()
        events = self._events_by_employee_id.setdefault(str(employee_id), set())
        events.add(change_event)
        try:
            yield change_event
        finally:
            events.remove(change_event)
            if not events:
                del self._events_by_employee_id[str(employee_id)]

    async def run_forever(self) -> None:
        while True:
            redis = Redis.from_url(
                self._settings.redis_url.get_secret_value(),
                decode_responses=True,
                socket_connect_timeout=PING_INTERVAL_SECONDS,
                socket_timeout=PING_INTERVAL_SECONDS,
            )
            try:
                async with redis, redis.pubsub() as subscription:
                    await subscription.subscribe(get_change_channel(self._settings))
                    await self._dispatch_messages(subscription)
            except REDIS_OUTAGE_ERRORS as error:
                if not self._is_outage_logged:
                    logger.warning("Live events are paused until Redis is reachable: %r", error)
                    self._is_outage_logged = True
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self, subscription: PubSub) -> None:
        is_ping_outstanding = False
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                if is_ping_outstanding:
                    raise TimeoutError(f"No reply to PING within {PING_INTERVAL_SECONDS} s")
                await subscription.ping()
            elif message["type"] == "message":
                self._notify_employees(message["data"].split())
            elif message["type"] == "subscribe":
                # Changes published while this process was not subscribed are lost.
                self._notify_employees(self._events_by_employee_id)
                self._is_outage_logged = False
            is_ping_outstanding = message is None

    def _notify_employees(self, employee_ids: Iterable[str]) -> None:
        for employee_id in employee_ids:
            for change_event in self._events_by_employee_id.get(employee_id, ()):
                change_event.set()
