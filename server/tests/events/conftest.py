import asyncio
import socket

import pytest
import uvicorn

from tests.support.network import wait_until


@pytest.fixture
async def port(app):
    """Serves the test's `app` on a loopback port, for WebSocket clients."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_task = asyncio.create_task(server.serve([server_socket]))
        await wait_until(lambda: server.started)
        yield server_socket.getsockname()[1]
        server.should_exit = True
        await server_task
