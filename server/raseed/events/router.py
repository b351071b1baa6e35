"""The socket that tells the app when to pull. It carries no data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from raseed.auth.sessions import authenticate_token
from raseed.database import DATABASE_OUTAGE_ERRORS
from raseed.dependencies import ResourcesDep
from raseed.errors import UnauthorizedError
from raseed.resources import Resources
from raseed.schemas import Schema

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class TokenMessage(Schema):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _send_events(websocket, resources, await _receive_token(websocket))
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError from None


async def _send_events(websocket: WebSocket, resources: Resources, token: str) -> None:
    employee = await authenticate_token(resources, token)
    with resources.subscriber.watch_employee(employee.id) as change_event:
        disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _: change_event.set())
        try:
            while not disconnect_task.done():
                change_event.clear()
                await authenticate_token(resources, token)
                await websocket.send_json({"type": "changed"})
                await change_event.wait()
        finally:
            disconnect_task.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
