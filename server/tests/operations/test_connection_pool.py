import asyncio

import pytest
from pydantic import SecretStr
from sqlalchemy.exc import OperationalError

from raseed.database import create_pooled_engine
from tests.support.network import find_free_port


def create_single_connection_engine(settings, **overrides):
    return create_pooled_engine(settings.model_copy(update={"database_pool_size": 1, **overrides}))


async def test_new_request_does_not_overtake_a_waiting_one(settings):
    engine = create_single_connection_engine(settings)
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    held_connection = await engine.connect()
    waiting_task = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)
    await held_connection.close()
    await use_connection("new")
    await waiting_task
    await engine.dispose()

    assert served_names == ["waiting", "new"]


async def test_failed_connection_attempt_admits_the_next_request(settings):
    database_url = SecretStr(f"postgresql://127.0.0.1:{find_free_port()}/raseed")
    engine = create_single_connection_engine(settings, database_url=database_url)

    async def expect_refused_connection():
        with pytest.raises(OperationalError):
            await engine.connect()

    await asyncio.gather(*(expect_refused_connection() for _ in range(3)))
