"""A connection pool that serves waiting requests in their order of arrival."""

import asyncio
from typing import Any

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection, event, exc
from sqlalchemy.util import await_


class FairQueuePool(AsyncAdaptedQueuePool):
    """Prevents starvation under load.

    In the base class a new request can take a returned connection before the woken waiter runs.
    That waiter goes to the back of the queue, and can do so until its timeout.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        # asyncio.Lock is first in, first out. Its holder gets the next free connection.
        self._admission_lock = asyncio.Lock()
        self._capacity_changed = asyncio.Event()
        event.listen(self, "checkin", lambda *_: self._capacity_changed.set())

    def connect(self) -> PoolProxiedConnection:
        await_(self._wait_for_capacity())
        try:
            return super().connect()
        except BaseException:
            # A failed connection attempt frees its slot without a checkin.
            self._capacity_changed.set()
            raise

    async def _wait_for_capacity(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()), self._admission_lock:
                while self.checkedout() >= self.size():
                    self._capacity_changed.clear()
                    await self._capacity_changed.wait()
        except TimeoutError:
            message = f"All {self.size()} connections were busy for {self.timeout()} s"
            raise exc.TimeoutError(message) from None
