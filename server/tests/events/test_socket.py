import json
from contextlib import AsyncExitStack
from uuid import UUID

import pytest

from tests.events.sockets import (
    CHANGED_EVENT,
    open_socket,
    receive_close_code,
    receive_event,
    subscribe_employee,
)
from tests.support.database import count_used_connections
from tests.support.network import wait_until
from tests.support.processes import ApiProcess


async def test_change_reaches_each_of_the_employees_sockets(port, employee, draft):
    async with (
        subscribe_employee(port, employee) as first_socket,
        subscribe_employee(port, employee) as second_socket,
    ):
        await employee.save_expense(draft)

        assert await receive_event(first_socket) == CHANGED_EVENT
        assert await receive_event(second_socket) == CHANGED_EVENT


async def test_approval_reaches_a_socket_on_another_api_process(finance, employee, advance):
    expense = await employee.create_submitted_expense(advance)

    async with ApiProcess() as api, subscribe_employee(api.port, employee) as websocket:
        await finance.approve_expense(expense)

        assert await receive_event(websocket) == CHANGED_EVENT


async def test_change_does_not_notify_another_employee(resources, employee, other_employee, draft):
    with (
        resources.subscriber.watch_employee(UUID(employee.record["id"])) as own_event,
        resources.subscriber.watch_employee(UUID(other_employee.record["id"])) as other_event,
    ):
        await employee.save_expense(draft)
        await wait_until(own_event.is_set)

        assert not other_event.is_set()


@pytest.mark.parametrize(
    "message", ['{"token": "wrong"}', '{"token": "رمز"}', '{"token": 1}', "[]", "text", b"\xff"]
)
async def test_first_message_must_hold_a_valid_token(port, message):
    async with open_socket(port) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_finance_key_cannot_subscribe(port, finance):
    async with open_socket(port) as websocket:
        await websocket.send(json.dumps({"token": finance.token}))

        assert await receive_close_code(websocket) == 4401


async def test_socket_that_sends_no_token_is_closed(port, monkeypatch):
    monkeypatch.setattr("raseed.events.router.TOKEN_TIMEOUT_SECONDS", 0)

    async with open_socket(port) as websocket:
        assert await receive_close_code(websocket) == 4401


async def test_logout_closes_the_socket(port, employee):
    async with subscribe_employee(port, employee) as websocket:
        await employee.post("/auth/logout")

        assert await receive_close_code(websocket) == 4401


async def test_deactivation_closes_the_socket(port, finance, employee):
    async with subscribe_employee(port, employee) as websocket:
        await finance.update_employee(employee.record, isActive=False)

        assert await receive_close_code(websocket) == 4401


async def test_expired_session_is_closed_at_the_next_event(port, finance, employee, clock):
    async with subscribe_employee(port, employee) as websocket:
        clock.advance(days=30)
        await finance.create_advance(employee)

        assert await receive_close_code(websocket) == 4401


async def test_open_sockets_hold_no_connection(port, employee, resources):
    async with AsyncExitStack() as sockets:
        for _ in range(resources.settings.database_pool_size * 2):
            await sockets.enter_async_context(subscribe_employee(port, employee))

        assert count_used_connections(resources) == 0
