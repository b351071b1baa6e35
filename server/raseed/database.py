"""The PostgreSQL engine and sessions."""

from typing import Any

from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import ColumnElement, CursorResult, Executable, NullPool, exc, func
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession

from raseed.connection_pool import FairQueuePool
from raseed.settings import DatabaseSettings, Settings

CONNECT_TIMEOUT_SECONDS = 5
# Without it, a query to a host that disappeared waits about 15 minutes for TCP to give up.
TCP_USER_TIMEOUT_MS = 10_000
# A lost or refused connection, a full disk, or an exhausted pool: a retry can succeed.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def create_pooled_engine(settings: Settings) -> AsyncEngine:
    return _create_engine(
        settings,
        {
            "poolclass": FairQueuePool,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_pre_ping": True,
        },
    )


def create_unpooled_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Create an engine that keeps no connection, so it is safe across forks and event loops."""
    return _create_engine(settings, {"poolclass": NullPool})


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def execute_statement(
    session: AsyncSession, statement: Executable, /, **parameters: object
) -> CursorResult[Any]:
    """Execute in the session's transaction, without the ORM's identity map and unit of work."""
    connection = await session.connection()
    return await connection.execute(statement, parameters)


def match_natural_key(column: Mapped[str], key: str) -> ColumnElement[bool]:
    """Compare without letter case, as the unique index of `column` does."""
    return func.lower(column) == func.lower(key)


def _create_engine(settings: DatabaseSettings, pool_options: dict[str, Any]) -> AsyncEngine:
    # libpq parses DATABASE_URL, so every URL that psql accepts works.
    connect_args = {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        "client_encoding": "utf8",
        **conninfo_to_dict(settings.database_url.get_secret_value()),
    }
    return create_async_engine(
        "postgresql+psycopg://", connect_args=connect_args, hide_parameters=True, **pool_options
    )
