"""Fixtures of the API tests: HTTP to the real app, on a migrated PostgreSQL database and Redis.

Each pytest process has its own database. Queue and channel names contain the database's name, so
concurrent runs can share one Redis.
"""

import os

import psycopg
import pytest
from psycopg.conninfo import conninfo_to_dict
from redis import Redis

from raseed.auth.api_keys import create_api_key
from raseed.main import create_app
from raseed.models import Table
from raseed.settings import Settings
from tests.support.clients import ApiClient, EmployeeClient, FinanceClient, read_json
from tests.support.clock import FakeClock
from tests.support.database import create_database, run_alembic
from tests.support.processes import RedisProcess
from tests.support.smtp_sink import SmtpSink


@pytest.fixture(scope="session")
def database_url():
    with create_database() as url:
        run_alembic(url, "upgrade", "head")
        yield url


@pytest.fixture
def database(database_url):
    """A synchronous autocommit connection to the emptied database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        # Waiting for one of the app's locks would block the event loop that has to release it.
        connection.execute("SET lock_timeout = '30s'")
        # DELETE is much faster than TRUNCATE on small tables, but audit_event refuses it.
        connection.execute("TRUNCATE audit_event")
        for table in reversed(Table.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
        yield connection


@pytest.fixture(scope="session")
def redis_url(database_url):
    url = os.environ.get("REDIS_URL") or "redis://localhost:6379/0"
    yield url
    with Redis.from_url(url) as redis:
        for key in redis.scan_iter(f"*{conninfo_to_dict(database_url)['dbname']}*"):
            redis.delete(key)


@pytest.fixture
async def smtp_sink():
    sink = SmtpSink()
    await sink.start()
    yield sink
    sink.stop()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def setting_overrides():
    """Environment variables of the server. Override or parametrize this fixture to add some."""
    return {}


@pytest.fixture
def settings(
    database, database_url, redis_url, smtp_sink, setting_overrides, tmp_path, monkeypatch
):
    """The server's settings, set in the environment so that subprocesses inherit them."""
    environment = {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "REDIS_URL": redis_url,
        "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
        "STORAGE_DIRECTORY": str(tmp_path / "storage"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_sink.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "finance@example.com",
        **setting_overrides,
    }
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return Settings(_env_file=None)


@pytest.fixture
async def app(settings, clock):
    app = create_app(settings, clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def client(app):
    """A client without credentials."""
    return ApiClient(app)


@pytest.fixture
async def finance(app, resources, clock):
    async with resources.session_factory() as session:
        return FinanceClient(app, await create_api_key(session, "back-office", clock()))


@pytest.fixture
def sign_in(app, client, smtp_sink, clock):
    """A function that signs an employee record in by mail, and returns its `EmployeeClient`."""

    async def sign_in_employee(employee_record):
        email = employee_record["email"]
        read_json(await client.post("/auth/code", json={"identifier": email}))
        body = {"identifier": email, "code": smtp_sink.get_last_code(email)}
        return EmployeeClient(app, read_json(await client.post("/auth/verify", json=body)), clock)

    return sign_in_employee


@pytest.fixture
async def employee(finance, sign_in):
    return await sign_in(await finance.create_employee())


@pytest.fixture
async def other_employee(finance, sign_in):
    return await sign_in(await finance.create_employee(fullName="خالد العتيبي"))


@pytest.fixture
async def advance(finance, employee):
    """An active advance of SAR 1,000.00 that belongs to `employee`."""
    return await finance.create_active_advance(employee)


@pytest.fixture
async def draft(employee, advance):
    return await employee.create_draft(advance)


@pytest.fixture
async def redis_process():
    """A Redis server that the test may stop. Override `redis_url` to make the API use it."""
    async with RedisProcess() as process:
        yield process
