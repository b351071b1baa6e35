import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.network import WAIT_TIMEOUT_SECONDS

CHANGED_EVENT = {"type": "changed"}


def open_socket(port):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None)


@asynccontextmanager
async def subscribe_employee(port, employee):
    async with open_socket(port) as websocket:
        await websocket.send(json.dumps({"token": employee.token}))
        assert await receive_event(websocket) == CHANGED_EVENT
        yield websocket


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code
